import notifee, { AlarmType, AndroidImportance, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { checkNotifications, requestNotifications } from 'react-native-permissions';

import { ballColors } from '../../theme';
import { createNotificationPresses } from './notificationPresses';
import { createPermission } from './permission';

/**
 * A notification is `{ id, title, body, data, channel: { id, name } }`. A scheduled one also has
 * `triggerAt`, in epoch milliseconds.
 */
export function createLocalNotifications(keyValueStorage) {
  let lastOperation = Promise.resolve();

  // Operations run in call order, so that one in progress cannot add a notification after sign-out.
  function enqueueOperation(operation) {
    lastOperation = lastOperation.then(operation, operation);
    return lastOperation;
  }

  return {
    ...createPermission({
      keyValueStorage,
      storageKey: 'localNotifications.lastRefusal',
      checkPermission: async () => (await checkNotifications()).status,
      showPrompt: async () => (await requestNotifications(['alert', 'sound'])).status,
    }),
    ...createNotificationPresses(),
    displayNotification: notification => enqueueOperation(() => displayNotification(notification)),
    replaceScheduledNotifications: notifications =>
      enqueueOperation(() => replaceScheduledNotifications(notifications)),
    cancelAllNotifications: () => enqueueOperation(() => notifee.cancelAllNotifications()),
  };
}

async function displayNotification(notification) {
  await notifee.displayNotification(await prepareNotification(notification));
}

async function replaceScheduledNotifications(notifications) {
  const futureNotifications = notifications.filter(({ triggerAt }) => triggerAt > Date.now());
  const futureIds = futureNotifications.map(({ id }) => id);
  const scheduledIds = await notifee.getTriggerNotificationIds();
  const staleIds = scheduledIds.filter(id => !futureIds.includes(id));

  await Promise.all(staleIds.map(id => notifee.cancelTriggerNotification(id)));
  await Promise.all(futureNotifications.map(scheduleNotification));
}

async function scheduleNotification(notification) {
  await notifee.createTriggerNotification(await prepareNotification(notification), {
    type: TriggerType.TIMESTAMP,
    timestamp: notification.triggerAt,
    // Fires in Doze mode and needs no exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
}

async function prepareNotification({ id, title, body, data, channel }) {
  // Creating an existing channel renames it, which applies a change of language.
  const channelId = await notifee.createChannel({
    ...channel,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data,
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: ballColors.green.base,
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

// Notifee parses the title and body as HTML on Android only.
function escapeText(text) {
  return Platform.OS === 'android' ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;') : text;
}
