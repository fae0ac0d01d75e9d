import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createChallengeSummary,
  createClubSummary,
  createCurrentUser,
  createErrorResponse,
  createMatchSummary,
  createNetworkError,
  findButton,
  getButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import { createHomeResponse, createUpcomingMatch } from '../../../dev/testing/discoverFactories';
import { Routes } from '../../navigation/routes';
import { updatePreferences } from '../../store/preferencesSlice';
import { HomeScreen } from './HomeScreen';

const EMPTY_MESSAGE = 'No matches yet – find a club or post a challenge.';

const club = createClubSummary({ name: 'Deccan CC' });
const captain = createCurrentUser({ clubs: [{ club, role: 'owner' }] });
const member = createCurrentUser({ clubs: [{ club, role: 'player' }] });

function renderHome(home, options) {
  return renderScreen(HomeScreen, { api: { 'GET /home': createHomeResponse(home) }, ...options });
}

describe('without matches', () => {
  it('shows the empty message even when there are challenges nearby', async () => {
    await renderHome({ nearbyChallenges: [createChallengeSummary()] });

    expect(await screen.findByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Baner Blasters')).toBeOnTheScreen();
  });

  it('counts the recruiting clubs in the saved radius', async () => {
    await renderHome({ recruitingClubCount: 6 });

    expect(
      await screen.findByText('6 clubs within 25 km are looking for players.'),
    ).toBeOnTheScreen();
  });

  it('leads a player to the clubs nearby', async () => {
    const { user } = await renderHome();

    await pressButtons(user, 'Find a club');

    expect(getCurrentRoute()).toEqual({ name: Routes.DISCOVER, params: { segment: 'clubs' } });
  });

  it('leads a captain to Post challenge', async () => {
    const { user } = await renderHome({}, { currentUser: captain });

    await pressButtons(user, 'Post challenge');

    expect(getCurrentRoute().name).toBe(Routes.POST_CHALLENGE);
  });

  it('leads a member to the challenges nearby', async () => {
    const { user } = await renderHome({}, { currentUser: member });

    await pressButtons(user, 'Find a challenge');

    expect(getCurrentRoute()).toEqual({ name: Routes.DISCOVER, params: { segment: 'challenges' } });
  });

  it('offers Retry in place of the empty message after a failed load', async () => {
    await renderScreen(HomeScreen, {
      api: { 'GET /home': createErrorResponse(500, 'internal_error') },
    });

    expect(await findButton('Retry')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).not.toBeOnTheScreen();
  });
});

describe('with only past matches', () => {
  const match = createMatchSummary({ homeClub: club, status: 'awaiting_result' });
  const recentMatches = [{ match, clubId: club.id }];

  it('lists them instead of the empty message', async () => {
    await renderHome({ recentMatches }, { currentUser: member });

    expect(await screen.findByText('vs Kothrud Kings')).toBeOnTheScreen();
    expect(screen.queryByText(EMPTY_MESSAGE)).not.toBeOnTheScreen();
  });

  it('leads to all past matches', async () => {
    const { user } = await renderHome({ recentMatches }, { currentUser: member });

    await pressButtons(user, 'See all');

    expect(getCurrentRoute()).toEqual({ name: Routes.USER_MATCHES, params: { period: 'past' } });
  });

  it('leads a captain to Post challenge', async () => {
    const { user } = await renderHome({ recentMatches }, { currentUser: captain });

    await pressButtons(user, 'Post challenge');

    expect(getCurrentRoute().name).toBe(Routes.POST_CHALLENGE);
  });
});

describe('with upcoming matches', () => {
  it.each([
    ['I’m in', true, 'You’re playing'],
    ['Can’t play', false, 'You’re not playing'],
  ])('answers "%s" for the next match in one tap', async (name, available, expectedStatus) => {
    const nextMatch = createUpcomingMatch();
    const requests = mockRoute('PUT /matches/:matchId/clubs/:clubId/availability', {});
    const { user } = await renderHome({ upcomingMatches: [nextMatch] });
    const button = await findButton(name);
    mockRoute('GET /home', () =>
      createHomeResponse({ upcomingMatches: [{ ...nextMatch, ...requests[0]?.body }] }),
    );

    await user.press(button);

    expect(await screen.findByText(expectedStatus)).toBeOnTheScreen();
    expect(requests).toMatchObject([
      { params: { matchId: nextMatch.match.id, clubId: nextMatch.clubId }, body: { available } },
    ]);
  });

  it('offers both answers again after Change', async () => {
    const { user } = await renderHome({
      upcomingMatches: [createUpcomingMatch({ available: true })],
    });

    await pressButtons(user, 'Change');

    expect(getButton('I’m in')).toBeEnabled();
    expect(getButton('Can’t play')).toBeEnabled();
  });

  it('offers no change of a final answer', async () => {
    await renderHome({
      upcomingMatches: [createUpcomingMatch({ available: true, canAnswerAvailability: false })],
    });

    expect(await screen.findByText('You’re playing')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Change' })).not.toBeOnTheScreen();
  });

  it('opens a later match', async () => {
    const match = createMatchSummary({ awayClub: createClubSummary({ name: 'Warje Warriors' }) });
    const { user } = await renderHome({
      upcomingMatches: [createUpcomingMatch(), createUpcomingMatch({ match })],
    });

    await user.press(await screen.findByText('vs Warje Warriors'));

    expect(getCurrentRoute()).toEqual({ name: Routes.MATCH_DETAIL, params: { matchId: match.id } });
  });

  it('keeps the matches and disables Post challenge when offline', async () => {
    const { services } = await renderHome(
      { upcomingMatches: [createUpcomingMatch({ available: true })] },
      { currentUser: captain },
    );
    await screen.findByText('Kothrud Kings');
    mockRoute('GET /home', createNetworkError());

    await act(() => services.connectivity.setOnline(false));

    expect(await screen.findByText('Connect to post')).toBeOnTheScreen();
    expect(getButton('Post challenge')).toBeDisabled();
    expect(screen.getByText('Kothrud Kings')).toBeOnTheScreen();
  });
});

it.each([
  ['Settings', { name: Routes.SETTINGS }],
  ['Deccan CC', { name: Routes.CLUB_DETAIL, params: { clubId: club.id } }],
  ['Matches', { name: Routes.USER_MATCHES }],
  ['Challenges', { name: Routes.USER_CHALLENGES }],
])('has a shortcut to %s', async (name, expectedRoute) => {
  const { user } = await renderHome({}, { currentUser: captain });
  await screen.findByText(EMPTY_MESSAGE);

  await pressButtons(user, name);

  expect(getCurrentRoute()).toEqual(expectedRoute);
});

it('leads a captain to the challenges that await an answer', async () => {
  const { user } = await renderHome({ sentChallengeCount: 2 }, { currentUser: captain });

  await pressButtons(user, /You have 2 open challenges/);

  expect(getCurrentRoute().name).toBe(Routes.USER_CHALLENGES);
});

it('opens a club that the user has asked to join', async () => {
  const { user } = await renderHome({ requestedClubs: [club] });

  await pressButtons(user, /Deccan CC.*Waiting for the captain/);

  expect(getCurrentRoute()).toEqual({ name: Routes.CLUB_DETAIL, params: { clubId: club.id } });
});

it('searches within the radius saved in Discover', async () => {
  const requests = mockRoute('GET /home', createHomeResponse());
  const { store } = await renderScreen(HomeScreen);

  await act(() => store.dispatch(updatePreferences({ discoverRadiusKm: 10 })));

  await waitFor(() => expect(requests.at(-1).query.radiusKm).toBe('10'));
});

it('tells a suspended user why and until when', async () => {
  const suspension = { until: '2027-01-16T09:30:00Z', reason: 'spam' };

  await renderHome({}, { currentUser: createCurrentUser({ suspension }) });

  expect(await screen.findByText('You’re suspended until Sat 16 Jan, 3:00 pm')).toBeOnTheScreen();
  expect(screen.getByText(/suspended you for spam/)).toBeOnTheScreen();
});

it('tells a hidden user why', async () => {
  await renderHome({}, { currentUser: createCurrentUser({ hiddenReason: 'fake' }) });

  expect(await screen.findByText(/reported as fake/)).toBeOnTheScreen();
});
