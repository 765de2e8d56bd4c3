import { listTripStops } from './chargingStops';
import { buildTripCondition } from './filters';
import { addMonthTotals, queryPage } from './paging';
import {
  buildPlaceholders,
  buildUpdateStatements,
  createRecord,
  deleteRecord,
  encodeRecord,
  getRecord,
  queryRecords,
} from './records';
import { TABLES } from './tables';
import { getTripTotals, listForeignCosts } from './tripTotals';
import AppError from '../domain/AppError';
import { sumByCurrency } from '../domain/money';

const RECENT_TRIP_COUNT = 5;

function buildActiveTripExistsSql(vehicleIdSql) {
  return `EXISTS (
    SELECT 1 FROM Trip AS OtherTrip INDEXED BY ActiveTrip
    WHERE OtherTrip.vehicleId = ${vehicleIdSql}
      AND OtherTrip.status = 'active' AND OtherTrip.deletedAt IS NULL
  )`;
}

/** A guarded write changes no row when it would give a vehicle a second active trip. */
async function assertTripIsLive(database, id) {
  const trip = await getRecord(database, TABLES.trips, id);
  if (!trip || trip.deletedAt !== null) {
    throw new AppError('TRIP_ALREADY_ACTIVE', `The vehicle of trip ${id} has another active trip`);
  }
}

/** Returns one page of completed trips. */
export function listTrips(database, { filter, cursor, pageSize }) {
  const condition = buildTripCondition(filter);
  const selectSql = 'SELECT * FROM Trip';
  return queryPage(database, TABLES.trips, { selectSql, condition, cursor, pageSize });
}

export async function getTripPage(database, { filter, currency, cursor }) {
  const page = await listTrips(database, { filter, cursor });
  return addMonthTotals(page, filter, monthFilter =>
    getTripTotals(database, { filter: monthFilter, currency }),
  );
}

export async function listRecentTrips(database) {
  const page = await listTrips(database, { filter: {}, pageSize: RECENT_TRIP_COUNT });
  return page.records;
}

export function listActiveTrips(database) {
  return queryRecords(
    database,
    TABLES.trips,
    `SELECT * FROM Trip INDEXED BY ActiveTrip
    WHERE status = 'active' AND deletedAt IS NULL ORDER BY startAt DESC`,
  );
}

/** Returns the trip with its `stops` and its `costs` by currency, or null if it is deleted. */
export async function getTrip(database, id) {
  const trip = await getRecord(database, TABLES.trips, id);
  if (!trip || trip.deletedAt !== null) {
    return null;
  }
  const [stops, foreignCosts] = await Promise.all([
    listTripStops(database, id),
    listForeignCosts(database, { sql: 'Trip.id = ?', parameters: [id] }),
  ]);
  const ownCost = { currency: trip.currency, amount: trip.ownCurrencyCost };
  return { ...trip, stops, costs: sumByCurrency([ownCost, ...foreignCosts], trip.currency) };
}

export async function createTrip(database, values) {
  const { columns } = TABLES.trips;
  const trip = createRecord(TABLES.trips, values);
  await database.executeBatch([
    {
      sql: `INSERT INTO Trip (${columns.join(', ')}) SELECT ${buildPlaceholders(columns.length)}
        WHERE ? = 'completed' OR NOT ${buildActiveTripExistsSql('?')}`,
      parameters: [...encodeRecord(TABLES.trips, trip), trip.status, trip.vehicleId],
    },
  ]);
  await assertTripIsLive(database, trip.id);
  return trip.id;
}

/** A trip that moves to another vehicle takes its stops along. */
export async function updateTrip(database, { id, ...changes }) {
  const statements = buildUpdateStatements(TABLES.trips, id, changes);
  if (changes.vehicleId) {
    statements.push({
      sql: `UPDATE ChargingStop SET vehicleId = ?
        WHERE tripId = ? AND vehicleId <> ? AND deletedAt IS NULL`,
      parameters: [changes.vehicleId, id, changes.vehicleId],
    });
  }
  if (statements.length > 0) {
    await database.executeBatch(statements);
  }
  return id;
}

/** The trip's stops keep their `tripId`, so that undeleting the trip reattaches them. */
export function deleteTrip(database, id) {
  return deleteRecord(database, TABLES.trips, id);
}

export async function undeleteTrip(database, id) {
  const conditionSql = `status = 'completed' OR NOT ${buildActiveTripExistsSql('Trip.vehicleId')}`;
  await database.executeBatch(
    buildUpdateStatements(TABLES.trips, id, { deletedAt: null }, conditionSql),
  );
  await assertTripIsLive(database, id);
}
