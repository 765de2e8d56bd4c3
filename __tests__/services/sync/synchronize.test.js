import { updateStop } from '../../../src/database/chargingStops';
import { getRecord } from '../../../src/database/records';
import { countQueueEntries, listRejectedEntries } from '../../../src/database/syncQueue';
import { TABLES } from '../../../src/database/tables';
import { deleteTrip, updateTrip } from '../../../src/database/trips';
import AppError from '../../../src/domain/AppError';
import { createTestDatabase, listQueueEntries } from '../../../test/database';
import * as factories from '../../../test/factories';
import { createDevice, createItem, EMAIL, readAllRecords } from '../../../test/sync/devices';
import { createFakeServer } from '../../../test/sync/fakeServer';

const { buildNetwork, buildSavedLocation, buildStop, buildTrip, buildVehicle } = factories;

const trip = buildTrip({ title: 'Original' });
const CONNECTION_ERROR = new AppError('NO_CONNECTION', 'Network Error');

let server;
let first;
let second;

async function openDevice(records, email) {
  return createDevice(server, await createTestDatabase(records), email);
}

async function syncDevices(...devices) {
  for (const device of devices) {
    await device.sync();
  }
}

function readTrip(device, id = trip.id) {
  return getRecord(device.database, TABLES.trips, id);
}

function editTrip(device, changes, now) {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
  return updateTrip(device.database, { id: trip.id, ...changes }).finally(() =>
    clock.mockRestore(),
  );
}

/** Returns sync overrides that run `callback` once, before the response of `method` arrives. */
function interceptResponse(device, method, callback) {
  const onResponse = jest.fn().mockImplementationOnce(callback);
  const sendRequest = async argument => {
    const response = await device.api[method](argument);
    return (await onResponse(response)) ?? response;
  };
  return { api: { ...device.api, [method]: sendRequest } };
}

beforeEach(async () => {
  server = createFakeServer();
  first = await openDevice({ trips: [trip] });
  second = await openDevice();
  await syncDevices(first, second);
});

describe('a first sync', () => {
  test('copies every table to another phone, with the same trip figures', async () => {
    const source = await openDevice({
      vehicles: [buildVehicle({ connectors: ['CCS'] })],
      networks: [buildNetwork()],
      savedLocations: [buildSavedLocation()],
      chargingStops: [buildStop({ tripId: trip.id })],
    });
    await syncDevices(source, second);

    expect(await readAllRecords(second.database)).toEqual(await readAllRecords(source.database));
    expect(await readTrip(second)).toMatchObject({ energyKwh: 50, totalCost: 14.5 });
  });

  test('sends 1,200 records in batches of at most 500, with progress', async () => {
    const device = await openDevice({ trips: Array.from({ length: 1200 }, () => buildTrip()) });
    const onProgress = jest.fn();
    await device.sync({ onProgress });

    expect(onProgress.mock.calls.flat().filter(({ phase }) => phase === 'push')).toEqual(
      [0, 500, 1000].map(completedCount => ({ phase: 'push', completedCount, totalCount: 1200 })),
    );
    expect(server.listRows(EMAIL)).toHaveLength(1201);
  });

  test('makes as many database calls for 400 records as for 4', async () => {
    async function countCalls(length, email) {
      const source = await openDevice({ trips: Array.from({ length }, () => buildTrip()) }, email);
      const devices = [source, await openDevice({}, email)];
      const spies = devices.flatMap(({ database }) =>
        Object.keys(database).map(method => jest.spyOn(database, method)),
      );
      await syncDevices(...devices);
      return spies.map(spy => spy.mock.calls.length);
    }

    expect(await countCalls(400, 'a@example.com')).toEqual(await countCalls(4, 'b@example.com'));
  });
});

describe('conflicts', () => {
  test('the newer edit wins although the older one syncs last', async () => {
    await editTrip(first, { title: 'Newer' }, 3000);
    await editTrip(second, { title: 'Older' }, 2000);
    await syncDevices(first, second);

    expect(await readTrip(second)).toMatchObject({ title: 'Newer', updatedAt: 3000 });
  });

  test('on a tie, the edit that reached the server first wins', async () => {
    await editTrip(first, { title: 'First' }, 2000);
    await editTrip(second, { title: 'Second' }, 2000);
    await syncDevices(first, second);

    expect(await readTrip(second)).toMatchObject({ title: 'First' });
  });

  test('a phone with a slow clock can edit, behind the other phone’s cursor', async () => {
    await editTrip(second, { title: 'Slow' }, 5);
    await syncDevices(second, first);

    expect(await readTrip(first)).toMatchObject({ title: 'Slow', updatedAt: 1001 });
  });

  test('an old edit does not undelete a record', async () => {
    await editTrip(second, { title: 'Old edit' }, 2000);
    await deleteTrip(first.database, trip.id);
    await syncDevices(first, second);

    expect(await readTrip(second)).toMatchObject({ deletedAt: expect.any(Number) });
  });

  test('an edit during a push is sent too', async () => {
    await editTrip(first, { title: 'Before' }, 2000);
    await first.sync(
      interceptResponse(first, 'pushItems', async () => {
        await editTrip(first, { title: 'During' }, 3000);
      }),
    );

    expect(server.listRows(EMAIL)).toMatchObject([{ title: 'During' }]);
  });

  test.each([
    [3001, 'Local', 1],
    [3000, 'Remote', 0],
  ])(
    'an edit at %d during the pull of one at 3000 leaves "%s"',
    async (now, title, queueLength) => {
      await editTrip(first, { title: 'Remote' }, 3000);
      await first.sync();
      await second.sync(
        interceptResponse(second, 'pullItems', async () => {
          await editTrip(second, { title: 'Local' }, now);
        }),
      );

      expect(await readTrip(second)).toMatchObject({ title });
      expect(await listQueueEntries(second.database)).toHaveLength(queueLength);
    },
  );
});

describe('a pull', () => {
  test('recalculates the trip that a stop left', async () => {
    const stop = buildStop({ tripId: trip.id });
    await first.api.pushItems([createItem('chargingStops', stop)]);
    await syncDevices(first, second);
    await updateStop(first.database, { id: stop.id, tripId: null });
    await syncDevices(first, second);

    expect(await readTrip(second)).toMatchObject({ energyKwh: 30, totalCost: 4.5 });
  });

  test('reports no change for the phone’s own push', async () => {
    const onChange = jest.fn();
    await editTrip(first, { title: 'Own' }, 2000);
    await first.sync({ onChange });

    expect(onChange).not.toHaveBeenCalled();
  });

  test('does not bring the phone’s own push back', async () => {
    const onPage = jest.fn();
    await editTrip(first, { title: 'Own' }, 2000);
    await first.sync(interceptResponse(first, 'pullItems', onPage));

    expect(onPage).toHaveBeenCalledWith(expect.objectContaining({ items: [] }));
  });

  test('brings another phone’s row from before the phone’s own push', async () => {
    const otherTrip = buildTrip({ title: 'Other' });
    await second.api.pushItems([createItem('trips', otherTrip)]);
    await editTrip(first, { title: 'Own' }, 2000);
    await first.sync();

    expect(await readTrip(first, otherTrip.id)).toMatchObject({ title: 'Other' });
  });

  test('stores its page before it reports that the next one failed', async () => {
    await editTrip(first, { title: 'Remote' }, 2000);
    await first.sync();
    const page = await second.api.pullItems(second.cursor.lastSyncAt);
    const pullItems = jest
      .fn()
      .mockResolvedValueOnce({ ...page, hasMore: true })
      .mockRejectedValue(CONNECTION_ERROR);
    await expect(second.sync({ api: { pullItems } })).rejects.toBe(CONNECTION_ERROR);

    expect(second.cursor.lastSyncAt).toBe(page.lastSyncAt);
  });

  test('ignores unknown tables and fields', async () => {
    const items = [
      createItem('tolls', buildTrip()),
      createItem('trips', { ...trip, title: 'Known', tollCost: 5, updatedAt: 2000 }),
    ];
    await second.sync(interceptResponse(second, 'pullItems', page => ({ ...page, items })));

    expect((await readAllRecords(second.database)).trips).toMatchObject([{ title: 'Known' }]);
  });

  test('keeps its cursor when the page cannot be stored', async () => {
    await editTrip(first, { title: 'Remote' }, 2000);
    await first.sync();
    jest.spyOn(second.database, 'executeBatch').mockRejectedValueOnce(new Error('disk is full'));
    await expect(second.sync()).rejects.toThrow('disk is full');
    await second.sync();

    expect(await readTrip(second)).toMatchObject({ title: 'Remote' });
  });

  test('starts from the beginning for a cursor of another database', async () => {
    const device = await openDevice();
    await device.sync({ cursor: second.cursor });

    expect(await readTrip(device)).toMatchObject({ title: 'Original' });
  });
});

describe('failures', () => {
  test('a lost response keeps the queue', async () => {
    await editTrip(first, { title: 'Queued' }, 2000);
    const overrides = interceptResponse(first, 'pushItems', () => Promise.reject(CONNECTION_ERROR));

    await expect(first.sync(overrides)).rejects.toBe(CONNECTION_ERROR);
    expect(await listQueueEntries(first.database)).toMatchObject([{ recordId: trip.id }]);
  });

  test('a rejected row is listed and does not block the rest', async () => {
    const invalidTrip = buildTrip({ startBatteryPct: 101 });
    const device = await openDevice({ trips: [invalidTrip, buildTrip()] });
    await device.sync();

    expect(await listRejectedEntries(device.database)).toMatchObject([{ record: invalidTrip }]);
    expect(server.listRows(EMAIL)).toHaveLength(2);
  });

  test('a rejected row is sent again after an edit', async () => {
    await editTrip(first, { startBatteryPct: 101 }, 2000);
    await first.sync();
    await editTrip(first, { startBatteryPct: 100 }, 3000);
    await first.sync();

    expect(server.listRows(EMAIL)).toMatchObject([{ startBatteryPct: 100 }]);
    expect(await countQueueEntries(first.database)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  });

  describe('text with half an emoji', () => {
    async function syncInvalidText() {
      await editTrip(first, { title: 'Queued' }, 2000);
      // sql.js re-encodes an unpaired surrogate, so it is added to the row as read.
      const { executeQuery } = first.database;
      const readRows = async (...parameters) =>
        (await executeQuery(...parameters)).map(row =>
          row.title ? { ...row, title: 'Go 🚗 \uD83D' } : row,
        );
      await first.sync({ database: { ...first.database, executeQuery: readRows } });
    }

    test('is repaired instead of rejected', async () => {
      await syncInvalidText();

      expect(server.listRows(EMAIL)).toMatchObject([{ title: 'Go 🚗 ' }]);
    });

    test('is repaired on the phone too', async () => {
      await syncInvalidText();

      expect(await readTrip(first)).toMatchObject({ title: 'Go 🚗 ' });
    });
  });

  test('a restored server gets back the rows it lost', async () => {
    const backup = server.createBackup();
    await editTrip(first, { title: 'After the backup' }, 2000);
    await first.sync();
    server.restoreBackup(backup);
    await first.sync();

    expect(server.listRows(EMAIL)).toMatchObject([{ title: 'After the backup' }]);
  });

  test('a server restored during a phone’s first sync gets that phone’s rows', async () => {
    const backup = server.createBackup();
    const device = await openDevice({ networks: [buildNetwork()] });
    const overrides = interceptResponse(device, 'pushItems', () => server.restoreBackup(backup));
    await expect(device.sync(overrides)).rejects.toMatchObject({ code: 'stale_cursor' });
    await device.sync();

    expect(server.listRows(EMAIL)).toHaveLength(2);
  });
});
