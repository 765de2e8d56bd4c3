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
import MapView from './adapters/MapView';
import { tokenStorage } from './adapters/tokenStorage';
import { openDatabase } from './openDatabase';
import {
  loadFonts,
  rootElement,
  showApp,
  showProgress,
  showStartupError,
  showSystemBars,
} from './page';
import { getParameter, validateParameters } from './parameters';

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
    MapView: getParameter('map') === 'available' ? MapView : null,
    tokenStorage,
  };
}

async function startApp() {
  validateParameters();
  if (getParameter('systemBars') === 'shown') {
    showSystemBars();
  }
  const [adapters] = await Promise.all([createAdapters(), loadFonts()]);

  AppRegistry.registerComponent(appName, () => App);
  AppRegistry.runApplication(appName, { rootTag: rootElement, initialProps: { adapters } });
  showApp({ adapters, setDeviceState });
}

startApp().catch(showStartupError);
