import { randomUUID } from 'node:crypto';
import supertest from 'supertest';

export function createEmail() {
  return `${randomUUID()}@example.com`;
}

/** Requests a sign-in code and reads it from the server's inbox. */
export async function requestCode({ api, inbox }, email) {
  await api.post('/auth/codes').send({ email }).expect(204);
  return inbox.listMessages(email)[0].text.match(/\d{6}/)[0];
}

export function submitCode({ api }, email, code) {
  return api.post('/auth/tokens').send({ email, code });
}

/** Returns a client that sends `token` with every request to the server at `url`. */
export function createDevice(url, token) {
  const api = supertest.agent(url).auth(token, { type: 'bearer' });

  async function push(...items) {
    const { body } = await api.post('/sync/push').send({ items }).expect(200);
    return body.rejectedItems;
  }

  async function pull(since) {
    const { body } = await api.get('/sync/pull').query({ since }).expect(200);
    return body;
  }

  async function pullRows(since) {
    const { items } = await pull(since);
    return items.map(({ row }) => row);
  }

  return { api, token, push, pull, pullRows };
}

/** Signs in through the mailed code and returns a device, with its `account`. */
export async function signIn(server, email = createEmail()) {
  const code = await requestCode(server, email);
  const { body } = await submitCode(server, email, code).expect(201);
  return { ...createDevice(server.url, body.token), account: body.account };
}
