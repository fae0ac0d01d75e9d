import { screen } from '@testing-library/react-native';

import {
  createClubSummary,
  createCurrentUser,
  createErrorResponse,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createPlayer, createPlayerMatch } from '../../../dev/testing/playerFactories';
import { Routes } from '../../navigation/routes';
import { PlayerDetailScreen } from './PlayerDetailScreen';

const PLAYER_ROUTE = 'GET /players/:playerId';
const INVITE_ROUTE = 'PUT /clubs/:clubId/invites/:playerId';
const STATS = {
  matchCount: 12,
  wins: 8,
  winRate: 8 / 12,
  attendanceRate: 0.92,
  recentForm: ['win'],
};

async function renderPlayer(overrides, options) {
  const player = createPlayer(overrides);
  const { user } = await renderScreen(PlayerDetailScreen, {
    params: { playerId: player.id },
    api: { [PLAYER_ROUTE]: player },
    ...options,
  });
  await screen.findByRole('heading', { name: player.displayName });
  return { user, player };
}

function createInviteOption(name, isInvited = false) {
  return { club: createClubSummary({ name }), isInvited };
}

it('shows the stats and the city rank', async () => {
  await renderPlayer({ stats: STATS, cityRank: { rank: 41, cityName: 'Pune' } });

  expect(screen.getByText('#41 in Pune')).toBeOnTheScreen();
  expect(screen.getByText('67%')).toBeOnTheScreen();
  expect(screen.getByText('92%')).toBeOnTheScreen();
});

it('shows the styles, achievements, clubs and matches', async () => {
  await renderPlayer({
    bowlingStyle: 'left_arm_orthodox',
    achievements: ['Best bowler, <b>Ganesh Cup</b>'],
    clubs: [{ club: createClubSummary(), role: 'player', joinedAt: '2026-03-08T06:00:00Z' }],
    recentMatches: [createPlayerMatch('Warje Warriors')],
  });

  expect(screen.getByText('Left-arm orthodox')).toBeOnTheScreen();
  expect(screen.getByText('Best bowler, <b>Ganesh Cup</b>')).toBeOnTheScreen();
  expect(screen.getByText('Player since March 2026')).toBeOnTheScreen();
  expect(screen.getByText('Beat Warje Warriors')).toBeOnTheScreen();
});

it('names the club of a match only when it is not the player’s one club', async () => {
  const currentClubMatch = createPlayerMatch();
  const club = currentClubMatch.match.homeClub;

  await renderPlayer({
    clubs: [{ club, role: 'player', joinedAt: '2026-03-08T06:00:00Z' }],
    recentMatches: [currentClubMatch, createPlayerMatch('Warje Warriors')],
  });

  expect(await findButton(/for Riverside XI/)).toHaveTextContent(/Warje Warriors/);
});

it('expands a long list of achievements', async () => {
  const { user } = await renderPlayer({ achievements: ['Fifty', 'Century', 'Hat-trick', 'Cup'] });

  await pressButtons(user, 'See all 4');

  expect(screen.getByText('Cup')).toBeOnTheScreen();
});

it('shows no rates before the first match', async () => {
  await renderPlayer();

  expect(screen.getByText('No matches played yet')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).not.toBeOnTheScreen();
});

it('opens the whole match history', async () => {
  const { user, player } = await renderPlayer({
    stats: STATS,
    recentMatches: [createPlayerMatch()],
  });

  await pressButtons(user, 'See all matches');

  expect(getCurrentRoute()).toEqual({
    name: Routes.PLAYER_MATCHES,
    params: { playerId: player.id },
  });
});

it('opens Edit profile from the user’s own profile', async () => {
  const { user } = await renderPlayer({ allowedActions: ['edit'] });

  await pressButtons(user, 'Edit');

  expect(getCurrentRoute().name).toBe(Routes.EDIT_PROFILE);
});

it('says why the user’s own profile is hidden', async () => {
  const currentUser = createCurrentUser({ hiddenReason: 'fake' });

  await renderPlayer({ allowedActions: ['edit'] }, { currentUser });

  expect(screen.getByText(/It was reported as fake/)).toBeOnTheScreen();
});

it('leads a user without a club to the clubs nearby', async () => {
  const { user } = await renderPlayer({ allowedActions: ['edit'], clubs: [] });

  await pressButtons(user, /Find a club/);

  expect(getCurrentRoute().params).toEqual({
    screen: Routes.DISCOVER,
    params: { segment: 'clubs' },
  });
});

it('opens the report form', async () => {
  const { user, player } = await renderPlayer();
  await pressButtons(user, 'More options');

  await pressButtons(user, 'Report');

  expect(getCurrentRoute()).toEqual({
    name: Routes.REPORT,
    params: { targetType: 'user', targetId: player.id, targetName: player.displayName },
  });
});

it('invites the player to the captain’s only club', async () => {
  const option = createInviteOption('Riverside XI');
  const requests = mockRoute(INVITE_ROUTE, { status: 'invited' });
  const { user, player } = await renderPlayer({ inviteOptions: [option] });

  await pressButtons(user, 'Invite to club');

  await screen.findByText('Imran Shaikh is invited to Riverside XI');
  expect(requests[0].params).toEqual({ clubId: option.club.id, playerId: player.id });
});

it('invites the player to the chosen one of several clubs', async () => {
  const inviteOptions = [createInviteOption('Deccan CC'), createInviteOption('Riverside XI')];
  const requests = mockRoute(INVITE_ROUTE, { status: 'invited' });
  const { user } = await renderPlayer({ inviteOptions });
  await pressButtons(user, 'Invite to club');

  await pressButtons(user, 'Invite to Riverside XI');

  await screen.findByText('Imran Shaikh is invited to Riverside XI');
  expect(requests[0].params.clubId).toBe(inviteOptions[1].club.id);
});

it('says when an invite met the player’s join request', async () => {
  mockRoute(INVITE_ROUTE, { status: 'active' });
  const { user } = await renderPlayer({ inviteOptions: [createInviteOption('Riverside XI')] });

  await pressButtons(user, 'Invite to club');

  expect(await screen.findByText(/is now in your squad/)).toBeOnTheScreen();
});

it('offers no second invite', async () => {
  await renderPlayer({ inviteOptions: [createInviteOption('Riverside XI', true)] });

  expect(await findButton('Invited')).toBeDisabled();
});

it('explains that a blocked or deleted player is unavailable', async () => {
  await renderScreen(PlayerDetailScreen, {
    params: { playerId: 'missing' },
    api: { [PLAYER_ROUTE]: createErrorResponse(404, 'not_found') },
  });

  expect(await screen.findByText('This profile isn’t available')).toBeOnTheScreen();
});
