import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildInsertStatements } from '../../src/database/records';
import { TABLES } from '../../src/database/tables';
import { createTrip } from '../../src/database/trips';
import AppError from '../../src/domain/AppError';
import * as actions from '../../src/store/accountActions';
import { selectAccountState, selectIsSignedIn } from '../../src/store/accountSlice';
import { setForeground, setOnline } from '../../src/store/connectivitySlice';
import { databaseApi, invalidateAllRecords } from '../../src/store/databaseApi';
import { startApp } from '../../src/store/startupSlice';
import { createStore } from '../../src/store/store';
import { requestSync, runWithSyncPaused } from '../../src/store/syncActions';
import '../../src/store/tripEndpoints';
import { createOfflineApi, createTestAdapters, createTokenStorage } from '../../test/adapters';
import { createTestDatabase, listQueueEntries } from '../../test/database';
import { buildStop, buildTrip } from '../../test/factories';
import { createItem, createSession, EMAIL, readAllRecords } from '../../test/sync/devices';
import { createFakeServer } from '../../test/sync/fakeServer';

const OTHER_EMAIL = 'other@example.com';
const HOUR_MS = 3_600_000;
const CONNECTION_ERROR = new AppError('NO_CONNECTION', 'Network Error');

let server;
let adapters;
let api;
let store;

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

async function dispatchAndSettle(action) {
  await store.dispatch(action);
  await advanceTime();
}

function launchApp() {
  store = createStore(adapters);
  return dispatchAndSettle(startApp());
}

async function signIn(email = EMAIL) {
  await api.requestCode({ email });
  await dispatchAndSettle(actions.signIn({ email, code: server.readCode(email) }));
  api.pullItems.mockClear();
  api.pushItems.mockClear();
}

function saveTrip() {
  return dispatchAndSettle(databaseApi.endpoints.createTrip.initiate(buildTrip()));
}

/** Makes the next pull wait until its signal aborts, as the real client does on a dead network. */
function stallNextPull() {
  api.pullItems.mockImplementationOnce(
    (since, { signal }) =>
      new Promise((resolve, reject) =>
        signal.addEventListener('abort', () => reject(CONNECTION_ERROR)),
      ),
  );
}

beforeEach(async () => {
  const database = await createTestDatabase({ trips: [buildTrip()] });
  const tokenStorage = createTokenStorage();
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
  server = createFakeServer();
  api = createOfflineApi(server.createApi(tokenStorage));
  Object.keys(api).forEach(method => {
    const sendRequest = api[method];
    api[method] = jest.fn(sendRequest);
  });
  adapters = createTestAdapters({ api, database, tokenStorage });
  await launchApp();
});

afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('a signed-out phone sends no record', async () => {
  await saveTrip();
  await advanceTime(HOUR_MS);

  expect(api.pushItems).not.toHaveBeenCalled();
});

test('a token that outlived a reinstall is discarded', async () => {
  await signIn();
  await AsyncStorage.clear();
  await launchApp();

  expect(await adapters.tokenStorage.getToken()).toBeNull();
});

describe('a signed-in phone', () => {
  beforeEach(() => signIn());

  test('sends writes in quick succession as one push', async () => {
    await saveTrip();
    await advanceTime(900);
    await saveTrip();
    await advanceTime(1000);

    expect(api.pushItems.mock.calls.map(([items]) => items.length)).toEqual([2]);
  });

  test('syncs after a restore or an import', async () => {
    await createTrip(adapters.database, buildTrip());
    store.dispatch(invalidateAllRecords());
    await advanceTime(1000);

    expect(server.listRows(EMAIL)).toHaveLength(2);
  });

  test('makes no further request after pulling a change', async () => {
    const otherSession = await createSession(server);
    await otherSession.api.pushItems([createItem('trips', buildTrip())]);
    store.dispatch(requestSync());
    await advanceTime(HOUR_MS);

    expect(api.pullItems).toHaveBeenCalledTimes(1);
    expect(jest.getTimerCount()).toBe(0);
  });

  test.each([
    ['offline', setOnline],
    ['in the background', setForeground],
  ])('holds a write while %s, and sends it on return', async (_, setState) => {
    await saveTrip();
    store.dispatch(setState(false));
    await advanceTime(HOUR_MS);
    expect(api.pushItems).not.toHaveBeenCalled();

    await dispatchAndSettle(setState(true));
    expect(server.listRows(EMAIL)).toHaveLength(2);
  });

  test('continues from its cursor after a relaunch', async () => {
    await launchApp();

    expect(api.pullItems.mock.calls).toEqual([[expect.stringMatching(/\.1$/), expect.anything()]]);
  });

  test.each([
    [0, [2, 4, 8, 16, 32, 64, 128, 150, 150]],
    [1, [4, 8, 16, 32, 64, 128, 256, 300, 300]],
  ])('backs off with a jitter of %d', async (jitter, expectedDelaySeconds) => {
    const times = [];
    jest.spyOn(Math, 'random').mockReturnValue(jitter);
    api.pullItems.mockImplementation(async () => {
      times.push(Date.now() / 1000);
      throw CONNECTION_ERROR;
    });
    store.dispatch(requestSync());
    await advanceTime(HOUR_MS);

    const delays = times.slice(1, 10).map((time, index) => Math.round(time - times[index]));
    expect(delays).toEqual(expectedDelaySeconds);
  });

  test('does not retry in the background', async () => {
    api.pullItems.mockRejectedValue(CONNECTION_ERROR);
    await dispatchAndSettle(requestSync());
    store.dispatch(setForeground(false));
    await advanceTime(HOUR_MS);

    expect(api.pullItems).toHaveBeenCalledTimes(1);
  });

  test('runs one sync at a time', async () => {
    stallNextPull();
    await dispatchAndSettle(requestSync());
    await dispatchAndSettle(requestSync());

    expect(api.pullItems).toHaveBeenCalledTimes(1);
  });

  test('stops a running sync for a paused operation, and returns the result', async () => {
    stallNextPull();
    await dispatchAndSettle(requestSync());
    const readProgress = () => ({ progress: store.getState().sync.progress });

    expect(await store.dispatch(runWithSyncPaused(readProgress))).toEqual({ progress: null });
  });

  test('starts no sync during a paused operation, and resumes after its failure', async () => {
    const operation = async () => {
      await dispatchAndSettle(requestSync());
      throw new Error(`${api.pullItems.mock.calls.length} pulls`);
    };
    await expect(store.dispatch(runWithSyncPaused(operation))).rejects.toThrow('0 pulls');
    await advanceTime();

    expect(api.pullItems).toHaveBeenCalledTimes(1);
  });

  test('is signed out by a 401, and keeps its queue and cursor', async () => {
    const { cursor } = selectAccountState(store.getState());
    server.revokeAllTokens();
    await saveTrip();
    await advanceTime(HOUR_MS);

    expect(selectAccountState(store.getState())).toMatchObject({
      account: null,
      isSessionExpired: true,
      cursor,
    });
    expect(await listQueueEntries(adapters.database)).toHaveLength(1);
  });

  test('can sign out without a connection', async () => {
    api.deleteToken.mockRejectedValue(CONNECTION_ERROR);
    await dispatchAndSettle(actions.signOut());

    expect(await adapters.tokenStorage.getToken()).toBeNull();
  });

  test('stays signed in when deleting the account fails', async () => {
    api.deleteAccount.mockRejectedValue(CONNECTION_ERROR);

    await expect(store.dispatch(actions.deleteAccount())).rejects.toBe(CONNECTION_ERROR);
    expect(selectIsSignedIn(store.getState())).toBe(true);
  });

  test('uploads its records to an account that is re-created after deletion', async () => {
    await dispatchAndSettle(actions.deleteAccount());
    await signIn();

    expect(server.listRows(EMAIL)).toHaveLength(1);
  });

  test('syncs an address that the backfill finds on reconnect', async () => {
    const otherSession = await createSession(server);
    await otherSession.api.pushItems([createItem('chargingStops', buildStop({ lat: 1, lng: 2 }))]);
    api.getAddress.mockResolvedValue({ address: '1 High St' });
    store.dispatch(setOnline(false));
    store.dispatch(setOnline(true));
    await advanceTime(1000);

    expect(server.listRows(EMAIL)[1]).toMatchObject({ address: '1 High St' });
  });
});

describe('on a connection that carries 30 rows a request', () => {
  const createTrips = () => Array.from({ length: 150 }, () => buildTrip());

  /** Rows take half a second each, and the request times out after 15 seconds. */
  async function transferRows(rowCount) {
    await new Promise(resolve => setTimeout(resolve, Math.min(rowCount * 500, 15_000)));
    if (rowCount > 30) {
      throw new AppError('TIMEOUT', 'timeout of 15000ms exceeded');
    }
  }

  beforeEach(async () => {
    const serverApi = server.createApi(adapters.tokenStorage);
    api.pushItems.mockImplementation(async items => {
      await transferRows(items.length);
      return serverApi.pushItems(items);
    });
    api.pullItems.mockImplementation(async (since, options) => {
      const page = await serverApi.pullItems(since, options);
      await transferRows(page.items.length);
      return page;
    });
  });

  test('a large queue gets through', async () => {
    await adapters.database.executeBatch(buildInsertStatements(TABLES.trips, createTrips()));
    await signIn();
    await advanceTime(HOUR_MS);

    expect(server.listRows(EMAIL)).toHaveLength(151);
  });

  test('a large account arrives', async () => {
    const otherSession = await createSession(server);
    await otherSession.api.pushItems(createTrips().map(trip => createItem('trips', trip)));
    await signIn();
    await advanceTime(HOUR_MS);

    expect((await readAllRecords(adapters.database)).trips).toHaveLength(151);
  });
});

describe('when somebody else signs in', () => {
  beforeEach(async () => {
    await signIn();
    await dispatchAndSettle(actions.signOut());
    await signIn(OTHER_EMAIL);
  });

  test('nothing is sent before the answer, even after a relaunch', async () => {
    await saveTrip();
    await launchApp();
    await advanceTime(HOUR_MS);

    expect(server.listRows(OTHER_EMAIL)).toEqual([]);
  });

  test('adding sends the records that were already synced', async () => {
    await dispatchAndSettle(actions.addRecordsToAccount());

    expect(server.listRows(OTHER_EMAIL)).toHaveLength(1);
  });

  test('removing erases the records from the phone and from neither account', async () => {
    await dispatchAndSettle(actions.removeRecordsFromPhone());
    await advanceTime(HOUR_MS);

    expect((await readAllRecords(adapters.database)).trips).toEqual([]);
    expect(server.listRows(EMAIL)).toMatchObject([{ deletedAt: null }]);
    expect(server.listRows(OTHER_EMAIL)).toEqual([]);
  });
});
