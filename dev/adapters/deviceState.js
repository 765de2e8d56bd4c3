import { getParameter, setParameter } from '../parameters';

const listeners = new Set();

function notifyListeners() {
  listeners.forEach(listener => listener());
}

/** Changes `network` or `location`. Both are kept in the URL, so they survive a reload. */
export function setDeviceState(changes) {
  Object.entries(changes).forEach(([name, value]) => setParameter(name, value));
  notifyListeners();
}

export function isOnline() {
  return navigator.onLine && getParameter('network') === 'online';
}

export function subscribeToDeviceState(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

window.addEventListener('online', notifyListeners);
window.addEventListener('offline', notifyListeners);
