import {
  chooseOption,
  expect,
  fillFields,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  test,
} from './support';
import { assignColumn, chooseCsv } from './support/importFlows';
import { buildChargesCsv } from '../test/largeCsv';

async function openFirstRunImport(page, file) {
  await openApp(page, { data: 'empty' });
  await pressButton(page, 'Import from another app');
  await chooseCsv(page, file);
}

/** Starts on the columns of a file that names no vehicle. */
async function previewWithNewVehicle(page) {
  await pressButton(page, 'Continue');
  await fillFields(page, { 'Battery size': '75' });
  await pressButton(page, 'Show preview');
}

test('a first-run import adds the vehicle and its charges, which survive a restart', async ({
  page,
}) => {
  await openFirstRunImport(page, 'tesla.csv');
  await previewWithNewVehicle(page);
  await pressButton(page, 'Import 2 charges');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: /Newark, DE.*\$14\.93/ })).toBeVisible();
  await reloadApp(page);
  await openTab(page, 'Charging');

  await expect(page.getByRole('button', { name: /Laurel, MD.*Free/ })).toBeVisible();
});

test('Undo returns the app to its first run', async ({ page }) => {
  await openFirstRunImport(page, 'spreadsheet.csv');
  await previewWithNewVehicle(page);
  await pressButton(page, 'Import 3 charges');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo import');
  await expect(page.getByText('Import undone')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText('Add your first vehicle')).toBeVisible();
});

test('an untidy spreadsheet is matched, explained and previewed', async ({ page }) => {
  await openFirstRunImport(page, 'untidySpreadsheet.csv');
  await assignColumn(page, 'Juice', 'Energy');
  await pressButton(page, 'Continue');
  await page.getByRole('combobox', { name: '03/04/2026 means' }).selectOption({ index: 2 });
  await chooseOption(page, '26,911 means', 'About 27 (decimals)');
  await fillFields(page, { 'Battery size': '75' });
  await pressButton(page, 'Show preview');

  await expect(page.getByText('45.2 kWh')).toBeVisible();
  await expect(page.getByText('1 duplicate will be skipped')).toBeVisible();
  await expect(page.getByText('Cost “about ten” isn’t a number.')).toBeAttached();
});

test('imported drives show on the home screen', async ({ page }) => {
  await openFirstRunImport(page, 'tessieDrives.csv');
  await previewWithNewVehicle(page);
  await pressButton(page, 'Import 2 trips');
  await pressButton(page, 'Done');

  await expect(
    page.getByRole('button', { name: /4 Elm Street to 90 Harbor Road.*42\.5 mi/ }),
  ).toBeVisible();
});

test('a long import shows progress', async ({ page }) => {
  await openFirstRunImport(page, { name: 'sessions.csv', text: buildChargesCsv(5000) });
  await pressButton(page, 'Continue');
  await page.getByLabel('Battery size').first().fill('58');
  await page.getByLabel('Battery size').last().fill('22');
  await pressButton(page, 'Show preview');
  const progressPromise = page.waitForFunction(() =>
    document.querySelector('[role="progressbar"][aria-label="Importing"]'),
  );
  await pressButton(page, 'Import 5,000 charges');
  await progressPromise;

  await expect(page.getByText('5,000 charges imported')).toBeVisible();
});

test('a file that is not CSV is refused with its cause', async ({ page }) => {
  await openFirstRunImport(page, { name: 'backup.txt', text: '{"trips": []}' });

  await expect(page.getByRole('alert')).toContainText('This isn’t a CSV file.');
});
