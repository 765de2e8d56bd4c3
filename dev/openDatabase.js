import initSqlJs from 'sql.js';

import { createPersistentDatabase } from './adapters/persistentDatabase';
import { openSnapshotStorage } from './adapters/snapshotStorage';
import { createSqlJsDatabase } from './adapters/sqlJsDatabase';
import {
  createDemoRecords,
  createExtremeRecords,
  createLargeRecords,
  createSingleTripRecords,
  loadRecords,
} from './demoData';

const RECORD_GENERATORS = {
  demo: createDemoRecords,
  single: createSingleTripRecords,
  large: createLargeRecords,
  extreme: createExtremeRecords,
};

/** Opens the data set's stored database, or generates it on the first visit. */
export async function openDatabase({ dataSet, tripCount, onProgress }) {
  const sqlJs = await initSqlJs({ locateFile: () => '/sql.wasm' });
  if (dataSet === 'corrupt') {
    return createSqlJsDatabase(new sqlJs.Database(new Uint8Array(4096).fill(0xff)));
  }

  const { readSnapshot, writeSnapshot } = await openSnapshotStorage(`${dataSet}:${tripCount}`);
  const snapshot = await readSnapshot();
  const connection = new sqlJs.Database(snapshot);
  if (!snapshot && dataSet !== 'empty') {
    const records = RECORD_GENERATORS[dataSet]({ tripCount });
    await loadRecords(createSqlJsDatabase(connection), records, { onProgress });
    await writeSnapshot(connection.export());
  }
  return createPersistentDatabase({ sqlJs, connection, writeSnapshot });
}
