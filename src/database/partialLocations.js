import { buildPlaceholders } from './records';
import { wrapInWriteMode, WRITE_MODES } from './writeMode';

const MAX_LISTED_COUNT = 300;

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

function buildSelectSql(source, sourceIndex) {
  return `SELECT ${sourceIndex} AS sourceIndex, id, startAt, ${source.lookupKeySql} AS lookupKey,
      ${source.lat} AS lat, ${source.lng} AS lng, ${source.address} AS address
    FROM ${source.tableName} INDEXED BY ${source.indexName}
    WHERE ${source.isPartialSql}
      AND ${source.lookupKeySql} NOT IN (SELECT lookupKey FROM EmptyLookup)
      AND (${source.address} IS NULL OR ${source.address} COLLATE NOCASE NOT IN (${SITE_NAMES}))`;
}

/**
 * Returns the newest locations that have a position without an address, or the reverse, and whose
 * lookup has not come back empty. Equal locations share a `lookupKey`.
 */
export function listPartialLocations(database) {
  return database.executeQuery(
    `${SOURCES.map(buildSelectSql).join(' UNION ALL ')}
    ORDER BY startAt DESC LIMIT ${MAX_LISTED_COUNT}`,
  );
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
