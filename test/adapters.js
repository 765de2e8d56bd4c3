import { Pressable, View } from 'react-native';

import { createApiClient } from '../src/api/apiClient';
import AppError from '../src/domain/AppError';

export function createTokenStorage(initialToken = null) {
  let token = initialToken;
  return {
    getToken: async () => token,
    setToken: async newToken => {
      token = newToken;
    },
    clearToken: async () => {
      token = null;
    },
  };
}

/** Every endpoint fails as it does without a connection, except those in `overrides`. */
export function createOfflineApi(overrides) {
  const rejectRequest = () => Promise.reject(new AppError('NO_CONNECTION', 'Network Error'));
  const endpointNames = Object.keys(createApiClient({}));
  return { ...Object.fromEntries(endpointNames.map(name => [name, rejectRequest])), ...overrides };
}

/** Without a `position` the fix never arrives, as in a tunnel. */
export function createGeolocation({ permission = 'granted', position } = {}) {
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    getCurrentPosition: () => (position ? Promise.resolve(position) : new Promise(() => {})),
    openSettings: jest.fn(),
  };
}

/** `setOnline(isOnline)` notifies the subscribers. */
export function createConnectivity(isInitiallyOnline = true) {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isInitiallyOnline);
      return () => listeners.delete(listener);
    },
    setOnline: isOnline => listeners.forEach(listener => listener(isOnline)),
  };
}

/** A test confirms a date with `fireEvent(picker, 'confirm', date)`. */
function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

/** Each marker is an image that a test can press by its label. */
function MapView({ markers, ...props }) {
  return (
    <View testID="map" {...props}>
      {markers.map(({ key, label, content, onPress }) => (
        <Pressable key={key} role="img" aria-label={label} onPress={onPress}>
          {content}
        </Pressable>
      ))}
    </View>
  );
}

export function createTestAdapters(overrides) {
  return {
    api: createOfflineApi(),
    connectivity: createConnectivity(),
    crashReporter: { recordError: jest.fn() },
    DateTimePicker,
    geolocation: createGeolocation(),
    MapView,
    tokenStorage: createTokenStorage(),
    ...overrides,
  };
}
