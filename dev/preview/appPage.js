import { AppRegistry } from 'react-native';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakeServices } from '../fakes';
import { blockFetchWhileOffline } from '../fakes/blockFetchWhileOffline';
import { createFakeLinks } from '../fakes/links';
import { browserStorages } from './browserStorages';
import { applyDeviceSettings, loadDeviceSettings, saveDeviceSettings } from './deviceSettings';

/** Runs the app on fake services. The `link` query parameter is the URL that launched it. */
export function mountPage(rootTag) {
  const initialUrl = new URLSearchParams(window.location.search).get('link');
  const services = createFakeServices({
    ...browserStorages,
    links: createFakeLinks({ initialUrl }),
    WebSocket,
  });

  function updateDeviceSettings(changes) {
    saveDeviceSettings(changes);
    applyDeviceSettings(services, loadDeviceSettings());
  }

  applyDeviceSettings(services, loadDeviceSettings());
  blockFetchWhileOffline(services.connectivity);

  // The control panel and Playwright drive the app through this object.
  window.preview = { services, navigationRef, updateDeviceSettings };
  window.parent.dispatchEvent(new window.CustomEvent('previewready', { detail: window.preview }));

  AppRegistry.registerComponent('Tappa', () => App);
  AppRegistry.runApplication('Tappa', { rootTag, initialProps: { services } });
}
