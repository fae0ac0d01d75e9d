import { screen } from '@testing-library/react-native';

import { createMatchSummary, createPage } from '../../../dev/testing';
import { createClub } from '../../../dev/testing/clubFactories';
import { renderClubScreen } from '../../../dev/testing/renderClubScreen';
import { ClubMatchesScreen } from './ClubMatchesScreen';

const club = createClub({ name: 'Riverside XI' });

function renderMatches(matches) {
  return renderClubScreen(ClubMatchesScreen, club, {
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

it('names the club above its matches', async () => {
  await renderMatches([]);

  expect(await screen.findByText('Riverside XI')).toBeOnTheScreen();
});

it('explains an empty list', async () => {
  await renderMatches([]);

  expect(await screen.findByText('No matches played yet')).toBeOnTheScreen();
});
