import {
  expect,
  fillFields,
  openApp,
  openTab,
  pickDateTime,
  pressButton,
  reloadApp,
  setNetwork,
  test,
} from './support';

function getField(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

function getChosenNetwork(page) {
  return page.getByRole('combobox', { name: 'Network' }).locator('option:checked');
}

function getLatestStopRow(page) {
  return page.getByRole('button', { name: /kWh/ }).first();
}

async function openMoreEntry(page, name) {
  await openTab(page, 'More');
  await page.getByRole('button', { name }).click();
}

test('acceptance 4: a stop far past the previous reading saves once confirmed', async ({
  page,
}) => {
  await openApp(page, { data: 'single' });
  await pressButton(page, 'Start trip');
  await expect(getField(page, 'Start odometer')).toHaveValue('1150');
  await pressButton(page, 'Start trip');
  await pressButton(page, 'Add stop');
  await fillFields(page, { Energy: '38.2', Cost: '18.34', 'Odometer (optional)': '3150' });
  await pressButton(page, 'Save stop');

  await expect(page.getByRole('alertdialog')).toContainText(
    '3,150 mi is 2,000 mi past the previous reading of 1,150 mi.',
  );
  await pressButton(page, 'Save anyway');
  await expect(page.getByRole('button', { name: /38\.2 kWh/ })).toContainText('$18.34');
});

test('a home charge takes two taps and one number, with no saved location or GPS', async ({
  page,
}) => {
  await openApp(page, { data: 'single', location: 'denied' });
  await openMoreEntry(page, 'Settings');
  await page.getByRole('button', { name: 'Electricity price' }).click();
  await fillFields(page, { 'Price at home': '0.15' });
  await pressButton(page, 'Save price');
  await pressButton(page, 'Back');
  await openTab(page, 'Trips');

  await pressButton(page, 'Home charge');
  await expect(getField(page, 'End battery')).toBeFocused();
  await page.keyboard.type('80');
  await pressButton(page, 'Save charge');

  await openTab(page, 'Charging');
  await expect(getLatestStopRow(page)).toContainText(/Home.*\$4\.50.*≈ 30\.0 kWh.*40%.*80%/);
});

test('a saved location prorates a night’s charge, offline', async ({ page }) => {
  await openApp(page, { data: 'single', network: 'offline' });
  await openMoreEntry(page, 'Saved locations');
  await pressButton(page, 'Add location');
  await pressButton(page, 'Use GPS for Address');
  await page.getByRole('switch', { name: 'Cheaper off-peak hours' }).click();
  await fillFields(page, { Price: '0.30', 'Off-peak price': '0.10' });
  await pickDateTime(page, 'From', '00:00');
  await pressButton(page, 'Save location');
  await pressButton(page, 'Back');

  await openTab(page, 'Charging');
  await pressButton(page, 'Log charge');
  await expect(getField(page, 'Station name')).toHaveValue('Home');
  await fillFields(page, { Energy: '40' });
  await pickDateTime(page, 'Started', '2024-05-10T22:00');
  await pickDateTime(page, 'Ended', '2024-05-11T02:00');
  await expect(getField(page, 'Cost')).toHaveValue('8');
  await pressButton(page, 'Save stop');

  await expect(getLatestStopRow(page)).toContainText('$8.00');
});

test('the Off-peak choice survives a restart', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Home charge');
  await fillFields(page, { 'Start battery': '20', 'End battery': '80' });
  await page.getByRole('radio', { name: 'Off-peak' }).click();
  await pressButton(page, 'Save charge');
  await expect(page.getByText(/^Stop saved/)).toBeVisible();

  await reloadApp(page);
  await pressButton(page, 'Home charge');
  await expect(page.getByRole('radio', { name: 'Off-peak' })).toBeChecked();
});

test('Detect finds the station on Retry once back online', async ({ page }) => {
  await openApp(page, { data: 'single', location: '45.5306,-122.6814', network: 'offline' });
  await pressButton(page, 'Log charge');
  await expect(page.getByText('Needs connection', { exact: true })).toBeVisible();
  await setNetwork(page, 'online');
  await pressButton(page, 'Retry');

  await expect(page.getByText('120 ft away · CCS · 350 kW')).toBeVisible();
  await expect(getChosenNetwork(page)).toHaveText('Electrify America');
  await expect(getField(page, 'Station name')).toHaveValue('Pearl Warehouse Garage');
});

test('a detected operator becomes a network in one tap', async ({ page }) => {
  await openApp(page, { data: 'single', location: '45.5226,-122.6312' });
  await pressButton(page, 'Log charge');
  await pressButton(page, 'Add network');

  await expect(getChosenNetwork(page)).toHaveText('Cascade Volt Co-op');
});

test('a form that only filled itself in closes without a question', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Log charge');
  await expect(page.getByText('At Home')).toBeVisible();
  await pressButton(page, 'Cancel');

  await expect(page.getByRole('heading', { name: 'Recent trips' })).toBeVisible();
});
