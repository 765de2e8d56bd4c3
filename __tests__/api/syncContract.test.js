import { v4 as createUuid } from 'uuid';

import * as factories from '../../test/factories';
import { createItem, createSession } from '../../test/sync/devices';
import { createFakeServer } from '../../test/sync/fakeServer';
import { startRealServer } from '../../test/sync/realServer';

const { buildNetwork, buildSavedLocation, buildStop, buildTrip, buildVehicle } = factories;

describe.each([
  ['fake', async () => createFakeServer()],
  ['real', startRealServer],
])('the %s server', (_, startServer) => {
  let server;
  let email;
  let api;

  const pushRows = (table, ...rows) => api.pushItems(rows.map(row => createItem(table, row)));
  const pullRows = async since => (await api.pullItems(since)).items.map(item => item.row);
  const buildNetworks = length => Array.from({ length }, () => buildNetwork());

  async function pushAndGetCursor(table, row) {
    await pushRows(table, row);
    return (await api.pullItems()).lastSyncAt;
  }

  beforeAll(async () => {
    server = await startServer();
  });
  afterAll(() => server.close?.());
  beforeEach(async () => {
    email = `${createUuid()}@example.com`;
    ({ api } = await createSession(server, email));
  });

  test('treats an address in capitals as the same account', async () => {
    const { account } = await createSession(server, email.toUpperCase());

    expect(account.email).toBe(email);
  });

  test('refuses a code that was used', async () => {
    await api.requestCode({ email });
    const code = await server.readCode(email);
    await api.createToken({ email, code });

    await expect(api.createToken({ email, code })).rejects.toMatchObject({
      code: 'invalid_code',
      details: { status: 400 },
    });
  });

  test('answers 401 after signing out', async () => {
    await api.deleteToken();

    await expect(api.pullItems()).rejects.toMatchObject({
      code: 'unauthorized',
      details: { status: 401 },
    });
  });

  test('signs out the other devices of a deleted account', async () => {
    const otherSession = await createSession(server, email);
    await api.deleteAccount();

    await expect(otherSession.api.pushItems([])).rejects.toMatchObject({ code: 'unauthorized' });
  });

  test('keeps no row of a deleted account', async () => {
    await pushRows('trips', buildTrip());
    await api.deleteAccount();
    ({ api } = await createSession(server, email));

    expect(await pullRows()).toEqual([]);
  });

  test('hides the rows of other accounts', async () => {
    await pushRows('trips', buildTrip());
    ({ api } = await createSession(server, `other-${email}`));

    expect(await pullRows()).toEqual([]);
  });

  test('returns the rows of every table as pushed', async () => {
    const items = [
      createItem('vehicles', buildVehicle({ name: 'Zoë ⚡🚗', connectors: ['CCS', 'Type 2'] })),
      createItem('networks', buildNetwork({ deletedAt: 2000 })),
      createItem('savedLocations', buildSavedLocation()),
      createItem('trips', buildTrip({ endOdometer: 1150.123456789012 })),
      createItem('chargingStops', buildStop({ cost: -1.38 })),
    ];
    await api.pushItems(items);

    expect((await api.pullItems()).items).toEqual(items);
  });

  test('replaces a row with a newer one', async () => {
    const trip = buildTrip();
    const cursor = await pushAndGetCursor('trips', trip);
    await pushRows('trips', { ...trip, title: 'Newer', updatedAt: 1001 });

    expect(await pullRows(cursor)).toMatchObject([{ title: 'Newer' }]);
  });

  test.each([999, 1000])('sends its row of 1000 again after a push dated %d', async updatedAt => {
    const trip = buildTrip({ title: 'Stored' });
    const cursor = await pushAndGetCursor('trips', trip);
    await pushRows('trips', { ...trip, title: 'Pushed', updatedAt });

    expect(await pullRows(cursor)).toEqual([trip]);
  });

  test('ignores a repeated push', async () => {
    const trip = buildTrip();
    const cursor = await pushAndGetCursor('trips', trip);
    await pushRows('trips', trip);

    expect(await pullRows(cursor)).toEqual([]);
  });

  test('keeps a field that a newer row omits', async () => {
    const { notes, ...trip } = buildTrip({ notes: 'Kept' });
    await pushRows('trips', { ...trip, notes });
    await pushRows('trips', { ...trip, updatedAt: 1001 });

    expect(await pullRows()).toMatchObject([{ notes: 'Kept', updatedAt: 1001 }]);
  });

  test.each([
    ['a value out of range', { startBatteryPct: 101 }],
    ['a missing value', { currency: null }],
    ['a derived field', { distance: 150 }],
    ['too much text', { title: 'x'.repeat(201) }],
    ['a NUL', { title: 'a\0b' }],
    ['an unpaired surrogate', { title: 'a\uD83D' }],
  ])('rejects only the row with %s', async (description, values) => {
    const [invalidTrip, validTrip] = [buildTrip(values), buildTrip()];
    const { rejectedItems } = await pushRows('trips', invalidTrip, validTrip);

    expect(rejectedItems).toMatchObject([
      { table: 'trips', rowId: invalidTrip.id, code: 'invalid_row' },
    ]);
    expect(await pullRows()).toEqual([validTrip]);
  });

  test('rejects a row of an unknown table', async () => {
    const { rejectedItems } = await pushRows('tolls', buildTrip());

    expect(rejectedItems).toMatchObject([{ code: 'unknown_table' }]);
  });

  test('refuses a push of 501 items', async () => {
    await expect(pushRows('networks', ...buildNetworks(501))).rejects.toMatchObject({
      code: 'invalid_request',
    });
  });

  test('sends 501 rows as pages of 500 and 1', async () => {
    await pushRows('networks', ...buildNetworks(500));
    await pushRows('networks', buildNetwork());
    const firstPage = await api.pullItems();
    const secondPage = await api.pullItems(firstPage.lastSyncAt);

    expect([firstPage, secondPage].map(page => [page.items.length, page.hasMore])).toEqual([
      [500, true],
      [1, false],
    ]);
  });

  test('sends no more rows than `limit`', async () => {
    await pushRows('networks', ...buildNetworks(3));
    const { items, hasMore } = await api.pullItems(undefined, { limit: 2 });

    expect([items.length, hasMore]).toEqual([2, true]);
  });

  test('offers to skip from the cursor before a push to the cursor after it', async () => {
    const from = await pushAndGetCursor('trips', buildTrip());
    const { skippableRange } = await pushRows('networks', ...buildNetworks(2));

    expect(skippableRange).toEqual({ from, to: (await api.pullItems(from)).lastSyncAt });
  });

  test.each([999, 1000])('offers no skip after a push dated %d loses to 1000', async updatedAt => {
    const trip = buildTrip({ title: 'Stored' });
    await pushRows('trips', trip);
    const result = await pushRows('trips', buildTrip(), { ...trip, title: 'Pushed', updatedAt });

    expect(result.skippableRange).toBeNull();
  });

  test('offers no skip when the stored row keeps an omitted value', async () => {
    const { notes, ...trip } = buildTrip({ notes: 'Kept' });
    await pushRows('trips', { ...trip, notes });

    expect((await pushRows('trips', { ...trip, updatedAt: 1001 })).skippableRange).toBeNull();
  });

  test('refuses a cursor from before an epoch rotation', async () => {
    const { lastSyncAt } = await api.pullItems();
    await server.rotateEpoch();

    await expect(api.pullItems(lastSyncAt)).rejects.toMatchObject({
      code: 'stale_cursor',
      details: { status: 409 },
    });
  });

  test('refuses the cursor of another account', async () => {
    const { lastSyncAt } = await api.pullItems();
    ({ api } = await createSession(server, `other-${email}`));

    await expect(api.pullItems(lastSyncAt)).rejects.toMatchObject({ code: 'stale_cursor' });
  });

  test('refuses a cursor that it never issued', async () => {
    await expect(api.pullItems('1767225600000')).rejects.toMatchObject({ code: 'invalid_cursor' });
  });
});
