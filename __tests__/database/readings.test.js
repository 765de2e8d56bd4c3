import { getLatestReadings } from '../../src/database/readings';
import { createTestDatabase } from '../../test/database';
import {
  buildActiveTrip,
  buildOtherVehicle,
  buildStop,
  buildTrip,
  VEHICLE_ID,
} from '../../test/factories';

const trip = buildTrip({ startAt: 1000, endAt: 5000 });

async function getReadings(records, options) {
  return getLatestReadings(await createTestDatabase(records), {
    vehicleId: VEHICLE_ID,
    ...options,
  });
}

test('a vehicle without records has no readings', async () => {
  const otherTrip = buildTrip({ vehicleId: buildOtherVehicle().id });

  expect(await getReadings({ trips: [otherTrip] })).toEqual({ odometer: null, batteryPct: null });
});

test('a completed trip gives its end readings', async () => {
  expect(await getReadings({ trips: [trip] })).toEqual({ odometer: 1150, batteryPct: 40 });
});

test('an active trip gives its start readings', async () => {
  expect(await getReadings({ trips: [buildActiveTrip()] })).toEqual({
    odometer: 1000,
    batteryPct: 80,
  });
});

test('a time within a completed trip gives its start readings', async () => {
  expect(await getReadings({ trips: [trip] }, { at: 3000 })).toEqual({
    odometer: 1000,
    batteryPct: 80,
  });
});

test('a later charge without an odometer changes only the battery level', async () => {
  const chargingStops = [buildStop({ startAt: 6000, endPct: 90 })];

  expect(await getReadings({ trips: [trip], chargingStops })).toEqual({
    odometer: 1150,
    batteryPct: 90,
  });
});

test('a trip’s end is later than its stops', async () => {
  const chargingStops = [buildStop({ startAt: 3000, odometer: 1080, endPct: 70 })];

  expect(await getReadings({ trips: [trip], chargingStops })).toEqual({
    odometer: 1150,
    batteryPct: 40,
  });
});

test('a stop that is being edited is left out', async () => {
  const stop = buildStop({ startAt: 6000, odometer: 9999 });

  const readings = await getReadings(
    { trips: [trip], chargingStops: [stop] },
    { excludedStopId: stop.id },
  );

  expect(readings.odometer).toBe(1150);
});

test('a deleted trip is left out', async () => {
  const deletedTrip = buildTrip({ startAt: 7000, endOdometer: 9999, deletedAt: 8000 });

  expect((await getReadings({ trips: [trip, deletedTrip] })).odometer).toBe(1150);
});
