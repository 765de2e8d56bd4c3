import { Router } from 'express';
import { createHealthController } from '../controllers/healthController.js';

export function createHealthRoutes({ pool }) {
  return Router().get('/health', createHealthController({ pool }).getHealth);
}
