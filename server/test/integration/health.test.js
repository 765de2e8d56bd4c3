import { describe, it } from 'node:test';
import { useTestServer } from '../helpers/testServer.js';

describe('GET /health', () => {
  const server = useTestServer();

  it('answers 200 while the database is reachable', async () => {
    await server.api.get('/health').expect(200, { status: 'ok' });
  });
});
