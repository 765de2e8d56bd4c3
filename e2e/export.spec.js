import Papa from 'papaparse';
import XLSX from 'xlsx';

import { expect, fillFields, openApp, pressButton, reloadApp, test } from './support';
import { createEmail, openSyncScreen, signIn } from './support/accountFlows';
import {
  createBackupFile,
  openFromMore,
  replaceFromBackup,
  restoreOnFirstRun,
  signInAndSync,
} from './support/backups';
import { downloadFile, uploadFile } from './support/files';

/** Opens a phone with three trips of 150 mi and no stops. One trip is for business. */
async function openWithThreeTrips(page) {
  const file = createBackupFile(({ trips: [trip] }) => ({
    chargingStops: [],
    trips: ['business', 'personal', 'commute'].map((purpose, index) => ({
      ...trip,
      id: trip.id.slice(0, -1) + index,
      purpose,
    })),
  }));
  await openApp(page, { data: 'empty' });
  await restoreOnFirstRun(page, file);
}

async function selectAllTime(page) {
  await pressButton(page, 'Dates: This year');
  await page.getByRole('radio', { name: 'All time' }).click();
}

function parseCsv({ buffer }) {
  return Papa.parse(buffer.toString(), { header: true, skipEmptyLines: true }).data;
}

function readSheet({ buffer }, sheetName) {
  return XLSX.utils.sheet_to_json(XLSX.read(buffer).Sheets[sheetName]);
}

async function exportSummary(page) {
  await openFromMore(page, 'Export');
  const rows = readSheet(await downloadFile(page, 'Save file'), 'Summary');
  await pressButton(page, 'Back');
  return rows;
}

test('acceptance 8: a CSV export has a header and 3 trip rows with the computed fields', async ({
  page,
}) => {
  await openWithThreeTrips(page);
  await openFromMore(page, 'Export');
  await page.getByRole('radio', { name: 'CSV of trips' }).click();

  const rows = parseCsv(await downloadFile(page, 'Save file'));

  const computedFields = {
    'Distance (mi)': '150',
    'Trip energy (kWh)': '30',
    'Efficiency (mi/kWh)': '5',
    'Trip cost': '4.5',
    'Cost per mi': '0.03',
  };
  expect(rows).toMatchObject([computedFields, computedFields, computedFields]);
});

test('acceptance 9: a backup restored on a fresh device has identical counts and totals', async ({
  page,
  openDevice,
}) => {
  test.slow();
  await openApp(page);
  const expectedSummary = await exportSummary(page);
  await openFromMore(page, 'Backup and restore');
  const file = await downloadFile(page, 'Save backup');

  const otherPage = await openDevice();
  await openApp(otherPage, { data: 'empty' });
  await restoreOnFirstRun(otherPage, file);

  await expect(otherPage.getByRole('heading', { name: 'Recent trips' })).toBeVisible();
  expect(expectedSummary.at(-1).Trips).toBeGreaterThan(100);
  expect(await exportSummary(otherPage)).toEqual(expectedSummary);
});

test('a replace while signed in leaves a second device with the backup’s totals', async ({
  page,
  openDevice,
}) => {
  test.slow();
  const email = createEmail();
  await openApp(page, { data: 'single' });
  await signInAndSync(page, email);
  await openFromMore(page, 'Backup and restore');
  await replaceFromBackup(page, createBackupFile());
  await openSyncScreen(page, 'Up to date');

  const otherPage = await openDevice();
  await openApp(otherPage, { data: 'empty' });
  await openSyncScreen(otherPage, 'Sync is off');
  await signIn(otherPage, email);
  await expect(otherPage.getByRole('heading', { name: 'Recent trips' })).toBeVisible();

  expect(await exportSummary(otherPage)).toMatchObject([
    { Vehicle: 'Blue Ioniq' },
    { Vehicle: 'Total', Trips: 1, 'Distance (mi)': 150, 'Charging stops': 2 },
  ]);
});

test('the time of the last backup survives a restart', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await openFromMore(page, 'Backup and restore');
  await expect(page.getByText('No backup yet')).toBeVisible();
  await downloadFile(page, 'Save backup');
  await expect(page.getByText('Backup saved')).toBeVisible();

  await reloadApp(page);
  await openFromMore(page, 'Backup and restore');

  await expect(page.getByText('Last backup')).toBeVisible();
});

test('a truncated backup is refused with its cause', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await openFromMore(page, 'Backup and restore');
  const file = createBackupFile();

  await uploadFile(page, 'Choose a backup', { ...file, buffer: file.buffer.subarray(0, 900) });

  await expect(page.getByRole('alert')).toContainText('cut off');
});

test('the mileage report prices business trips at the rate that is set', async ({ page }) => {
  await openWithThreeTrips(page);
  await openFromMore(page, 'Mileage report');
  await selectAllTime(page);
  await page.getByRole('button', { name: 'Rate per mile' }).click();
  await fillFields(page, { 'Rate per mile': '0.70' });
  await pressButton(page, 'Save rate');

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(/\$105\.00.*150 mi.*33%/);
  await pressButton(page, 'Export report');
  await page.getByRole('radio', { name: 'CSV' }).click();
  const [row] = parseCsv(await downloadFile(page, 'Save file'));
  expect(row).toMatchObject({ Origin: 'Portland', Destination: 'Eugene', 'Amount (USD)': '105' });
});

test('the home charging report totals home charges and exports them', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await restoreOnFirstRun(page, createBackupFile());
  await openFromMore(page, 'Home charging report');
  await selectAllTime(page);

  await expect(page.getByRole('group', { name: 'Totals' })).toContainText(/\$8\.00.*40\.0 kWh/);
  await pressButton(page, 'Export report');
  expect(readSheet(await downloadFile(page, 'Save file'), 'Summary')).toMatchObject([
    { Vehicle: 'Blue Ioniq', 'Charging spend (USD)': 8 },
    { Vehicle: 'Total', 'Charging spend (USD)': 8 },
  ]);
});
