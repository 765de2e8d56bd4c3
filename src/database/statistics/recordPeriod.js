import { getDaysPeriod } from '../../domain/periods';
import { buildStopCondition, buildTripCondition } from '../filters';

async function findStartTimes(database, tableName, { sql, parameters }) {
  const results = await Promise.all(
    ['ASC', 'DESC'].map(direction =>
      database.executeQuery(
        `SELECT startAt FROM ${tableName} WHERE ${sql} ORDER BY startAt ${direction} LIMIT 1`,
        parameters,
      ),
    ),
  );
  return results.flat().map(row => row.startAt);
}

/** Returns the days from the first to the last trip or stop under `filter`, or null for none. */
export async function findRecordPeriod(database, filter) {
  const results = await Promise.all([
    findStartTimes(database, 'Trip', buildTripCondition(filter)),
    findStartTimes(database, 'ChargingStop', buildStopCondition(filter)),
  ]);
  const startTimes = results.flat();
  return startTimes.length > 0
    ? getDaysPeriod(Math.min(...startTimes), Math.max(...startTimes))
    : null;
}
