import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { requestCode, signIn } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { createItem } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';
import { waitUntil } from '../helpers/waitUntil.js';

describe('request logs', () => {
  const server = useTestServer();

  async function findLogEntry(response) {
    const requestId = response.headers['x-request-id'];
    return JSON.parse(
      await waitUntil(() => server.logLines.find(line => line.includes(requestId))),
    );
  }

  it('record the method, route, status and error code', async () => {
    const { req, route, res, errorCode } = await findLogEntry(await server.api.delete('/account'));

    assert.deepEqual(
      [req.method, route, res.statusCode, errorCode],
      ['DELETE', '/account', 401, 'unauthorized'],
    );
  });

  it('hold no token, code, address, URL or record', async () => {
    const device = await signIn(server, 'private@example.com');
    const code = await requestCode(server, 'private@example.com');
    await device.push(createItem('trips', { title: 'private' }));
    await server.api.post('/support').type('json').send('{"email": private');
    await findLogEntry(await server.api.get('/private?lat=45.5152'));

    const log = server.logLines.join('');
    assert.doesNotMatch(log, new RegExp(`private|45\\.5152|127\\.0\\.0\\.1|\\b${code}\\b`));
    assert.equal(log.includes(device.token), false);
  });

  it('record an unexpected error without the values that it quotes', async () => {
    await server.pool.query('ALTER TABLE sign_in_codes ADD CHECK (email::integer > 0) NOT VALID');
    const request = server.api.post('/auth/codes').send({ email: 'quoted@example.com' });

    const entry = await findLogEntry(await assertError(request, 500, 'internal_error'));

    assert.deepEqual([entry.err.type, entry.err.code], ['DatabaseError', '22P02']);
    assert.match(entry.err.stack.join(), /replaceCode/);
    assert.doesNotMatch(JSON.stringify(entry), /quoted/);
  });
});
