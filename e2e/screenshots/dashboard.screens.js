import {
  addVehicle,
  captureScreen,
  expect,
  fillFields,
  openApp,
  openTab,
  pickDateTime,
  pressButton,
  test,
} from '../support';

const FULL_HEIGHT = { isTall: true, maxHeight: 4400 };

async function openDashboard(page, parameters) {
  await openApp(page, parameters);
  await openTab(page, 'Dashboard');
}

async function openEmptyChargingTab(page) {
  await openDashboard(page, { data: 'empty' });
  await addVehicle(page, 'Blue Ioniq');
  await openTab(page, 'Charging');
}

async function chooseRange(page, name) {
  await page.getByRole('radio', { name, exact: true }).click();
  await expect(page.getByRole('group', { name: 'Charging spend' })).toBeVisible();
}

async function openFirstVehicle(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Vehicles/ }).click();
  await page.getByRole('button', { name: /Default/ }).click();
  await expect(page.getByText('Battery capacity')).toBeVisible();
}

test('dashboard with the demo data', async ({ page }) => {
  await openDashboard(page);
  await page.getByRole('button', { name: /^Show all \d insights/ }).click();
  await page.getByRole('img', { name: /^Efficiency by/ }).click();
  await captureScreen(page, 'dashboard', FULL_HEIGHT);
});

test('savings against gasoline', async ({ page }) => {
  await openDashboard(page);
  await chooseRange(page, '30 d');
  await page.getByRole('button', { name: /^Compare with gasoline/ }).click();
  await pressButton(page, 'Save comparison');
  await captureScreen(page, 'fuel-errors');
  await fillFields(page, { 'Fuel price': '3.85', 'Fuel consumption': '28' });
  await pressButton(page, 'Save comparison');
  await captureScreen(page, 'dashboard-30-days', FULL_HEIGHT);
});

test.describe('in Germany', () => {
  test.use({ locale: 'de-DE' });

  test('dashboard in kilometers', async ({ page }) => {
    await openDashboard(page);
    await chooseRange(page, '1 y');
    await captureScreen(page, 'dashboard-km', FULL_HEIGHT);
  });
});

test('dashboard without records', async ({ page }) => {
  await openDashboard(page, { data: 'empty' });
  await expect(page.getByText('Log a trip to see trends')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
});

test('dashboard with only older records', async ({ page }) => {
  await openEmptyChargingTab(page);
  await pressButton(page, 'Log charge');
  await fillFields(page, { Energy: '20' });
  await pickDateTime(page, 'Started', '2024-05-10T22:00');
  await pressButton(page, 'Save stop');
  await openTab(page, 'Dashboard');
  await expect(page.getByText('Nothing logged in this period')).toBeVisible();
  await expect(page.getByText(/^Stop saved/)).toBeHidden();
  await captureScreen(page, 'dashboard-empty-period');
});

test('dashboard with only a credited charge', async ({ page }) => {
  await openEmptyChargingTab(page);
  await pressButton(page, 'Log charge');
  await fillFields(page, { Energy: '20', Cost: '-1.38' });
  await pressButton(page, 'Save stop');
  await openTab(page, 'Dashboard');
  await page.getByRole('img', { name: /^Spent on charging/ }).click();
  await captureScreen(page, 'dashboard-charges-only', FULL_HEIGHT);
});

for (const data of ['single', 'extreme']) {
  test(`dashboard and vehicle with the ${data} data`, async ({ page }) => {
    await openDashboard(page, { data });
    await chooseRange(page, data === 'single' ? '90 d' : 'All');
    await captureScreen(page, `dashboard-${data}`, FULL_HEIGHT);
    await openFirstVehicle(page);
    await captureScreen(page, `vehicle-detail-${data}`, FULL_HEIGHT);
  });
}

test('dashboard of a fleet over five years', async ({ page }) => {
  await openDashboard(page, { data: 'large', tripCount: 60000 });
  await chooseRange(page, 'All');
  await expect(page.getByText(/^Insights from your records since/)).toBeVisible();
  await pressButton(page, 'Best first');
  await captureScreen(page, 'dashboard-large', FULL_HEIGHT);
});

test('vehicle detail', async ({ page }) => {
  await openApp(page);
  await openFirstVehicle(page);
  await captureScreen(page, 'vehicle-detail', FULL_HEIGHT);
});
