import {
  captureScreen,
  expect,
  fillFields,
  openApp,
  openTab,
  pressButton,
  readSignInCode,
  setNetwork,
  test,
} from '../support';
import {
  confirmDialog,
  createEmail,
  expectSyncStatus,
  openSyncScreen,
  requestCode,
  signIn,
} from '../support/accountFlows';

const LONG_NAME = 'regional.fleet.operations.and.charging.administration';

function failRequests(page, status, code) {
  return page.route('**/api/sync/**', route => route.fulfill({ status, json: { code } }));
}

/** Capturing a stalled request can take longer than its timeout. */
function disableRequestTimeout(page) {
  return page.addInitScript(() =>
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => {} }),
  );
}

test('signing in', async ({ page }) => {
  const email = createEmail();
  await openApp(page);
  await openSyncScreen(page, 'Sync is off');
  await captureScreen(page, 'sync-sign-in');
  await requestCode(page, email);
  await fillFields(page, { Code: '481' });
  await captureScreen(page, 'sync-code');
  const code = await readSignInCode(email);
  await fillFields(page, { Code: code === '000000' ? '111111' : '000000' });
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'sync-code-wrong');
  await fillFields(page, { Code: code });
  await expectSyncStatus(page, 'Up to date');
  await captureScreen(page, 'sync-up-to-date');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await captureScreen(page, 'sync-delete-account');
  await confirmDialog(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-more');
});

test('first download', async ({ page }) => {
  await disableRequestTimeout(page);
  await openApp(page, { data: 'empty' });
  await page.route('**/api/sync/pull*', () => {});
  await page.getByRole('button', { name: 'Sign in to sync' }).click();
  await signIn(page, createEmail());
  await expectSyncStatus(page, 'Syncing…');
  await pressButton(page, 'Back');
  await captureScreen(page, 'sync-first-download');
});

test('interrupted sync', async ({ page }) => {
  let pushCount = 0;
  await disableRequestTimeout(page);
  await openApp(page, { data: 'large', tripCount: '1000' });
  await page.route('**/api/sync/push', route => ++pushCount === 1 && route.continue());
  await openSyncScreen(page, 'Sync is off');
  await signIn(page, createEmail());
  await expect(page.getByText(/^500 of/)).toBeVisible();
  await captureScreen(page, 'sync-uploading');
  await setNetwork(page, 'offline');
  await captureScreen(page, 'sync-offline');
  await failRequests(page, 503, 'database_unavailable');
  await setNetwork(page, 'online');
  await expectSyncStatus(page, 'Couldn’t sync');
  await captureScreen(page, 'sync-failed');
  await failRequests(page, 401, 'unauthorized');
  await expect(page.getByText('This phone was signed out')).toBeVisible({ timeout: 120_000 });
  await captureScreen(page, 'sync-signed-out-by-server');
});

test('rejected records and another account, with extreme data', async ({ page }) => {
  await openApp(page, { data: 'extreme' });
  await page.route('**/api/sync/push', route => {
    const { items } = route.request().postDataJSON();
    for (const table of ['vehicles', 'trips', 'chargingStops']) {
      items.find(item => item.table === table).row.updatedAt = null;
    }
    return route.continue({ postData: { items } });
  });
  await openSyncScreen(page, 'Sync is off');
  await signIn(page, createEmail(LONG_NAME));
  await expectSyncStatus(page, '3 records didn’t sync');
  await captureScreen(page, 'sync-rejected-extreme', { isTall: true });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await confirmDialog(page, 'Sign out');
  await signIn(page, createEmail());
  await expectSyncStatus(page, 'Keep these records?');
  await captureScreen(page, 'sync-other-account-extreme');
});

test('support', async ({ page }) => {
  await openApp(page, { network: 'offline' });
  await openTab(page, 'More');
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Contact support' }).click();
  await fillFields(page, { Email: 'driver@example.com', Message: 'How do I add a second car?' });
  await pressButton(page, 'Send message');
  await expect(page.getByText('Needs connection')).toBeVisible();
  await captureScreen(page, 'support-offline');
});
