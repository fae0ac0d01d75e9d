import { act, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../dev/fakes';
import { createFakeLinks } from '../../dev/fakes/links';
import {
  createCurrentUser,
  createErrorResponse,
  getCurrentRoute,
  mockRoute,
} from '../../dev/testing';
import { renderApp } from '../../dev/testing/renderApp';
import { api } from '../services/api';
import { startSession } from '../store/sessionSlice';
import { navigationRef } from './navigationRef';
import { Routes } from './routes';

const newUser = createCurrentUser({ hasProfile: false, displayName: null, homePlace: null });

function createServicesLaunchedBy(initialUrl) {
  return createFakeServices({ links: createFakeLinks({ initialUrl }) });
}

function listStackRouteNames() {
  return navigationRef.getRootState().routes.map(route => route.name);
}

it.each([
  [Routes.SIGN_IN, null],
  [Routes.PROFILE_SETUP, newUser],
  [Routes.HOME, createCurrentUser()],
])('opens on %s and hides the launch screen', async (expectedRouteName, currentUser) => {
  const { services } = await renderApp({ currentUser });

  expect(getCurrentRoute().name).toBe(expectedRouteName);
  expect(services.launchScreen.isVisible()).toBe(false);
});

it('returns to sign-in when the server rejects the session', async () => {
  await renderApp({ api: { 'GET /me': createErrorResponse(401, 'unauthenticated') } });

  await waitFor(() => expect(listStackRouteNames()).toEqual([Routes.SIGN_IN]));
});

it('opens the launch link above the tabs', async () => {
  await renderApp({ services: createServicesLaunchedBy('tappa://c/club-1') });

  await waitFor(() =>
    expect(listStackRouteNames()).toEqual([Routes.MAIN_TABS, Routes.CLUB_DETAIL]),
  );
});

it('opens a link that arrives while the app is running', async () => {
  const { services } = await renderApp();

  await act(() => services.links.receiveUrl('tappa://c/club-1'));

  expect(getCurrentRoute()).toEqual({ name: Routes.CLUB_DETAIL, params: { clubId: 'club-1' } });
});

it('keeps an invite link through sign-in and profile setup', async () => {
  mockRoute('PUT /me/profile', createCurrentUser({ id: newUser.id }));
  const services = createServicesLaunchedBy('tappa://join/AB12CD34');
  const { store } = await renderApp({ services, currentUser: null });
  await act(() => store.dispatch(startSession({ token: 'token', user: newUser })));

  await act(() => store.dispatch(api.endpoints.updateProfile.initiate({ body: {} })));

  await waitFor(() => {
    expect(getCurrentRoute()).toEqual({ name: Routes.JOIN_CLUB, params: { code: 'AB12CD34' } });
  });
});
