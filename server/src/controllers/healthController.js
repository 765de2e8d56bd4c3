import { pingDatabase } from '../repositories/healthRepository.js';

export function createHealthController({ pool }) {
  return {
    async getHealth(_request, response) {
      await pingDatabase(pool);
      response.json({ status: 'ok' });
    },
  };
}
