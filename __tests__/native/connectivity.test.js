let emitNativeState;

/** Subscribes, and resolves once the listener has received `isConnected` as the current state. */
async function subscribe(isConnected) {
  jest.resetModules();
  const { DeviceEventEmitter, NativeModules } = require('react-native');
  NativeModules.RNCNetInfo = {
    configure: jest.fn(),
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getCurrentState: async () => ({ type: 'wifi', isConnected }),
  };
  emitNativeState = state => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

  const states = [];
  const connectivity = require('../../src/native/connectivity').createConnectivity();
  const unsubscribe = connectivity.subscribe(isOnline => states.push(isOnline));
  await new Promise(setImmediate);
  return { states, unsubscribe };
}

beforeEach(() => {
  global.fetch = jest.fn();
});

it.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as isOnline %s', async (isConnected, expectedState) => {
  const { states } = await subscribe(isConnected);

  expect(states).toEqual([expectedState]);
});

it('reports each change', async () => {
  const { states } = await subscribe(true);

  emitNativeState({ type: 'none', isConnected: false });
  emitNativeState({ type: 'cellular', isConnected: true });

  expect(states).toEqual([true, false, true]);
});

it('ignores a change of connection type', async () => {
  const { states } = await subscribe(true);

  emitNativeState({ type: 'cellular', isConnected: true });

  expect(states).toEqual([true]);
});

it('reports nothing after unsubscribing', async () => {
  const { states, unsubscribe } = await subscribe(true);

  unsubscribe();
  emitNativeState({ type: 'none', isConnected: false });

  expect(states).toEqual([true]);
});

it('sends no reachability request', async () => {
  await subscribe(true);

  expect(global.fetch).not.toHaveBeenCalled();
});
