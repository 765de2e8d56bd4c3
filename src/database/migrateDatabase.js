import { MIGRATIONS } from './migrations';
import { buildInsertStatements } from './records';
import { TABLES } from './tables';
import { TRIGGERS } from './triggers';
import { BUILT_IN_NETWORKS } from '../config/builtInNetworks';
import AppError from '../domain/AppError';

/**
 * Applies the pending migrations in one atomic batch, so a failure leaves the database untouched.
 * Triggers and built-in networks are recreated from the current code with every upgrade; a change
 * to either therefore needs a new migration, which may be empty.
 */
export async function migrateDatabase(database, migrations = MIGRATIONS) {
  const [{ user_version: storedVersion }] = await database.executeQuery('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new AppError(
      'DATABASE_TOO_NEW',
      `Database version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  if (storedVersion === migrations.length) {
    return;
  }

  const storedTriggers = await database.executeQuery(
    "SELECT name FROM sqlite_master WHERE type = 'trigger'",
  );
  const pendingSql = migrations.slice(storedVersion).flat();
  await database.executeBatch([
    ...storedTriggers.map(({ name }) => ({ sql: `DROP TRIGGER ${name}` })),
    ...pendingSql.map(sql => ({ sql })),
    { sql: 'DELETE FROM Network WHERE builtIn = 1' },
    ...buildInsertStatements(TABLES.networks, BUILT_IN_NETWORKS),
    ...TRIGGERS.map(sql => ({ sql })),
    { sql: `PRAGMA user_version = ${migrations.length}` },
  ]);
}
