import {
  addVehicle,
  endTrip,
  expect,
  fillFields,
  listMail,
  openApp,
  openTab,
  pressButton,
  reloadApp,
  setNetwork,
  startTrip,
  test,
} from './support';
import {
  confirmDialog,
  createEmail,
  expectSyncStatus,
  openSyncScreen,
  signIn,
} from './support/accountFlows';

// Each page starts the whole app.
test.slow();

async function signInOnNewPhone(page, email) {
  await openApp(page, { data: 'empty' });
  await page.getByRole('button', { name: 'Sign in to sync' }).click();
  await signIn(page, email);
  await expect(page.getByText('Signed in and up to date')).toBeVisible();
}

/** Starts on the home screen, and returns to it. */
async function logCharge(page, textsByLabel) {
  await pressButton(page, 'Log charge');
  await fillFields(page, textsByLabel);
  await pressButton(page, 'Save stop');
  await expect(page.getByRole('button', { name: 'Save stop' })).toBeHidden();
}

/** Starts on any tab, and ends on the More tab. */
async function syncNow(page) {
  await openSyncScreen(page, 'Up to date');
  const pull = page.waitForResponse('**/api/sync/pull*');
  await pressButton(page, 'Sync now');
  await pull;
  await expectSyncStatus(page, 'Up to date');
  await pressButton(page, 'Back');
}

function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true }).first();
}

test('two phones that log offline end with the same records and totals', async ({ openDevice }) => {
  const email = createEmail();
  const [first, second] = [await openDevice(), await openDevice()];
  await signInOnNewPhone(first, email);
  await addVehicle(first, 'Blue Ioniq');
  await syncNow(first);
  await signInOnNewPhone(second, email);
  await Promise.all([first, second].map(page => setNetwork(page, 'offline')));

  await openTab(first, 'Trips');
  await logCharge(first, { Energy: '20', Cost: '10', 'Station name': 'First depot' });
  await logCharge(second, { Energy: '30', Cost: '6.50', 'Station name': 'Second depot' });
  await startTrip(second, { odometer: '1000', batteryPct: '80' });
  await endTrip(second, { odometer: '1150', batteryPct: '40', price: '0.15' });
  await pressButton(second, 'Back');
  for (const page of [first, second]) {
    await setNetwork(page, 'online');
    await syncNow(page);
  }
  await syncNow(first);

  for (const page of [first, second]) {
    await openTab(page, 'Charging');
    for (const text of ['First depot', 'Second depot', '50.0 kWh · $16.50']) {
      await expect(getVisibleText(page, text)).toBeVisible();
    }
    await openTab(page, 'Trips');
    await expect(page.getByRole('button', { name: /150 mi.*5\.0 mi\/kWh/ })).toBeVisible();
  }
});

test('acceptance 5: a stop logged offline gets its address and syncs once online', async ({
  page,
  openDevice,
}) => {
  const email = createEmail();
  await signInOnNewPhone(page, email);
  await addVehicle(page, 'Blue Ioniq');
  await setNetwork(page, 'offline');
  await logCharge(page, { Energy: '20', Cost: '10', Location: '851 juniper avenue' });
  await openTab(page, 'More');
  await expect(page.getByText(/changes? will sync when you’re back online/)).toBeVisible();

  const push = page.waitForResponse(response =>
    Boolean(response.request().postData()?.includes('Bandon')),
  );
  await setNetwork(page, 'online');
  await push;

  const otherPhone = await openDevice();
  await signInOnNewPhone(otherPhone, email);
  for (const phone of [page, otherPhone]) {
    await openTab(phone, 'Charging');
    await phone.getByRole('button', { name: /20\.0 kWh/ }).click();
    await expect(phone.getByRole('textbox', { name: 'Location', exact: true })).toHaveValue(
      '851 Juniper Avenue, Bandon',
    );
    await expect(phone.getByText('43.1190, -124.4084')).toBeVisible();
  }
});

test('a change made while the server is down is sent after a restart', async ({ page }) => {
  await signInOnNewPhone(page, createEmail());
  await page.route('**/api/sync/**', route => route.fulfill({ status: 502, body: 'Bad gateway' }));
  await addVehicle(page, 'Blue Ioniq');
  await openSyncScreen(page, 'Couldn’t sync');
  await expect(page.getByText(/keeping 1 change safe/)).toBeVisible();

  await page.unrouteAll();
  await reloadApp(page);

  await openSyncScreen(page, 'Up to date');
});

test('deleting the account signs out another phone, which keeps its records', async ({
  page,
  openDevice,
}) => {
  const email = createEmail();
  const otherPhone = await openDevice();
  await signInOnNewPhone(otherPhone, email);
  await addVehicle(otherPhone, 'Blue Ioniq');
  await syncNow(otherPhone);
  await signInOnNewPhone(page, email);

  await openSyncScreen(page, 'Up to date');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await confirmDialog(page, 'Delete');
  await expect(page.getByText('Account deleted')).toBeVisible();
  await reloadApp(otherPhone);

  await expect(getVisibleText(otherPhone, 'Blue Ioniq')).toBeVisible();
  await openSyncScreen(otherPhone, 'Sync was signed out');
});

test('a support message reaches the support address', async ({ page }) => {
  const email = createEmail();
  const message = `A question from ${email}`;
  await openApp(page, { data: 'empty' });
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Contact support' }).click();
  await fillFields(page, { Email: ` ${email} `, Message: message });
  await pressButton(page, 'Send message');

  await expect(page.getByText('Message sent')).toBeVisible();
  expect(await listMail('support@example.com')).toContainEqual(
    expect.objectContaining({ text: expect.stringContaining(message) }),
  );
});
