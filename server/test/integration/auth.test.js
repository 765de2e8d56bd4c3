import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { startCleanupJob } from '../../src/services/cleanupService.js';
import { createEmail, requestCode, signIn, submitCode } from '../helpers/accounts.js';
import { assertError } from '../helpers/assertError.js';
import { useTestServer } from '../helpers/testServer.js';

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

function countStatus(responses, expectedStatus) {
  return responses.filter(({ status }) => status === expectedStatus).length;
}

describe('sign-in', () => {
  const server = useTestServer();

  async function requestNewCode() {
    const email = createEmail();
    return { email, code: await requestCode(server, email) };
  }

  function submitCodeConcurrently(requestCount, email, code) {
    return Promise.all(Array.from({ length: requestCount }, () => submitCode(server, email, code)));
  }

  function ageCode(email, interval) {
    return server.pool.query(
      'UPDATE sign_in_codes SET expires_at = expires_at - $2::interval WHERE email = $1',
      [email, interval],
    );
  }

  it('creates an account and a working token from the mailed code', async () => {
    const device = await signIn(server, 'first@example.com');

    assert.equal(device.account.email, 'first@example.com');
    await device.api.get('/sync/pull').expect(200);
  });

  it('signs an address in to the same account whatever its letter case', async () => {
    const firstDevice = await signIn(server, 'case@example.com');
    const secondDevice = await signIn(server, 'Case@Example.COM');

    assert.deepEqual(secondDevice.account, firstDevice.account);
  });

  it('creates no account before the code is verified', async () => {
    const { email } = await requestNewCode();

    const { rowCount } = await server.pool.query('SELECT FROM accounts WHERE email = $1', [email]);
    assert.equal(rowCount, 0);
  });

  it('refuses a wrong code', async () => {
    const { email, code } = await requestNewCode();

    await assertError(submitCode(server, email, createWrongCode(code)), 400, 'invalid_code');
  });

  it("refuses another address's code", async () => {
    const { code } = await requestNewCode();

    await assertError(submitCode(server, createEmail(), code), 400, 'invalid_code');
  });

  it('accepts a code that is 9 minutes old', async () => {
    const { email, code } = await requestNewCode();
    await ageCode(email, '9 minutes');

    await submitCode(server, email, code).expect(201);
  });

  it('refuses a code that is 10 minutes old', async () => {
    const { email, code } = await requestNewCode();
    await ageCode(email, '10 minutes');

    await assertError(submitCode(server, email, code), 400, 'invalid_code');
  });

  it('refuses a used code', async () => {
    const { email, code } = await requestNewCode();
    await submitCode(server, email, code).expect(201);

    await assertError(submitCode(server, email, code), 400, 'invalid_code');
  });

  it('issues one token when a code is submitted concurrently', async () => {
    const { email, code } = await requestNewCode();

    const responses = await submitCodeConcurrently(5, email, code);

    assert.deepEqual([countStatus(responses, 201), countStatus(responses, 400)], [1, 4]);
  });

  it('accepts the right code on the fifth attempt', async () => {
    const { email, code } = await requestNewCode();
    await submitCodeConcurrently(4, email, createWrongCode(code));

    await submitCode(server, email, code).expect(201);
  });

  it('refuses the right code after five wrong attempts', async () => {
    const { email, code } = await requestNewCode();
    await submitCodeConcurrently(5, email, createWrongCode(code));

    await assertError(submitCode(server, email, code), 400, 'invalid_code');
  });

  it('accepts a new code after the previous one ran out of attempts', async () => {
    const { email, code } = await requestNewCode();
    await submitCodeConcurrently(5, email, createWrongCode(code));

    await submitCode(server, email, await requestCode(server, email)).expect(201);
  });

  it('refuses a code that a newer one has replaced', async () => {
    const { email, code } = await requestNewCode();
    await requestCode(server, email);

    await assertError(submitCode(server, email, code), 400, 'invalid_code');
  });

  it('stores a token only as its SHA-256 hash', async () => {
    const { account, token } = await signIn(server);

    const { rows } = await server.pool.query(
      'SELECT token_hash = sha256($2) AS is_hash FROM tokens WHERE account_id = $1',
      [account.id, Buffer.from(token)],
    );
    assert.deepEqual(rows, [{ is_hash: true }]);
  });

  it('deletes expired codes in the cleanup job and keeps the others', async () => {
    const emails = [(await requestNewCode()).email, (await requestNewCode()).email];
    await ageCode(emails[0], '10 minutes');

    const stopCleanupJob = startCleanupJob(server.pool, server.logger);
    await stopCleanupJob();

    const { rows } = await server.pool.query(
      'SELECT email FROM sign_in_codes WHERE email = ANY ($1)',
      [emails],
    );
    assert.deepEqual(rows, [{ email: emails[1] }]);
  });
});
