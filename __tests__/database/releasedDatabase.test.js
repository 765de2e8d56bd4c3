import fs from 'node:fs';
import path from 'node:path';

import { migrateDatabase } from '../../src/database/migrateDatabase';
import { getRecord } from '../../src/database/records';
import { TABLES } from '../../src/database/tables';
import { getTrip, updateTrip } from '../../src/database/trips';
import { createTestDatabase, listQueueEntries } from '../../test/database';
import backup from '../../test/fixtures/backupVersion1.json';
import { openTestDatabase } from '../../test/sqlite';

// The file holds the records of backupVersion1.json, with its two stops queued.
const FIXTURE_PATH = path.join(__dirname, '../../test/fixtures/databaseVersion1.sqlite');
const [{ id: TRIP_ID }] = backup.trips;

async function openReleasedDatabase() {
  const database = await openTestDatabase(new Uint8Array(fs.readFileSync(FIXTURE_PATH)));
  await migrateDatabase(database);
  return database;
}

function readSchema(database) {
  return database.executeQuery('SELECT name, sql FROM sqlite_master ORDER BY name');
}

describe('a database of version 1', () => {
  test.each(Object.values(TABLES))('keeps every field of its $key', async table => {
    const database = await openReleasedDatabase();

    const records = await Promise.all(
      backup[table.key].map(({ id }) => getRecord(database, table, id)),
    );

    expect(records).toMatchObject(backup[table.key]);
  });

  test('keeps its unsent changes', async () => {
    expect(await listQueueEntries(await openReleasedDatabase())).toHaveLength(2);
  });

  test('recalculates an edited trip', async () => {
    const database = await openReleasedDatabase();

    await updateTrip(database, { id: TRIP_ID, endOdometer: 1200 });

    expect(await getTrip(database, TRIP_ID)).toMatchObject({ efficiency: 4, totalCost: 14.5 });
  });

  // This fails when a released migration or a trigger changes without a new migration.
  test('ends with the schema of a new database', async () => {
    const expectedSchema = await readSchema(await createTestDatabase());

    expect(await readSchema(await openReleasedDatabase())).toEqual(expectedSchema);
  });
});
