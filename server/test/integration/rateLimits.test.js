import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import supertest from 'supertest';
import { RATE_LIMITS } from '../../src/config/limits.js';
import { startCleanupJob } from '../../src/services/cleanupService.js';
import { createEmail, signIn } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { startServerProcess } from '../helpers/processes.js';
import { useTestServer } from '../helpers/testServer.js';

/** Sends `requestCount` requests concurrently and returns how many are rate-limited. */
async function countLimitedRequests(requestCount, sendRequest) {
  const responses = await Promise.all(
    Array.from({ length: requestCount }, (_, index) => sendRequest(index)),
  );
  return responses.filter(({ status }) => status === 429).length;
}

describe('rate limits', () => {
  const server = useTestServer({
    trustedProxyCount: 1,
    rateLimits: { ...RATE_LIMITS, syncPerAccount: { points: 3, duration: 60 } },
  });

  beforeEach(() => server.pool.query('DELETE FROM rate_limits'));

  function postFrom(clientAddress, path, body, api = server.api) {
    return api.post(path).set('X-Forwarded-For', clientAddress).send(body);
  }

  function sendSupportRequest(clientAddress, api) {
    return postFrom(clientAddress, '/support', { email: createEmail(), message: 'Help' }, api);
  }

  function exhaustSupportLimit(clientAddress) {
    return countLimitedRequests(5, () => sendSupportRequest(clientAddress));
  }

  function advanceOneHour() {
    return server.pool.query('UPDATE rate_limits SET expire = expire - 3600000');
  }

  function requestCodesFromManyClients(requestCount) {
    return countLimitedRequests(requestCount, index => {
      const email = index % 2 ? 'limit@example.com' : 'LIMIT@example.com';
      return postFrom(`192.0.2.${index}`, '/auth/codes', { email });
    });
  }

  it('allows 5 codes an hour for one address, from any client and in any case', async () => {
    assert.equal(await requestCodesFromManyClients(6), 1);
  });

  it('allows 15 codes a day for one address', async () => {
    const limitedCounts = [];
    for (let hour = 0; hour < 4; hour += 1) {
      limitedCounts.push(await requestCodesFromManyClients(5));
      await advanceOneHour();
    }

    assert.deepEqual(limitedCounts, [0, 0, 0, 5]);
  });

  it('allows 30 codes an hour for one client', async () => {
    const limitedCount = await countLimitedRequests(31, () =>
      postFrom('192.0.2.1', '/auth/codes', { email: createEmail() }),
    );

    assert.equal(limitedCount, 1);
  });

  it('allows 60 code attempts an hour for one client', async () => {
    const limitedCount = await countLimitedRequests(61, () =>
      postFrom('192.0.2.1', '/auth/tokens', { email: createEmail(), code: '000000' }),
    );

    assert.equal(limitedCount, 1);
  });

  it('allows 300 lookups a minute for one client, across endpoints', async () => {
    const paths = ['/geocode/search?q=a', '/vin/1AABA1EA00A100123'];

    assert.equal(await countLimitedRequests(301, index => server.api.get(paths[index % 2])), 1);
  });

  it('allows 30 routes a minute for one client', async () => {
    const position = { lat: 45, lng: -123 };

    const limitedCount = await countLimitedRequests(31, () =>
      postFrom('192.0.2.1', '/route', { origin: position, destination: position }),
    );

    assert.equal(limitedCount, 1);
  });

  it('limits sync for each account separately', async () => {
    const devices = [await signIn(server), await signIn(server)];

    const limitedCount = await countLimitedRequests(8, index =>
      devices[index % 2].api.get('/sync/pull'),
    );

    assert.equal(limitedCount, 2);
  });

  it('says when to retry', async () => {
    await exhaustSupportLimit('192.0.2.1');

    const request = sendSupportRequest('192.0.2.1').expect('Retry-After', /^3[56]\d\d$/);
    await assertError(request, 429, 'rate_limited');
  });

  it('does not limit other clients', async () => {
    await exhaustSupportLimit('192.0.2.1');

    await sendSupportRequest('192.0.2.2').expect(204);
  });

  it('counts an IPv6 /64 as one client', async () => {
    await exhaustSupportLimit('2001:db8::1');

    await sendSupportRequest('2001:db8:0:0:ffff::2').expect(429);
  });

  it('counts a request to another process, ignoring an untrusted proxy header', async context => {
    const { url } = await startServerProcess(context, server);
    await exhaustSupportLimit('127.0.0.1');

    await sendSupportRequest('192.0.2.9', supertest(url)).expect(429);
  });

  it('deletes expired counters in the cleanup job and keeps the others', async () => {
    await sendSupportRequest('192.0.2.1');
    await advanceOneHour();
    await exhaustSupportLimit('192.0.2.2');

    const stopCleanupJob = startCleanupJob(server.pool, server.logger);
    await stopCleanupJob();

    const { rows } = await server.pool.query('SELECT points FROM rate_limits');
    assert.deepEqual(rows, [{ points: 5 }]);
  });
});
