import express, { Router } from 'express';
import { SYNC_BODY_LIMIT } from '../config/limits.js';
import { createSyncController } from '../controllers/syncController.js';

/** Runs before the default body parser, so that only a signed-in client can send a large body. */
export function createSyncGuard({ authenticate, limitRate }) {
  return Router().use(
    '/sync',
    authenticate,
    limitRate('syncPerAccount', request => request.auth.accountId),
    express.json({ limit: SYNC_BODY_LIMIT }),
  );
}

export function createSyncRoutes({ pool }) {
  const controller = createSyncController({ pool });
  return Router()
    .post('/sync/push', controller.pushChanges)
    .get('/sync/pull', controller.pullChanges);
}
