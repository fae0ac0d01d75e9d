import { createRoot } from 'react-dom/client';

import { App } from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { UnavailableMapView } from '../../src/services/map/UnavailableMapView';
import { createFakeServices } from '../fakes';
import { blockFetchWhileOffline } from '../fakes/blockFetchWhileOffline';
import { createFakeDevice } from '../fakes/device';
import { createFakeLinks } from '../fakes/links';
import { storeSession } from '../fakes/storeSession';
import { browserStorages } from './browserStorages';
import { applyDeviceSettings, loadDeviceSettings, saveDeviceSettings } from './deviceSettings';

/** Runs the app on fake services. The `link` query parameter is the URL that launched it. */
export function mountPage(rootElement) {
  const root = createRoot(rootElement);
  const initialUrl = new URLSearchParams(window.location.search).get('link');
  const services = createFakeServices({
    ...browserStorages,
    links: createFakeLinks({ initialUrl }),
    WebSocket,
  });
  const restoreFetch = blockFetchWhileOffline(services.connectivity);

  function renderApp() {
    const settings = loadDeviceSettings();
    const device = createFakeDevice({ language: settings.language });
    const MapView = settings.isMapAvailable ? services.MapView : UnavailableMapView;
    applyDeviceSettings(services, settings);
    root.render(<App services={{ ...services, device, MapView }} />);
  }

  function updateDeviceSettings(changes) {
    saveDeviceSettings(changes);
    renderApp();
  }

  /** Relaunches the app with empty storage, which is much faster than loading the page again. */
  async function resetApp({ session, deviceSettings }) {
    root.unmount();
    restoreFetch();
    window.localStorage.clear();
    saveDeviceSettings(deviceSettings);
    if (session) {
      await storeSession(browserStorages, session);
    }
    mountPage(rootElement);
  }

  renderApp();

  // The control panel and Playwright drive the app through this object.
  window.preview = { services, navigationRef, updateDeviceSettings, resetApp };
  window.parent.dispatchEvent(new window.CustomEvent('previewready', { detail: window.preview }));
}
