import { deleteRecord, insertRecord, queryRecords, updateRecord } from './records';
import { TABLES } from './tables';

/** Includes deleted networks, whose names old stops still show. */
export function listNetworks(database) {
  const sql = 'SELECT * FROM Network ORDER BY name COLLATE NOCASE';
  return queryRecords(database, TABLES.networks, sql);
}

export function createNetwork(database, values) {
  return insertRecord(database, TABLES.networks, values);
}

export function updateNetwork(database, changes) {
  return updateRecord(database, TABLES.networks, changes);
}

export function deleteNetwork(database, id) {
  return deleteRecord(database, TABLES.networks, id);
}
