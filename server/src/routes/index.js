import { createAccountRoutes } from './accountRoutes.js';
import { createAuthRoutes } from './authRoutes.js';
import { createHealthRoutes } from './healthRoutes.js';
import { createLookupRoutes } from './lookupRoutes.js';
import { createSupportRoutes } from './supportRoutes.js';
import { createSyncRoutes } from './syncRoutes.js';

export function createRoutes(dependencies) {
  return [
    createHealthRoutes(dependencies),
    createAuthRoutes(dependencies),
    createAccountRoutes(dependencies),
    createSyncRoutes(dependencies),
    createSupportRoutes(dependencies),
    createLookupRoutes(dependencies),
  ];
}
