import { getStop } from '../../src/database/chargingStops';
import {
  createTrip,
  deleteTrip,
  getTrip,
  listActiveTrips,
  listRecentTrips,
  undeleteTrip,
  updateTrip,
} from '../../src/database/trips';
import { createTestDatabase } from '../../test/database';
import { buildActiveTrip, buildOtherVehicle, buildStop, buildTrip } from '../../test/factories';

const ALREADY_ACTIVE = { code: 'TRIP_ALREADY_ACTIVE' };

describe('while a vehicle has an active trip', () => {
  function createDatabase(...otherTrips) {
    return createTestDatabase({ trips: [buildActiveTrip(), ...otherTrips] });
  }

  test('a second one is refused', async () => {
    const database = await createDatabase();

    await expect(createTrip(database, buildActiveTrip())).rejects.toMatchObject(ALREADY_ACTIVE);
  });

  test('another vehicle can start one', async () => {
    const database = await createDatabase();

    await createTrip(database, buildActiveTrip({ vehicleId: buildOtherVehicle().id }));

    expect(await listActiveTrips(database)).toHaveLength(2);
  });

  test('a past trip can be added', async () => {
    const database = await createDatabase();

    await createTrip(database, buildTrip());

    expect(await listRecentTrips(database)).toHaveLength(1);
  });

  test('a discarded one cannot come back', async () => {
    const discardedTrip = buildActiveTrip({ deletedAt: 2000 });
    const database = await createDatabase(discardedTrip);

    await expect(undeleteTrip(database, discardedTrip.id)).rejects.toMatchObject(ALREADY_ACTIVE);
  });

  test('a second one from sync is listed too', async () => {
    expect(await listActiveTrips(await createDatabase(buildActiveTrip()))).toHaveLength(2);
  });
});

test('two simultaneous starts give one active trip', async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    createTrip(database, buildActiveTrip()),
    createTrip(database, buildActiveTrip()),
  ]);

  expect(await listActiveTrips(database)).toHaveLength(1);
});

test('the recent trips are the newest five completed ones', async () => {
  const trips = [1, 2, 3, 4, 5, 6].map(startAt => buildTrip({ startAt }));
  const database = await createTestDatabase({ trips: [...trips, buildActiveTrip({ startAt: 7 })] });

  const recentTrips = await listRecentTrips(database);

  expect(recentTrips.map(trip => trip.startAt)).toEqual([6, 5, 4, 3, 2]);
});

describe('a trip with a stop', () => {
  const trip = buildTrip();
  const stop = buildStop({ tripId: trip.id });
  const createDatabase = () => createTestDatabase({ trips: [trip], chargingStops: [stop] });

  test('reads as null once deleted', async () => {
    const database = await createDatabase();

    await deleteTrip(database, trip.id);

    expect(await getTrip(database, trip.id)).toBeNull();
  });

  test('leaves the stop on its own when deleted', async () => {
    const database = await createDatabase();

    await deleteTrip(database, trip.id);

    expect((await getStop(database, stop.id)).liveTripId).toBeNull();
  });

  test('gets the stop back when the deletion is undone', async () => {
    const database = await createDatabase();
    await deleteTrip(database, trip.id);

    await undeleteTrip(database, trip.id);

    expect((await getTrip(database, trip.id)).stops).toMatchObject([{ id: stop.id }]);
  });

  test('takes the stop along to another vehicle', async () => {
    const database = await createDatabase();
    const vehicleId = buildOtherVehicle().id;

    await updateTrip(database, { id: trip.id, vehicleId });

    expect((await getStop(database, stop.id)).vehicleId).toBe(vehicleId);
  });
});
