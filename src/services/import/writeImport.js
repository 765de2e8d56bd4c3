import processInChunks from './processInChunks';
import { insertStagedRecords, listStoredStagedIds } from '../../database/importedRecords';
import { runWithStagingTables, stageRecords } from '../../database/staging';
import { TABLES } from '../../database/tables';
import { STAGING_FRACTION } from '../../domain/fileJobs';

/**
 * Writes the result of `planImport` in one atomic batch. Returns the ids of the added records by
 * table key, which `deleteImportedRecords` takes.
 */
export function writeImport(database, { plan, onProgress }) {
  const recordsByTable = {
    vehicles: plan.newVehicles,
    networks: plan.newNetworks,
    [plan.kind]: plan.records,
  };

  return runWithStagingTables(database, async () => {
    const addedIds = {};
    for (const [tableKey, records] of Object.entries(recordsByTable)) {
      await processInChunks(
        records,
        chunk => stageRecords(database, TABLES[tableKey], chunk),
        fraction => onProgress(tableKey === plan.kind ? fraction * STAGING_FRACTION : 0),
      );
      // Sync can deliver a record after the preview. Undo must leave that one alone.
      const storedIds = await listStoredStagedIds(database, TABLES[tableKey]);
      addedIds[tableKey] = records.map(record => record.id).filter(id => !storedIds.has(id));
    }
    await insertStagedRecords(database, Object.keys(recordsByTable));
    return addedIds;
  });
}
