import notifee, { AlarmType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { requestNotifications } from 'react-native-permissions';

import { createFakeKeyValueStorage } from '../../../dev/fakes/keyValueStorage';
import { createLocalNotifications } from './localNotifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));
jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

const HOUR_MS = 3_600_000;
const REMINDER = {
  id: 'match-1',
  title: 'Match in 2 hours',
  body: 'Riverside XI vs Kothrud Kings',
  data: { matchId: '1' },
  channel: { id: 'reminders', name: 'Match reminders' },
  triggerAt: Date.now() + HOUR_MS,
};

let localNotifications;

beforeEach(() => {
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
  localNotifications = createLocalNotifications(createFakeKeyValueStorage());
});

it('asks for alerts and sounds', async () => {
  const status = await localNotifications.requestPermission();

  expect(status).toBe('granted');
  expect(requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});

it('creates the channel under its translated name', async () => {
  await localNotifications.displayNotification(REMINDER);

  expect(notifee.createChannel).toHaveBeenCalledWith(expect.objectContaining(REMINDER.channel));
});

it('displays a notification that opens the app when pressed', async () => {
  await localNotifications.displayNotification(REMINDER);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: REMINDER.id,
    title: REMINDER.title,
    body: REMINDER.body,
    data: REMINDER.data,
    android: {
      channelId: 'reminders',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

it('shows markup in a club name as text', async () => {
  await localNotifications.displayNotification({ ...REMINDER, body: '<b>R&B XI' });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: '&lt;b>R&amp;B XI', ios: '<b>R&B XI' }),
  );
});

it('schedules an inexact alarm that fires in Doze mode', async () => {
  await localNotifications.replaceScheduledNotifications([REMINDER]);

  expect(notifee.createTriggerNotification).toHaveBeenCalledWith(
    expect.objectContaining({ id: REMINDER.id }),
    {
      type: TriggerType.TIMESTAMP,
      timestamp: REMINDER.triggerAt,
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
});

it('skips a past triggerAt, which Notifee rejects', async () => {
  const pastReminder = { ...REMINDER, triggerAt: Date.now() - HOUR_MS };

  await localNotifications.replaceScheduledNotifications([pastReminder]);

  expect(notifee.createTriggerNotification).not.toHaveBeenCalled();
});

it('cancels only the scheduled notifications that the new set omits', async () => {
  notifee.getTriggerNotificationIds.mockResolvedValueOnce([REMINDER.id, 'cancelled-match']);

  await localNotifications.replaceScheduledNotifications([REMINDER]);

  expect(notifee.cancelTriggerNotification.mock.calls).toEqual([['cancelled-match']]);
});

it('cancels everything only after scheduling in progress has finished', async () => {
  localNotifications.replaceScheduledNotifications([REMINDER]);

  await localNotifications.cancelAllNotifications();

  const [scheduleOrder] = notifee.createTriggerNotification.mock.invocationCallOrder;
  const [cancelOrder] = notifee.cancelAllNotifications.mock.invocationCallOrder;
  expect(cancelOrder).toBeGreaterThan(scheduleOrder);
});

it('runs the next operation after one fails', async () => {
  notifee.displayNotification.mockRejectedValueOnce(new Error('Invalid notification'));
  await expect(localNotifications.displayNotification(REMINDER)).rejects.toThrow();

  await localNotifications.cancelAllNotifications();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});
