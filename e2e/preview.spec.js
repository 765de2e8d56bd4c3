import fs from 'node:fs/promises';

import {
  expect,
  openApp,
  readSignInCode,
  reloadApp,
  setLocation,
  setNetwork,
  test,
} from './support';

const PORTLAND = { lat: 45.5152, lng: -122.6784 };
const EUGENE = { lat: 44.0521, lng: -123.0868 };

/** Calls a stand-in adapter in the page, and returns its result or `{ errorCode }`. */
function callAdapter(page, adapterName, methodName, ...parameters) {
  return page.evaluate(
    ([adapter, method, values]) =>
      window.preview.adapters[adapter][method](...values).catch(error => ({
        errorCode: error.code,
      })),
    [adapterName, methodName, parameters],
  );
}

test('a write survives a reload', async ({ page }) => {
  await openApp(page, { data: 'single' });
  await callAdapter(page, 'database', 'executeBatch', [
    { sql: "UPDATE Trip SET title = 'Edited'" },
  ]);

  await reloadApp(page);

  const rows = await callAdapter(page, 'database', 'executeQuery', 'SELECT title FROM Trip');
  expect(rows).toEqual([{ title: 'Edited' }]);
});

test('a mailed code signs in through the proxied server', async ({ page }) => {
  const email = `preview-${Date.now()}@example.com`;
  await openApp(page, { data: 'empty' });
  await callAdapter(page, 'api', 'requestCode', { email });

  const code = await readSignInCode(email);

  expect(await callAdapter(page, 'api', 'createToken', { email, code })).toMatchObject({
    account: { email },
  });
});

test('a lookup fails once the network is switched off', async ({ page }) => {
  await openApp(page, { data: 'empty', lookups: 'fixed' });

  await setNetwork(page, 'offline');

  expect(await callAdapter(page, 'api', 'getAddress', PORTLAND)).toEqual({
    errorCode: 'NO_CONNECTION',
  });
});

test("connectivity follows the browser's offline state", async ({ page, context }) => {
  await openApp(page, { data: 'empty' });
  const states = await page.evaluateHandle(() => {
    const values = [];
    window.preview.adapters.connectivity.subscribe(isOnline => values.push(isOnline));
    return values;
  });

  await context.setOffline(true);

  await expect.poll(() => states.jsonValue()).toEqual([true, false]);
});

test('a position set while the app runs is the next one read', async ({ page }) => {
  await openApp(page, { data: 'empty', location: 'denied' });

  await setLocation(page, EUGENE);

  expect(await callAdapter(page, 'geolocation', 'getCurrentPosition')).toEqual(EUGENE);
});

test('a fixed route from Portland to Eugene lists its stations in order', async ({ page }) => {
  await openApp(page, { data: 'empty', lookups: 'fixed' });

  const route = await callAdapter(page, 'api', 'getRoute', {
    origin: PORTLAND,
    destination: EUGENE,
  });

  expect(route.stations.map(station => station.name).join()).toMatch(/Woodburn.*Albany.*Eugene/);
});

test('a saved file holds its text and base64 parts', async ({ page }) => {
  await openApp(page, { data: 'empty' });
  const download = page.waitForEvent('download');

  await page.evaluate(async () => {
    const file = await window.preview.adapters.files.createFile({
      name: 'trips.csv',
      mimeType: 'text/csv',
    });
    await file.appendText('Zürich,');
    await file.appendBase64('MTUw');
    await file.save();
  });

  expect(await fs.readFile(await (await download).path(), 'utf8')).toBe('Zürich,150');
});

test("a wide window's panel switches the framed app offline", async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(`${process.env.PREVIEW_URL}/?data=empty`);
  const appRoot = page.frameLocator('iframe').locator('html[data-status="ready"]');
  await appRoot.waitFor();

  await page.getByRole('radio', { name: 'Offline' }).check();

  const isOnline = await appRoot.evaluate(
    () => new Promise(window.preview.adapters.connectivity.subscribe),
  );
  expect(isOnline).toBe(false);
});
