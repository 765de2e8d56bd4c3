import { updateStop } from '../../src/database/chargingStops';
import AppError from '../../src/domain/AppError';
import { backfillAddresses } from '../../src/services/addressBackfill';
import { createTestDatabase, listQueueEntries } from '../../test/database';
import { buildSavedLocation, buildStop, buildTrip } from '../../test/factories';
import { readAllRecords } from '../../test/sync/devices';
import { createHttpError } from '../../test/sync/fakeServer';

const POSITION = { lat: 51.5, lng: -0.12 };
const PLACE = { address: '1 High St, Bath', lat: 51.38, lng: -2.36 };

let api;

async function runBackfill(database) {
  const { signal } = new AbortController();
  await backfillAddresses({ api, database, signal, onChange: () => {} });
  return readAllRecords(database);
}

function createDatabaseWithStops(...stopValues) {
  return createTestDatabase({ chargingStops: stopValues.map(buildStop) });
}

async function backfillStop(values) {
  return (await runBackfill(await createDatabaseWithStops(values))).chargingStops[0];
}

beforeEach(() => {
  api = {
    getAddress: jest.fn(async ({ lat }) => ({ address: `Address at ${lat}` })),
    searchAddresses: jest.fn(async () => [PLACE]),
  };
});

test('gives a position its address and adds 1 to updatedAt', async () => {
  expect(await backfillStop(POSITION)).toMatchObject({
    ...POSITION,
    address: 'Address at 51.5',
    updatedAt: 1001,
  });
});

test('fills both ends of a trip', async () => {
  const trip = buildTrip({ startLat: 1.5, startLng: 2, endAddress: '1 High St' });
  const { trips } = await runBackfill(await createTestDatabase({ trips: [trip] }));

  expect(trips).toMatchObject([
    { startAddress: 'Address at 1.5', endAddress: '1 High St, Bath', endLat: 51.38, endLng: -2.36 },
  ]);
});

test('queues the completed record', async () => {
  const database = await createDatabaseWithStops(POSITION);
  await runBackfill(database);

  expect(await listQueueEntries(database)).toMatchObject([{ tableName: 'chargingStops' }]);
});

test.each(['1 High St', '1 high st.  bath', '1 High St, Bath'])('completes "%s"', async address => {
  expect(await backfillStop({ address })).toMatchObject(PLACE);
});

test.each([
  ['1 High Street', '1 High St, Bath'],
  ['851 N. Juniper Ave', '851 North Juniper Avenue, Bandon'],
])('takes "%s" for "%s"', async (text, address) => {
  api.searchAddresses.mockResolvedValue([{ ...PLACE, address }]);

  expect(await backfillStop({ address: text })).toMatchObject({ address, lat: 51.38 });
});

test.each([
  ['another kind of street', '1 High Rd', [PLACE]],
  ['part of a name', '1 High', [PLACE]],
  ['two matches', '1 High St', [PLACE, { ...PLACE, address: '1 High St, Wells' }]],
  ['no match', 'Behind the barn', []],
])('leaves text with %s as typed', async (_, address, places) => {
  api.searchAddresses.mockResolvedValue(places);

  expect(await backfillStop({ address })).toMatchObject({ address, lat: null, updatedAt: 1000 });
});

test.each(['home', 'Cabin'])('does not take the person’s "%s" for a town', async address => {
  await runBackfill(
    await createTestDatabase({
      savedLocations: [buildSavedLocation({ name: 'Cabin' })],
      chargingStops: [buildStop({ address })],
    }),
  );

  expect(api.searchAddresses).not.toHaveBeenCalled();
});

test('does not repeat a lookup that found nothing', async () => {
  api.getAddress.mockRejectedValue(createHttpError(404, 'address_not_found'));
  const database = await createDatabaseWithStops(POSITION);
  await runBackfill(database);
  await runBackfill(database);

  expect(api.getAddress).toHaveBeenCalledTimes(1);
});

test('repeats a lookup that failed', async () => {
  api.getAddress.mockRejectedValueOnce(new AppError('TIMEOUT', 'timeout'));
  const database = await createDatabaseWithStops(POSITION);
  await expect(runBackfill(database)).rejects.toMatchObject({ code: 'TIMEOUT' });

  expect((await runBackfill(database)).chargingStops[0].address).toBe('Address at 51.5');
});

test('looks up equal locations once', async () => {
  await runBackfill(await createDatabaseWithStops(POSITION, POSITION, POSITION));

  expect(api.getAddress).toHaveBeenCalledTimes(1);
});

test('skips a deleted record', async () => {
  expect(await backfillStop({ ...POSITION, deletedAt: 500 })).toMatchObject({ address: null });
});

test('keeps text that the person types during the lookup', async () => {
  const stop = buildStop({ address: '1 High St' });
  const database = await createTestDatabase({ chargingStops: [stop] });
  api.searchAddresses.mockImplementationOnce(async () => {
    await updateStop(database, { id: stop.id, address: 'Behind the barn' });
    return [PLACE];
  });

  expect((await runBackfill(database)).chargingStops).toMatchObject([
    { address: 'Behind the barn', lat: null },
  ]);
});

test('looks up the newest 100 locations in one run', async () => {
  const stopValues = Array.from({ length: 101 }, (_, startAt) => ({
    startAt,
    lat: 1,
    lng: startAt,
  }));
  const { chargingStops } = await runBackfill(await createDatabaseWithStops(...stopValues));

  expect(chargingStops.filter(stop => stop.address === null)).toMatchObject([{ startAt: 0 }]);
});

test('completes a back-dated record that was logged after a large import', async () => {
  const importedValues = Array.from({ length: 400 }, (_, index) => ({
    startAt: 5000 + index,
    address: `${index} Mill Lane`,
  }));
  const database = await createDatabaseWithStops(...importedValues, { ...POSITION, startAt: 1 });
  const { chargingStops } = await runBackfill(database);

  expect(chargingStops.find(stop => stop.startAt === 1).address).toBe('Address at 51.5');
});

test('starts no lookup after 15 seconds', async () => {
  const database = await createDatabaseWithStops(...[1, 2, 3].map(lat => ({ lat, lng: 0 })));
  const clock = jest
    .spyOn(Date, 'now')
    .mockImplementation(() => api.getAddress.mock.calls.length * 8000);
  await runBackfill(database).finally(() => clock.mockRestore());

  expect(api.getAddress).toHaveBeenCalledTimes(2);
});
