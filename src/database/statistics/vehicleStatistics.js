import { findRecordPeriod } from './recordPeriod';
import { RELIABILITY_KEY, selectReliableRows } from './tripStatistics';
import { calculateBatteryTrend, MIN_CAPACITY_GAIN_PCT } from '../../domain/batteryTrend';
import { listBuckets } from '../../domain/buckets';
import { getSeasonIndex, SEASON_INDEXES } from '../../domain/seasons';
import { buildStopCondition } from '../filters';
import { getLatestReadings } from '../readings';
import { getStopTotals } from '../stopTotals';
import { listByPeriod } from '../sums';
import { combineTripSums, listTripSums } from '../tripTotals';

function listCapacityCharges(database, filter) {
  const { sql, parameters } = buildStopCondition(filter);
  return database.executeQuery(
    `SELECT networkId, startAt, kwh, endPct - startPct AS gainPct FROM ChargingStop
    WHERE ${sql} AND isEnergyEstimated = 0 AND kwh > 0
      AND endPct - startPct >= ${MIN_CAPACITY_GAIN_PCT}
    ORDER BY startAt`,
    parameters,
  );
}

/** Returns a vehicle's lifetime totals, its trip totals by season, and its battery trend. */
export async function getVehicleStatistics(database, { vehicleId, currency }) {
  const filter = { vehicleId };
  const recordPeriod = await findRecordPeriod(database, filter);
  const buckets = recordPeriod ? listBuckets(recordPeriod, 'season') : [];
  const [rowsByBucket, stopTotals, capacityCharges, readings] = await Promise.all([
    listByPeriod(buckets, filter, bucketFilter =>
      listTripSums(database, bucketFilter, { keys: RELIABILITY_KEY }),
    ),
    getStopTotals(database, { filter, currency }),
    listCapacityCharges(database, filter),
    getLatestReadings(database, filter),
  ]);

  function combineSeason(seasonIndex) {
    const rows = rowsByBucket
      .filter((_, index) => getSeasonIndex(buckets[index].from) === seasonIndex)
      .flat();
    return { seasonIndex, ...combineTripSums(selectReliableRows(rows), currency) };
  }

  return {
    recordPeriod,
    odometer: readings.odometer,
    tripTotals: combineTripSums(rowsByBucket.flat(), currency),
    stopTotals,
    seasons: SEASON_INDEXES.map(combineSeason),
    batteryTrend: calculateBatteryTrend(capacityCharges),
  };
}
