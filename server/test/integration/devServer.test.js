import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import supertest from 'supertest';
import { createTemporaryDatabase } from '../../dev/database.js';
import { readDemoRecords } from '../../dev/demoFiles.js';
import { findFreePort, spawnScript } from '../helpers/processes.js';
import { useTemporaryDirectory } from '../helpers/temporaryDirectory.js';

const EMAIL = 'driver@example.com';
const HOME = { lat: 45.5152, lng: -122.6784 };
const FIRST_START_TIMEOUT_MS = 180_000;

describe('the development entry', () => {
  const tilesDirectory = useTemporaryDirectory();
  let database;
  let devProcess;
  let api;

  async function spawnDevEntry() {
    return spawnScript('dev/index.js', {
      DATABASE_URL: database.databaseUrl,
      PORT: await findFreePort(),
      ROUTING_TILES_DIRECTORY: tilesDirectory,
    });
  }

  before(async () => {
    // The entry has to create the database itself.
    database = await createTemporaryDatabase();
    await database.drop();
    devProcess = await spawnDevEntry();
    const [url] = await devProcess.waitForOutput(
      /http:\/\/127\.0\.0\.1:\d+/,
      FIRST_START_TIMEOUT_MS,
    );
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

  it('does not let other sites read the inbox', async () => {
    const { headers } = await api.get(`/dev/mail?to=${EMAIL}`).set('Origin', 'http://example.com');

    assert.equal(headers['access-control-allow-origin'], undefined);
  });

  it('serves the demo stations as their file describes them', async () => {
    const { body } = await api
      .get('/stations')
      .query({ ...HOME, radiusKm: 500 })
      .expect(200);

    assert.deepEqual(
      new Set(body.map(({ distanceKm, ...station }) => station)),
      new Set(readDemoRecords('stations')),
    );
  });

  it('reverse-geocodes every demo address', async () => {
    for (const { lat, lng, address } of readDemoRecords('addresses')) {
      await api.get('/geocode/reverse').query({ lat, lng }).expect(200, { address });
    }
  });

  it('routes to the first search result for every demo town', async () => {
    for (const { name } of readDemoRecords('towns')) {
      const { body: places } = await api.get('/geocode/search').query({ q: name, ...HOME });
      const { status } = await api.post('/route').send({ origin: HOME, destination: places[0] });

      assert.equal(status, 200, `${name} resolves to ${places[0].address}`);
    }
  });

  it('finds a large city outside the demo region', async () => {
    const { body } = await api.get('/geocode/search?q=Paris').expect(200);

    assert.equal(body[0].address, 'Paris, Île-de-France, France');
  });

  it('decodes a VIN with the committed patterns', async () => {
    await api
      .get('/vin/LPSED3KAXNL100123')
      .expect(200, { make: 'Polestar', model: 'Polestar 2', year: 2022 });
  });

  it('loads no data on a later start', async () => {
    const laterProcess = await spawnDevEntry();
    await laterProcess.waitForOutput('Wattmile server:');
    const { output } = await laterProcess.terminate();

    assert.doesNotMatch(output, /Loading/);
  });

  it('prints one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const databaseUrl = `postgres://localhost:${await findFreePort()}/wattmile_dev`;

    const script = spawnScript('dev/index.js', { DATABASE_URL: databaseUrl });
    const { exitCode, output } = await script.completion;

    assert.equal(exitCode, 1);
    assert.match(output, /^Cannot use PostgreSQL .*ECONNREFUSED.* DATABASE_URL .*\n$/);
  });
});
