import { createDemoRecords, createLargeRecords } from '../../dev/demoData';
import { sumBy } from '../../src/domain/arithmetic';

const DAY_MS = 24 * 60 * 60 * 1000;

/** Returns a vehicle's trips and its stops outside trips, as `[previous, next]` pairs in time. */
function listConsecutiveEvents({ vehicles, trips, chargingStops }) {
  const stopEvents = chargingStops
    .filter(stop => stop.tripId === null)
    .map(stop => ({
      ...stop,
      startOdometer: stop.odometer,
      endOdometer: stop.odometer,
      startBatteryPct: stop.startPct,
      endBatteryPct: stop.endPct,
    }));
  return vehicles.flatMap(vehicle => {
    const events = [...trips, ...stopEvents]
      .filter(event => event.vehicleId === vehicle.id)
      .sort((first, second) => first.startAt - second.startAt);
    return events.slice(1).map((event, index) => [events[index], event]);
  });
}

function calculateLocalEfficiency(trips, monthIndexes) {
  const localTrips = trips.filter(
    trip => trip.purpose === 'commute' && monthIndexes.includes(new Date(trip.startAt).getMonth()),
  );
  const miles = sumBy(localTrips, trip => trip.endOdometer - trip.startOdometer);
  return miles / sumBy(localTrips, trip => trip.startBatteryPct - trip.endBatteryPct);
}

describe.each(['2027-01-10T08:00', '2027-03-17T12:30', '2027-07-31T23:50', '2028-02-29T00:10'])(
  'demo records generated at %s',
  localTime => {
    const now = new Date(localTime).getTime();
    const records = createDemoRecords({ now });
    const eventPairs = listConsecutiveEvents(records);

    test('each record starts at the odometer where the previous one ended', () => {
      expect(eventPairs.filter(([last, next]) => next.startOdometer !== last.endOdometer)).toEqual(
        [],
      );
    });

    test('each record starts at the battery level where the previous one ended', () => {
      expect(
        eventPairs.filter(([last, next]) => next.startBatteryPct !== last.endBatteryPct),
      ).toEqual([]);
    });

    test("a vehicle's records do not overlap in time", () => {
      expect(eventPairs.filter(([last, next]) => next.startAt < last.endAt)).toEqual([]);
    });

    test('every charge raises the battery level within 0 to 100', () => {
      const isValid = ({ startPct, endPct }) => startPct >= 0 && startPct < endPct && endPct <= 100;
      expect(records.chargingStops.filter(stop => !isValid(stop))).toEqual([]);
    });

    test('the latest trip ended within the last week', () => {
      const ageMs = now - Math.max(...records.trips.map(trip => trip.endAt));
      expect(ageMs).toBeGreaterThanOrEqual(0);
      expect(ageMs).toBeLessThan(7 * DAY_MS);
    });

    test('the latest coast weekend is in the default vehicle and has a stop', () => {
      const { vehicles, trips, chargingStops } = records;
      const [trip] = trips
        .filter(({ title }) => title === 'Coast weekend')
        .sort((first, second) => second.startAt - first.startAt);
      expect(vehicles.find(({ id }) => id === trip.vehicleId).isDefault).toBe(true);
      expect(chargingStops.map(stop => stop.tripId)).toContain(trip.id);
    });

    test('commutes are less efficient in winter than in summer', () => {
      expect(calculateLocalEfficiency(records.trips, [11, 0, 1])).toBeLessThan(
        0.9 * calculateLocalEfficiency(records.trips, [5, 6, 7]),
      );
    });
  },
);

test('the same instant gives the same demo records', () => {
  const now = Date.UTC(2027, 0, 10);
  expect(createDemoRecords({ now })).toEqual(createDemoRecords({ now }));
});

describe('large records', () => {
  const records = createLargeRecords({ tripCount: 2000, now: Date.UTC(2027, 0, 10) });

  test('have 50 vehicles and half as many stops as trips', () => {
    const { vehicles, trips, chargingStops } = records;
    expect([vehicles.length, trips.length, chargingStops.length]).toEqual([50, 2000, 1000]);
  });

  test('span one month for each 1,000 trips', () => {
    const { trips } = records;
    expect((trips.at(-1).startAt - trips[0].startAt) / DAY_MS).toBeCloseTo(61, 0);
  });

  test('have continuous odometers', () => {
    const eventPairs = listConsecutiveEvents(records);
    expect(eventPairs.filter(([last, next]) => next.startOdometer !== last.endOdometer)).toEqual(
      [],
    );
  });
});
