import { pullItems, pushItems } from '../services/syncService.js';

export function createSyncController({ pool }) {
  return {
    async pushChanges(request, response) {
      response.json(await pushItems(pool, request.auth.accountId, request.body.items));
    },

    async pullChanges(request, response) {
      response.json(await pullItems(pool, request.auth.accountId, request.query));
    },
  };
}
