import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  createCurrentUser,
  createPage,
  createPlayerSummary,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createNotification } from '../../../dev/testing/notificationFactories';
import { Routes } from '../../navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

const invite = createNotification({ type: 'club_invite_received', answerStatus: 'pending' });
const joinRequest = createNotification({
  type: 'club_request_received',
  player: createPlayerSummary({ displayName: 'Arjun Kale' }),
  answerStatus: 'pending',
});

function mockNotifications(notifications) {
  mockRoute('GET /notifications', createPage(notifications));
  mockRoute('GET /notifications/unread-count', {
    unreadCount: notifications.filter(({ read }) => !read).length,
  });
}

function renderNotifications(notifications, options) {
  mockNotifications(notifications);
  return renderScreen(NotificationsScreen, options);
}

function renderWithPermission(status) {
  const services = createFakeServices();
  services.localNotifications.setPermissionStatus(status);
  return renderNotifications([], { services });
}

it('explains an empty list', async () => {
  await renderNotifications([]);

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

it('marks only the unread rows', async () => {
  await renderNotifications([createNotification(), createNotification({ read: true })]);

  expect(await screen.findAllByLabelText('Unread')).toHaveLength(1);
});

it.each([
  ['match_completed', Routes.MATCH_DETAIL, { matchId: 'subject-id' }],
  ['challenge_received', Routes.CHALLENGE_DETAIL, { challengeId: 'subject-id' }],
  ['club_member_promoted', Routes.CLUB_DETAIL, { clubId: 'subject-id' }],
  ['club_request_received', Routes.CLUB_MEMBERS, { clubId: 'subject-id' }],
  ['user_hidden', Routes.PLAYER_PROFILE, { playerId: 'subject-id' }],
])('opens a %s row on %s', async (type, name, params) => {
  const { user } = await renderNotifications([
    createNotification({ type, refId: 'subject-id', read: true }),
  ]);

  await user.press(await screen.findByText('Just now'));

  expect(getCurrentRoute()).toEqual({ name, params });
});

it('marks an opened row read', async () => {
  const notification = createNotification();
  const requests = mockRoute('PUT /notifications/:id/read', null);
  const { user } = await renderNotifications([notification]);

  await user.press(await screen.findByText('The result against Kothrud Kings is final'));

  await waitFor(() => expect(requests).toMatchObject([{ params: { id: notification.id } }]));
});

it('lets a suspended user mark all rows read', async () => {
  const notification = createNotification();
  mockRoute('PUT /notifications/read', null);
  const { user } = await renderNotifications([notification], {
    currentUser: createCurrentUser({ suspension: { until: null, reason: 'spam' } }),
  });
  await screen.findByLabelText('Unread');
  const button = await findButton('Mark all read');
  mockNotifications([{ ...notification, read: true }]);

  await user.press(button);

  await waitFor(() => expect(screen.queryByLabelText('Unread')).not.toBeOnTheScreen());
});

it.each([
  [
    'Approve',
    joinRequest,
    `join-requests/${joinRequest.player.id}/approve`,
    'Arjun Kale is in the squad',
  ],
  ['Decline', joinRequest, `join-requests/${joinRequest.player.id}/decline`, 'Request declined'],
  ['Accept', invite, 'invite/accept', 'You joined Kothrud Kings'],
  ['Decline', invite, 'invite/decline', 'Invite declined'],
])('answers from the row with %s (case %#)', async (label, notification, path, expectedMessage) => {
  mockRoute(`POST /clubs/${notification.club.id}/${path}`, null);
  const { user } = await renderNotifications([{ ...notification, read: true }]);

  await pressButtons(user, label);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

it.each([
  ['Accept', invite, 'invite/accept'],
  ['Decline', joinRequest, 'join-requests/:playerId/decline'],
])('marks a row read after %s', async (label, notification, path) => {
  mockRoute(`POST /clubs/:clubId/${path}`, null);
  const requests = mockRoute('PUT /notifications/:id/read', null);
  const { user } = await renderNotifications([notification]);

  await pressButtons(user, label);

  await waitFor(() => expect(requests).toMatchObject([{ params: { id: notification.id } }]));
});

it('shows the outcome of an answered invite instead of its buttons', async () => {
  await renderNotifications([{ ...invite, answerStatus: 'accepted' }]);

  expect(await screen.findByText(/· Joined/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
});

it.each([
  ['pending', 'How did it go against Kothrud Kings? Submit the result.'],
  ['closed', 'You were asked for the result against Kothrud Kings'],
])('words a %s match task as "%s"', async (answerStatus, expectedText) => {
  await renderNotifications([createNotification({ type: 'match_result_due', answerStatus })]);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.getByText('Just now')).toBeOnTheScreen();
});

it('requests the permission from the banner', async () => {
  const { user, services } = await renderWithPermission('not_asked');

  await pressButtons(user, 'Turn on');

  expect(await services.localNotifications.getPermissionStatus()).toBe('granted');
});

it('opens the system settings when the permission is blocked', async () => {
  const { user, services } = await renderWithPermission('blocked');

  await pressButtons(user, 'Open settings');

  expect(services.links.hasOpenedSettings()).toBe(true);
});
