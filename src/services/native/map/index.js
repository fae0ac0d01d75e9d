import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import { UnavailableMapView } from '../../map/UnavailableMapView';
import { MapboxMapView } from './MapboxMapView';

export function createMapView(accessToken) {
  // Without a token, Mapbox crashes on Android when a map mounts and in setTelemetryEnabled.
  if (!accessToken) {
    return UnavailableMapView;
  }
  setAccessToken(accessToken);
  setTelemetryEnabled(false);
  return MapboxMapView;
}
