import { Router } from 'express';
import { createSupportController } from '../controllers/supportController.js';

export function createSupportRoutes({ mailer, limitRate }) {
  const controller = createSupportController({ mailer });
  return Router().post('/support', limitRate('supportPerClient'), controller.createSupportRequest);
}
