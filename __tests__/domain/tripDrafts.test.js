import { createRepeatedTripDraft, getChangesForReadings } from '../../src/domain/tripDrafts';
import { buildTrip, buildVehicle } from '../../test/factories';

function repeatTrip({ batteryPct = 90, stopCount = 0 } = {}) {
  const context = {
    vehicle: buildVehicle({ batteryKwh: 70 }),
    readings: { odometer: 5000, batteryPct },
    settings: { currency: 'EUR', defaultPrice: 0.3 },
    now: 100_000,
  };
  const trip = buildTrip({ title: 'School run', startAt: 1000, endAt: 21_000, notes: 'Snow' });
  return createRepeatedTripDraft(context, { ...trip, distance: 150, stopCount });
}

describe('a repeated trip', () => {
  test('covers the same distance from the latest odometer', () => {
    expect(repeatTrip()).toMatchObject({ startOdometer: 5000, endOdometer: 5150 });
  });

  test('lasts as long and ends now', () => {
    expect(repeatTrip()).toMatchObject({ startAt: 80_000, endAt: 100_000 });
  });

  test('is a new record with the title but not the notes', () => {
    expect(repeatTrip()).toMatchObject({ id: null, title: 'School run', notes: null });
  });

  test('uses today’s battery size, currency and price', () => {
    expect(repeatTrip()).toMatchObject({ batteryKwh: 70, currency: 'EUR', homeEnergyPrice: 0.3 });
  });

  test('assumes the same battery drop', () => {
    expect(repeatTrip().endBatteryPct).toBe(50);
  });

  test('leaves the end battery blank when the drop exceeds the charge', () => {
    expect(repeatTrip({ batteryPct: 30 }).endBatteryPct).toBeNull();
  });

  test('leaves the end battery blank when the original had stops', () => {
    expect(repeatTrip({ stopCount: 1 }).endBatteryPct).toBeNull();
  });
});

describe('a draft that moves to another vehicle', () => {
  test('keeps its distance', () => {
    const changes = getChangesForReadings(repeatTrip(), { odometer: 200, batteryPct: 70 });

    expect(changes).toMatchObject({ startOdometer: 200, endOdometer: 350 });
  });

  test('loses its end odometer when that vehicle has no reading', () => {
    const changes = getChangesForReadings(repeatTrip(), { odometer: null, batteryPct: null });

    expect(changes.endOdometer).toBeNull();
  });
});
