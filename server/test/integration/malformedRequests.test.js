import assert from 'node:assert/strict';
import { before, describe, it } from 'node:test';
import { gzipSync } from 'node:zlib';
import { signIn } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { createItem, createItems } from '../helpers/syncItems.js';
import { useTestServer } from '../helpers/testServer.js';

const MEBIBYTE = 1024 * 1024;
const EMAIL = 'driver@example.com';
const NESTED_JSON = `${'['.repeat(100_000)}${']'.repeat(100_000)}`;

const INVALID_BODIES = [
  ['/auth/codes', 'no email', {}, /email/],
  ['/auth/codes', 'an email without a domain', { email: 'driver@' }, /email/],
  ['/auth/codes', 'two addresses', { email: `${EMAIL},other@example.com` }, /email/],
  ['/auth/codes', 'a NUL in the email', { email: `\0${EMAIL}` }, /email/],
  ['/auth/codes', 'a 300-character email', { email: EMAIL.padStart(300, 'a') }, /email/],
  ['/auth/codes', 'an array', [], /object/],
  ['/auth/tokens', 'a numeric code', { email: EMAIL, code: 123456 }, /code/],
  ['/auth/tokens', 'a five-digit code', { email: EMAIL, code: '12345' }, /code/],
  ['/support', 'a blank message', { email: EMAIL, message: ' \n' }, /message/],
  ['/support', '5,001 characters', { email: EMAIL, message: 'x'.repeat(5001) }, /message/],
  ['/support', 'a header in the email', { email: `${EMAIL}\r\nBcc: x`, message: 'x' }, /email/],
  ['/sync/push', 'no items', {}, /items/],
  ['/sync/push', 'a null item', { items: [null] }, /items\/0/],
  ['/sync/push', 'a null row', { items: [{ ...createItem('trips'), row: null }] }, /row/],
  ['/sync/push', 'an unknown op', { items: [{ ...createItem('trips'), op: 'merge' }] }, /op/],
  ['/sync/push', '501 items', { items: createItems(501, 'networks') }, /500 items/],
];

describe('malformed requests', () => {
  const server = useTestServer();
  let api;

  before(async () => {
    ({ api } = await signIn(server));
  });

  function postJson(path, body) {
    return api.post(path).type('json').send(body);
  }

  function postGzip(path, bytes) {
    return postJson(path, bytes)
      .set('Content-Encoding', 'gzip')
      .serialize(() => bytes);
  }

  function serializeWithRawCost(costJson) {
    const body = { items: [createItem('chargingStops', { cost: 'COST' })] };
    return JSON.stringify(body).replace('"COST"', costJson);
  }

  for (const [path, description, body, causePattern] of INVALID_BODIES) {
    it(`names the cause when ${path} receives ${description}`, async () => {
      const response = await assertError(postJson(path, body), 400, 'invalid_request');

      assert.match(response.body.message, causePattern);
    });
  }

  for (const path of ['/auth/codes', '/auth/tokens', '/support', '/sync/push']) {
    it(`refuses truncated JSON on ${path}`, async () => {
      await assertError(postJson(path, '{"email":'), 400, 'invalid_json');
    });

    it(`refuses an empty body on ${path}`, async () => {
      await assertError(postJson(path), 400, 'invalid_request');
    });

    it(`refuses a form body on ${path}`, async () => {
      await assertError(api.post(path).type('form').send('a=1'), 415, 'unsupported_media_type');
    });
  }

  it('refuses a body above 64 kB outside sync', async () => {
    const request = postJson('/support', { email: EMAIL, message: 'x'.repeat(65_536) });

    await assertError(request, 413, 'body_too_large');
  });

  it('refuses a push above 10 MB', async () => {
    await assertError(postJson('/sync/push', ' '.repeat(11 * MEBIBYTE)), 413, 'body_too_large');
  });

  it('applies the limit to the decompressed body', async () => {
    const request = postGzip('/sync/push', gzipSync(' '.repeat(11 * MEBIBYTE)));

    await assertError(request, 413, 'body_too_large');
  });

  it('refuses a corrupt gzip body', async () => {
    await assertError(postGzip('/sync/push', Buffer.from('not gzip')), 400, 'invalid_request');
  });

  it('refuses an unsupported charset', async () => {
    const request = postJson('/support', '{}').type('application/json; charset=latin1');

    await assertError(request, 415, 'unsupported_media_type');
  });

  it('checks the token before it parses a push', async () => {
    await assertError(server.api.post('/sync/push').type('json').send('{'), 401, 'unauthorized');
  });

  for (const [description, costJson] of [
    ['a number that overflows a double', '1e999'],
    ['a value nested 100,000 levels deep', NESTED_JSON],
  ]) {
    it(`rejects a row with ${description}`, async () => {
      const { body } = await postJson('/sync/push', serializeWithRawCost(costJson)).expect(200);

      assert.match(body.rejectedItems[0].message, /^row\/cost /);
    });
  }

  for (const query of ['since=a&since=b', 'since=', 'cursor=1', `since=${'9'.repeat(201)}`]) {
    it(`refuses a pull with the query ${query.slice(0, 20)}`, async () => {
      await assertError(api.get(`/sync/pull?${query}`), 400, 'invalid_request');
    });
  }

  it('answers 404 for an unknown path', async () => {
    await assertError(api.get('/unknown/%E0%A4%A'), 404, 'not_found');
  });

  it('answers 405 with the allowed methods for another method', async () => {
    await assertError(api.get('/sync/push').expect('Allow', 'POST'), 405, 'method_not_allowed');
  });
});
