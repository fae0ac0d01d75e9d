import notifee, { EventType } from '@notifee/react-native';
import { waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createNotificationPresses } from './notificationPresses';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const DATA = { matchId: '1' };
const PRESS_EVENT = { type: EventType.PRESS, detail: { notification: { data: DATA } } };
const listener = jest.fn();

function emitEvent(event, registerHandler = notifee.onForegroundEvent) {
  const [handleEvent] = registerHandler.mock.lastCall;
  return handleEvent(event);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  notifee.getInitialNotification.mockResolvedValue(null);
});

it.each(['onForegroundEvent', 'onBackgroundEvent'])('delivers a press from %s', async method => {
  createNotificationPresses().subscribeToPresses(listener);

  await emitEvent(PRESS_EVENT, notifee[method]);

  expect(listener.mock.calls).toEqual([[DATA]]);
});

it('ignores a dismissal', async () => {
  createNotificationPresses().subscribeToPresses(listener);

  await emitEvent({ ...PRESS_EVENT, type: EventType.DISMISSED });

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a press that had no listener to the first subscriber only', async () => {
  const { subscribeToPresses } = createNotificationPresses();
  const secondListener = jest.fn();
  await emitEvent(PRESS_EVENT);

  subscribeToPresses(listener);
  subscribeToPresses(secondListener);

  expect(listener.mock.calls).toEqual([[DATA]]);
  expect(secondListener).not.toHaveBeenCalled();
});

it('stops delivering presses after unsubscribing', async () => {
  const unsubscribe = createNotificationPresses().subscribeToPresses(listener);

  unsubscribe();
  await emitEvent(PRESS_EVENT);

  expect(listener).not.toHaveBeenCalled();
});

it('delivers the press that launched the app on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

  createNotificationPresses().subscribeToPresses(listener);

  await waitFor(() => expect(listener).toHaveBeenCalledWith(DATA));
});

it('does not read the initial notification on iOS, which would repeat the press', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  createNotificationPresses();

  expect(notifee.getInitialNotification).not.toHaveBeenCalled();
});
