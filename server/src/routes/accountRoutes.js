import { Router } from 'express';
import { createAccountController } from '../controllers/accountController.js';

export function createAccountRoutes({ pool, authenticate }) {
  const controller = createAccountController({ pool });
  return Router().delete('/account', authenticate, controller.deleteCurrentAccount);
}
