import {
  captureScreen,
  expect,
  fillFields,
  openApp,
  openTab,
  pressButton,
  setNetwork,
  test,
} from '../support';
import { addVehicle } from '../support/flows';
import { choosePlace, planRouteTo, selectChipOption } from '../support/mapFlows';

async function captureWithText(page, text, name) {
  await expect(page.getByText(text).first()).toBeVisible();
  await captureScreen(page, name);
}

test('map of trips', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Map');
  await captureWithText(page, /\d trips/, 'map');
  await page.getByRole('button', { name: 'Home from Bandon' }).first().click();
  await captureWithText(page, 'Dashed lines', 'map-trip');
  await page.getByRole('img', { name: 'Albany Travel Center' }).click();
  await captureWithText(page, '1 charge', 'map-pin');
});

test('mini map', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'Map');
  await page.getByRole('button', { name: 'Home from Bandon' }).first().click();
  await page.getByRole('button', { name: /Home from Bandon.*kWh/ }).click();
  await expect(page.getByRole('button', { name: 'Show on the map' })).toBeVisible();
  await captureScreen(page, 'map-mini');
});

for (const [name, parameters, text] of [
  ['map-empty', { data: 'empty' }, 'Your trips will show here'],
  ['map-extreme', { data: 'extreme' }, /\d trips/],
  ['map-unavailable', { map: 'unavailable' }, /\d trips/],
]) {
  test(name, async ({ page }) => {
    await openApp(page, parameters);
    await openTab(page, 'Map');
    await captureWithText(page, text, name);
  });
}

test('nearby chargers', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Nearby');
  await captureWithText(page, 'Park Blocks Library', 'nearby');
  await pressButton(page, 'Enlarge the list');
  await captureScreen(page, 'nearby-list');
  await page.getByRole('button', { name: 'Change place' }).click();
  await captureWithText(page, 'Current location', 'place-search');
});

test('nearby without results', async ({ page }) => {
  await openApp(page, { location: '43.7023,-124.0968' });
  await pressButton(page, 'Nearby');
  await selectChipOption(page, 'Plug', 'CCS');
  await captureWithText(page, 'widen radius', 'nearby-no-results');
});

for (const [name, parameters, text] of [
  ['nearby-offline', { network: 'offline' }, 'Needs connection'],
  ['nearby-denied', { location: 'denied' }, 'Open settings'],
  ['nearby-outside', { location: '48.85,2.35' }, 'Outside the covered area'],
]) {
  test(name, async ({ page }) => {
    await openApp(page, parameters);
    await pressButton(page, 'Nearby');
    await captureWithText(page, text, name);
  });
}

test('planner with a plan', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Plan route');
  await captureWithText(page, 'Where to?', 'planner-start');
  await pressButton(page, 'Choose a destination');
  await page.getByRole('searchbox').fill('Medford');
  await captureWithText(page, 'GeoNames', 'place-search-results');
  await choosePlace(page, 'Medford');
  await captureWithText(page, 'Start this trip', 'planner');
  await pressButton(page, 'Enlarge the list');
  await captureScreen(page, 'planner-list');
  await page.getByRole('button', { name: 'Adjust the plan' }).click();
  await captureWithText(page, 'Update plan', 'planner-adjust');
  await fillFields(page, { Efficiency: '0.5' });
  await pressButton(page, 'Update plan');
  await captureWithText(page, 'This gap', 'planner-gap');
});

test('planner for a new user', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await openTab(page, 'Map');
  await pressButton(page, 'Plan a route');
  await pressButton(page, 'Choose a destination');
  await choosePlace(page, 'Medford');
  await captureWithText(page, 'Add your vehicle to see', 'planner-no-vehicle');
  await addVehicle(page, 'Blue Ioniq');
  await pressButton(page, 'Enlarge the list');
  await captureWithText(page, 'Which plugs', 'planner-plugs');
});

test('planner with extreme data', async ({ page }) => {
  await openApp(page, { data: 'extreme' });
  await planRouteTo(page, 'Bandon');
  await captureWithText(page, 'Chargers on the way', 'planner-extreme');
  await setNetwork(page, 'offline');
  await pressButton(page, 'Swap start and destination');
  await captureWithText(page, 'Needs connection', 'planner-offline');
});
