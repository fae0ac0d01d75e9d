import { screen } from '@testing-library/react-native';

import {
  createClubSummary,
  createCurrentUser,
  createNetworkError,
  createPlayerSummary,
  findButton,
  mockRoute,
  renderScreen,
} from '../../../dev/testing';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const findField = () => screen.findByLabelText('Type DELETE to confirm');
const findSubmitButton = () => findButton('Delete my account');

function renderDeletion({ ownershipChanges = [], ...options } = {}) {
  return renderScreen(DeleteAccountScreen, {
    api: { 'GET /me/deletion-preview': { ownershipChanges } },
    ...options,
  });
}

it('says which clubs change owner and which are archived', async () => {
  await renderDeletion({
    ownershipChanges: [
      { club: createClubSummary(), successor: createPlayerSummary() },
      { club: createClubSummary({ name: 'Sunday Sloggers' }), successor: null },
    ],
  });

  expect(await screen.findByText('Imran Shaikh becomes the owner.')).toBeOnTheScreen();
  expect(screen.getByText(/it will be archived/)).toBeOnTheScreen();
});

it('sends no request without the confirmation word', async () => {
  const requests = mockRoute('DELETE /me', { id: 'deleted' });
  const { user } = await renderDeletion();
  await user.type(await findField(), 'yes');

  await user.press(await findSubmitButton());

  expect(await screen.findByText('Type DELETE to delete your account.')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it('lets a suspended user delete the account, and says that the suspension stays', async () => {
  await renderDeletion({ currentUser: createCurrentUser({ suspension: { reason: 'spam' } }) });

  expect(await findSubmitButton()).toBeEnabled();
  expect(screen.getByText('Your suspension stays too')).toBeOnTheScreen();
});

it('offers a retry after a failed deletion', async () => {
  mockRoute('DELETE /me', createNetworkError());
  const { user } = await renderDeletion();
  await user.type(await findField(), 'DELETE');

  await user.press(await findSubmitButton());

  expect(await findButton('Retry')).toBeOnTheScreen();
});
