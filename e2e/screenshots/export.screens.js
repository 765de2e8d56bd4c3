import { captureScreen, expect, fillFields, openApp, pressButton, test } from '../support';
import { createEmail } from '../support/accountFlows';
import { createBackupFile, openFromMore, signInAndSync } from '../support/backups';
import { downloadFile, uploadFile } from '../support/files';

async function openReport(page, title) {
  await openFromMore(page, title);
  await pressButton(page, 'Dates: This year');
  await page.getByRole('radio', { name: 'All time' }).click();
  await expect(page.getByRole('group', { name: 'Totals' })).toBeVisible();
}

async function setMileageRate(page) {
  await page.getByRole('button', { name: 'rate per mile' }).click();
  await fillFields(page, { 'Rate per mile': '0.70' });
}

test('export', async ({ page }) => {
  await openApp(page);
  await openFromMore(page, 'Export');
  await expect(page.getByRole('group', { name: 'In this export' })).toBeVisible();
  await captureScreen(page, 'export');
  await pressButton(page, 'Vehicles: All vehicles');
  await page.getByRole('checkbox', { name: 'Blue Ioniq' }).click();
  await captureScreen(page, 'export-vehicles');
  await pressButton(page, 'Done');
  await pressButton(page, 'Purpose: All purposes');
  await page.getByRole('radio', { name: 'Commute' }).click();
  await page.getByRole('radio', { name: 'CSV of charges' }).click();
  await captureScreen(page, 'export-no-match');
});

test('export in progress', async ({ page }) => {
  await openApp(page);
  await openFromMore(page, 'Export');
  await page.getByRole('radio', { name: 'CSV of trips' }).click();
  // Dropping the immediate timers stops the export at its first yield.
  const restoreTimers = await page.evaluateHandle(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delay) => (delay === 0 ? 0 : setTimeout(callback, delay));
    return () => {
      window.setTimeout = setTimeout;
    };
  });
  await pressButton(page, 'Save file');
  await expect(page.getByRole('progressbar', { name: 'Making your file' })).toContainText(/[1-9]/);
  await restoreTimers.evaluate(restore => restore());
  await captureScreen(page, 'export-progress');
});

test('backup and restore', async ({ page }) => {
  await openApp(page);
  await openFromMore(page, 'Backup and restore');
  await captureScreen(page, 'backup-none');
  await downloadFile(page, 'Save backup');
  await uploadFile(
    page,
    'Choose a backup',
    createBackupFile(() => ({ schemaVersion: 2 })),
  );
  await expect(page.getByText('newer Wattmile')).toBeVisible();
  await expect(page.getByText('Backup saved')).toBeHidden();
  await captureScreen(page, 'backup-refused');
  await uploadFile(page, 'Choose a backup', createBackupFile());
  await page.getByRole('radio', { name: 'Replace' }).click();
  await captureScreen(page, 'restore');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'restore-confirm');
});

test('restore while signed in', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await signInAndSync(page, createEmail());
  await openFromMore(page, 'Backup and restore');
  await uploadFile(page, 'Choose a backup', createBackupFile());
  await page.getByRole('radio', { name: 'Replace' }).click();
  await captureScreen(page, 'restore-signed-in');
  await pressButton(page, 'Restore');
  await captureScreen(page, 'restore-signed-in-confirm');
});

test('reports', async ({ page }) => {
  await openApp(page);
  await openReport(page, 'Mileage report');
  await captureScreen(page, 'mileage-no-rate');
  await setMileageRate(page);
  await captureScreen(page, 'mileage-rate');
  await pressButton(page, 'Save rate');
  await expect(page.getByText('To claim', { exact: true })).toBeVisible();
  await expect(page.getByText('Rate saved')).toBeHidden();
  await captureScreen(page, 'mileage');
  await pressButton(page, 'Export report');
  await captureScreen(page, 'report-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await openReport(page, 'Home charging report');
  await captureScreen(page, 'home-charging');
});

test('reports with extreme data', async ({ page }) => {
  await openApp(page, { data: 'extreme' });
  await openReport(page, 'Mileage report');
  await setMileageRate(page);
  await pressButton(page, 'Save rate');
  await expect(page.getByText('Rate saved')).toBeHidden();
  await captureScreen(page, 'mileage-extreme');
  await pressButton(page, 'Back');
  await openReport(page, 'Home charging report');
  await captureScreen(page, 'home-charging-extreme');
  await pressButton(page, 'Back');
  await openFromMore(page, 'Export');
  await captureScreen(page, 'export-extreme');
});

test('files and reports without records', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  for (const [title, name] of [
    ['Export', 'export-empty'],
    ['Backup and restore', 'backup-empty'],
    ['Mileage report', 'mileage-empty'],
    ['Home charging report', 'home-charging-empty'],
  ]) {
    await openFromMore(page, title);
    await captureScreen(page, name);
    await pressButton(page, 'Back');
  }
});
