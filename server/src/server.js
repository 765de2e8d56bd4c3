import { createApp } from './app.js';
import { createPool, REQUEST_TIMEOUTS } from './config/database.js';
import { readServerEnvironment } from './config/environment.js';
import { createLogger } from './config/logger.js';
import { startCleanupJob } from './services/cleanupService.js';
import { createMailer } from './services/mailService.js';
import { startHttpServer } from './utils/httpServer.js';
import { onShutdownSignal } from './utils/onShutdownSignal.js';

const environment = readServerEnvironment();
const logger = createLogger(environment.LOG_LEVEL);
const pool = createPool(environment.DATABASE_URL, logger, REQUEST_TIMEOUTS);
const mailer = createMailer({
  smtpUrl: environment.SMTP_URL,
  mailFrom: environment.MAIL_FROM,
  supportEmail: environment.SUPPORT_EMAIL,
});

const app = createApp({
  pool,
  mailer,
  logger,
  routingTilesDirectory: environment.ROUTING_TILES_DIRECTORY,
  trustedProxyCount: environment.TRUST_PROXY,
});
const httpServer = await startHttpServer(app, { host: environment.HOST, port: environment.PORT });
const stopCleanupJob = startCleanupJob(pool, logger);

onShutdownSignal(async signal => {
  logger.info({ signal }, 'Shutting down');
  await httpServer.close();
  await stopCleanupJob();
  await pool.end();
});

logger.info({ url: httpServer.url }, 'Listening');
