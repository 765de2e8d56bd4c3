import { API_URL, GOOGLE_MAPS_ANDROID_KEY, GOOGLE_MAPS_IOS_KEY } from '@env';
import { Platform } from 'react-native';

const DEVELOPMENT_API_URL = 'http://localhost:3000';

/** A release has no default: scripts/checkReleaseSettings.js requires an HTTPS address. */
export const apiUrl = __DEV__ && !API_URL ? DEVELOPMENT_API_URL : API_URL;

export const hasMapsKey = Boolean(
  Platform.select({ android: GOOGLE_MAPS_ANDROID_KEY, ios: GOOGLE_MAPS_IOS_KEY }),
);
