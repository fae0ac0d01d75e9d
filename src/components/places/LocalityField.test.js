import { screen, waitFor } from '@testing-library/react-native';

import {
  createNearestPage,
  createNetworkError,
  createPlace,
  pressButtons,
} from '../../../dev/testing';
import { renderPlaceField } from '../../../dev/testing/renderPlaceField';
import { LocationStatus, PermissionStatus } from '../../services/statuses';
import { LocalityField } from './LocalityField';

function renderField(nearestResponse = createNearestPage()) {
  return renderPlaceField(LocalityField, { api: { 'GET /places/nearest': nearestResponse } });
}

function pressLocateButton(user) {
  return pressButtons(user, 'Use my current location');
}

it('asks for the permission and selects the nearest locality', async () => {
  const { user, services, onChange } = await renderField();
  services.location.setPermissionStatus(PermissionStatus.NOT_ASKED);

  await pressLocateButton(user);

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(createPlace()));
});

it('suggests searching when the permission is refused', async () => {
  const { user, services } = await renderField();
  services.location.setPermissionStatus(PermissionStatus.NOT_ASKED);
  services.location.setPromptResult(PermissionStatus.DENIED);

  await pressLocateButton(user);

  expect(await screen.findByText(/Search by name or PIN code instead/)).toBeOnTheScreen();
});

it('offers the system settings when the permission is blocked', async () => {
  const { user, services } = await renderField();
  services.location.setPermissionStatus(PermissionStatus.BLOCKED);
  await pressLocateButton(user);

  await pressButtons(user, 'Open settings');

  expect(services.links.hasOpenedSettings()).toBe(true);
});

it('says that location is switched off', async () => {
  const { user, services } = await renderField();
  services.location.setFailure(LocationStatus.SWITCHED_OFF);

  await pressLocateButton(user);

  expect(await screen.findByText(/location is switched off/)).toBeOnTheScreen();
});

it('refuses a position outside India', async () => {
  const { user, onChange } = await renderField(createNearestPage([]));

  await pressLocateButton(user);

  expect(await screen.findByText(/Tappa covers India only/)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

it('shows an error when the lookup fails', async () => {
  const { user, onChange } = await renderField(createNetworkError());

  await pressLocateButton(user);

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
