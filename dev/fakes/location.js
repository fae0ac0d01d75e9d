import { LocationStatus, PermissionStatus } from '../../src/services/statuses';
import { createFakePermission } from './permission';

const KOTHRUD_POSITION = { lat: 18.5074, lng: 73.8077 };

export function createFakeLocation() {
  const permission = createFakePermission();
  let result = { status: LocationStatus.AVAILABLE, position: KOTHRUD_POSITION };

  return {
    ...permission,
    async getCurrentPosition() {
      const status = await permission.getPermissionStatus();
      return status === PermissionStatus.GRANTED ? result : { status };
    },

    setPosition(position) {
      result = { status: LocationStatus.AVAILABLE, position };
    },
    setFailure(status) {
      result = { status };
    },
  };
}
