import { Icon } from '../ui';

/** Builds the MapView marker whose tip is at `position`. */
export function createPinMarker({ lat, lng }, iconSize = 'xl') {
  return {
    id: 'pin',
    position: { lat, lng },
    anchor: 'bottom',
    element: <Icon name="map-marker" size={iconSize} color="error" />,
  };
}
