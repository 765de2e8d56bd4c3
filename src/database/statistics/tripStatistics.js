import { divideOrNull } from '../../domain/arithmetic';
import { chooseInterval, listBuckets } from '../../domain/buckets';
import { findMaxBy, MIN_RELIABLE_TRIP_MILES } from '../../domain/statistics';
import { buildTripCondition } from '../filters';
import { queryRecords } from '../records';
import { listByPeriod, sumColumn } from '../sums';
import { TABLES } from '../tables';
import {
  combineTripSums,
  combineTripSumsByVehicle,
  listTripSums,
  VEHICLE_KEY,
} from '../tripTotals';

const IS_RELIABLE = `Trip.distance >= ${MIN_RELIABLE_TRIP_MILES}`;

export const RELIABILITY_KEY = { isReliable: IS_RELIABLE };

const GROUPING = {
  keys: { ...VEHICLE_KEY, ...RELIABILITY_KEY },
  aggregates: { maxDistance: 'MAX(distance)', maxEfficiency: 'MAX(efficiency)' },
};

export function selectReliableRows(rows) {
  return rows.filter(row => row.isReliable === 1);
}

/** The sums tell which vehicle and bucket hold the top trip, so only their trips are read again. */
async function findTopTrip(database, buckets, { rowsByBucket, maxName, column, conditionSql }) {
  const topRows = rowsByBucket.map((rows, index) => ({
    ...findMaxBy(rows, row => row[maxName]),
    bucket: buckets[index],
  }));
  const topRow = findMaxBy(topRows, row => row[maxName]);
  if (topRow === null) {
    return null;
  }
  const { sql, parameters } = buildTripCondition({ vehicleId: topRow.vehicleId, ...topRow.bucket });
  const [trip] = await queryRecords(
    database,
    TABLES.trips,
    `SELECT * FROM Trip WHERE ${sql} AND ${conditionSql ?? 1} ORDER BY ${column} DESC LIMIT 1`,
    parameters,
  );
  return trip ?? null;
}

/** Returns the distance and cost of the trips whose whole cost is known in `currency`. */
function combineCompleteCosts(rows, currency) {
  const currencyRows = rows.filter(row => row.currency === currency);
  return {
    distance: sumColumn(currencyRows, 'completeCostDistance'),
    cost: sumColumn(currencyRows, 'completeCost'),
  };
}

/** Compares with the previous period, or without one, the later half with the earlier half. */
function compareEfficiency(buckets, { rowsByBucket, previousRows, evidenceStart, currency }) {
  const startIndex = buckets.findIndex(bucket => bucket.from >= evidenceStart);
  const splitIndex = previousRows ? 0 : Math.floor((startIndex + buckets.length) / 2);
  const combineRows = rows => combineTripSumsByVehicle(selectReliableRows(rows), currency);
  return {
    splitAt: buckets[splitIndex].from,
    earlierTotals: combineRows(previousRows ?? rowsByBucket.slice(startIndex, splitIndex).flat()),
    laterTotals: combineRows(rowsByBucket.slice(splitIndex).flat()),
  };
}

/**
 * Reads each trip of `period` and `previousPeriod` once. There is one query per bucket: it puts
 * the bounds in the device's time zone, and SQLite groups many small sets faster than a large one.
 */
export async function getTripStatistics(database, options) {
  const { vehicleId, period, previousPeriod, currency } = options;
  const interval = chooseInterval(period);
  const buckets = listBuckets(period, interval);
  const listRows = filter => listTripSums(database, filter, GROUPING);
  const [rowsByBucket, previousRows] = await Promise.all([
    listByPeriod(buckets, { vehicleId }, listRows),
    previousPeriod && listRows({ vehicleId, ...previousPeriod }),
  ]);
  const reliableRowsByBucket = rowsByBucket.map(selectReliableRows);
  const [longestTrip, mostEfficientTrip] = await Promise.all([
    findTopTrip(database, buckets, { rowsByBucket, maxName: 'maxDistance', column: 'distance' }),
    findTopTrip(database, buckets, {
      rowsByBucket: reliableRowsByBucket,
      maxName: 'maxEfficiency',
      column: 'efficiency',
      conditionSql: IS_RELIABLE,
    }),
  ]);
  const rows = rowsByBucket.flat();
  const totals = combineTripSums(rows, currency);

  return {
    totals,
    previousTotals: previousRows && combineTripSums(previousRows, currency),
    averageDistance: divideOrNull(totals.distance, totals.tripCount),
    completeCosts: combineCompleteCosts(rows, currency),
    longestTrip,
    mostEfficientTrip,
    vehicles: combineTripSumsByVehicle(rows, currency),
    efficiencyComparison: compareEfficiency(buckets, { ...options, rowsByBucket, previousRows }),
    series: {
      interval,
      buckets: buckets.map((bucket, index) => ({
        ...bucket,
        efficiency: combineTripSums(reliableRowsByBucket[index], currency).efficiency,
        costsPerDistance: combineTripSums(rowsByBucket[index], currency).costsPerDistance,
      })),
    },
  };
}
