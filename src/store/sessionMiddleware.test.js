import { HttpResponse } from 'msw';

import { createFakeServices } from '../../dev/fakes';
import { createTestStore } from '../../dev/testing/createTestStore';
import { createCurrentUser } from '../../dev/testing/factories';
import { createErrorResponse, createNetworkError, mockRoute } from '../../dev/testing/mockServer';
import { api } from '../services/api';
import { saveDraft } from './draftsSlice';
import { endSession, selectCurrentUser, SignOutReason, startSession } from './sessionSlice';

const user = createCurrentUser();

let services;
let store;

beforeEach(async () => {
  services = createFakeServices();
  store = await createTestStore(services);
  store.dispatch(startSession({ token: 'token', user }));
});

function fetchCurrentUser() {
  return store.dispatch(api.endpoints.getCurrentUser.initiate());
}

it('signs out with a reason on a 401', async () => {
  mockRoute('GET /me', createErrorResponse(401, 'unauthenticated'));

  await fetchCurrentUser();

  expect(store.getState().session).toEqual({
    user: null,
    signOutReason: SignOutReason.SESSION_EXPIRED,
  });
});

it.each([
  ['a connection failure', createNetworkError()],
  ['a server error', createErrorResponse(503, 'unavailable')],
  ['a captive portal page', HttpResponse.html('<h1>Log in to Wi-Fi</h1>')],
])('stays signed in after %s', async (description, response) => {
  mockRoute('GET /me', response);

  await fetchCurrentUser();

  expect(selectCurrentUser(store.getState())).toEqual(user);
});

it('gives no reason for a 401 that follows a sign-out', async () => {
  mockRoute('GET /me', createErrorResponse(401, 'unauthenticated'));
  store.dispatch(endSession());

  await fetchCurrentUser();

  expect(store.getState().session.signOutReason).toBeNull();
});

it.each([
  ['read', 'GET /me', api.endpoints.getCurrentUser],
  ['write', 'PUT /notifications/read', api.endpoints.markAllNotificationsRead],
])('ignores a late 401 to a %s by the previous user', async (description, route, endpoint) => {
  const nextUser = createCurrentUser();
  mockRoute(route, () => {
    store.dispatch(endSession());
    store.dispatch(startSession({ token: 'next-token', user: nextUser }));
    return createErrorResponse(401, 'unauthenticated');
  });

  await store.dispatch(endpoint.initiate(undefined, { track: false }));

  expect(selectCurrentUser(store.getState())).toEqual(nextUser);
});

it('updates the user from GET /me', async () => {
  mockRoute('GET /me', { ...user, isModerator: true });

  await fetchCurrentUser();

  expect(selectCurrentUser(store.getState()).isModerator).toBe(true);
});

it('leaves no response or draft of the user after sign-out', async () => {
  mockRoute('GET /me', user);
  await fetchCurrentUser();
  store.dispatch(saveDraft({ draftKey: 'profile', json: JSON.stringify(user) }));

  store.dispatch(endSession());

  expect(JSON.stringify(store.getState())).not.toContain(user.id);
});

it('drops a response that arrives after sign-out', async () => {
  mockRoute('GET /me', () => {
    store.dispatch(endSession());
    return user;
  });

  await fetchCurrentUser();

  expect(JSON.stringify(store.getState())).not.toContain(user.id);
});

it('cancels the reminders on sign-out', async () => {
  const reminder = { id: 'match', triggerAt: Date.now() + 60_000 };
  await services.localNotifications.replaceScheduledNotifications([reminder]);

  store.dispatch(endSession());

  expect(services.localNotifications.getScheduledNotifications()).toEqual([]);
});
