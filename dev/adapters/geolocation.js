import { getPlace } from '../demoRegion/places';
import { getParameter } from '../parameters';
import { setDeviceState } from './deviceState';

function createLocationError(code) {
  const message = `No position: the location parameter is "${getParameter('location')}".`;
  return Object.assign(new Error(message), { code });
}

async function getPermission() {
  const location = getParameter('location');
  return location === 'denied' || location === 'undetermined' ? location : 'granted';
}

async function requestPermission() {
  if ((await getPermission()) === 'undetermined') {
    setDeviceState({ location: 'granted' });
  }
  return getPermission();
}

async function getCurrentPosition() {
  if ((await getPermission()) !== 'granted') {
    throw createLocationError('LOCATION_DENIED');
  }
  const location = getParameter('location');
  if (location === 'unavailable') {
    throw createLocationError('LOCATION_UNAVAILABLE');
  }
  if (location === 'granted') {
    const { lat, lng } = getPlace('home');
    return { lat, lng };
  }
  const [lat, lng] = location.split(',').map(Number);
  return { lat, lng };
}

/** Acts as a person who allows location in the system settings and returns to the app. */
async function openSettings() {
  if ((await getPermission()) !== 'granted') {
    setDeviceState({ location: 'granted' });
  }
  // react-native-web's AppState reports "active" on this event.
  document.dispatchEvent(new Event('visibilitychange'));
}

export const geolocation = { getPermission, requestPermission, getCurrentPosition, openSettings };
