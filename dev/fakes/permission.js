import { PermissionStatus } from '../../src/services/statuses';

const REQUESTABLE_STATUSES = [PermissionStatus.NOT_ASKED, PermissionStatus.DENIED];

export function createFakePermission() {
  let status = PermissionStatus.GRANTED;
  let promptResult = PermissionStatus.GRANTED;

  return {
    getPermissionStatus: async () => status,
    async requestPermission() {
      if (REQUESTABLE_STATUSES.includes(status)) {
        status = promptResult;
      }
      return status;
    },

    setPermissionStatus(nextStatus) {
      status = nextStatus;
    },
    setPromptResult(nextPromptResult) {
      promptResult = nextPromptResult;
    },
  };
}
