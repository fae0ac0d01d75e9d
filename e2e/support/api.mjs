// Set-up through the API. An account is a session, `{ token, user }`; a captain's also has `club`.
import { fetchJson, signIn } from '../../dev/preview/devApi.mjs';
import { API_ORIGIN } from './origins.mjs';

// Wednesday, 10:00 am IST.
const TEST_START_TIME = '2027-01-06T04:30:00Z';
const CHALLENGE_LEAD_TIME_MS = 3 * 24 * 60 * 60 * 1000;

let nextPhoneNumber = 9_000_050_000;

export function sendRequest(route, options) {
  const [method, path] = route.split(' ');
  return fetchJson(`${API_ORIGIN}${path}`, { method, ...options });
}

export function resetServer() {
  return sendRequest('POST /dev/reset', { body: { now: TEST_START_TIME } });
}

export async function advanceServerClock(durationMs) {
  const body = { seconds: durationMs / 1000 };
  const { now } = await sendRequest('POST /dev/clock/advance', { body });
  return Date.parse(now);
}

export function getServerTime() {
  return advanceServerClock(0);
}

export function generatePhone() {
  return `+91${nextPhoneNumber++}`;
}

export async function createPlayer({ displayName, locality = 'Kothrud' }) {
  const { token } = await signIn(API_ORIGIN, generatePhone());
  const { items } = await sendRequest(`GET /places?q=${locality}`, { token });
  const [{ lat, lng }] = items;
  const body = { displayName, role: 'batter', battingStyle: 'right', homeLat: lat, homeLng: lng };
  return { token, user: await sendRequest('PUT /me/profile', { token, body }) };
}

/** The club is at the captain's home locality, unless `clubPosition` is given. */
export async function createCaptain({ clubName, clubPosition, ...profile }) {
  const { token, user } = await createPlayer(profile);
  const { lat, lng } = clubPosition ?? user.homePlace;
  const club = await sendRequest('POST /clubs', { token, body: { name: clubName, lat, lng } });
  return { token, user: await sendRequest('GET /me', { token }), club };
}

export async function createModerator() {
  const { token, user } = await createPlayer({ displayName: 'Meera Joshi' });
  await sendRequest('POST /dev/moderators', { body: { phone: user.phone } });
  return { token, user: await sendRequest('GET /me', { token }) };
}

export async function addMember({ token, club }, player) {
  await sendRequest(`PUT /clubs/${club.id}/invites/${player.user.id}`, { token });
  await sendRequest(`PUT /clubs/${club.id}/join-request`, { token: player.token });
}

export async function postChallenge({ token, club }, overrides) {
  const body = {
    fromClubId: club.id,
    startAt: new Date((await getServerTime()) + CHALLENGE_LEAD_TIME_MS),
    overs: 20,
    venueName: 'Pandit Farms Ground',
    venueLat: club.lat,
    venueLng: club.lng,
    entryFeeInr: 500,
    ...overrides,
  };
  return sendRequest('POST /challenges', { token, body });
}

export async function scheduleMatch(homeCaptain, { token, club }, terms) {
  const challenge = await postChallenge(homeCaptain, terms);
  const body = { clubId: club.id };
  return sendRequest(`POST /challenges/${challenge.id}/accept`, { token, body });
}

/** Advances the server's clock, so call it before `openApp`, which copies that clock. */
export async function createMatchAwaitingResult(homeCaptain, awayCaptain) {
  const match = await scheduleMatch(homeCaptain, awayCaptain);
  await advanceServerClock(Date.parse(match.resultDueAt) - (await getServerTime()));
  return match;
}

/** Submits a win for the home club and five stars for the opponent. */
export function submitHomeWin({ token, user, club }, match) {
  const body = {
    winnerClubId: match.homeClubId,
    homeRuns: 148,
    homeWickets: 6,
    awayRuns: 131,
    awayWickets: 9,
    opponentSportsmanship: 5,
    attendedUserIds: [user.id],
  };
  return sendRequest(`PUT /matches/${match.id}/submissions/${club.id}`, { token, body });
}

export async function createCompletedMatch(homeCaptain, awayCaptain) {
  const match = await createMatchAwaitingResult(homeCaptain, awayCaptain);
  await submitHomeWin(homeCaptain, match);
  await submitHomeWin(awayCaptain, match);
}
