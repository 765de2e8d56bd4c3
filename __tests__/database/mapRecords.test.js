import { getMapRecords } from '../../src/database/mapRecords';
import { createTestDatabase } from '../../test/database';
import { buildStop, buildTrip, VEHICLE_ID } from '../../test/factories';

async function readMap(records, filter = {}) {
  return getMapRecords(await createTestDatabase(records), { filter });
}

function buildSeries(buildRecord, count) {
  return Array.from({ length: count }, (_, index) => buildRecord({ startAt: index + 1 }));
}

test('a trip has its live stops in order', async () => {
  const chargingStops = [
    buildStop({ tripId: 'trip', startAt: 30 }),
    buildStop({ tripId: 'trip', startAt: 20, deletedAt: 1 }),
    buildStop({ tripId: 'trip', startAt: 10 }),
  ];

  expect(await readMap({ trips: [buildTrip({ id: 'trip' })], chargingStops })).toMatchObject({
    trips: [{ stops: [{ startAt: 10 }, { startAt: 30 }] }],
    separateStops: [],
  });
});

test('a trip keeps a stop that is after the chosen dates', async () => {
  const records = {
    trips: [buildTrip({ id: 'trip', startAt: 90 })],
    chargingStops: [buildStop({ tripId: 'trip', startAt: 110 })],
  };

  expect((await readMap(records, { from: 0, to: 100 })).trips[0].stops).toHaveLength(1);
});

test('the stop of a deleted trip stands on its own', async () => {
  const records = {
    trips: [buildTrip({ id: 'trip', deletedAt: 1 })],
    chargingStops: [buildStop({ id: 'stop', tripId: 'trip' })],
  };

  expect(await readMap(records)).toMatchObject({ trips: [], separateStops: [{ id: 'stop' }] });
});

test('the records of another vehicle are left out', async () => {
  const records = {
    trips: [buildTrip({ vehicleId: 'other' })],
    chargingStops: [buildStop({ vehicleId: 'other' })],
  };

  expect(await readMap(records, { vehicleId: VEHICLE_ID })).toEqual({
    trips: [],
    separateStops: [],
    isPartial: false,
  });
});

test('300 trips all show', async () => {
  expect((await readMap({ trips: buildSeries(buildTrip, 300) })).isPartial).toBe(false);
});

test('of 301 trips the oldest is left out, and the result says so', async () => {
  const { trips, isPartial } = await readMap({ trips: buildSeries(buildTrip, 301) });

  expect([trips.length, trips[299].startAt, isPartial]).toEqual([300, 2, true]);
});

test('301 stops also make the result partial', async () => {
  expect((await readMap({ chargingStops: buildSeries(buildStop, 301) })).isPartial).toBe(true);
});
