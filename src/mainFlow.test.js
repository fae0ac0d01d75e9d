import { screen } from '@testing-library/react-native';

import { findButton, getCurrentRoute, mockRoute, pressButtons } from '../dev/testing';
import {
  createActingClub,
  createCaptainUser,
  createChallenge,
} from '../dev/testing/challengeFactories';
import { createHomeResponse, createUpcomingMatch } from '../dev/testing/discoverFactories';
import { createMatch, OPPONENT, OWN_CLUB } from '../dev/testing/matchFactories';
import { pickVenue } from '../dev/testing/placePicker';
import { receiveEvent } from '../dev/testing/realtimeEvents';
import { renderApp } from '../dev/testing/renderApp';
import { Routes } from './navigation/routes';

const FLOW_TIMEOUT_MS = 120_000;

const challenge = createChallenge({
  fromClub: OWN_CLUB,
  actingClubs: [createActingClub({ club: OWN_CLUB, allowedActions: ['cancel'] })],
});
const counter = createChallenge({
  fromClub: OPPONENT,
  toClub: OWN_CLUB,
  overs: 15,
  parent: challenge,
  parentChallengeId: challenge.id,
  actingClubs: [createActingClub({ club: OWN_CLUB })],
});
const match = createMatch({ overs: 15 });

async function signIn(user) {
  mockRoute('POST /auth/request-code', { phone: '+919000000001', resendAfterSeconds: 30 });
  mockRoute('POST /auth/verify', { token: 'session-token', user: createCaptainUser(OWN_CLUB) });
  mockRoute('GET /home', createHomeResponse());

  await user.paste(screen.getByLabelText('Mobile number'), '9000000001');
  await pressButtons(user, 'Send code');
  await user.paste(await screen.findByLabelText('6-digit code'), '482916');
}

async function postChallenge(user) {
  const requests = mockRoute('POST /challenges', challenge);
  mockRoute(`GET /clubs/${OWN_CLUB.id}/challenge-defaults`, { lastTerms: null, recentVenues: [] });
  mockRoute(`GET /challenges/${challenge.id}`, challenge);

  await pressButtons(user, 'Post challenge');
  await pickVenue(user, 'Venue', 'MIT College Ground');
  await pressButtons(user, 'Post challenge');
  await screen.findByText('Clubs nearby can see this');
  await pressButtons(user, 'Back');
  return requests;
}

async function receiveCounter(services) {
  mockRoute('GET /home', createHomeResponse({ receivedChallenges: [counter] }));
  mockRoute(`GET /challenges/${counter.id}`, counter);

  await receiveEvent(services, { type: 'challenge_changed', refId: counter.id });
}

async function acceptCounter(user) {
  await pressButtons(user, /Kothrud Kings sent a counter/);
  const requests = mockRoute(`POST /challenges/${counter.id}/accept`, match);
  mockRoute(`GET /matches/${match.id}`, match);
  mockRoute('GET /home', createHomeResponse({ upcomingMatches: [createUpcomingMatch({ match })] }));

  await pressButtons(user, 'Accept', 'Accept challenge');
  await screen.findByText('Match on!');
  await pressButtons(user, 'Back');
  return requests;
}

it(
  'takes a captain from sign-in to an accepted challenge',
  async () => {
    const { user, services } = await renderApp({ currentUser: null });

    await signIn(user);
    const postRequests = await postChallenge(user);
    await receiveCounter(services);
    const acceptRequests = await acceptCounter(user);

    expect(await findButton(/Next match.*15 overs/)).toBeOnTheScreen();
    expect(getCurrentRoute().name).toBe(Routes.HOME);
    expect(postRequests).toMatchObject([
      { body: { fromClubId: OWN_CLUB.id, overs: 20, venueName: 'MIT College Ground' } },
    ]);
    expect(acceptRequests).toMatchObject([
      { body: { clubId: OWN_CLUB.id }, headers: { authorization: 'Bearer session-token' } },
    ]);
  },
  FLOW_TIMEOUT_MS,
);
