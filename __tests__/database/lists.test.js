import { HOME_NETWORK } from '../../src/config/builtInNetworks';
import { getStopPage, listStops } from '../../src/database/chargingStops';
import { getTripPage, listTrips } from '../../src/database/trips';
import { getDaysPeriod } from '../../src/domain/periods';
import { createTestDatabase } from '../../test/database';
import {
  buildNetwork,
  buildOtherVehicle,
  buildStop,
  buildTrip,
  buildVehicle,
  parseLocalTime,
} from '../../test/factories';

const APRIL_START = parseLocalTime('2024-04-01T00:00');
const MAY_START = parseLocalTime('2024-05-01T00:00');

describe('paging', () => {
  test('visits every trip once, also when start times are equal', async () => {
    const trips = [3, 2, 2, 2, 2, 1, 1].map(startAt => buildTrip({ startAt }));
    const database = await createTestDatabase({ trips });
    const visitedIds = [];

    let cursor = null;
    do {
      const page = await listTrips(database, { filter: {}, cursor, pageSize: 2 });
      visitedIds.push(...page.records.map(trip => trip.id));
      cursor = page.nextCursor;
    } while (cursor);

    expect(visitedIds.sort()).toEqual(trips.map(trip => trip.id).sort());
  });

  test('has no cursor after a last page that is full', async () => {
    const database = await createTestDatabase({ trips: [buildTrip(), buildTrip()] });

    expect((await listTrips(database, { filter: {}, pageSize: 2 })).nextCursor).toBeNull();
  });
});

describe('month totals', () => {
  test('cover the whole month, not only the page', async () => {
    const database = await createTestDatabase({
      trips: Array.from({ length: 60 }, () => buildTrip()),
    });

    const page = await getTripPage(database, { filter: {}, currency: 'USD' });

    expect(page.monthTotals[MAY_START]).toMatchObject({ tripCount: 60, distance: 9000 });
  });

  test('put a stop at 00:01 on 1 May in May', async () => {
    const chargingStops = [
      buildStop({ startAt: parseLocalTime('2024-05-01T00:01'), kwh: 7 }),
      buildStop({ startAt: parseLocalTime('2024-04-30T23:59'), kwh: 3 }),
    ];
    const database = await createTestDatabase({ chargingStops });

    const page = await getStopPage(database, { filter: {}, currency: 'USD' });

    expect(page.monthTotals).toMatchObject({ [APRIL_START]: { kwh: 3 }, [MAY_START]: { kwh: 7 } });
  });

  test('respect a date filter within the month', async () => {
    const days = ['2024-05-09T23:59', '2024-05-10T23:59', '2024-05-11T00:00'].map(parseLocalTime);
    const database = await createTestDatabase({
      trips: days.map(startAt => buildTrip({ startAt })),
    });
    const filter = getDaysPeriod(days[1], days[1]);

    const page = await getTripPage(database, { filter, currency: 'USD' });

    expect(page.monthTotals[MAY_START].tripCount).toBe(1);
  });
});

describe('filtering trips', () => {
  const otherVehicle = buildOtherVehicle();
  const trips = [
    buildTrip({ title: 'Coast weekend', endAddress: 'Harbor Inn, Brookings' }),
    buildTrip({ title: 'Écluse [100%]', purpose: 'business', vehicleId: otherVehicle.id }),
    buildTrip({ title: 'Deleted coast trip', deletedAt: 2000 }),
  ];

  test.each([
    ['a vehicle', { vehicleId: otherVehicle.id }, ['Écluse [100%]']],
    ['a list of vehicles', { vehicleIds: [otherVehicle.id] }, ['Écluse [100%]']],
    ['a purpose', { purpose: 'business' }, ['Écluse [100%]']],
    ['part of a title, in any case', { searchText: 'COAST' }, ['Coast weekend']],
    ['an accented letter, in any case', { searchText: 'écluse' }, ['Écluse [100%]']],
    ['words from different fields', { searchText: 'brookings coast' }, ['Coast weekend']],
    ['brackets and a percent sign', { searchText: '[100%]' }, ['Écluse [100%]']],
    ['an asterisk, which is not a wildcard', { searchText: '*' }, []],
    ['SQL, which is only text', { searchText: "' OR 1=1 --" }, []],
  ])('by %s', async (_, filter, expectedTitles) => {
    const database = await createTestDatabase({ vehicles: [buildVehicle(), otherVehicle], trips });

    const { records } = await listTrips(database, { filter });

    expect(records.map(trip => trip.title)).toEqual(expectedTitles);
  });
});

describe('listing stops', () => {
  const deletedNetwork = buildNetwork({ name: 'Depot Charger', deletedAt: 2000 });
  const records = {
    networks: [deletedNetwork],
    chargingStops: [
      buildStop({ networkId: deletedNetwork.id, startAt: 2 }),
      buildStop({ networkId: HOME_NETWORK.id, startAt: 1 }),
    ],
  };

  test.each([
    ['keeps the name of a deleted network', {}, ['Depot Charger', 'Home']],
    ['filters by network', { networkId: HOME_NETWORK.id }, ['Home']],
    ['searches network names', { searchText: 'depot' }, ['Depot Charger']],
  ])('%s', async (_, filter, expectedNames) => {
    const page = await listStops(await createTestDatabase(records), { filter });

    expect(page.records.map(stop => stop.networkName)).toEqual(expectedNames);
  });
});
