import { postChallenge, sendRequest } from '../../../e2e/support/api.mjs';
import { getFutureTime, getHomeFeed } from './requests.mjs';

export async function findSeededChallenges({ captain, opponent }) {
  const listChallenges = async ({ token }, state) =>
    (await sendRequest(`GET /me/challenges?state=${state}`, { token })).items;
  const { nearbyChallenges } = await getHomeFeed(captain);
  const open = await listChallenges(captain, 'open');
  const closed = await listChallenges(captain, 'closed');
  const findBySender = (challenges, name) =>
    challenges.find(item => item.fromClub.name === name).id;
  const findByStatus = status => closed.find(item => item.status === status).id;

  return {
    nearby: findBySender(nearbyChallenges, 'Warje Warriors'),
    posted: findBySender(open, 'Riverside XI'),
    counterReceived: findBySender(open, 'Baner Blasters'),
    received: findBySender(await listChallenges(opponent, 'open'), 'Yerwada Yorkers'),
    accepted: findByStatus('accepted'),
    countered: findByStatus('countered'),
    declined: findByStatus('declined'),
  };
}

/** `expired` reaches that status when `createMatches` advances the clock. */
export async function createChallenges({ homeCaptain, awayCaptain }) {
  const toClubId = awayCaptain.club.id;
  const sent = await postChallenge(homeCaptain, { toClubId });
  const expired = await postChallenge(homeCaptain, { startAt: await getFutureTime(3) });
  const cancelled = await postChallenge(homeCaptain);
  await sendRequest(`POST /challenges/${cancelled.id}/cancel`, { token: homeCaptain.token });

  return { sent: sent.id, expired: expired.id, cancelled: cancelled.id };
}
