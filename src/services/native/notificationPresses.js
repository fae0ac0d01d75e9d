import notifee, { EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

/** Must run while index.js loads: Android delivers background events without mounting App. */
export function createNotificationPresses() {
  const listeners = new Set();
  let pendingData = null;

  function emitPress({ data }) {
    pendingData = listeners.size === 0 ? data : null;
    listeners.forEach(listener => listener(data));
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      emitPress(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS reports the press that launched the app as a foreground event.
  if (Platform.OS === 'android') {
    notifee.getInitialNotification().then(press => press && emitPress(press.notification));
  }

  return {
    /** A press that had no listener, as on a cold start, is delivered to the next subscriber. */
    subscribeToPresses(listener) {
      listeners.add(listener);
      if (pendingData) {
        emitPress({ data: pendingData });
      }
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
