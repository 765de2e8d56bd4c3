// uuid needs this polyfill of crypto.getRandomValues before any other module loads.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import App from './App';
import { name as appName } from './app.json';
import { createApiClient } from './src/api/apiClient';
import { apiUrl } from './src/config/environment';
import { createConnectivity } from './src/native/connectivity';
import { createCrashReporter } from './src/native/crashReporter';
import { createDatabase } from './src/native/database';
import DateTimePicker from './src/native/DateTimePicker';
import { files } from './src/native/files';
import { createGeolocation } from './src/native/geolocation';
import MapView from './src/native/MapView';
import RedactionBoundary from './src/native/RedactionBoundary';
import { tokenStorage } from './src/native/tokenStorage';

const adapters = {
  crashReporter: createCrashReporter(),
  api: createApiClient({ baseUrl: apiUrl, tokenStorage }),
  connectivity: createConnectivity(),
  database: createDatabase(),
  DateTimePicker,
  files,
  geolocation: createGeolocation(),
  MapView,
  tokenStorage,
};

function PhoneApp() {
  return (
    <RedactionBoundary>
      <App adapters={adapters} />
    </RedactionBoundary>
  );
}

AppRegistry.registerComponent(appName, () => PhoneApp);
