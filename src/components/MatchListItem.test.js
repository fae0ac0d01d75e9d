import { screen } from '@testing-library/react-native';

import { createClubSummary, createMatchSummary, renderScreen } from '../../dev/testing';
import { MatchListItem } from './MatchListItem';

const homeClub = createClubSummary({ name: 'Riverside XI' });
const awayClub = createClubSummary({ name: 'Deccan CC' });
const SCORES = { homeRuns: 164, homeWickets: 6, awayRuns: 151, awayWickets: 9 };

function renderMatch(club, overrides) {
  const match = createMatchSummary({ homeClub, awayClub, ...overrides });
  return renderScreen(() => <MatchListItem match={match} clubId={club.id} />);
}

it.each([
  { title: 'Beat Deccan CC', club: homeClub, winnerClubId: homeClub.id },
  { title: 'Lost to Riverside XI', club: awayClub, winnerClubId: homeClub.id },
  { title: 'Drew with Deccan CC', club: homeClub, winnerClubId: null },
])('titles a completed match "$title"', async ({ title, club, winnerClubId }) => {
  await renderMatch(club, { status: 'completed', result: { ...SCORES, winnerClubId } });

  expect(screen.getByText(title)).toBeOnTheScreen();
});

it('puts the away score first for the away club', async () => {
  await renderMatch(awayClub, { status: 'completed', result: SCORES });

  expect(screen.getByText('151/9 vs 164/6')).toBeOnTheScreen();
});

it('shows the time and venue of a scheduled match', async () => {
  await renderMatch(homeClub, { startAt: '2027-01-17T07:00:00+05:30', venueName: 'NCL Ground' });

  expect(screen.getByText('7:00 am · NCL Ground')).toBeOnTheScreen();
});

it('shows the status of a past match without a result', async () => {
  await renderMatch(homeClub, { status: 'awaiting_result' });

  expect(screen.getByText('Awaiting result')).toBeOnTheScreen();
});

it('names the club that cancelled late', async () => {
  await renderMatch(homeClub, {
    status: 'cancelled',
    endReason: 'late_cancellation',
    cancelledByClubId: awayClub.id,
  });

  expect(screen.getByText('Deccan CC cancelled late')).toBeOnTheScreen();
});

it('names the month of a match scheduled after the current month', async () => {
  await renderMatch(homeClub, { startAt: '2099-02-07T01:30:00Z' });

  expect(screen.getByText('Feb')).toBeOnTheScreen();
});
