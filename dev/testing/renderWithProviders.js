import { render, userEvent, waitFor } from '@testing-library/react-native';

import { AppProviders } from '../../src/components/app/AppProviders';
import { navigationRef } from '../../src/navigation/navigationRef';
import { createFakeServices } from '../fakes';
import { storeSession } from '../fakes/storeSession';
import { createTestStore } from './createTestStore';
import { createCurrentUser } from './factories';
import { mockRoute } from './mockServer';

/**
 * @typedef {object} RenderOptions
 * @property {Record<string, unknown>} [api] A `mockRoute` response for each route.
 * @property {object | null} [currentUser] The stored session's user; null stores no session.
 * @property {object} [services] Pass those of an earlier render to relaunch on the same storage.
 * @property {boolean} [isOffline]
 */

/** @param {RenderOptions} options */
export async function renderWithProviders(navigator, options) {
  const { api = {}, currentUser = createCurrentUser(), services = createFakeServices() } = options;
  Object.entries(api).forEach(([route, response]) => mockRoute(route, response));
  if (currentUser) {
    await storeSession(services, { token: 'test-token', user: currentUser });
  }
  const store = await createTestStore(services);
  if (options.isOffline) {
    services.connectivity.setOnline(false);
  }

  await render(
    <AppProviders services={services} store={store}>
      {navigator}
    </AppProviders>,
  );
  await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  return { user: userEvent.setup(), services, store };
}
