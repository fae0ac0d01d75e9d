import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createCurrentUser,
  createErrorResponse,
  createPage,
  findButton,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import {
  createLeaderboard,
  createPlayer,
  createRankedPlayer,
} from '../../../dev/testing/playerFactories';
import { Routes } from '../../navigation/routes';
import { api } from '../../services/api';
import { LeaderboardsScreen } from '../leaderboards/LeaderboardsScreen';
import { PlayerDetailScreen } from './PlayerDetailScreen';

const NEARBY_ARGS = { lat: 18.5, lng: 73.8, radiusKm: 25 };
const rankedPlayer = createRankedPlayer(1, 'Vicky Rao');

async function openProfileFromLeaderboard(currentUser) {
  const { user, ...context } = await renderScreen(LeaderboardsScreen, {
    currentUser,
    screens: { [Routes.PLAYER_PROFILE]: PlayerDetailScreen },
    api: {
      'GET /discover/players': createPage([rankedPlayer.player]),
      'GET /leaderboards/players': createLeaderboard([rankedPlayer]),
      'GET /players/:playerId': createPlayer(rankedPlayer.player),
    },
  });
  await user.press(screen.getByRole('tab', { name: 'Players' }));
  await pressButtons(user, /Vicky Rao/);
  await findButton('More options');
  return { user, ...context };
}

async function openBlockDialog(user) {
  await pressButtons(user, 'More options', 'Block');
  await screen.findByText('Block Vicky Rao?');
}

async function blockPlayer(user) {
  await openBlockDialog(user);
  const requests = mockRoute('PUT /blocks/:userId', null);
  mockRoute('GET /leaderboards/players', createLeaderboard([]));
  mockRoute('GET /players/:playerId', createErrorResponse(404, 'not_found'));
  await pressButtons(user, 'Block');
  await screen.findByText('Vicky Rao is blocked');
  return requests;
}

function fetchNearbyPlayers(store) {
  return act(() =>
    store.dispatch(api.endpoints.listNearbyPlayers.initiate(NEARBY_ARGS, { subscribe: false })),
  );
}

it('says which clubs a block hides before blocking', async () => {
  const { user } = await openProfileFromLeaderboard();

  await openBlockDialog(user);

  expect(screen.getByText(/clubs they own or captain.*Your own clubs/s)).toBeOnTheScreen();
});

it('returns to the open list without the blocked player', async () => {
  const { user } = await openProfileFromLeaderboard();

  await blockPlayer(user);

  expect(await screen.findByText('No players ranked yet')).toBeOnTheScreen();
});

it('removes the blocked player from every cached response', async () => {
  const { user, store } = await openProfileFromLeaderboard();
  const { data: nearbyPage } = await fetchNearbyPlayers(store);

  await blockPlayer(user);

  expect(nearbyPage.items).toEqual([rankedPlayer.player]);
  await waitFor(() => expect(JSON.stringify(store.getState().offlineCache)).not.toContain('Vicky'));
  expect(
    api.endpoints.listNearbyPlayers.select(NEARBY_ARGS)(store.getState()).data,
  ).toBeUndefined();
});

it('lets a suspended user block', async () => {
  const suspendedUser = createCurrentUser({ suspension: { until: null, reason: 'abuse' } });
  const { user } = await openProfileFromLeaderboard(suspendedUser);

  const requests = await blockPlayer(user);

  expect(requests).toMatchObject([{ params: { userId: rankedPlayer.player.id } }]);
});
