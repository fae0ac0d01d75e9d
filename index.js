// This import must stay first: libraries read these globals while they load.
import './src/services/native/globals';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { API_URL, MAPBOX_TOKEN } from './src/config';
import { createNativeServices } from './src/services/native';

const services = createNativeServices({ apiUrl: API_URL, mapboxToken: MAPBOX_TOKEN });

function NativeApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => NativeApp);
