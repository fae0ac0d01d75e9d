import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { getCurrentRoute, mockRoute, pressButtons, renderScreen } from '../../../dev/testing';
import { createNotification, createReminder } from '../../../dev/testing/notificationFactories';
import { receiveEvent } from '../../../dev/testing/realtimeEvents';
import { Routes } from '../../navigation/routes';
import { updatePreferences } from '../../store/preferencesSlice';
import { NotificationManager } from './NotificationManager';

const reminder = createReminder();
const notification = createNotification();
const creationEvent = { type: 'notification_created', refId: notification.id };

let services;

beforeEach(() => {
  services = createFakeServices();
  mockRoute('GET /reminders', { reminders: [reminder] });
  mockRoute(`GET /notifications/${notification.id}`, notification);
});

const listDisplayedNotifications = () => services.localNotifications.getDisplayedNotifications();
const listScheduledNotifications = () => services.localNotifications.getScheduledNotifications();

async function renderManager() {
  const result = await renderScreen(NotificationManager, { services });
  await waitFor(() => expect(listScheduledNotifications()).toHaveLength(1));
  return result;
}

async function receiveNotification() {
  await receiveEvent(services, creationEvent);
  await waitFor(() => expect(listDisplayedNotifications()).toHaveLength(1));
  return listDisplayedNotifications()[0];
}

function setNotificationsEnabled(store, areNotificationsEnabled) {
  return act(() => store.dispatch(updatePreferences({ areNotificationsEnabled })));
}

describe('live notifications', () => {
  it('displays the sentence of a new notification', async () => {
    await renderManager();

    const displayed = await receiveNotification();

    expect(displayed.body).toBe('The result against Kothrud Kings is final');
  });

  it('displays nothing while notifications are switched off', async () => {
    const requests = mockRoute('GET /notifications/:id', notification);
    const { store } = await renderManager();
    await setNotificationsEnabled(store, false);

    await receiveEvent(services, { type: 'notification_created', refId: 'skipped-id' });

    await setNotificationsEnabled(store, true);
    await receiveNotification();
    expect(requests).toMatchObject([{ params: { id: notification.id } }]);
  });

  it('gives the result notification the id of its reminder, so that one replaces the other', async () => {
    const type = 'match_result_due';
    mockRoute('GET /reminders', { reminders: [{ ...reminder, type }] });
    mockRoute('GET /notifications/:id', createNotification({ type, refId: reminder.matchId }));
    await renderManager();

    const displayed = await receiveNotification();

    expect(displayed.id).toBe(listScheduledNotifications()[0].id);
  });

  it('marks a pressed notification read', async () => {
    const requests = mockRoute(`PUT /notifications/${notification.id}/read`, null);
    await renderManager();
    const displayed = await receiveNotification();

    await act(() => services.localNotifications.pressNotification(displayed));

    await waitFor(() => expect(requests).toHaveLength(1));
  });
});

describe('reminders', () => {
  it('schedules the reminders from the server', async () => {
    await renderManager();

    expect(listScheduledNotifications()).toMatchObject([
      {
        title: 'Match in 2 hours',
        body: 'Riverside XI vs Kothrud Kings starts at 7:00 am at Pandit Farms Ground',
        triggerAt: Date.parse(reminder.triggerAt),
      },
    ]);
  });

  it('translates the scheduled reminders when the language changes', async () => {
    const { store } = await renderManager();

    await act(() => store.dispatch(updatePreferences({ language: 'hi' })));

    await waitFor(() =>
      expect(listScheduledNotifications()).toMatchObject([
        { title: '2 घंटे में मैच है', body: expect.stringContaining('सुबह 7:00') },
      ]),
    );
  });

  it('cancels the reminders of a match that was cancelled', async () => {
    await renderManager();
    mockRoute('GET /reminders', { reminders: [] });

    await receiveEvent(services, { type: 'match_changed', refId: reminder.matchId });

    await waitFor(() => expect(listScheduledNotifications()).toEqual([]));
  });

  it('cancels the reminders when notifications are switched off', async () => {
    const { store } = await renderManager();

    await setNotificationsEnabled(store, false);

    await waitFor(() => expect(listScheduledNotifications()).toEqual([]));
  });

  it('opens the match of a pressed reminder', async () => {
    await renderManager();

    await act(() => services.localNotifications.pressNotification(listScheduledNotifications()[0]));

    expect(getCurrentRoute()).toEqual({
      name: Routes.MATCH_DETAIL,
      params: { matchId: reminder.matchId },
    });
  });
});

describe('permission prompt', () => {
  beforeEach(() => services.localNotifications.setPermissionStatus('not_asked'));

  it('schedules the reminders once the user allows notifications', async () => {
    const { user } = await renderScreen(NotificationManager, { services });

    await pressButtons(user, 'Turn on');

    await waitFor(() => expect(listScheduledNotifications()).toHaveLength(1));
  });

  it('shows no system prompt after "Not now"', async () => {
    const { user } = await renderScreen(NotificationManager, { services });

    await pressButtons(user, 'Not now');

    expect(await services.localNotifications.getPermissionStatus()).toBe('not_asked');
  });

  it('does not ask a user who has no match', async () => {
    mockRoute('GET /reminders', { reminders: [] });
    const replaceScheduled = jest.spyOn(
      services.localNotifications,
      'replaceScheduledNotifications',
    );

    await renderScreen(NotificationManager, { services });

    await waitFor(() => expect(replaceScheduled).toHaveBeenCalled());
    expect(screen.queryByText('Get match reminders?')).not.toBeOnTheScreen();
  });
});
