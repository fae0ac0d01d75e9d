import { waitFor } from '@testing-library/react-native';

import { mockRoute, pressButtons, renderScreen } from '../../dev/testing';
import { Button } from '../components/ui';
import { useSignOut } from './useSignOut';

function SignOutScreen() {
  const { signOut } = useSignOut();

  return <Button label="Sign out" onPress={signOut} />;
}

it('revokes the token on the server', async () => {
  const requests = mockRoute('POST /auth/sign-out', null);
  const { user, store } = await renderScreen(SignOutScreen);

  await pressButtons(user, 'Sign out');

  await waitFor(() => expect(store.getState().token).toBeNull());
  expect(requests).toMatchObject([{ headers: { authorization: 'Bearer test-token' } }]);
});

it('ends the session while offline', async () => {
  const { user, store } = await renderScreen(SignOutScreen, { isOffline: true });

  await pressButtons(user, 'Sign out');

  await waitFor(() => expect(store.getState().token).toBeNull());
});
