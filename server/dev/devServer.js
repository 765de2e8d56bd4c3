import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createApp } from '../src/app.js';
import { createPool, REQUEST_TIMEOUTS } from '../src/config/database.js';
import { createLogger } from '../src/config/logger.js';
import { startCleanupJob } from '../src/services/cleanupService.js';
import { createMailer } from '../src/services/mailService.js';
import { startHttpServer } from '../src/utils/httpServer.js';
import { createDatabase, migrateDatabase } from './database.js';
import { createDevApp } from './devApp.js';
import { startInbox } from './inbox.js';
import { loadDemoData } from './loadDemoData.js';
import { GENEROUS_RATE_LIMITS } from './rateLimits.js';

export const TEST_LOGIN_EMAIL = 'driver@example.com';

/**
 * Creates and migrates the database, loads the demo data, then serves the API on loopback with a
 * local mail inbox. Port 0 selects a free port. Without `tilesDirectory`, the routing tiles are
 * temporary. Returns `{url, close}`.
 */
export async function startDevServer({
  databaseUrl,
  port = 0,
  tilesDirectory,
  onMail,
  onProgress,
}) {
  await createDatabase(databaseUrl);
  await migrateDatabase(databaseUrl);

  const routingTilesDirectory =
    tilesDirectory ?? (await mkdtemp(path.join(tmpdir(), 'wattmile-tiles-')));
  const logger = createLogger('warn');
  const pool = createPool(databaseUrl, logger, REQUEST_TIMEOUTS);
  const inbox = await startInbox({ onMail });
  const stopCleanupJob = startCleanupJob(pool, logger);

  async function closeDependencies() {
    await stopCleanupJob();
    await Promise.all([inbox.close(), pool.end()]);
    if (!tilesDirectory) {
      await rm(routingTilesDirectory, { recursive: true });
    }
  }

  try {
    await loadDemoData(databaseUrl, { logger, routingTilesDirectory, onProgress });
    const mailer = createMailer(inbox.mailSettings);
    const app = createApp({
      pool,
      mailer,
      logger,
      routingTilesDirectory,
      rateLimits: GENEROUS_RATE_LIMITS,
    });
    const httpServer = await startHttpServer(createDevApp(app, inbox), { host: '127.0.0.1', port });
    return { url: httpServer.url, close: () => httpServer.close().finally(closeDependencies) };
  } catch (error) {
    await closeDependencies();
    throw error;
  }
}
