import { createFakeConnectivity } from './connectivity';
import { createFakeDevice } from './device';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeMapView } from './FakeMapView';
import { createFakeHaptics } from './haptics';
import { createFakeImagePicker } from './imagePicker';
import { createFakeKeyValueStorage } from './keyValueStorage';
import { createFakeLaunchScreen } from './launchScreen';
import { createFakeLinks } from './links';
import { createFakeLocalNotifications } from './localNotifications';
import { createFakeLocation } from './location';
import { createFakeShare } from './share';
import { createFakeTokenStorage } from './tokenStorage';
import { createFakeWebSocket } from './webSocket';

/** Each fake has its adapter's methods, followed by controls for tests and the preview. */
export function createFakeServices(overrides) {
  return {
    tokenStorage: createFakeTokenStorage(),
    keyValueStorage: createFakeKeyValueStorage(),
    connectivity: createFakeConnectivity(),
    location: createFakeLocation(),
    imagePicker: createFakeImagePicker(),
    localNotifications: createFakeLocalNotifications(),
    share: createFakeShare(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    device: createFakeDevice(),
    launchScreen: createFakeLaunchScreen(),
    WebSocket: createFakeWebSocket(),
    MapView: FakeMapView,
    DateTimePicker: FakeDateTimePicker,
    ...overrides,
  };
}
