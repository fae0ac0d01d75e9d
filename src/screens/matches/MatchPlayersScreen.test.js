import { screen } from '@testing-library/react-native';

import { createPlayerSummary, getCurrentRoute, pressButtons } from '../../../dev/testing';
import { createCompletedMatch, OWN_CLUB } from '../../../dev/testing/matchFactories';
import { renderMatchScreen } from '../../../dev/testing/renderMatchScreen';
import { Routes } from '../../navigation/routes';
import { MatchPlayersScreen } from './MatchPlayersScreen';

const player = createPlayerSummary({ displayName: 'Faizan Shaikh' });
const deletedPlayer = createPlayerSummary({ visibility: 'deleted', displayName: null, role: null });
const match = createCompletedMatch({
  attendees: [
    { player, clubId: OWN_CLUB.id },
    { player: deletedPlayer, clubId: OWN_CLUB.id },
  ],
});

it('groups the players by club', async () => {
  await renderMatchScreen(MatchPlayersScreen, match);

  expect(await screen.findByText('2 players')).toBeOnTheScreen();
  expect(screen.getByText('No players marked')).toBeOnTheScreen();
});

it('opens a player’s profile', async () => {
  const { user } = await renderMatchScreen(MatchPlayersScreen, match);

  await pressButtons(user, /Faizan Shaikh/);

  expect(getCurrentRoute()).toEqual({
    name: Routes.PLAYER_PROFILE,
    params: { playerId: player.id },
  });
});

it('lists a deleted player without a link', async () => {
  await renderMatchScreen(MatchPlayersScreen, match);

  expect(await screen.findByText('Deleted player')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Deleted player/ })).not.toBeOnTheScreen();
});
