import { createEmitter } from './createEmitter';
import { createFakePermission } from './permission';

export function createFakeLocalNotifications() {
  const pressEmitter = createEmitter();
  const changeEmitter = createEmitter();
  let state = { displayed: [], scheduled: [] };

  async function updateState(changes) {
    state = { ...state, ...changes };
    changeEmitter.emit();
  }

  return {
    ...createFakePermission(),
    displayNotification: notification =>
      updateState({ displayed: [...state.displayed, notification] }),
    replaceScheduledNotifications: scheduled => updateState({ scheduled }),
    cancelAllNotifications: () => updateState({ displayed: [], scheduled: [] }),
    subscribeToPresses: pressEmitter.subscribe,

    getDisplayedNotifications: () => state.displayed,
    getScheduledNotifications: () => state.scheduled,
    pressNotification: notification => pressEmitter.emit(notification.data),
    subscribeToChanges: changeEmitter.subscribe,
  };
}
