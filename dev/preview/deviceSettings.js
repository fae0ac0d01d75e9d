import { LocationStatus, PermissionStatus } from '../../src/services/statuses';

const STORAGE_KEY = 'preview.deviceSettings';
const DEFAULT_SETTINGS = {
  isOnline: true,
  isMapAvailable: true,
  language: 'en',
  // A key of LOCATION_PRESETS, or { lat, lng }.
  location: 'kothrud',
  notificationPermission: PermissionStatus.GRANTED,
};

export const LOCATION_PRESETS = {
  kothrud: { label: 'Kothrud, Pune', position: { lat: 18.5074, lng: 73.8077 } },
  baner: { label: 'Baner, Pune', position: { lat: 18.559, lng: 73.7868 } },
  indiranagar: { label: 'Indiranagar, Bengaluru', position: { lat: 12.9784, lng: 77.6408 } },
  not_asked: { label: 'Permission not asked yet', permissionStatus: PermissionStatus.NOT_ASKED },
  denied: { label: 'Permission denied', permissionStatus: PermissionStatus.DENIED },
  blocked: { label: 'Permission blocked', permissionStatus: PermissionStatus.BLOCKED },
  switched_off: { label: 'Location switched off', failure: LocationStatus.SWITCHED_OFF },
  no_fix: { label: 'No position fix', failure: LocationStatus.NO_FIX },
};

export function loadDeviceSettings() {
  return { ...DEFAULT_SETTINGS, ...JSON.parse(window.localStorage.getItem(STORAGE_KEY)) };
}

export function saveDeviceSettings(changes) {
  window.localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...loadDeviceSettings(), ...changes }));
}

export function applyDeviceSettings(services, { isOnline, location, notificationPermission }) {
  const {
    position = LOCATION_PRESETS.kothrud.position,
    permissionStatus = PermissionStatus.GRANTED,
    failure,
  } = LOCATION_PRESETS[location] ?? { position: location };

  services.connectivity.setOnline(isOnline);
  services.localNotifications.setPermissionStatus(notificationPermission);
  services.location.setPermissionStatus(permissionStatus);
  if (failure) {
    services.location.setFailure(failure);
  } else {
    services.location.setPosition(position);
  }
}
