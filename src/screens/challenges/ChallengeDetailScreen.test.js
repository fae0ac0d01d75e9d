import { act, screen, waitFor } from '@testing-library/react-native';

import {
  createClubSummary,
  createErrorResponse,
  createNearestPage,
  findButton,
  getCurrentRoute,
  mockRoute,
  pressButtons,
  renderScreen,
} from '../../../dev/testing';
import {
  createActingClub,
  createCaptainUser,
  createChallenge,
} from '../../../dev/testing/challengeFactories';
import { API_URL } from '../../config';
import { Routes } from '../../navigation/routes';
import { ChallengeDetailScreen } from './ChallengeDetailScreen';

const DETAIL_ROUTE = 'GET /challenges/:challengeId';
const ACCEPT_ROUTE = 'POST /challenges/:challengeId/accept';

const club = createClubSummary();
const opponent = createClubSummary({ name: 'Kothrud Kings' });

function createReceivedChallenge(actingClubOverrides, overrides) {
  const actingClubs = [createActingClub({ club, ...actingClubOverrides })];
  return createChallenge({ fromClub: opponent, toClub: club, actingClubs, ...overrides });
}

function createSentChallenge(allowedActions, overrides) {
  const actingClubs = [createActingClub({ club, allowedActions })];
  return createChallenge({ fromClub: club, toClub: opponent, actingClubs, ...overrides });
}

function renderDetail(challenge, options) {
  return renderScreen(ChallengeDetailScreen, {
    params: { challengeId: challenge.id },
    currentUser: createCaptainUser(club),
    api: { [DETAIL_ROUTE]: challenge, 'GET /places/nearest': createNearestPage() },
    ...options,
  });
}

describe('a received challenge', () => {
  it('marks only the term that a counter changed', async () => {
    await renderDetail(createReceivedChallenge({}, { overs: 15, parent: createChallenge() }));

    expect(await screen.findByText('Kothrud Kings countered')).toBeOnTheScreen();
    expect(screen.getByLabelText('Was 20 overs')).toBeOnTheScreen();
    expect(screen.getAllByText('Changed')).toHaveLength(1);
  });

  it('opens the new match after two taps', async () => {
    mockRoute(ACCEPT_ROUTE, { id: 'match-1' });
    const { user } = await renderDetail(createReceivedChallenge());

    await pressButtons(user, 'Accept', 'Accept challenge');

    const params = { matchId: 'match-1', isNewlyAccepted: true };
    await waitFor(() => expect(getCurrentRoute()).toEqual({ name: Routes.MATCH_DETAIL, params }));
  });

  it.each([
    ['overlapping_match', /already has a match at this time/],
    ['free_cancellation_ended', /counts as a no-show/],
  ])('shows the warning %s before accepting', async (warning, expectedText) => {
    const { user } = await renderDetail(createReceivedChallenge({ acceptWarnings: [warning] }));

    await pressButtons(user, 'Accept');

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('shows the new status when another club accepted first', async () => {
    const challenge = createReceivedChallenge({}, { toClub: null });
    const { user } = await renderDetail(challenge);
    await pressButtons(user, 'Accept');
    mockRoute(ACCEPT_ROUTE, createErrorResponse(409, 'challenge_closed'));
    mockRoute(DETAIL_ROUTE, { ...challenge, status: 'accepted', actingClubs: [] });

    await pressButtons(user, 'Accept challenge');

    expect(await screen.findByText('Already taken')).toBeOnTheScreen();
    expect(screen.getByText('Another club accepted it first.')).toBeOnTheScreen();
  });

  it('answers for the club that the captain selects', async () => {
    const otherClub = createClubSummary({ name: 'Warje Warriors' });
    const actingClubs = [createActingClub({ club }), createActingClub({ club: otherClub })];
    const challenge = createChallenge({ actingClubs });
    const { user } = await renderDetail(challenge);
    await pressButtons(user, 'Your club: Riverside XI');
    await user.press(await screen.findByRole('radio', { name: 'Warje Warriors' }));

    await pressButtons(user, 'Counter');

    const params = { challengeId: challenge.id, clubId: otherClub.id };
    expect(getCurrentRoute()).toEqual({ name: Routes.COUNTER_CHALLENGE, params });
  });

  it('declines for the club after confirmation', async () => {
    const requests = mockRoute('POST /challenges/:challengeId/decline', createChallenge());
    const { user } = await renderDetail(createReceivedChallenge());
    await pressButtons(user, 'Decline');

    await pressButtons(user, 'Yes, decline');

    expect(await screen.findByText('Challenge declined')).toBeOnTheScreen();
    expect(requests[0].body).toEqual({ clubId: club.id });
  });

  it('says before declining that the original terms will be reposted', async () => {
    const { user } = await renderDetail(createReceivedChallenge({ repostsOnClose: true }));

    await pressButtons(user, 'Decline');

    expect(await screen.findByText(/will be open to all clubs again/)).toBeOnTheScreen();
  });

  it('says why it cannot be accepted', async () => {
    const refusal = { allowedActions: ['decline'], acceptErrorCode: 'opponent_unavailable' };

    await renderDetail(createReceivedChallenge(refusal));

    expect(await screen.findByText(/can’t be arranged/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Accept' })).not.toBeOnTheScreen();
  });

  it('says why a repost cannot be countered again', async () => {
    await renderDetail(createReceivedChallenge({ allowedActions: ['accept', 'decline'] }));

    expect(await screen.findByText(/has already countered/)).toBeOnTheScreen();
  });

  it('cannot be answered while offline', async () => {
    const { services } = await renderDetail(createReceivedChallenge());
    await findButton('Accept');

    await act(() => services.connectivity.setOnline(false));

    const name = /^(Accept|Counter|Decline)$/;
    expect(screen.getAllByRole('button', { name, disabled: true })).toHaveLength(3);
  });

  it('can be reported', async () => {
    const challenge = createReceivedChallenge();
    const { user } = await renderDetail(challenge);
    await pressButtons(user, 'More options');

    await pressButtons(user, 'Report');

    expect(getCurrentRoute()).toMatchObject({
      name: Routes.REPORT,
      params: { targetType: 'challenge', targetId: challenge.id },
    });
  });
});

describe('a sent challenge', () => {
  it('is cancelled after confirmation', async () => {
    const challenge = createSentChallenge(['cancel']);
    const requests = mockRoute('POST /challenges/:challengeId/cancel', challenge);
    const { user } = await renderDetail(challenge);
    await pressButtons(user, 'Cancel challenge');

    await pressButtons(user, 'Yes, cancel it');

    expect(await screen.findByText('Challenge cancelled')).toBeOnTheScreen();
    expect(requests[0].params.challengeId).toBe(challenge.id);
  });

  it('shares text that holds every term and ends with the link', async () => {
    const challenge = createSentChallenge(['cancel'], { toClub: null });
    const { user, services } = await renderDetail(challenge);

    await pressButtons(user, 'Send link');

    expect(services.share.getShares()[0].message.split(/\n+/)).toEqual([
      'Riverside XI are looking for a match. Who’s up for it?',
      'Sun 17\u00a0Jan, 7:00\u00a0am',
      '20 overs · Tennis ball',
      'Venue: Balewadi Ground',
      'Entry per team: ₹500',
      `${API_URL}/ch/${challenge.id}`,
    ]);
  });

  it.each([
    ['countering', { parent: createChallenge() }, 'Send link', 'have sent Kothrud Kings new terms'],
    [
      'cancelling',
      { status: 'cancelled' },
      'Tell their captain',
      'have withdrawn the offer to play Kothrud Kings',
    ],
  ])('offers to tell the other captain after %s', async (_, overrides, label, expectedText) => {
    const { user, services } = await renderDetail(createSentChallenge([], overrides));

    await pressButtons(user, label);

    expect(services.share.getShares()[0].message).toContain(expectedText);
  });
});

describe('a closed challenge', () => {
  it.each([
    [
      'View match',
      { status: 'accepted', match: { id: 'm1' } },
      Routes.MATCH_DETAIL,
      { matchId: 'm1' },
    ],
    [
      'View latest offer',
      { status: 'countered', successorId: 'c2' },
      Routes.CHALLENGE_DETAIL,
      { challengeId: 'c2' },
    ],
  ])('opens the next screen with "%s"', async (label, overrides, name, params) => {
    const { user } = await renderDetail(createSentChallenge([], overrides));

    await pressButtons(user, label);

    expect(getCurrentRoute()).toMatchObject({ name, params });
  });

  it.each([
    ['expired', 'the same opponent', opponent],
    ['declined', 'all clubs', null],
  ])('posts %s terms again to %s', async (status, _, toClub) => {
    const challenge = createSentChallenge([], { status });
    const { user } = await renderDetail(challenge);

    await pressButtons(user, 'Post again');

    expect(getCurrentRoute()).toMatchObject({
      name: Routes.POST_CHALLENGE,
      params: { toClub, terms: { overs: 20 }, preferredStartAt: challenge.startAt },
    });
  });

  it('links to the club that accepted an open challenge', async () => {
    const match = { id: 'm1', awayClub: opponent };
    const { user } = await renderDetail(
      createSentChallenge([], { status: 'accepted', toClub: null, match }),
    );

    await pressButtons(user, /Kothrud Kings/);

    expect(getCurrentRoute()).toEqual({
      name: Routes.CLUB_DETAIL,
      params: { clubId: opponent.id },
    });
  });
});

it('opens directions to the venue', async () => {
  const challenge = createChallenge({ venueLat: 18.5, venueLng: 73.8 });
  const { user, services } = await renderDetail(challenge);

  await pressButtons(user, 'Directions');

  expect(services.links.getOpenedUrls()).toEqual([expect.stringContaining('=18.5,73.8')]);
});

it('tells a player that only captains answer', async () => {
  await renderDetail(createChallenge());

  expect(await screen.findByText(/^Only captains can answer/)).toBeOnTheScreen();
});

describe('a hidden challenge', () => {
  it('tells its club why', async () => {
    await renderDetail(createSentChallenge(['cancel'], { hiddenReason: 'spam' }));

    expect(await screen.findByText('This challenge was reported as spam.')).toBeOnTheScreen();
  });

  it('cannot be shared', async () => {
    await renderDetail(createSentChallenge(['cancel'], { hiddenReason: 'spam' }));

    await findButton('Cancel challenge');
    expect(screen.queryByRole('button', { name: /Share|Send link/ })).not.toBeOnTheScreen();
  });
});

it('says when the challenge is not available', async () => {
  const api = { [DETAIL_ROUTE]: createErrorResponse(404, 'not_found') };

  await renderDetail(createChallenge(), { api });

  expect(await screen.findByText('This challenge isn’t available')).toBeOnTheScreen();
});
