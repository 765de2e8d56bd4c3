import { buildChargesCsv } from '../../test/largeCsv';
import {
  captureScreen,
  chooseOption,
  expect,
  openApp,
  openTab,
  pressButton,
  test,
} from '../support';
import { assignColumn, chooseCsv } from '../support/importFlows';

async function openImport(page, data) {
  await openApp(page, { data });
  if (data !== 'empty') {
    await openTab(page, 'More');
  }
  await page.getByRole('button', { name: /Import/ }).click();
}

/** The job continues on timers without delay, so dropping those holds it. axe needs them later. */
function holdImportAt(page, percentage) {
  return page.evaluate(minPercentage => {
    const { setTimeout: setRealTimeout } = window;
    const renderDelayMs = 100;
    const isHeld = () =>
      document.querySelector('[aria-label="Importing"]')?.ariaValueNow >= minPercentage;
    window.setTimeout = (callback, delay) =>
      delay === 0 && !window.axe
        ? setRealTimeout(() => isHeld() || callback(), renderDelayMs)
        : setRealTimeout(callback, delay);
  }, percentage);
}

test('import on the first run', async ({ page }) => {
  await openImport(page, 'empty');
  await captureScreen(page, 'import-start');
  await chooseCsv(page, 'evccGerman.csv');
  await expect(page.getByText('Check the columns')).toBeVisible();
  await captureScreen(page, 'import-columns', { isTall: true });
  await pressButton(page, 'Continue');
  await chooseOption(page, 'Currency', 'EUR');
  await page.getByLabel('Battery size').first().fill('58');
  await pressButton(page, 'Show preview');
  await captureScreen(page, 'import-questions-errors');
  await page.getByLabel('Battery size').last().fill('22');
  await pressButton(page, 'Show preview');
  await expect(page.getByText('First rows')).toBeVisible();
  await captureScreen(page, 'import-preview');
  await pressButton(page, 'Import 3 charges');
  await expect(page.getByText('3 charges imported')).toBeVisible();
  await captureScreen(page, 'import-result');
});

test('import of an untidy spreadsheet', async ({ page }) => {
  await openImport(page, 'single');
  await chooseCsv(page, { name: 'charging.xlsx', text: 'PK' });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'import-refused');
  await chooseCsv(page, 'untidySpreadsheet.csv');
  await expect(page.getByText('Choose a column for Energy.')).toBeVisible();
  await captureScreen(page, 'import-columns-missing');
  await page.getByRole('button', { name: /^Juice/ }).click();
  await captureScreen(page, 'import-column-sheet');
  await page.getByRole('radio', { name: 'Energy', exact: true }).click();
  await pressButton(page, 'Continue');
  await chooseOption(page, '26,911 means', 'About 27 (decimals)');
  await captureScreen(page, 'import-questions');
  await page.getByRole('combobox', { name: '03/04/2026 means' }).selectOption({ index: 2 });
  await pressButton(page, 'Show preview');
  await expect(page.getByText('Line 3', { exact: true })).toBeAttached();
  await captureScreen(page, 'import-preview-problems', { isTall: true });
});

test('import of trips, twice', async ({ page }) => {
  async function openPreview() {
    await chooseCsv(page, 'tessieDrives.csv');
    await pressButton(page, 'Continue');
    await pressButton(page, 'Show preview');
  }

  await openImport(page, 'single');
  await openPreview();
  await expect(page.getByText('First rows')).toBeVisible();
  await captureScreen(page, 'import-preview-trips');
  await pressButton(page, 'Import 2 trips');
  await page.getByRole('button', { name: 'Import another file' }).click();
  await openPreview();
  await expect(page.getByText('Nothing new')).toBeVisible();
  await captureScreen(page, 'import-nothing-new');
});

test('import with extreme data', async ({ page }) => {
  const longName = 'Northwest Regional Distribution Center Long Range Cargo Van 7';
  const text = [
    'Date,Vehicle,Network,Station,What the meter on the wall showed at the end,Cost',
    `2026-03-01,${longName},${longName},${longName},9999.5,"₩98,765,432"`,
    `2026-03-02,${longName},Ionity,Passo del San Bernardino,88.25,€1234.56`,
    `2026-03-03,${longName},Ionity,Chur,${longName},€1`,
  ].join('\n');
  await openImport(page, 'extreme');
  await chooseCsv(page, { name: `${longName}.csv`, text });
  await assignColumn(page, 'What the meter', 'Energy');
  await captureScreen(page, 'import-columns-extreme', { isTall: true });
  await pressButton(page, 'Continue');
  await page.getByLabel('Battery size').fill('200');
  await captureScreen(page, 'import-questions-extreme');
  await pressButton(page, 'Show preview');
  await expect(page.getByText('First rows')).toBeVisible();
  await captureScreen(page, 'import-preview-extreme', { isTall: true });
});

test('import in progress', async ({ page }) => {
  await openImport(page, 'empty');
  await chooseCsv(page, { name: 'sessions.csv', text: buildChargesCsv(5000) });
  await pressButton(page, 'Continue');
  await page.getByLabel('Battery size').first().fill('58');
  await page.getByLabel('Battery size').last().fill('22');
  await pressButton(page, 'Show preview');
  await expect(page.getByText('First rows')).toBeVisible();
  await holdImportAt(page, 20);
  await pressButton(page, 'Import 5,000 charges');
  await expect(page.getByRole('progressbar', { name: 'Importing' })).toContainText(/[2-7]\d%/);
  await captureScreen(page, 'import-progress');
});

test('import in its final batch', async ({ page }) => {
  await openImport(page, 'single');
  await chooseCsv(page, 'tessieDrives.csv');
  await pressButton(page, 'Continue');
  await pressButton(page, 'Show preview');
  await expect(page.getByText('First rows')).toBeVisible();
  await holdImportAt(page, 80);
  await pressButton(page, 'Import 2 trips');
  await expect(page.getByText('Last step')).toBeVisible();
  await captureScreen(page, 'import-final-batch');
});
