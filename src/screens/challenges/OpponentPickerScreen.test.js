import { screen } from '@testing-library/react-native';

import {
  createClubSummary,
  createPage,
  findButton,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createCaptainUser } from '../../../dev/testing/challengeFactories';
import { Routes } from '../../navigation/routes';
import { OpponentPickerScreen } from './OpponentPickerScreen';
import { PostChallengeScreen } from './PostChallengeScreen';

const club = createClubSummary({ distanceKm: 1 });
const opponent = createClubSummary({ name: 'Kothrud Kings', distanceKm: 2 });

function searchClubs({ query }) {
  return createPage([club, opponent].filter(({ name }) => name.includes(query.q ?? '')));
}

async function openPicker() {
  const { user } = await renderScreen(PostChallengeScreen, {
    currentUser: createCaptainUser(club),
    api: { 'GET /discover/clubs': searchClubs },
    screens: {
      [Routes.POST_CHALLENGE]: PostChallengeScreen,
      [Routes.OPPONENT_PICKER]: OpponentPickerScreen,
    },
  });
  await user.press(await screen.findByRole('radio', { name: 'One club' }));
  await pressButtons(user, 'Opponent');
  await screen.findByText('Kothrud Kings');
  return user;
}

it('returns the chosen club to the form', async () => {
  const user = await openPicker();

  await user.press(screen.getByText('Kothrud Kings'));

  expect(await findButton('Opponent')).toHaveTextContent(/Kothrud Kings/);
});

it('leaves out the challenging club', async () => {
  await openPicker();

  expect(screen.queryByText(/· 1 km/)).not.toBeOnTheScreen();
  expect(screen.getByText(/· 2 km/)).toBeOnTheScreen();
});

it('says when no club matches the search', async () => {
  const user = await openPicker();

  await user.paste(screen.getByRole('searchbox'), 'Deccan');

  expect(await screen.findByText('No clubs found')).toBeOnTheScreen();
});
