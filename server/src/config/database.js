import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5_000;

/** Pool options for serving requests. Both are below the app's request timeout of 15 seconds. */
export const REQUEST_TIMEOUTS = { statement_timeout: 10_000, query_timeout: 12_000 };

// Socket errors, then the SQLSTATEs for connection exceptions, insufficient resources, operator
// intervention, a database closed to connections, and a read-only standby.
const UNAVAILABLE_CODE_PATTERN =
  /^(ECONN\w+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E\w+UNREACH|(08|53|57)\w{3}|55000|25006)$/;
// pg raises these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(Connection terminated|timeout exceeded|Query read timeout|Client has encountered a connection)/;

export function createPool(databaseUrl, logger, poolOptions = {}) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    // The planner overestimates spatial searches, and compiling one takes longer than running it.
    options: '-c jit=off',
    ...poolOptions,
  });

  // An `error` event without a listener ends the process. The pool replaces the lost connection.
  function logLostConnection(error) {
    logger.warn({ err: error }, 'Database connection lost');
  }
  pool.on('error', logLostConnection);
  pool.on('acquire', client => client.on('error', logLostConnection));
  pool.on('release', (_error, client) => client.off('error', logLostConnection));

  return pool;
}

/** Runs `callback(client)` in a transaction, which commits unless `callback` throws. */
export async function runInTransaction(pool, callback) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await callback(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Destroying the connection rolls back, also in states where ROLLBACK would fail or hang.
    client.release(true);
    throw error;
  }
}

export function isDatabaseUnavailableError(error) {
  return (
    UNAVAILABLE_CODE_PATTERN.test(error.code) || UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}
