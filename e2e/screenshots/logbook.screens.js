import {
  captureScreen,
  expect,
  fillFields,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  setNetwork,
  startTrip,
  test,
} from '../support';

test('first run and the first vehicle', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await expect(page.getByText('Add your first vehicle')).toBeVisible();
  await captureScreen(page, 'first-run');
  await pressButton(page, 'Add vehicle');
  await captureScreen(page, 'vehicle-new');
  await page.getByLabel('VIN (optional)').fill('1M8GDM9A1KP042788');
  await pressButton(page, 'More details');
  await pressButton(page, 'Save vehicle');
  await captureScreen(page, 'vehicle-errors', { isTall: true });
  await page.getByLabel('Battery size').fill('75');
  await pressButton(page, 'Save vehicle');
  await expect(page.getByText('No finished trips yet')).toBeVisible();
  await captureScreen(page, 'home-no-trips');
});

test('a trip from start to end', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Start trip');
  await page.getByLabel('Title (optional)').fill('Coast weekend');
  await captureScreen(page, 'trip-start');
  await pressButton(page, 'Start trip');
  await expect(page.getByText('So far')).toBeVisible();
  await setNetwork(page, 'offline');
  await captureScreen(page, 'trip-active-offline');
  await pressButton(page, 'End trip');
  await page.getByLabel('End odometer').fill('900');
  await pressButton(page, 'Finish trip');
  await captureScreen(page, 'trip-end-errors');
  await pressButton(page, 'Cancel');
  await captureScreen(page, 'discard-dialog');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Back');
  await captureScreen(page, 'home-active-trip');
});

test('location denied', async ({ page }) => {
  await openApp(page, { location: 'denied' });
  await pressButton(page, 'Start trip');
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureScreen(page, 'trip-start-location-denied');
});

for (const data of ['demo', 'extreme']) {
  const suffix = data === 'demo' ? '' : '-extreme';

  test(`trips with ${data} data`, async ({ page }) => {
    await openApp(page, { data });
    await expect(page.getByText('Recent trips')).toBeVisible();
    await captureScreen(page, `home${suffix}`);
    await pressButton(page, 'See all');
    await captureScreen(page, `all-trips${suffix}`);
    if (data === 'demo') {
      await pressButton(page, 'Search');
      await page.getByRole('searchbox').fill('coast');
    }
    await page
      .getByRole('button', { name: /\d stops?/ })
      .first()
      .click();
    await expect(page.getByText('Energy used')).toBeVisible();
    await captureScreen(page, `trip-detail${suffix}`, { isTall: true, maxHeight: 1400 });
    await pressButton(page, 'Edit trip');
    await captureScreen(page, `trip-edit${suffix}`, { isTall: true });
  });

  test(`charges and vehicles with ${data} data`, async ({ page }) => {
    await openApp(page, { data });
    await pressButton(page, 'Vehicles');
    await captureScreen(page, `vehicles${suffix}`);
    await pressButton(page, 'Back');
    await openTab(page, 'Charging');
    await captureScreen(page, `charging${suffix}`);
  });
}

test('sheets and empty lists', async ({ page }) => {
  await openApp(page);
  await pressButton(page, /^Default vehicle/);
  await captureScreen(page, 'vehicle-switcher');
  await pressButton(page, 'Close');
  await openTab(page, 'Charging');
  await pressButton(page, /^Dates/);
  await captureScreen(page, 'dates-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Search');
  await page.getByRole('searchbox').fill('zeppelin');
  await expect(page.getByText('Nothing matches')).toBeVisible();
  await captureScreen(page, 'charging-no-results');
});

test('more, networks and settings', async ({ page }) => {
  await openApp(page);
  await openTab(page, 'More');
  await captureScreen(page, 'more', { isTall: true });
  await pressButton(page, /^Networks/);
  await captureScreen(page, 'networks');
  await pressButton(page, /^Options for/);
  await captureScreen(page, 'network-menu');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'network-rename');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /^About/);
  await captureScreen(page, 'about', { isTall: true });
  await pressButton(page, 'Back');
  await pressButton(page, /^Settings/);
  await captureScreen(page, 'settings');
  await pressButton(page, /^Electricity price/);
  await captureScreen(page, 'electricity-price');
});

test.describe('a database that cannot be opened', () => {
  test.use({ expectedError: /not a database/ });

  test('explains itself', async ({ page }) => {
    await openApp(page, { data: 'corrupt' });
    await expect(page.getByText('Couldn’t open your logbook')).toBeVisible();
    await captureScreen(page, 'database-error');
  });
});

test('an active trip with a stop, then discarded', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await startTrip(page, { odometer: '1150', batteryPct: '90' });
  await pressButton(page, 'Add stop');
  await fillFields(page, {
    Energy: '38.2',
    Cost: '18.34',
    'Start battery': '29',
    'End battery': '77',
    'Odometer (optional)': '1316',
  });
  await pressButton(page, 'Save stop');
  await expect(page.getByText('To last stop')).toBeVisible();
  await captureScreen(page, 'trip-active');
  await pressButton(page, /^Options for/);
  await pressButton(page, 'Discard trip');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'trip-discarded');
});

test('archiving a vehicle that cannot be deleted', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Vehicles');
  await pressButton(page, 'Options for Work Bolt');
  await pressButton(page, 'Delete');
  await captureScreen(page, 'vehicle-archive-offer');
  await pressButton(page, 'Archive');
  await page.getByRole('switch').click();
  await captureScreen(page, 'vehicles-archived');
});

test('an empty list', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  await openTab(page, 'Charging');
  await expect(page.getByText('No charges yet')).toBeVisible();
  await captureScreen(page, 'charging-empty');
});

test('a list that is loading', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await expect(page.getByText('Recent trips')).toBeVisible();
  await page.evaluate(() => {
    window.preview.adapters.database.executeQuery = () => new Promise(() => {});
  });
  await pressButton(page, 'See all');
  await captureScreen(page, 'all-trips-loading');
});

test.describe('a list that cannot be read', () => {
  test.use({ expectedError: /no such table/ });

  test('offers Retry', async ({ page }) => {
    await openApp(page, { data: 'single' });
    await expect(page.getByText('Recent trips')).toBeVisible();
    await page.evaluate(() =>
      window.preview.adapters.database.executeBatch([{ sql: 'DROP TABLE Trip' }]),
    );
    await pressButton(page, 'See all');
    await expect(page.getByText('Couldn’t load this').last()).toBeVisible();
    await captureScreen(page, 'all-trips-error');
  });
});

test.describe('a screen that throws', () => {
  test.use({ expectedError: /icon/ });

  test('is replaced by an explanation', async ({ page }) => {
    await openApp(page, { data: 'single' });
    await page.evaluate(() =>
      window.preview.adapters.database.executeBatch([{ sql: "UPDATE Trip SET purpose = 'x'" }]),
    );
    await reloadApp(page);
    await expect(page.getByText('Something went wrong')).toBeVisible();
    await captureScreen(page, 'crash');
  });
});
