import { migrateDatabase } from '../../src/database/migrateDatabase';
import { MIGRATIONS } from '../../src/database/migrations';
import { listNetworks } from '../../src/database/networks';
import { TABLES } from '../../src/database/tables';
import { getTrip, updateTrip } from '../../src/database/trips';
import { createTestDatabase, listQueueEntries } from '../../test/database';
import { buildTrip } from '../../test/factories';

const ADD_COLUMN = ['ALTER TABLE Trip ADD COLUMN weather TEXT'];

function readSchema(database) {
  return database.executeQuery('SELECT name, sql FROM sqlite_master ORDER BY name');
}

test.each(Object.values(TABLES))('table $name starts with its record fields', async table => {
  const database = await createTestDatabase();

  const columns = await database.executeQuery(`PRAGMA table_info(${table.name})`);

  expect(columns.slice(0, table.columns.length).map(({ name }) => name)).toEqual(table.columns);
});

test('a new database has more than 30 built-in networks', async () => {
  const networks = await listNetworks(await createTestDatabase());

  expect(networks.filter(network => network.builtIn).length).toBeGreaterThan(30);
});

test('built-in networks are not queued for sync', async () => {
  const database = await createTestDatabase();

  await migrateDatabase(database, [...MIGRATIONS, []]);

  expect(await listQueueEntries(database)).toEqual([]);
});

test('a current database is not written to', async () => {
  const database = await createTestDatabase();
  const executeBatch = jest.spyOn(database, 'executeBatch');

  await migrateDatabase(database);

  expect(executeBatch).not.toHaveBeenCalled();
});

test('stored trips are still recalculated after an upgrade', async () => {
  const trip = buildTrip();
  const database = await createTestDatabase({ trips: [trip] });

  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);
  await updateTrip(database, { id: trip.id, endOdometer: 1200 });

  expect(await getTrip(database, trip.id)).toMatchObject({ distance: 200, weather: null });
});

test('a failed upgrade leaves the schema untouched', async () => {
  const database = await createTestDatabase();
  const originalSchema = await readSchema(database);

  const upgrade = migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN, ['DROP TABLE Absent']]);

  await expect(upgrade).rejects.toThrow('no such table');
  expect(await readSchema(database)).toEqual(originalSchema);
});

test('a database from a newer app is refused', async () => {
  const database = await createTestDatabase();
  await migrateDatabase(database, [...MIGRATIONS, ADD_COLUMN]);

  await expect(migrateDatabase(database)).rejects.toMatchObject({ code: 'DATABASE_TOO_NEW' });
});
