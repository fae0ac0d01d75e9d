import { screen } from '@testing-library/react-native';

import { createPage, getCurrentRoute, renderScreen } from '../../../dev/testing';
import { createPlayerMatch } from '../../../dev/testing/playerFactories';
import { Routes } from '../../navigation/routes';
import { PlayerMatchesScreen } from './PlayerMatchesScreen';

function renderPlayerMatches(items) {
  return renderScreen(PlayerMatchesScreen, {
    params: { playerId: 'player-1' },
    api: { 'GET /players/player-1/matches': createPage(items) },
  });
}

it('opens a listed match', async () => {
  const playerMatch = createPlayerMatch('Warje Warriors');
  const { user } = await renderPlayerMatches([createPlayerMatch(), playerMatch]);

  await user.press(await screen.findByText('Beat Warje Warriors'));

  expect(getCurrentRoute()).toEqual({
    name: Routes.MATCH_DETAIL,
    params: { matchId: playerMatch.match.id },
  });
});

it('shows one heading for the matches of a month', async () => {
  await renderPlayerMatches([createPlayerMatch(), createPlayerMatch()]);

  expect(await screen.findByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});

it('explains an empty history', async () => {
  await renderPlayerMatches([]);

  expect(await screen.findByText('No matches played yet')).toBeOnTheScreen();
});
