import { screen } from '@testing-library/react-native';

import {
  createClubSummary,
  createMatchSummary,
  createPage,
  renderScreen,
} from '../../../dev/testing';
import { ClubMatchesScreen } from './ClubMatchesScreen';

const club = createClubSummary();

function renderMatches(matches) {
  return renderScreen(ClubMatchesScreen, {
    params: { clubId: club.id },
    api: { 'GET /clubs/:clubId/matches': createPage(matches) },
  });
}

it('describes a result from the side of the club', async () => {
  const result = {
    winnerClubId: club.id,
    homeRuns: 164,
    homeWickets: 6,
    awayRuns: 151,
    awayWickets: 9,
  };

  await renderMatches([createMatchSummary({ homeClub: club, status: 'completed', result })]);

  expect(await screen.findByText('Beat Kothrud Kings')).toBeOnTheScreen();
});

it('explains an empty list', async () => {
  await renderMatches([]);

  expect(await screen.findByText('No matches played yet')).toBeOnTheScreen();
});
