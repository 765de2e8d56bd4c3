import { deleteStop, undeleteStop, updateStop } from '../../src/database/chargingStops';
import { getTrip, updateTrip } from '../../src/database/trips';
import { updateVehicle } from '../../src/database/vehicles';
import { createTestDatabase, insertRecords } from '../../test/database';
import { buildStop, buildTrip, buildVehicle, VEHICLE_ID } from '../../test/factories';

const NO_BATTERY_SHARE = { startBatteryPct: 60, endBatteryPct: 60 };

async function storeTrip(tripValues, ...stopValues) {
  const trip = buildTrip(tripValues);
  const stops = stopValues.map(values => buildStop({ tripId: trip.id, ...values }));
  const database = await createTestDatabase({
    vehicles: [buildVehicle()],
    trips: [trip],
    chargingStops: stops,
  });
  return { database, tripId: trip.id, stopId: stops[0]?.id };
}

async function calculateTrip(...values) {
  const { database, tripId } = await storeTrip(...values);
  return getTrip(database, tripId);
}

describe('the derived fields', () => {
  test('of 150 mi from 80% to 40% of 75 kWh at 0.15', async () => {
    expect(await calculateTrip()).toMatchObject({
      distance: 150,
      energyKwh: 30,
      efficiency: 5,
      totalCost: 4.5,
      costPerDistance: 0.03,
    });
  });

  test('keep an unrounded cost', async () => {
    expect((await calculateTrip({ homeEnergyPrice: 0.1446 })).totalCost).toBeCloseTo(4.338, 9);
  });

  test('give no credit for a battery that ends fuller', async () => {
    const trip = await calculateTrip(
      { startBatteryPct: 30, endBatteryPct: 50 },
      { kwh: 45, cost: 18 },
    );

    expect(trip).toMatchObject({
      energyKwh: 30,
      efficiency: 5,
      totalCost: 18,
      costPerDistance: 0.12,
    });
  });

  test('have no efficiency without energy', async () => {
    expect((await calculateTrip(NO_BATTERY_SHARE)).efficiency).toBeNull();
  });

  test('have no efficiency when the energy charged equals the battery gain', async () => {
    const trip = await calculateTrip(
      { startBatteryPct: 30, endBatteryPct: 33, batteryKwh: 10 },
      { kwh: 0.1 },
      { kwh: 0.2 },
    );

    expect(trip.efficiency).toBeNull();
  });

  test('have no cost per distance without distance', async () => {
    expect((await calculateTrip({ endOdometer: 1000 })).costPerDistance).toBeNull();
  });

  test('subtract a negative stop cost', async () => {
    const trip = await calculateTrip(NO_BATTERY_SHARE, { cost: -1.38 }, { cost: 10 });

    expect(trip.totalCost).toBeCloseTo(8.62, 9);
  });

  test('flag a stop without a cost', async () => {
    const trip = await calculateTrip({}, { cost: null });

    expect(trip).toMatchObject({ totalCost: 4.5, missingCostCount: 1, costPerDistance: null });
  });

  test('flag a battery share without a price', async () => {
    expect((await calculateTrip({ homeEnergyPrice: null })).missingCostCount).toBe(1);
  });

  test('need no price when the battery share is not positive', async () => {
    const trip = await calculateTrip({ ...NO_BATTERY_SHARE, homeEnergyPrice: null });

    expect(trip.missingCostCount).toBe(0);
  });
});

describe('a trip in EUR with stops of 20 EUR and 300 NOK', () => {
  function calculateWithNorwegianStop(values) {
    return calculateTrip(
      { ...NO_BATTERY_SHARE, currency: 'EUR' },
      { cost: 20, currency: 'EUR' },
      { cost: 300, currency: 'NOK', ...values },
    );
  }

  test('has no single total', async () => {
    expect(await calculateWithNorwegianStop()).toMatchObject({
      totalCost: null,
      costPerDistance: null,
    });
  });

  test('has one amount per currency', async () => {
    expect((await calculateWithNorwegianStop()).costs).toEqual([
      { currency: 'EUR', amount: 20 },
      { currency: 'NOK', amount: 300 },
    ]);
  });

  test('uses an amount entered in EUR', async () => {
    const trip = await calculateWithNorwegianStop({
      convertedCost: 25.5,
      convertedCurrency: 'EUR',
    });

    expect(trip.totalCost).toBe(45.5);
  });

  test('ignores an amount entered in USD', async () => {
    const trip = await calculateWithNorwegianStop({ convertedCost: 28, convertedCurrency: 'USD' });

    expect(trip.totalCost).toBeNull();
  });

  test('has a total when the foreign stop is free', async () => {
    expect((await calculateWithNorwegianStop({ cost: 0 })).totalCost).toBe(20);
  });
});

describe('a trip is recalculated when', () => {
  test('it is edited', async () => {
    const { database, tripId } = await storeTrip();

    await updateTrip(database, { id: tripId, batteryKwh: 50 });

    expect((await getTrip(database, tripId)).energyKwh).toBe(20);
  });

  test('a stop is edited', async () => {
    const { database, tripId, stopId } = await storeTrip({}, { cost: 10 });

    await updateStop(database, { id: stopId, cost: 12 });

    expect((await getTrip(database, tripId)).totalCost).toBe(16.5);
  });

  test('a stop is deleted', async () => {
    const { database, tripId, stopId } = await storeTrip({}, { cost: 10 });

    await deleteStop(database, stopId);

    expect((await getTrip(database, tripId)).totalCost).toBe(4.5);
  });

  test('a deletion is undone', async () => {
    const { database, tripId, stopId } = await storeTrip({}, { cost: 10, deletedAt: 2000 });

    await undeleteStop(database, stopId);

    expect((await getTrip(database, tripId)).totalCost).toBe(14.5);
  });

  test('a stop moves to another trip', async () => {
    const { database, tripId, stopId } = await storeTrip({}, { kwh: 20 });
    const otherTrip = buildTrip();
    await insertRecords(database, { trips: [otherTrip] });

    await updateStop(database, { id: stopId, tripId: otherTrip.id });

    expect((await getTrip(database, tripId)).energyKwh).toBe(30);
    expect((await getTrip(database, otherTrip.id)).energyKwh).toBe(50);
  });

  test('it arrives after its stop', async () => {
    const trip = buildTrip();
    const database = await createTestDatabase({
      chargingStops: [buildStop({ tripId: trip.id, kwh: 20 })],
      trips: [trip],
    });

    expect((await getTrip(database, trip.id)).energyKwh).toBe(50);
  });
});

test('a trip keeps its figures when the vehicle’s battery size changes', async () => {
  const { database, tripId } = await storeTrip();

  await updateVehicle(database, { id: VEHICLE_ID, batteryKwh: 70 });

  expect((await getTrip(database, tripId)).energyKwh).toBe(30);
});
