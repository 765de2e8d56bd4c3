const READING_COLUMNS = {
  odometer: { tripStart: 'startOdometer', tripEnd: 'endOdometer', stop: 'odometer' },
  batteryPct: { tripStart: 'startBatteryPct', tripEnd: 'endBatteryPct', stop: 'endPct' },
};

/** Variables: ?1 is the vehicle id, ?2 the latest start time, ?3 the id of a stop to leave out. */
function buildReadingSql({ tripStart, tripEnd, stop }) {
  const hasTripEnded = `endAt <= ?2 AND ${tripEnd} IS NOT NULL`;
  return `(
    SELECT reading FROM (
      SELECT * FROM (
        SELECT
          CASE WHEN ${hasTripEnded} THEN ${tripEnd} ELSE ${tripStart} END AS reading,
          CASE WHEN ${hasTripEnded} THEN endAt ELSE startAt END AS readAt,
          0 AS isStop
        FROM Trip WHERE vehicleId = ?1 AND startAt <= ?2 AND deletedAt IS NULL
        ORDER BY startAt DESC LIMIT 1
      )
      UNION ALL
      SELECT * FROM (
        SELECT ${stop}, startAt, 1 FROM ChargingStop
        WHERE vehicleId = ?1 AND startAt <= ?2 AND deletedAt IS NULL
          AND ${stop} IS NOT NULL AND id <> ?3
        ORDER BY startAt DESC LIMIT 1
      )
    ) ORDER BY readAt DESC, isStop DESC LIMIT 1
  )`;
}

const SELECT_READINGS = `SELECT
  ${buildReadingSql(READING_COLUMNS.odometer)} AS odometer,
  ${buildReadingSql(READING_COLUMNS.batteryPct)} AS batteryPct`;

/**
 * Returns the vehicle's latest `{ odometer, batteryPct }` from its trips and stops, as of the
 * instant `at` if given. Either is null when nothing records it.
 */
export async function getLatestReadings(database, { vehicleId, at, excludedStopId }) {
  const [readings] = await database.executeQuery(SELECT_READINGS, [
    vehicleId,
    at ?? Number.MAX_SAFE_INTEGER,
    excludedStopId ?? '',
  ]);
  return readings;
}
