import { NativeModules } from 'react-native';

const entries = new Map();

NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  async setGenericPasswordForOptions(options, username, password) {
    entries.set(options.service, { options, username, password });
    return { service: options.service };
  },
  getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
};
const { tokenStorage } = require('../../src/native/tokenStorage');

beforeEach(() => entries.clear());

it('returns null when the keychain is empty', async () => {
  expect(await tokenStorage.getToken()).toBeNull();
});

it('returns the stored token', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

it('returns null after clearToken', async () => {
  await tokenStorage.setToken('token-1');
  await tokenStorage.clearToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

it('keeps the token on this device', async () => {
  await tokenStorage.setToken('token-1');

  const [{ options }] = [...entries.values()];
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
});
