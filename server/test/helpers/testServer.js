import { after, before } from 'node:test';
import supertest from 'supertest';
import { createTemporaryDatabase } from '../../dev/database.js';
import { startInbox } from '../../dev/inbox.js';
import { GENEROUS_RATE_LIMITS } from '../../dev/rateLimits.js';
import { createApp } from '../../src/app.js';
import { createPool, REQUEST_TIMEOUTS } from '../../src/config/database.js';
import { createLogger } from '../../src/config/logger.js';
import { createMailer } from '../../src/services/mailService.js';
import { startHttpServer } from '../../src/utils/httpServer.js';

/**
 * Serves the app on a database and an SMTP inbox of its own. A response that violates openapi.yaml
 * becomes a 500. The database starts from `dumpSql`, if given. `appOptions` overrides the arguments
 * of `createApp`.
 */
export async function startTestServer({ dumpSql, ...appOptions } = {}) {
  const { databaseUrl, drop } = await createTemporaryDatabase({ dumpSql });
  const inbox = await startInbox();
  const logLines = [];
  const logger = createLogger('info', { write: line => logLines.push(line) });
  const pool = createPool(databaseUrl, logger, REQUEST_TIMEOUTS);
  const app = createApp({
    pool,
    logger,
    mailer: createMailer(inbox.mailSettings),
    rateLimits: GENEROUS_RATE_LIMITS,
    shouldValidateResponses: true,
    ...appOptions,
  });
  const { url, close: closeHttpServer } = await startHttpServer(app, {
    host: '127.0.0.1',
    port: 0,
  });

  async function close() {
    await closeHttpServer();
    await Promise.all([inbox.close(), pool.end()]);
    await drop();
  }

  return { url, api: supertest(url), databaseUrl, pool, inbox, logger, logLines, close };
}

/** Runs one test server for the enclosing suite. The result is populated once its tests start. */
export function useTestServer(options) {
  const server = {};
  before(async () => Object.assign(server, await startTestServer(options)));
  after(() => server.close());
  return server;
}
