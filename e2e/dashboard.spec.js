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

function getCard(page, name) {
  return page.getByRole('group', { name, exact: true });
}

async function openDashboard(page, parameters) {
  await openApp(page, parameters);
  await openTab(page, 'Dashboard');
}

test('acceptance 10: a custom network appears in the dashboard’s network usage', async ({
  page,
}) => {
  await openApp(page, { data: 'single' });
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Networks/ }).click();
  await pressButton(page, 'Add network');
  await fillFields(page, { 'Network name': 'Depot Charger' });
  await pressButton(page, 'Save network');
  await pressButton(page, 'Back');
  await openTab(page, 'Charging');
  await pressButton(page, 'Log charge');
  await chooseOption(page, 'Network', 'Depot Charger');
  await fillFields(page, { Energy: '20', Cost: '5' });
  await pressButton(page, 'Save stop');
  await openTab(page, 'Dashboard');

  const usage = getCard(page, 'Network usage');
  await expect(usage.getByRole('img', { name: 'Depot Charger 100%' })).toBeVisible();
  await expect(usage.getByRole('button', { name: /^Depot Charger/ })).toContainText('$0.25/kWh');
});

test('the dashboard shows a stop that was logged after it first opened', async ({ page }) => {
  await openDashboard(page, { data: 'single' });
  await expect(getCard(page, 'Charging spend')).toContainText('—');
  await openTab(page, 'Charging');
  await pressButton(page, 'Log charge');
  await fillFields(page, { Energy: '20', Cost: '5' });
  await pressButton(page, 'Save stop');
  await openTab(page, 'Dashboard');

  await expect(getCard(page, 'Charging spend')).toContainText('$5.00');
});

test('a network opens its stops', async ({ page }) => {
  await openDashboard(page);
  await getCard(page, 'Network usage')
    .getByRole('button', { name: /^Electrify America/ })
    .click();

  await expect(page.getByRole('heading', { name: 'Charges' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Network: Electrify America' })).toBeVisible();
});

test('a touch on a chart shows its value', async ({ page }) => {
  await openDashboard(page, { data: 'single' });
  await page.getByRole('img', { name: /^Efficiency: 5\.0 mi\/kWh/ }).click();

  await expect(getCard(page, 'Efficiency trend').getByText(/: 5\.0 mi\/kWh$/)).toBeVisible();
});

test('the report opens for the chosen vehicle', async ({ page }) => {
  await openDashboard(page);
  await pressButton(page, 'Vehicle: All vehicles');
  await page.getByRole('radio', { name: /^Work Bolt/ }).click();
  await pressButton(page, 'Export report');

  await expect(page.getByRole('heading', { name: 'Export', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /Work Bolt/ })).toBeVisible();
});

test('savings against gasoline show once entered, and after a restart', async ({ page }) => {
  await openDashboard(page, { data: 'single' });
  await page.getByRole('button', { name: /^Compare with gasoline/ }).click();
  await fillFields(page, { 'Fuel price': '4', 'Fuel consumption': '25' });
  await pressButton(page, 'Save comparison');

  // 150 mi take 6 gallons, which cost 24.00. The trip cost 4.50.
  await expect(getCard(page, 'Against gasoline')).toContainText('$19.50 saved over 150 mi');
  await reloadApp(page);
  await openTab(page, 'Dashboard');
  await expect(getCard(page, 'Against gasoline')).toContainText('$4.00/gal at 25 mpg');
});

test('a compared vehicle opens with its battery trend', async ({ page }) => {
  await openDashboard(page);
  await getCard(page, 'Vehicles compared')
    .getByRole('button', { name: /^Blue Ioniq/ })
    .click();

  await expect(getCard(page, 'Battery capacity')).toContainText(/−\d+(\.\d)?%Change/);
});

test('a vehicle’s range follows an edit of its battery size', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Vehicles/ }).click();
  await page.getByRole('button', { name: /^Blue Ioniq/ }).click();
  await expect(getCard(page, 'Range by season')).toContainText('375 mi');
  await pressButton(page, 'Edit vehicle');
  await fillFields(page, { 'Battery size': '70' });
  await pressButton(page, 'Save vehicle');

  await expect(getCard(page, 'Range by season')).toContainText('350 mi');
});
