export const PermissionStatus = Object.freeze({
  NOT_ASKED: 'not_asked',
  GRANTED: 'granted',
  /** The system prompt can be shown again. */
  DENIED: 'denied',
  /** Only the system settings can grant the permission. */
  BLOCKED: 'blocked',
});

export const LocationStatus = Object.freeze({
  AVAILABLE: 'available',
  NOT_ASKED: PermissionStatus.NOT_ASKED,
  DENIED: PermissionStatus.DENIED,
  BLOCKED: PermissionStatus.BLOCKED,
  SWITCHED_OFF: 'switched_off',
  NO_FIX: 'no_fix',
});

export const ImagePickerStatus = Object.freeze({
  PICKED: 'picked',
  CANCELLED: 'cancelled',
  PERMISSION_DENIED: 'permission_denied',
  TOO_LARGE: 'too_large',
  FAILED: 'failed',
});
