import { buildStopCondition } from './filters';
import { addMonthTotals, queryPage } from './paging';
import { deleteRecord, insertRecord, queryRecords, undeleteRecord, updateRecord } from './records';
import { getStopTotals } from './stopTotals';
import { TABLES } from './tables';
import { OTHER_NETWORK } from '../config/builtInNetworks';

// A deleted network still names its stops. `liveTripId` is null for a stop of a deleted trip.
const SELECT_STOPS = `SELECT ChargingStop.*,
  IFNULL(
    (SELECT name FROM Network WHERE Network.id = ChargingStop.networkId),
    '${OTHER_NETWORK.name}'
  ) AS networkName,
  (SELECT id FROM Trip WHERE Trip.id = ChargingStop.tripId AND Trip.deletedAt IS NULL) AS liveTripId
  FROM ChargingStop`;

function queryLiveStops(database, conditionSql, parameters) {
  return queryRecords(
    database,
    TABLES.chargingStops,
    `${SELECT_STOPS} WHERE ${conditionSql} AND deletedAt IS NULL ORDER BY startAt`,
    parameters,
  );
}

/** Returns one page of stops. */
export function listStops(database, { filter, cursor, pageSize }) {
  const condition = buildStopCondition(filter);
  const selectSql = SELECT_STOPS;
  return queryPage(database, TABLES.chargingStops, { selectSql, condition, cursor, pageSize });
}

export async function getStopPage(database, { filter, currency, cursor }) {
  const page = await listStops(database, { filter, cursor });
  return addMonthTotals(page, filter, monthFilter =>
    getStopTotals(database, { filter: monthFilter, currency }),
  );
}

export function listTripStops(database, tripId) {
  return queryLiveStops(database, 'tripId = ?', [tripId]);
}

/** Returns null if the stop is deleted. */
export async function getStop(database, id) {
  const [stop] = await queryLiveStops(database, 'id = ?', [id]);
  return stop ?? null;
}

export function createStop(database, values) {
  return insertRecord(database, TABLES.chargingStops, values);
}

export function updateStop(database, changes) {
  return updateRecord(database, TABLES.chargingStops, changes);
}

export function deleteStop(database, id) {
  return deleteRecord(database, TABLES.chargingStops, id);
}

export function undeleteStop(database, id) {
  return undeleteRecord(database, TABLES.chargingStops, id);
}
