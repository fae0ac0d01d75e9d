import { screen, waitFor } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes';
import {
  createCurrentUser,
  createNetworkError,
  createPlace,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import {
  createLeaderboard,
  createRankedClub,
  createRankedPlayer,
} from '../../../dev/testing/playerFactories';
import { Routes } from '../../navigation/routes';
import { LeaderboardsScreen } from './LeaderboardsScreen';

const CLUBS_ROUTE = 'GET /leaderboards/clubs';
const topRankedClub = createRankedClub(1, 'Hadapsar Hawks', { trustScore: 93 });

async function renderLeaderboards(response, options) {
  const requests = mockRoute(CLUBS_ROUTE, response);
  return { requests, ...(await renderScreen(LeaderboardsScreen, options)) };
}

it('opens a ranked club', async () => {
  const { user } = await renderLeaderboards(createLeaderboard([topRankedClub]));

  await pressButtons(user, 'Rank 1, Hadapsar Hawks, 93 trust, 9 wins');

  expect(getCurrentRoute()).toEqual({
    name: Routes.CLUB_DETAIL,
    params: { clubId: topRankedClub.club.id },
  });
});

it('shows the same medal for a shared rank', async () => {
  await renderLeaderboards(
    createLeaderboard([
      topRankedClub,
      createRankedClub(1, 'Deccan CC'),
      createRankedClub(3, 'Baner XI'),
    ]),
  );

  expect(await screen.findAllByText('Joint 1st')).toHaveLength(2);
  expect(screen.getByText('3rd')).toBeOnTheScreen();
});

it('shows New in place of a new club’s score', async () => {
  await renderLeaderboards(createLeaderboard([createRankedClub(4, 'Baner XI', { isNew: true })]));

  expect(await screen.findByText('New')).toBeOnTheScreen();
});

it('groups the digits of a large rank', async () => {
  await renderLeaderboards(createLeaderboard([createRankedClub(141207, 'Baner XI')]));

  expect(await screen.findByText('1,41,207')).toBeOnTheScreen();
});

it('ranks players by their matches', async () => {
  mockRoute('GET /leaderboards/players', createLeaderboard([createRankedPlayer(1, 'K. Ravi')]));
  const { user } = await renderLeaderboards(createLeaderboard([topRankedClub]));
  await screen.findByText('Hadapsar Hawks');

  await user.press(screen.getByRole('tab', { name: 'Players' }));

  expect(await findButton('Rank 1, K. Ravi, 12 matches, Club won 50%')).toBeOnTheScreen();
});

it.each([
  ['Within 25 km', 'Pune', { scope: 'city', period: 'all_time' }],
  ['Within 25 km', 'All India', { scope: 'india', period: 'all_time' }],
  ['All time', 'Last 30 days', expect.objectContaining({ period: 'last_30_days' })],
])('changes %s to %s', async (chipName, optionName, expectedQuery) => {
  const { user, requests } = await renderLeaderboards(createLeaderboard([topRankedClub]));
  await pressButtons(user, chipName);

  await user.press(await screen.findByRole('radio', { name: optionName }));

  await waitFor(() => expect(requests.at(-1).query).toEqual(expectedQuery));
});

it('keeps the own row pinned after the next page loads', async () => {
  const ownRow = createRankedClub(57, 'Riverside XI');
  const pages = {
    first: createLeaderboard([topRankedClub, createRankedClub(4, 'Baner XI')], {
      ownRow,
      nextCursor: 'second',
    }),
    second: createLeaderboard([createRankedClub(5, 'Wakad Wolves')]),
  };

  await renderLeaderboards(({ query: { cursor = 'first' } }) => pages[cursor]);

  expect(await screen.findByText('Wakad Wolves')).toBeOnTheScreen();
  expect(await findButton(/Rank 57, Riverside XI/)).toHaveTextContent(/Your club/);
});

it('says when the user is not ranked', async () => {
  await renderLeaderboards(createLeaderboard([topRankedClub], { ownRow: null }));

  expect(await screen.findByText('Not ranked yet')).toBeOnTheScreen();
});

it('leads an unranked user without a club to the clubs nearby', async () => {
  const { user } = await renderLeaderboards(createLeaderboard([topRankedClub]));

  await pressButtons(user, /Not ranked yet/);

  expect(getCurrentRoute()).toEqual({ name: Routes.DISCOVER, params: { segment: 'clubs' } });
});

it('explains the ranking', async () => {
  const { user } = await renderLeaderboards(createLeaderboard([]));

  await pressButtons(user, 'How ranking works');

  expect(await screen.findByText('Clubs: trust score, then wins')).toBeOnTheScreen();
});

it('centres on the home locality when location is denied', async () => {
  const services = createFakeServices();
  services.location.setPermissionStatus('denied');
  const homePlace = createPlace({ name: 'Baner', lat: 18.559, lng: 73.7868 });

  const { requests } = await renderLeaderboards(createLeaderboard([topRankedClub]), {
    services,
    currentUser: createCurrentUser({ homePlace }),
  });

  expect(await screen.findByText(/Baner, your home locality/)).toBeOnTheScreen();
  await waitFor(() =>
    expect(requests.at(-1).query).toMatchObject({ lat: '18.559', lng: '73.7868' }),
  );
});

it('widens an empty leaderboard to all India', async () => {
  const pages = { nearby: createLeaderboard([]), india: createLeaderboard([topRankedClub]) };
  const { user } = await renderLeaderboards(({ query }) => pages[query.scope]);

  await pressButtons(user, 'Show all India');

  expect(await screen.findByText('Hadapsar Hawks')).toBeOnTheScreen();
});

it('pins no row of the user below an empty leaderboard', async () => {
  await renderLeaderboards(createLeaderboard([], { ownRow: null }));

  expect(await screen.findByText('No clubs ranked yet')).toBeOnTheScreen();
  expect(screen.queryByText('Not ranked yet')).not.toBeOnTheScreen();
});

it('does not call a leaderboard of one club empty', async () => {
  await renderLeaderboards(createLeaderboard([topRankedClub]));

  expect(await screen.findByText('That’s everyone so far')).toBeOnTheScreen();
  expect(screen.queryByText('No clubs ranked yet')).not.toBeOnTheScreen();
});

it('describes the nearby scope without the name of a locality', async () => {
  const api = { 'GET /places/nearest': createNetworkError() };
  const { user } = await renderLeaderboards(createLeaderboard([]), { api });

  await pressButtons(user, 'Within 25 km');

  expect(await screen.findByText('Around where you are now')).toBeOnTheScreen();
});

it('does not present a failed load as unranked', async () => {
  await renderLeaderboards(createNetworkError());

  expect(await findButton('Retry')).toBeOnTheScreen();
  expect(screen.queryByText(/ranked yet/)).not.toBeOnTheScreen();
});
