import {
  captureScreen,
  chooseOption,
  expect,
  fillFields,
  openApp,
  openTab,
  pressButton,
  setLocation,
  setNetwork,
  test,
} from '../support';

const AT_STATION = '45.5306,-122.6814';
const AT_UNKNOWN_OPERATOR = '45.5226,-122.6312';

async function openSavedLocations(page) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Saved locations' }).click();
}

test('a stop at a detected station', async ({ page }) => {
  await openApp(page, { location: AT_STATION });
  await pressButton(page, 'Log charge');
  await expect(page.getByText('Station detected')).toBeVisible();
  await fillFields(page, {
    Energy: '38.2',
    Cost: '18.34',
    'Start battery': '29',
    'End battery': '77',
  });
  await pressButton(page, '20 min');
  await captureScreen(page, 'stop-new', { isTall: true });
  await pressButton(page, 'Recent stations');
  await captureScreen(page, 'stop-recent-stations');
});

test('the outcomes of Detect', async ({ page }) => {
  await openApp(page, { location: '45.54,-122.7' });
  await pressButton(page, 'Log charge');
  await expect(page.getByText(/^No station within/)).toBeVisible();
  await captureScreen(page, 'stop-no-station');
  await setLocation(page, { lat: 10, lng: 10 });
  await pressButton(page, 'Detect');
  await expect(page.getByText('Outside the covered area')).toBeVisible();
  await captureScreen(page, 'stop-outside-region');
  await setNetwork(page, 'offline');
  await setLocation(page, AT_UNKNOWN_OPERATOR);
  await pressButton(page, 'Detect');
  await expect(page.getByText('Needs connection', { exact: true })).toBeVisible();
  await captureScreen(page, 'stop-offline');
  await setNetwork(page, 'online');
  await pressButton(page, 'Retry');
  await expect(page.getByText('Station detected')).toBeVisible();
  await captureScreen(page, 'stop-unknown-operator');
});

test('errors and the odometer warning, with location denied', async ({ page }) => {
  await openApp(page, { data: 'single', location: 'denied' });
  await pressButton(page, 'Log charge');
  await chooseOption(page, 'Currency', 'CAD');
  await fillFields(page, { Cost: '12.5.0', 'Start battery': '80', 'End battery': '20' });
  await pressButton(page, 'Save stop');
  await captureScreen(page, 'stop-errors', { isTall: true });
  await fillFields(page, { Cost: '12.50', 'End battery': '90', 'Odometer (optional)': '11500' });
  await pressButton(page, 'Save stop');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'stop-odometer-warning');
});

test('a stop at a saved location', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log charge');
  await expect(page.getByText('At Home')).toBeVisible();
  await fillFields(page, { 'Start battery': '35', 'End battery': '80' });
  await captureScreen(page, 'stop-saved-location');
});

test('a home charge', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Home charge');
  await fillFields(page, { 'End battery': '100' });
  await captureScreen(page, 'home-charge');
  await pressButton(page, 'More details');
  await pressButton(page, '8 h');
  await captureScreen(page, 'home-charge-details', { isTall: true });
});

test('a first saved location', async ({ page }) => {
  await openApp(page, { data: 'single', lookups: 'fixed' });
  await pressButton(page, 'Home charge');
  await pressButton(page, 'Save charge');
  await captureScreen(page, 'home-charge-no-price');
  await pressButton(page, 'Cancel');
  await openSavedLocations(page);
  await captureScreen(page, 'saved-locations-empty');
  await pressButton(page, 'Add location');
  await fillFields(page, { Address: 'Street' });
  await expect(page.getByRole('button', { name: /Larkspur Street/ })).toBeVisible();
  await page.getByRole('switch').click();
  await pressButton(page, 'Save location');
  await captureScreen(page, 'saved-location-new', { isTall: true });
});

for (const data of ['demo', 'extreme']) {
  const suffix = data === 'demo' ? '' : '-extreme';

  test(`stored stops and locations with ${data} data`, async ({ page }) => {
    await openApp(page, { data });
    await openTab(page, 'Charging');
    await page.getByRole('button', { name: /kWh/ }).first().click();
    await expect(page.getByRole('button', { name: 'Delete stop' })).toBeVisible();
    await captureScreen(page, `stop-edit${suffix}`, { isTall: true });
    await pressButton(page, 'Cancel');
    await openSavedLocations(page);
    await captureScreen(page, `saved-locations${suffix}`);
    await page.getByRole('button', { name: /\/kWh/ }).first().click();
    await captureScreen(page, `saved-location-edit${suffix}`, { isTall: true });
  });
}
