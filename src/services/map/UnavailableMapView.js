export function UnavailableMapView({ fallback = null }) {
  return fallback;
}
