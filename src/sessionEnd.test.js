import { act, screen } from '@testing-library/react-native';

import { findButton, mockRoute, pressButtons } from '../dev/testing';
import { renderApp } from '../dev/testing/renderApp';
import { navigationRef } from './navigation/navigationRef';
import { Routes } from './navigation/routes';

async function renderAppAt(routeName) {
  const result = await renderApp();
  await findButton('Create');
  await act(() => navigationRef.navigate(routeName));
  return result;
}

it('returns to sign-in after a confirmed sign-out', async () => {
  const requests = mockRoute('POST /auth/sign-out', null);
  const { user } = await renderAppAt(Routes.SETTINGS);
  await pressButtons(user, /Sign out/);

  await pressButtons(user, 'Yes, sign out');

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it.each(['DELETE', 'delete '])('deletes the account after "%s" is typed', async text => {
  mockRoute('GET /me/deletion-preview', { ownershipChanges: [] });
  const requests = mockRoute('DELETE /me', { id: 'deleted' });
  const { user } = await renderAppAt(Routes.DELETE_ACCOUNT);
  await user.type(await screen.findByLabelText('Type DELETE to confirm'), text);

  await pressButtons(user, 'Delete my account');

  expect(await screen.findByText('Your account has been deleted.')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});
