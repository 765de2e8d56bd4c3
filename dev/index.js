import { AppRegistry } from 'react-native';

import App from '../App';
import { name as appName } from '../app.json';
import { createPreviewApi } from './adapters/api';
import { connectivity } from './adapters/connectivity';
import { crashReporter } from './adapters/crashReporter';
import DateTimePicker from './adapters/DateTimePicker';
import { setDeviceState } from './adapters/deviceState';
import { files } from './adapters/files';
import { geolocation } from './adapters/geolocation';
import { tokenStorage } from './adapters/tokenStorage';
import { openDatabase } from './openDatabase';
import { getParameter, validateParameters } from './parameters';

const { classList, dataset } = document.documentElement;
const launchMessage = document.getElementById('launch-message');

function showProgress(fraction) {
  launchMessage.textContent = `Preparing records… ${Math.round(fraction * 100)}%`;
  // The browser paints only between tasks.
  return new Promise(resolve => setTimeout(resolve));
}

/** Text that is measured before its font arrives gets the wrong width. */
function loadFonts() {
  return Promise.all(Array.from(document.fonts, font => font.load()));
}

async function createAdapters() {
  return {
    api: createPreviewApi({ tokenStorage, hasFixedLookups: getParameter('lookups') === 'fixed' }),
    connectivity,
    crashReporter,
    database: await openDatabase({
      dataSet: getParameter('data'),
      tripCount: Number(getParameter('tripCount')),
      onProgress: showProgress,
    }),
    DateTimePicker,
    files,
    geolocation,
    tokenStorage,
  };
}

async function startApp() {
  validateParameters();
  classList.toggle('has-system-bars', getParameter('systemBars') === 'shown');
  const [adapters] = await Promise.all([createAdapters(), loadFonts()]);

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: { adapters },
  });
  // The panel and the end-to-end tests control the page through this object.
  window.preview = { adapters, setDeviceState };
  document.getElementById('launch-screen').remove();
  dataset.status = 'ready';
}

startApp().catch(error => {
  console.error(error);
  launchMessage.textContent = error.message;
  dataset.status = 'failed';
});
