import { buildStopSearchConditions, buildTripSearchConditions } from './textSearch';

/**
 * Every property of a filter is optional. `from` and `to` bound the start time.
 *
 * @typedef {{ vehicleId?: string, vehicleIds?: string[], from?: number, to?: number,
 *   searchText?: string, purpose?: string, networkId?: string }} Filter
 * @typedef {{ sql: string, parameters: Array }} Condition
 */

/** @returns {Condition} The conjunction of the truthy entries of `conditions`. */
export function joinConditions(conditions) {
  const presentConditions = conditions.filter(Boolean);
  return {
    sql: presentConditions.map(condition => `(${condition.sql})`).join(' AND '),
    parameters: presentConditions.flatMap(condition => condition.parameters ?? []),
  };
}

function buildOptionalCondition(sql, value) {
  return value === null || value === undefined ? null : { sql, parameters: [value] };
}

// One variable holds the whole list, so a fleet of any size stays under the variable limit.
// The unary plus keeps the query on the start-time index; the vehicle index would sort every page.
function buildVehicleListCondition(tableName, vehicleIds) {
  const sql = `+${tableName}.vehicleId IN (SELECT id FROM Vehicle WHERE INSTR(?, id) > 0)`;
  return buildOptionalCondition(sql, vehicleIds?.join(' '));
}

function buildCommonConditions(tableName, filter) {
  return [
    { sql: `${tableName}.deletedAt IS NULL` },
    buildOptionalCondition(`${tableName}.vehicleId = ?`, filter.vehicleId),
    buildVehicleListCondition(tableName, filter.vehicleIds),
    buildOptionalCondition(`${tableName}.startAt >= ?`, filter.from),
    buildOptionalCondition(`${tableName}.startAt < ?`, filter.to),
  ];
}

const HAS_TRIP_WITH_PURPOSE = `EXISTS (
  SELECT 1 FROM Trip
  WHERE Trip.id = ChargingStop.tripId AND Trip.deletedAt IS NULL AND Trip.purpose = ?
)`;

/** @param {Filter} filter */
export function buildTripCondition(filter) {
  return joinConditions([
    ...buildCommonConditions('Trip', filter),
    { sql: "Trip.status = 'completed'" },
    buildOptionalCondition('Trip.purpose = ?', filter.purpose),
    ...buildTripSearchConditions(filter.searchText),
  ]);
}

/** @param {Filter} filter */
export function buildStopCondition(filter) {
  return joinConditions([
    ...buildCommonConditions('ChargingStop', filter),
    buildOptionalCondition('ChargingStop.networkId = ?', filter.networkId),
    buildOptionalCondition(HAS_TRIP_WITH_PURPOSE, filter.purpose),
    ...buildStopSearchConditions(filter.searchText),
  ]);
}
