import { createConnectivity } from './connectivity';
import { DateTimePicker } from './dateTimePicker';
import { device } from './device';
import { haptics } from './haptics';
import { imagePicker } from './imagePicker';
import { createKeyValueStorage } from './keyValueStorage';
import { launchScreen } from './launchScreen';
import { links } from './links';
import { createLocalNotifications } from './localNotifications';
import { createLocation } from './location';
import { createMapView } from './map';
import { share } from './share';
import { createTokenStorage } from './tokenStorage';

export function createNativeServices({ apiUrl, mapboxToken }) {
  const keyValueStorage = createKeyValueStorage();

  return {
    tokenStorage: createTokenStorage(keyValueStorage),
    keyValueStorage,
    connectivity: createConnectivity(apiUrl),
    location: createLocation(keyValueStorage),
    imagePicker,
    localNotifications: createLocalNotifications(keyValueStorage),
    share,
    haptics,
    links,
    device,
    launchScreen,
    WebSocket,
    MapView: createMapView(mapboxToken),
    DateTimePicker,
  };
}
