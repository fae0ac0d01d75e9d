import { render, screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../dev/fakes';
import { getCurrentRoute } from '../dev/testing';
import { renderApp } from '../dev/testing/renderApp';
import { App } from './App';
import { Routes } from './navigation/routes';

it('opens on sign-in after a fresh install', async () => {
  const services = createFakeServices();

  await render(<App services={services} />);

  await waitFor(() => expect(services.launchScreen.isVisible()).toBe(false));
  expect(getCurrentRoute().name).toBe(Routes.SIGN_IN);
});

it('opens on Home under the Offline bar without a network', async () => {
  await renderApp({ isOffline: true });

  expect(await screen.findByText('Offline')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe(Routes.HOME);
});
