import { buildPlaceholders } from './records';
import { wrapInWriteMode, WRITE_MODES } from './writeMode';

const MAX_LISTED_COUNT = 300;
const LAST_ADDED_ROW_COUNT = 20;

function defineSource(tableName, indexName, [lat, lng, address]) {
  const lookupKeySql = `IFNULL('text:' || ${address}, 'position:' || ${lat} || ',' || ${lng})`;
  const isPartialSql = `(${lat} IS NULL) <> (${address} IS NULL) AND deletedAt IS NULL`;
  return { tableName, indexName, lat, lng, address, lookupKeySql, isPartialSql };
}

const SOURCES = [
  defineSource('Trip', 'TripWithPartialStart', ['startLat', 'startLng', 'startAddress']),
  defineSource('Trip', 'TripWithPartialEnd', ['endLat', 'endLng', 'endAddress']),
  defineSource('ChargingStop', 'StopWithPartialLocation', ['lat', 'lng', 'address']),
];

// "Home" names the person's own site, although a town of that name exists.
const SITE_NAMES = 'SELECT name FROM SavedLocation UNION ALL SELECT name FROM Network';

function buildSelectSql(source, sourceIndex, indexSql) {
  return `SELECT ${sourceIndex} AS sourceIndex, id, startAt, ${source.lookupKeySql} AS lookupKey,
      ${source.lat} AS lat, ${source.lng} AS lng, ${source.address} AS address
    FROM ${source.tableName} ${indexSql}
    WHERE ${source.isPartialSql}
      AND ${source.lookupKeySql} NOT IN (SELECT lookupKey FROM EmptyLookup)
      AND (${source.address} IS NULL OR ${source.address} COLLATE NOCASE NOT IN (${SITE_NAMES}))`;
}

function buildLastAddedSql(source, sourceIndex) {
  return `${buildSelectSql(source, sourceIndex, 'NOT INDEXED')}
    AND rowid > (SELECT MAX(rowid) FROM ${source.tableName}) - ${LAST_ADDED_ROW_COUNT}`;
}

function buildNewestSql(source, sourceIndex) {
  return buildSelectSql(source, sourceIndex, `INDEXED BY ${source.indexName}`);
}

/**
 * Returns locations that have a position without an address, or the reverse, and whose lookup has
 * not come back empty. Equal locations share a `lookupKey`. Those of the records added last come
 * first, so that a back-dated one does not wait behind an import, and then the newest by date.
 */
export async function listPartialLocations(database) {
  const lastAddedLocations = await database.executeQuery(
    `${SOURCES.map(buildLastAddedSql).join(' UNION ALL ')} ORDER BY startAt DESC`,
  );
  const newestLocations = await database.executeQuery(
    `${SOURCES.map(buildNewestSql).join(' UNION ALL ')}
    ORDER BY startAt DESC LIMIT ${MAX_LISTED_COUNT}`,
  );
  return [...lastAddedLocations, ...newestLocations];
}

/**
 * Writes `place` to those of `locations`, which share one lookup key, that are still as listed.
 * `updatedAt` grows by only 1, so that a person's edit on another device wins.
 */
export function completeLocations(database, locations, place) {
  const statements = SOURCES.flatMap((source, sourceIndex) => {
    const ids = locations.filter(row => row.sourceIndex === sourceIndex).map(row => row.id);
    const sql = `UPDATE ${source.tableName}
      SET ${source.lat} = IFNULL(${source.lat}, ?), ${source.lng} = IFNULL(${source.lng}, ?),
        ${source.address} = ?, updatedAt = updatedAt + 1
      WHERE id IN (${buildPlaceholders(ids.length)})
        AND ${source.isPartialSql} AND ${source.lookupKeySql} = ?`;
    const parameters = [place.lat, place.lng, place.address, ...ids, locations[0].lookupKey];
    return ids.length > 0 ? [{ sql, parameters }] : [];
  });
  return database.executeBatch(wrapInWriteMode(WRITE_MODES.preserveTimestamp, statements));
}

export function recordEmptyLookup(database, lookupKey) {
  return database.executeBatch([
    { sql: 'INSERT OR IGNORE INTO EmptyLookup (lookupKey) VALUES (?)', parameters: [lookupKey] },
  ]);
}
