import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import supertest from 'supertest';
import { createTemporaryDatabase } from '../../dev/database.js';
import { findFreePort, spawnScript } from '../helpers/processes.js';

const EMAIL = 'driver@example.com';

describe('the development entry', () => {
  let database;
  let devProcess;
  let api;

  before(async () => {
    // The entry has to create the database itself.
    database = await createTemporaryDatabase();
    await database.drop();
    devProcess = spawnScript('dev/index.js', {
      DATABASE_URL: database.databaseUrl,
      PORT: await findFreePort(),
    });
    const [url] = await devProcess.waitForOutput(/http:\/\/127\.0\.0\.1:\d+/);
    api = supertest(url);
  });

  after(async () => {
    await devProcess.terminate();
    await database.drop();
  });

  async function requestNewestMail() {
    await api.post('/auth/codes').send({ email: EMAIL }).expect(204);
    const { body } = await api.get('/dev/mail').query({ to: EMAIL }).expect(200);
    return body[0];
  }

  it('signs the test login in with the newest code in its inbox', async () => {
    await requestNewestMail();
    const [code] = (await requestNewestMail()).text.match(/\d{6}/);

    await api.post('/auth/tokens').send({ email: EMAIL, code }).expect(201);
  });

  it('prints mail in the terminal', async () => {
    const { subject } = await requestNewestMail();

    await devProcess.waitForOutput(`Mail to ${EMAIL}: ${subject}`);
  });

  it('lists only the mail of the requested address', async () => {
    await requestNewestMail();

    await api.get('/dev/mail').query({ to: 'other@example.com' }).expect(200, []);
  });

  it('allows a preview on another loopback port', async () => {
    await api
      .options('/sync/push')
      .set('Origin', 'http://localhost:8081')
      .expect('Access-Control-Allow-Origin', 'http://localhost:8081');
  });

  it('does not let other sites read the inbox', async () => {
    const { headers } = await api.get(`/dev/mail?to=${EMAIL}`).set('Origin', 'http://example.com');

    assert.equal(headers['access-control-allow-origin'], undefined);
  });

  it('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const databaseUrl = `postgres://localhost:${await findFreePort()}/wattmile_dev`;

    const script = spawnScript('dev/index.js', { DATABASE_URL: databaseUrl });
    const { exitCode, output } = await script.completion;

    assert.equal(exitCode, 1);
    assert.match(output, /^Cannot use PostgreSQL .*ECONNREFUSED.* DATABASE_URL .*\n$/);
  });
});
