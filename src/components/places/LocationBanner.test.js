import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import { createNearestPage, pressButtons, renderScreen } from '../../../dev/testing';
import { LocationStatus, PermissionStatus } from '../../services/statuses';
import { LocationBanner } from './LocationBanner';

function renderWithPermission(permissionStatus) {
  const services = createFakeServices();
  services.location.setPermissionStatus(permissionStatus);
  return renderScreen(LocationBanner, { services });
}

it('names the home locality when the permission is denied', async () => {
  await renderWithPermission(PermissionStatus.DENIED);

  expect(await screen.findByText(/near Kothrud, your home locality/)).toBeOnTheScreen();
});

it.each([
  [LocationStatus.SWITCHED_OFF, /location is switched off/],
  [LocationStatus.NO_FIX, /couldn’t find you/],
])('names the cause %s', async (status, expectedText) => {
  const services = createFakeServices();
  services.location.setFailure(status);

  await renderScreen(LocationBanner, { services });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('offers no action for a position outside India', async () => {
  await renderScreen(LocationBanner, { api: { 'GET /places/nearest': createNearestPage([]) } });

  expect(await screen.findByText(/You’re outside India/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).not.toBeOnTheScreen();
});

it('disappears once the permission is granted', async () => {
  const { user } = await renderWithPermission(PermissionStatus.NOT_ASKED);

  await pressButtons(user, 'Allow');

  expect(screen.queryByText(/near Kothrud/)).not.toBeOnTheScreen();
});

it('opens the system settings when the permission is blocked', async () => {
  const { user, services } = await renderWithPermission(PermissionStatus.BLOCKED);

  await pressButtons(user, 'Settings');

  expect(services.links.hasOpenedSettings()).toBe(true);
});
