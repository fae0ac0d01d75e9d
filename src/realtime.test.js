import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fakes';
import { createErrorResponse, enterForeground, getCurrentRoute, mockRoute } from '../dev/testing';
import { createHomeResponse } from '../dev/testing/discoverFactories';
import { createReadyEvent, receiveEvent, waitForSocket } from '../dev/testing/realtimeEvents';
import { renderApp } from '../dev/testing/renderApp';
import { Routes } from './navigation/routes';
import { waitForRefetches } from './store/refetchMiddleware';
import { endSession, selectSignOutReason } from './store/sessionSlice';

async function renderConnectedApp() {
  const requests = mockRoute('GET /notifications/unread-count', { unreadCount: 0 });
  const result = await renderApp();
  await waitFor(() => expect(requests).toHaveLength(1));
  return { ...result, socket: await waitForSocket(result.services) };
}

it('sends the session token as the first message', async () => {
  const { socket } = await renderConnectedApp();

  expect(socket.sentMessages).toEqual([{ type: 'authenticate', token: 'test-token' }]);
});

it('updates the tab badge when a notification arrives', async () => {
  const { services } = await renderConnectedApp();
  mockRoute('GET /notifications/unread-count', { unreadCount: 3 });

  await receiveEvent(services, { type: 'notification_created', refId: 'notification-id' });

  expect(await screen.findByRole('tab', { name: /Notifications.*3/ })).toBeOnTheScreen();
});

it('requests Home and the unread count once on a cold start away from home', async () => {
  const homeRequests = mockRoute('GET /home', createHomeResponse());
  const countRequests = mockRoute('GET /notifications/unread-count', { unreadCount: 0 });
  const services = createFakeServices();
  services.location.setPosition({ lat: 18.559, lng: 73.787 });
  const { store } = await renderApp({ services });

  await receiveEvent(services, createReadyEvent());

  await act(() => store.dispatch(waitForRefetches()));
  expect(homeRequests).toMatchObject([{ query: { lat: '18.559' } }]);
  expect(countRequests).toHaveLength(1);
});

it('replaces the socket and refetches once on foreground', async () => {
  const { services, store } = await renderConnectedApp();
  const requests = mockRoute('GET /notifications/unread-count', { unreadCount: 0 });

  await enterForeground();

  await waitFor(() => expect(requests).toHaveLength(1));
  await receiveEvent(services, createReadyEvent());
  await act(() => store.dispatch(waitForRefetches()));
  expect(services.WebSocket.instances).toHaveLength(2);
  expect(requests).toHaveLength(1);
});

it('replaces the socket when the device is online again', async () => {
  const { services } = await renderConnectedApp();
  await act(() => services.connectivity.setOnline(false));

  await act(() => services.connectivity.setOnline(true));

  await waitFor(() => expect(services.WebSocket.instances).toHaveLength(2));
});

it('closes the socket on sign-out', async () => {
  const { services, socket, store } = await renderConnectedApp();

  await act(() => store.dispatch(endSession()));

  expect(socket.readyState).toBe(services.WebSocket.CLOSED);
});

it('ends the session when the server revokes the token', async () => {
  const { socket, store } = await renderConnectedApp();
  mockRoute('GET /me', createErrorResponse(401, 'unauthenticated'));

  await act(() => socket.close(4401));

  await waitFor(() => expect(selectSignOutReason(store.getState())).toBe('session_expired'));
});

it('opens the subject of the notification that launched the app', async () => {
  const services = createFakeServices();
  jest.spyOn(services.localNotifications, 'subscribeToPresses').mockImplementationOnce(onPress => {
    onPress({ type: 'club_invite_received', subject: 'club', refId: 'club-id' });
  });

  await renderApp({ services });

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({
      name: Routes.CLUB_DETAIL,
      params: { clubId: 'club-id' },
    }),
  );
});
