import { screen, waitFor } from '@testing-library/react-native';

import {
  createClubSummary,
  createCurrentUser,
  createNetworkError,
  createPlayerSummary,
  delayForever,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { Routes } from '../../navigation/routes';
import { DeleteAccountScreen } from './DeleteAccountScreen';

const suspendedUser = createCurrentUser({ suspension: { reason: 'spam', until: null } });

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

it('opens the members of a club that would be archived', async () => {
  const club = createClubSummary();
  const { user } = await renderDeletion({ ownershipChanges: [{ club, successor: null }] });

  await pressButtons(user, /Riverside XI/);

  expect(getCurrentRoute()).toEqual({ name: Routes.CLUB_MEMBERS, params: { clubId: club.id } });
});

it('accepts the confirmation word from a Hindi keyboard', async () => {
  const requests = mockRoute('DELETE /me', delayForever);
  const { user } = await renderDeletion();
  await user.paste(await findField(), 'डिलीट');

  await user.press(await findSubmitButton());

  await waitFor(() => expect(requests).toHaveLength(1));
});

it('sends no request without the confirmation word', async () => {
  const requests = mockRoute('DELETE /me', { id: 'deleted' });
  const { user } = await renderDeletion();
  await user.type(await findField(), 'yes');

  await user.press(await findSubmitButton());

  expect(await screen.findByText('Type DELETE to delete your account.')).toBeOnTheScreen();
  expect(requests).toHaveLength(0);
});

it('lets a suspended user delete the account', async () => {
  await renderDeletion({ currentUser: suspendedUser });

  expect(await findSubmitButton()).toBeEnabled();
});

it('says that a suspension continues after the deletion', async () => {
  await renderDeletion({ currentUser: suspendedUser });

  expect(await screen.findByText('Your suspension stays too')).toBeOnTheScreen();
});

it('offers a retry after a failed deletion', async () => {
  mockRoute('DELETE /me', createNetworkError());
  const { user } = await renderDeletion();
  await user.type(await findField(), 'DELETE');

  await user.press(await findSubmitButton());

  expect(await findButton('Retry')).toBeOnTheScreen();
});
