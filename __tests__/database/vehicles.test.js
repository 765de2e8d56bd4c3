import {
  createVehicle,
  deleteVehicle,
  listVehicles,
  setDefaultVehicle,
  setVehicleArchived,
} from '../../src/database/vehicles';
import { createTestDatabase, insertRecords } from '../../test/database';
import {
  buildOtherVehicle,
  buildStop,
  buildTrip,
  buildVehicle,
  VEHICLE_ID,
} from '../../test/factories';

const leaf = buildOtherVehicle({ id: '22222222-2222-4222-8222-222222222222', name: 'Leaf' });
const zoe = buildOtherVehicle({ id: '33333333-3333-4333-8333-333333333333', name: 'Zoe' });

async function listDefaultNames(database) {
  const vehicles = await listVehicles(database);
  return vehicles.filter(vehicle => vehicle.isDefault).map(vehicle => vehicle.name);
}

describe('the default vehicle', () => {
  test('is the first one added', async () => {
    const database = await createTestDatabase();

    await createVehicle(database, { name: 'Zoe', batteryKwh: 52 });
    await createVehicle(database, { name: 'Leaf', batteryKwh: 40 });

    expect(await listDefaultNames(database)).toEqual(['Zoe']);
  });

  test('can be set', async () => {
    const database = await createTestDatabase({ vehicles: [buildVehicle(), leaf] });

    await setDefaultVehicle(database, leaf.id);

    expect(await listDefaultNames(database)).toEqual(['Leaf']);
  });

  describe('after the default is archived', () => {
    async function archiveDefault() {
      const database = await createTestDatabase({
        vehicles: [buildVehicle(), leaf, zoe],
        trips: [buildTrip({ vehicleId: leaf.id, startAt: 5000 })],
        chargingStops: [buildStop({ vehicleId: zoe.id, startAt: 6000 })],
      });
      await setVehicleArchived(database, { id: VEHICLE_ID, archived: true });
      return database;
    }

    test('is the most recently used active one', async () => {
      expect(await listDefaultNames(await archiveDefault())).toEqual(['Zoe']);
    });

    test('stays when another vehicle is used', async () => {
      const database = await archiveDefault();

      await insertRecords(database, { trips: [buildTrip({ vehicleId: leaf.id, startAt: 7000 })] });

      expect(await listDefaultNames(database)).toEqual(['Zoe']);
    });

    test('stays when the former default is unarchived', async () => {
      const database = await archiveDefault();

      await setVehicleArchived(database, { id: VEHICLE_ID, archived: false });

      expect(await listDefaultNames(database)).toEqual(['Zoe']);
    });
  });

  test('is absent when every vehicle is archived', async () => {
    const database = await createTestDatabase({ vehicles: [buildVehicle()] });

    await setVehicleArchived(database, { id: VEHICLE_ID, archived: true });

    expect(await listDefaultNames(database)).toEqual([]);
  });

  test('is the most recently used when sync flags two', async () => {
    const database = await createTestDatabase({
      vehicles: [buildVehicle(), { ...zoe, isDefault: true }],
      trips: [buildTrip({ vehicleId: zoe.id })],
    });

    expect(await listDefaultNames(database)).toEqual(['Zoe']);
  });

  test('has the lowest id when sync flags none and none is used', async () => {
    const database = await createTestDatabase({ vehicles: [zoe, leaf] });

    expect(await listDefaultNames(database)).toEqual(['Leaf']);
  });
});

describe('deleting a vehicle', () => {
  test('removes an unused one from the list', async () => {
    const database = await createTestDatabase({ vehicles: [buildVehicle(), leaf] });

    await deleteVehicle(database, VEHICLE_ID);

    expect(await listVehicles(database)).toMatchObject([{ name: 'Leaf', isDefault: true }]);
  });

  test.each([
    ['a trip', { trips: [buildTrip()] }],
    ['a stop', { chargingStops: [buildStop()] }],
  ])('is refused when it has %s', async (_, records) => {
    const database = await createTestDatabase({ vehicles: [buildVehicle()], ...records });

    await expect(deleteVehicle(database, VEHICLE_ID)).rejects.toMatchObject({
      code: 'VEHICLE_HAS_RECORDS',
    });
  });

  test('leaves the default alone when it is refused', async () => {
    const database = await createTestDatabase({
      vehicles: [buildVehicle(), leaf],
      trips: [buildTrip()],
    });

    await Promise.allSettled([deleteVehicle(database, VEHICLE_ID)]);

    expect(await listDefaultNames(database)).toEqual(['Blue Ioniq']);
  });
});

test('a deleted vehicle that gains a trip through sync is listed as archived', async () => {
  const database = await createTestDatabase({
    vehicles: [buildVehicle({ deletedAt: 2000 })],
    trips: [buildTrip()],
  });

  expect(await listVehicles(database)).toMatchObject([{ archived: true, isDefault: false }]);
});
