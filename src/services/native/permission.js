import { Platform } from 'react-native';
import { RESULTS } from 'react-native-permissions';

import { PermissionStatus } from '../statuses';

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: PermissionStatus.GRANTED,
  [RESULTS.LIMITED]: PermissionStatus.GRANTED,
  [RESULTS.DENIED]: PermissionStatus.DENIED,
  [RESULTS.BLOCKED]: PermissionStatus.BLOCKED,
  [RESULTS.UNAVAILABLE]: PermissionStatus.BLOCKED,
};

/**
 * On Android `checkPermission` returns "denied" for not asked, denied and blocked alike, so the
 * last refusal is stored under `storageKey`. On iOS "denied" always means not asked.
 */
export function createPermission({ keyValueStorage, storageKey, checkPermission, showPrompt }) {
  return {
    async getPermissionStatus() {
      const result = await checkPermission();
      if (result !== RESULTS.DENIED) {
        return STATUS_BY_RESULT[result];
      }
      return (await keyValueStorage.getItem(storageKey)) ?? PermissionStatus.NOT_ASKED;
    },

    async requestPermission() {
      const status = STATUS_BY_RESULT[await showPrompt()];
      if (status === PermissionStatus.GRANTED) {
        await keyValueStorage.removeItem(storageKey);
      } else if (Platform.OS === 'android') {
        await keyValueStorage.setItem(storageKey, status);
      }
      return status;
    },
  };
}
