import { constants as zlibConstants } from 'node:zlib';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { DEFAULT_BODY_LIMIT, RATE_LIMITS } from './config/limits.js';
import { createAuthenticator } from './middlewares/authentication.js';
import { handleError } from './middlewares/errorHandler.js';
import { createOpenApiValidator } from './middlewares/openApiValidator.js';
import { createRateLimiter } from './middlewares/rateLimit.js';
import { createRequestLogger } from './middlewares/requestLogger.js';
import { createRoutes } from './routes/index.js';
import { createSyncGuard } from './routes/syncRoutes.js';
import { createRoutingEngine } from './routing/routingEngine.js';

const FASTEST_COMPRESSION = {
  level: zlibConstants.Z_BEST_SPEED,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
};

// A phone's HTTP cache would otherwise keep records and positions on disk.
function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** Builds the Express app. It neither listens nor closes its dependencies. */
export function createApp({
  pool,
  mailer,
  logger,
  routingTilesDirectory,
  trustedProxyCount = 0,
  rateLimits = RATE_LIMITS,
  shouldValidateResponses = false,
}) {
  const dependencies = {
    pool,
    mailer,
    routingEngine: createRoutingEngine(pool, routingTilesDirectory),
    authenticate: createAuthenticator(pool),
    limitRate: createRateLimiter(pool, rateLimits),
  };

  return express()
    .set('trust proxy', trustedProxyCount)
    .set('etag', false)
    .use(createRequestLogger(logger))
    .use(helmet(), forbidCaching, compression(FASTEST_COMPRESSION))
    .use(createSyncGuard(dependencies))
    .use(express.json({ limit: DEFAULT_BODY_LIMIT }))
    .use(createOpenApiValidator({ shouldValidateResponses }))
    .use(createRoutes(dependencies))
    .use(handleError);
}
