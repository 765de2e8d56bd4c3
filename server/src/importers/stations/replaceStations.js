import { insertRows, runImport } from '../importDatabase.js';
import { toStationRow } from './stationRow.js';

async function* toRows(stations) {
  for await (const station of stations) {
    yield toStationRow(station);
  }
}

/** Replaces the stored stations of every source that occurs in `stations`. */
export function replaceStations(pool, stations, report) {
  return runImport(pool, ['stations'], async client => {
    await client.query('CREATE TEMPORARY TABLE staged_stations (LIKE stations) ON COMMIT DROP');
    const stagedCount = await insertRows(client, 'staged_stations', toRows(stations), report);

    report.print('Replacing stations');
    const replaced = await client.query(
      'DELETE FROM stations WHERE source IN (SELECT DISTINCT source FROM staged_stations)',
    );
    // The order keeps neighbouring stations on the same pages.
    const inserted = await client.query(
      `INSERT INTO stations
       SELECT * FROM staged_stations ORDER BY floor(location[1] * 10), location[0]
       ON CONFLICT (id) DO NOTHING`,
    );
    const copies = await client.query(
      'DELETE FROM stations WHERE duplicate_of IN (SELECT id FROM stations)',
    );
    report.recordSkip('repeated ID', stagedCount - inserted.rowCount);
    report.recordSkip("Open Charge Map's copy of an AFDC station", copies.rowCount);

    const { rows } = await client.query('SELECT count(*)::integer FROM stations');
    return {
      importedCount: inserted.rowCount,
      replacedCount: replaced.rowCount,
      totalCount: rows[0].count,
    };
  });
}
