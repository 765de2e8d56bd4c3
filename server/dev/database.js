import { randomUUID } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { runner as runMigrations } from 'node-pg-migrate';
import pg from 'pg';

const DEFAULT_MAINTENANCE_URL = 'postgres://postgres:postgres@localhost:5432/postgres';
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
const CONNECTION_TIMEOUT_MS = 5_000;
const INVALID_CATALOG_NAME = '3D000';

/** Runs one statement on a connection of its own. */
export async function executeQuery(databaseUrl, sql, parameters) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return await client.query(sql, parameters);
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Runs `buildSql(quotedDatabaseName)` from the same server's `postgres` database. */
export function executeMaintenanceQuery(databaseUrl, buildSql) {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  const sql = buildSql(pg.escapeIdentifier(databaseName));
  return executeQuery(replaceDatabaseName(databaseUrl, 'postgres'), sql);
}

/** Creates the database that `databaseUrl` names, unless it exists. */
export async function createDatabase(databaseUrl) {
  try {
    await executeQuery(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (error.code !== INVALID_CATALOG_NAME) {
      throw error;
    }
    await executeMaintenanceQuery(databaseUrl, name => `CREATE DATABASE ${name}`);
  }
}

export async function dropDatabase(databaseUrl) {
  await executeMaintenanceQuery(
    databaseUrl,
    name => `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}

export async function migrateDatabase(databaseUrl) {
  await runMigrations({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'pgmigrations',
    singleTransaction: true,
    logger: { info: () => {}, warn: console.warn, error: console.error },
  });
}

/**
 * Creates a migrated database with a random name, on the server that DATABASE_URL names.
 * `dumpSql` is restored before the migrations run.
 */
export async function createTemporaryDatabase({ dumpSql } = {}) {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? DEFAULT_MAINTENANCE_URL,
    `wattmile_test_${randomUUID().replaceAll('-', '')}`,
  );
  await createDatabase(databaseUrl);
  try {
    if (dumpSql) {
      await executeQuery(databaseUrl, dumpSql);
    }
    await migrateDatabase(databaseUrl);
  } catch (error) {
    await dropDatabase(databaseUrl);
    throw error;
  }
  return { databaseUrl, drop: () => dropDatabase(databaseUrl) };
}
