import { NativeModules, Platform } from 'react-native';
import { checkMultiple, openSettings, requestMultiple } from 'react-native-permissions';

// The real module defines only the permissions of the platform that Jest resolves.
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';
const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

const nativeModule = {
  setConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNCGeolocation = nativeModule;
const { createGeolocation } = require('../../src/native/geolocation');

let geolocation;

function setStatuses(statuses) {
  async function selectStatuses(permissions) {
    return Object.fromEntries(permissions.map(permission => [permission, statuses[permission]]));
  }
  checkMultiple.mockImplementation(selectStatuses);
  requestMultiple.mockImplementation(selectStatuses);
}

function failPositionRequests(code, shouldFail = () => true) {
  nativeModule.getCurrentPosition.mockImplementation((options, onSuccess, onError) =>
    shouldFail(options)
      ? onError({ code, message: 'Request failed' })
      : onSuccess({ coords: { latitude: 44.05, longitude: -123.09 } }),
  );
}

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  geolocation = createGeolocation();
});

describe('permission on iOS', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'undetermined'],
    ['blocked', 'denied'],
    ['unavailable', 'denied'],
  ])('maps the library status %s to %s', async (status, expectedPermission) => {
    setStatuses({ [WHEN_IN_USE]: status });

    expect(await geolocation.getPermission()).toBe(expectedPermission);
  });

  it('is read without a prompt', async () => {
    setStatuses({ [WHEN_IN_USE]: 'denied' });

    await geolocation.getPermission();

    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describe('permission on Android', () => {
  beforeEach(() => {
    Platform.OS = 'android';
    setStatuses({ [FINE]: 'denied', [COARSE]: 'denied' });
  });

  it('is undetermined before a request', async () => {
    expect(await geolocation.getPermission()).toBe('undetermined');
  });

  it('is granted by an approximate-only grant', async () => {
    setStatuses({ [FINE]: 'denied', [COARSE]: 'granted' });

    expect(await geolocation.requestPermission()).toBe('granted');
  });

  it('stays denied after a denied request', async () => {
    await geolocation.requestPermission();

    expect(await geolocation.getPermission()).toBe('denied');
  });

  it('follows a grant made in the system settings', async () => {
    await geolocation.requestPermission();
    setStatuses({ [FINE]: 'granted', [COARSE]: 'granted' });

    expect(await geolocation.getPermission()).toBe('granted');
  });
});

describe('getCurrentPosition', () => {
  beforeEach(() => setStatuses({ [WHEN_IN_USE]: 'granted' }));

  it('requests one recent high-accuracy position with a timeout', async () => {
    failPositionRequests(2, () => false);

    await geolocation.getCurrentPosition();

    expect(nativeModule.getCurrentPosition.mock.calls.map(([options]) => options)).toEqual([
      { enableHighAccuracy: true, timeout: 10000, maximumAge: 15000 },
    ]);
  });

  it.each([2, 3])('retries at low accuracy after error code %i', async code => {
    failPositionRequests(code, options => options.enableHighAccuracy);

    expect(await geolocation.getCurrentPosition()).toEqual({ lat: 44.05, lng: -123.09 });
  });

  it.each([
    [1, 'LOCATION_DENIED'],
    [2, 'LOCATION_UNAVAILABLE'],
    [3, 'LOCATION_UNAVAILABLE'],
  ])('maps error code %i to %s', async (code, expectedCode) => {
    failPositionRequests(code);

    await expect(geolocation.getCurrentPosition()).rejects.toMatchObject({ code: expectedCode });
  });

  it('rejects with LOCATION_DENIED without permission, which Android reports as code 2', async () => {
    setStatuses({ [WHEN_IN_USE]: 'blocked' });
    failPositionRequests(2);

    await expect(geolocation.getCurrentPosition()).rejects.toMatchObject({
      code: 'LOCATION_DENIED',
    });
  });
});

it('turns off the permission prompt of the geolocation library', () => {
  expect(nativeModule.setConfiguration).toHaveBeenCalledWith(
    expect.objectContaining({ skipPermissionRequests: true }),
  );
});

it('opens the application settings when called with a press event', async () => {
  await geolocation.openSettings({ nativeEvent: {} });

  expect(openSettings).toHaveBeenCalledWith('application');
});
