import Geolocation from '@react-native-community/geolocation';
import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
} from 'react-native-permissions';

import AppError from '../domain/AppError';

const PERMISSION_DENIED_CODE = 1;
const POSITION_TIMEOUT_MS = 10000;
const MAX_POSITION_AGE_MS = 15000;

function getLocationPermissions() {
  return Platform.OS === 'android'
    ? [PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION, PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION]
    : [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE];
}

function requestPosition({ enableHighAccuracy }) {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
      ({ code, message }) => {
        const isDenied = code === PERMISSION_DENIED_CODE;
        reject(new AppError(isDenied ? 'LOCATION_DENIED' : 'LOCATION_UNAVAILABLE', message));
      },
      { enableHighAccuracy, timeout: POSITION_TIMEOUT_MS, maximumAge: MAX_POSITION_AGE_MS },
    );
  });
}

export function createGeolocation() {
  // Android reports the same status before the first request and after a denial.
  let wasLastRequestDenied = false;

  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
  });

  async function getPermission() {
    const statuses = Object.values(await checkMultiple(getLocationPermissions()));
    if (statuses.includes(RESULTS.GRANTED)) {
      return 'granted';
    }
    // In react-native-permissions, DENIED means that the permission can still be requested.
    return statuses.includes(RESULTS.DENIED) && !wasLastRequestDenied ? 'undetermined' : 'denied';
  }

  async function requestPermission() {
    const statuses = Object.values(await requestMultiple(getLocationPermissions()));
    wasLastRequestDenied = !statuses.includes(RESULTS.GRANTED);
    return wasLastRequestDenied ? 'denied' : 'granted';
  }

  async function getCurrentPosition() {
    if ((await getPermission()) !== 'granted') {
      throw new AppError('LOCATION_DENIED', 'The location permission is not granted');
    }
    try {
      return await requestPosition({ enableHighAccuracy: true });
    } catch (error) {
      if (error.code === 'LOCATION_DENIED') {
        throw error;
      }
      // High accuracy fails under an approximate-only grant, and times out without GPS reception.
      return requestPosition({ enableHighAccuracy: false });
    }
  }

  return {
    getPermission,
    requestPermission,
    getCurrentPosition,
    openSettings: () => openSettings('application'),
  };
}
