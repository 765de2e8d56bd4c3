import { once } from 'node:events';
import { createServer } from 'node:http';

import { createApiClient } from '../../src/api/apiClient';
import { createTokenStorage } from '../../test/adapters';

let server;

async function createClient(handleRequest, token = 'secret-token') {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return createApiClient({ baseUrl, tokenStorage: createTokenStorage(token) });
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body));
}

function echoRequest({ url, headers }, response) {
  sendJson(response, 200, { url, authorization: headers.authorization ?? null });
}

function refuseRequest(request, response) {
  sendJson(response, 409, { code: 'stale_cursor', message: 'since is stale.' });
}

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

test('sends the stored token as a bearer token', async () => {
  const api = await createClient(echoRequest);

  expect(await api.pullItems('abc')).toEqual({
    url: '/sync/pull?since=abc',
    authorization: 'Bearer secret-token',
  });
});

test('sends no Authorization header without a token', async () => {
  const api = await createClient(echoRequest, null);

  expect(await api.decodeVin('5YJ3E1EA7KF317000')).toMatchObject({ authorization: null });
});

test('converts an error response to its code and status', async () => {
  const api = await createClient(refuseRequest);

  await expect(api.pullItems()).rejects.toMatchObject({
    name: 'AppError',
    code: 'stale_cursor',
    details: { status: 409 },
  });
});

test('keeps the token and the request out of an error', async () => {
  const api = await createClient(refuseRequest);
  const error = await api.pushItems([{ row: { notes: 'private' } }]).catch(failure => failure);

  expect(JSON.stringify({ ...error, message: error.message })).not.toMatch(/secret-token|private/);
});

test('converts a proxy’s error page to SERVER_UNAVAILABLE', async () => {
  const api = await createClient((request, response) => response.writeHead(502).end('<html>'));

  await expect(api.pullItems()).rejects.toMatchObject({ code: 'SERVER_UNAVAILABLE' });
});

test('converts a dropped connection to NO_CONNECTION', async () => {
  const api = await createClient(request => request.socket.destroy());

  await expect(api.pullItems()).rejects.toMatchObject({ code: 'NO_CONNECTION' });
});

test('times out after 15 seconds and no sooner', async () => {
  const api = await createClient(() => {});
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const onError = jest.fn();
  const request = api.pullItems().catch(onError);
  await once(server, 'request');

  await jest.advanceTimersByTimeAsync(14_999);
  expect(onError).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  await request;
  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'TIMEOUT' }));
});

test('ends a request when its signal aborts', async () => {
  const abortController = new AbortController();
  const api = await createClient(() => abortController.abort());

  await expect(api.pushItems([], { signal: abortController.signal })).rejects.toMatchObject({
    code: 'NO_CONNECTION',
  });
});
