import {
  addVehicle,
  endTrip,
  expect,
  fillFields,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  startTrip,
  test,
} from './support';

const DARK_BACKGROUND = 'rgb(7, 12, 31)';

async function openActiveTrip(page) {
  await openApp(page, { data: 'empty' });
  await addVehicle(page, 'Blue Ioniq');
  await startTrip(page, { odometer: '1000', batteryPct: '80' });
}

function getFigure(page, label) {
  return page.getByRole('group', { name: label, exact: true });
}

/** Returns the colour that is painted at the left edge of the screen. */
function getBackgroundColor(page) {
  return page.evaluate(() =>
    document
      .elementsFromPoint(4, 600)
      .map(element => getComputedStyle(element).backgroundColor)
      .find(color => color !== 'rgba(0, 0, 0, 0)'),
  );
}

test('acceptance 1: the first vehicle becomes the default', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await addVehicle(page, 'Blue Ioniq');
  await pressButton(page, 'Vehicles');

  await expect(page.getByRole('button', { name: 'Blue Ioniq Default 75 kWh' })).toBeVisible();
});

test('acceptance 2: an ended trip shows its metrics', async ({ page }) => {
  await openActiveTrip(page);
  await endTrip(page, { odometer: '1150', batteryPct: '40', price: '0.15' });

  await expect(getFigure(page, 'Distance')).toHaveText('150 mi');
  await expect(getFigure(page, 'Energy used')).toContainText('30.0 kWh');
  await expect(getFigure(page, 'Efficiency')).toContainText('5.0 mi/kWh');
  await expect(getFigure(page, 'Total cost')).toContainText('$4.50');
  await expect(getFigure(page, 'Cost per mile')).toHaveText(/\$0\.03$/);
});

test('acceptance 3: an end odometer below the start blocks the save', async ({ page }) => {
  await openActiveTrip(page);
  await endTrip(page, { odometer: '900', batteryPct: '40', price: '0.15' });

  await expect(page.getByRole('alert')).toHaveText('Can’t be less than the start odometer.');
});

test('acceptance 6: with location denied, the field is manual under a banner', async ({ page }) => {
  await openApp(page, { data: 'single', location: 'denied' });
  await pressButton(page, 'Start trip');

  await expect(page.getByText('Location is off for Wattmile')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Start location' })).toBeEditable();
  await expect(page.getByRole('button', { name: /Use GPS/ })).toBeHidden();
});

test('acceptance 7: archiving the default leaves only the other vehicle', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await addVehicle(page, 'Car A');
  await pressButton(page, 'Vehicles');
  await addVehicle(page, 'Car B');
  await pressButton(page, 'Options for Car A');
  await pressButton(page, 'Archive');

  await expect(page.getByRole('button', { name: 'Car B Default' })).toBeVisible();
  await pressButton(page, 'Back');
  await pressButton(page, 'Start trip');
  const picker = page.getByRole('combobox', { name: 'Vehicle' });
  await expect(picker.getByRole('option')).toHaveText(['Car B']);
});

test('acceptance 12: a dark system theme gives dark screens', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, { data: 'single' });

  for (const tabName of ['Trips', 'Charging', 'Dashboard', 'More']) {
    await openTab(page, tabName);
    await expect.poll(() => getBackgroundColor(page), tabName).toBe(DARK_BACKGROUND);
  }
});

test('the Light setting overrides a dark system theme', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await openApp(page, { data: 'empty' });
  await openTab(page, 'More');
  await pressButton(page, /^Settings/);
  await page.getByRole('radio', { name: 'Light' }).click();

  await expect.poll(() => getBackgroundColor(page)).toBe('rgb(255, 255, 255)');
});

test('a trip with a stop, logged offline, survives a restart', async ({ page }) => {
  await openApp(page, { data: 'empty', network: 'offline' });
  await addVehicle(page, 'Blue Ioniq');
  await startTrip(page, { odometer: '1000', batteryPct: '30' });
  await pressButton(page, 'Add stop');
  await fillFields(page, { Energy: '45', Cost: '18' });
  await pressButton(page, 'Save stop');
  await endTrip(page, { odometer: '1150', batteryPct: '50', price: '0.15' });
  await expect(getFigure(page, 'Total cost')).toBeVisible();

  await reloadApp(page);
  await pressButton(page, /1 stop 150 mi/);

  await expect(getFigure(page, 'Total cost')).toContainText('$18.00');
});

test('starting a trip takes two taps', async ({ page }) => {
  await openApp(page, { data: 'single' });

  await pressButton(page, 'Start trip');
  await expect(page.getByRole('textbox', { name: 'Start odometer' })).toBeVisible();
  await pressButton(page, 'Start trip');

  await expect(page.getByText('In progress', { exact: true })).toBeVisible();
});

test('Repeat logs a past trip again', async ({ page }) => {
  await openActiveTrip(page);
  await endTrip(page, { odometer: '1050', batteryPct: '60', price: '0.15' });
  await pressButton(page, /^Options for/);
  await pressButton(page, 'Repeat trip');
  await pressButton(page, 'Save trip');

  await expect(page.getByText(/[AP]M · 1,100 mi$/)).toBeVisible();
});

test('the trip list loads older months as it scrolls', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'See all');
  await page.mouse.move(195, 500);
  const tripRows = page.getByRole('button', { name: / mi/ });
  const visitedLabels = new Set();

  await expect(async () => {
    await page.mouse.wheel(0, 900);
    (await tripRows.allInnerTexts()).forEach(label => visitedLabels.add(label));
    expect(visitedLabels.size).toBeGreaterThan(110);
  }).toPass({ intervals: [100] });
});
