import { Router } from 'express';
import { createAuthController } from '../controllers/authController.js';
import { normalizeEmail } from '../utils/normalizeEmail.js';

function getEmailKey(request) {
  return normalizeEmail(request.body.email);
}

export function createAuthRoutes({ pool, mailer, authenticate, limitRate }) {
  const controller = createAuthController({ pool, mailer });
  return Router()
    .post(
      '/auth/codes',
      limitRate('codesPerClient'),
      limitRate('codesPerEmailHourly', getEmailKey),
      limitRate('codesPerEmailDaily', getEmailKey),
      controller.createCode,
    )
    .post('/auth/tokens', limitRate('tokensPerClient'), controller.createToken)
    .delete('/auth/tokens/current', authenticate, controller.deleteCurrentToken);
}
