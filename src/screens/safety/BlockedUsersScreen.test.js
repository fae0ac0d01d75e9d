import { screen } from '@testing-library/react-native';

import {
  createCurrentUser,
  createPage,
  findButton,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { BlockedUsersScreen } from './BlockedUsersScreen';

const blockedUser = {
  id: '5d41402a-bc4b-4a76-b971-9d911017c592',
  displayName: 'Vicky R',
  createdAt: '2025-01-03T04:30:00Z',
};
const api = { 'GET /blocks': createPage([blockedUser]) };

it('shows the date of each block', async () => {
  await renderScreen(BlockedUsersScreen, { api });

  expect(await screen.findByText('Blocked on 3 Jan 2025')).toBeOnTheScreen();
});

it('removes a player from the list after a confirmed unblock', async () => {
  const requests = mockRoute('DELETE /blocks/:userId', null);
  const { user } = await renderScreen(BlockedUsersScreen, { api });
  await pressButtons(user, 'Unblock Vicky R');
  mockRoute('GET /blocks', createPage([]));

  await user.press(await screen.findByLabelText('Unblock'));

  expect(await screen.findByText('You haven’t blocked anyone')).toBeOnTheScreen();
  expect(requests[0].params.userId).toBe(blockedUser.id);
});

it('lets a suspended user unblock', async () => {
  const currentUser = createCurrentUser({ suspension: { reason: 'spam' } });

  await renderScreen(BlockedUsersScreen, { api, currentUser });

  expect(await findButton('Unblock Vicky R')).toBeEnabled();
});
