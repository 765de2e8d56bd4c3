import { expect, fillFields, openApp, openTab, pressButton, setNetwork, test } from './support';
import { choosePlace, planRouteTo, selectChipOption } from './support/mapFlows';

const REEDSPORT = '43.7023,-124.0968';

function getButton(page, name) {
  return page.getByRole('button', { name }).first();
}

test('acceptance 11: a nearby station fills in the charging stop', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Nearby');
  await getButton(page, 'Old Town Plaza').click();

  await expect(page.getByRole('textbox', { name: 'Station name' })).toHaveValue('Old Town Plaza');
  await expect(page.getByRole('combobox', { name: 'Network' }).locator(':checked')).toHaveText(
    'EVgo',
  );
  await expect(page.getByText('45.5236, -122.6718')).toBeVisible();
});

test('widening the radius finds a charger that passes the filters', async ({ page }) => {
  await openApp(page, { location: REEDSPORT });
  await pressButton(page, 'Nearby');
  await selectChipOption(page, 'Plug', 'CCS');
  await selectChipOption(page, 'Power', '50+ kW');
  await pressButton(page, 'Widen to 25 mi');

  await expect(page.getByRole('heading', { name: '2 chargers' })).toBeVisible();
  await expect(getButton(page, 'Florence Dunes Market')).toBeVisible();
});

test('with location denied, chargers are found around a typed place', async ({ page }) => {
  await openApp(page, { location: 'denied' });
  await pressButton(page, 'Nearby');
  await pressButton(page, 'Search for a place');
  await choosePlace(page, 'Roseburg');

  await expect(getButton(page, 'Roseburg Supercharger')).toBeVisible();
});

test('Retry loads the chargers once the connection is back', async ({ page }) => {
  await openApp(page, { network: 'offline' });
  await pressButton(page, 'Nearby');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await setNetwork(page, 'online');
  await pressButton(page, 'Retry');

  await expect(getButton(page, 'Riverbank Parking')).toBeVisible();
});

test('a cluster zooms in to its pins', async ({ page }) => {
  await openApp(page, { location: REEDSPORT });
  await pressButton(page, 'Nearby');
  await selectChipOption(page, 'Radius', '25 mi');
  await page.getByRole('img', { name: 'Group of 2' }).click();

  await expect(page.getByRole('img', { name: 'Florence Supercharger' })).toBeInViewport();
});

test('a trip deleted from the map leaves it', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await openTab(page, 'Map');
  await page.getByRole('img', { name: /^End/ }).click();
  await getButton(page, /mi\/kWh/).click();
  await getButton(page, 'Options for').click();
  await pressButton(page, 'Delete trip');
  await pressButton(page, 'Delete');

  await expect(page.getByRole('button', { name: 'Plan a route' })).toBeVisible();
  await expect(page.getByRole('img', { name: /^End/ })).toBeHidden();
});

test('the mini map opens the trip on a full map', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await getButton(page, /mi\/kWh/).click();
  await pressButton(page, 'Show on the map');

  await expect(page.getByRole('img', { name: /^Start/ })).toBeInViewport();
  await expect(page.getByRole('img', { name: /^End/ })).toBeInViewport();
});

test('after a drag, one button brings the trip back into view', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await openTab(page, 'Map');
  const endPin = page.getByRole('img', { name: /^End/ });
  await expect(endPin).toBeInViewport();
  await page.mouse.move(5, 300);
  await page.mouse.down();
  await page.mouse.move(385, 300, { steps: 4 });
  await page.mouse.up();
  await expect(endPin).not.toBeInViewport();
  await pressButton(page, 'Show everything');

  await expect(endPin).toBeInViewport();
});

async function swipeVertically(page, locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height / 2 + distance, { steps: 12 });
  await page.mouse.up();
}

test('a swipe up on the heading enlarges the list', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Nearby');
  await swipeVertically(page, page.getByRole('heading', { name: '12 chargers' }), -120);

  await expect(getButton(page, 'Shrink the list')).toBeVisible();
});

test('a swipe down on the handle shrinks the list', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Nearby');
  await expect(page.getByRole('heading', { name: '12 chargers' })).toBeVisible();
  await pressButton(page, 'Enlarge the list');
  await swipeVertically(page, getButton(page, 'Shrink the list'), 120);

  await expect(getButton(page, 'Enlarge the list')).toBeVisible();
});

test('a planned route starts a trip that is filled in', async ({ page }) => {
  await openApp(page);
  await planRouteTo(page, 'Medford');
  await getButton(page, 'Adjust the plan').click();
  await fillFields(page, { 'Start battery': '62' });
  await pressButton(page, 'Update plan');
  await expect(page.getByRole('img', { name: /^Battery \d+% to 80%$/ })).toBeVisible();
  await pressButton(page, 'Start this trip');

  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Home to Medford');
  await expect(page.getByRole('textbox', { name: 'Start battery' })).toHaveValue('62');
  await expect(page.getByRole('textbox', { name: 'Start location' })).toHaveValue('Home');
});

test('a destination beyond the imported map says so', async ({ page }) => {
  await openApp(page);
  await planRouteTo(page, 'Paris');

  await expect(page.getByText('Outside the covered area')).toBeVisible();
});
