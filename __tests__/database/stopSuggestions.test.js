import {
  getLastExchangeRate,
  listRecentSites,
  listTripsAround,
} from '../../src/database/stopSuggestions';
import { createTestDatabase } from '../../test/database';
import { buildStop, buildTrip, VEHICLE_ID } from '../../test/factories';

describe('listRecentSites', () => {
  async function listNames(chargingStops) {
    const sites = await listRecentSites(await createTestDatabase({ chargingStops }));
    return sites.map(site => site.stationName);
  }

  test('lists each station once, the last used first', async () => {
    const stops = ['plaza', 'Depot', 'Plaza'].map((stationName, startAt) =>
      buildStop({ stationName, startAt }),
    );

    expect(await listNames(stops)).toEqual(['Plaza', 'Depot']);
  });

  test('leaves out unnamed and deleted stops, and saved locations', async () => {
    const stops = [
      buildStop(),
      buildStop({ stationName: 'Deleted', deletedAt: 1 }),
      buildStop({ stationName: 'Home', savedLocationId: 'home' }),
    ];

    expect(await listNames(stops)).toEqual([]);
  });

  test('reads no further back than 200 stops', async () => {
    const stops = Array.from({ length: 201 }, (_, startAt) =>
      buildStop({ startAt, stationName: ['Too old', 'Just in'][startAt] ?? null }),
    );

    expect(await listNames(stops)).toEqual(['Just in']);
  });
});

describe('getLastExchangeRate', () => {
  async function getRate(...overrides) {
    const chargingStops = overrides.map((values, startAt) =>
      buildStop({ startAt, cost: 300, currency: 'NOK', convertedCurrency: 'EUR', ...values }),
    );
    const database = await createTestDatabase({ chargingStops });
    return getLastExchangeRate(database, { currency: 'NOK', totalCurrency: 'EUR' });
  }

  test('uses the latest stop of the pair', async () => {
    const rate = await getRate(
      { convertedCost: 30 },
      { convertedCost: 25.5 },
      { convertedCost: 28, convertedCurrency: 'USD' },
    );

    expect(rate).toBeCloseTo(0.085, 9);
  });

  test('finds no rate in free or deleted stops', async () => {
    const rate = await getRate({ cost: 0, convertedCost: 0 }, { convertedCost: 30, deletedAt: 1 });

    expect(rate).toBeNull();
  });
});

describe('listTripsAround', () => {
  const trips = Array.from({ length: 40 }, (_, startAt) => buildTrip({ startAt }));

  async function listStartTimes(options) {
    const database = await createTestDatabase({ trips });
    const listedTrips = await listTripsAround(database, {
      vehicleId: VEHICLE_ID,
      at: 20,
      ...options,
    });
    return listedTrips.map(trip => trip.startAt);
  }

  test('lists ten trips on each side, newest first', async () => {
    const startTimes = await listStartTimes();

    expect([startTimes.length, startTimes[0], startTimes.at(-1)]).toEqual([20, 30, 11]);
  });

  test('includes the stop’s own trip however distant', async () => {
    expect((await listStartTimes({ tripId: trips[0].id })).at(-1)).toBe(0);
  });

  test('leaves out other vehicles’ trips', async () => {
    expect(await listStartTimes({ vehicleId: 'other' })).toEqual([]);
  });
});
