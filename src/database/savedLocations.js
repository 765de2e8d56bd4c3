import { deleteRecord, insertRecord, queryRecords, updateRecord } from './records';
import { TABLES } from './tables';

export function listSavedLocations(database) {
  const sql = 'SELECT * FROM SavedLocation WHERE deletedAt IS NULL ORDER BY name COLLATE NOCASE';
  return queryRecords(database, TABLES.savedLocations, sql);
}

export function createSavedLocation(database, values) {
  return insertRecord(database, TABLES.savedLocations, values);
}

export function updateSavedLocation(database, changes) {
  return updateRecord(database, TABLES.savedLocations, changes);
}

export function deleteSavedLocation(database, id) {
  return deleteRecord(database, TABLES.savedLocations, id);
}
