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

function sendChallengeAction({ token, club }, challenge, action, fields) {
  const body = { clubId: club.id, ...fields };
  return sendRequest(`POST /challenges/${challenge.id}/${action}`, { token, body });
}

/** Posts an open challenge for `author`, and returns a counter to it that changes every term. */
async function createCounter(author, opponent) {
  return sendChallengeAction(opponent, await postChallenge(author), 'counter', {
    startAt: await getFutureTime(96),
    overs: 12,
    venueName: 'Narayangaon School Ground',
    venueLat: 19.1169,
    venueLng: 73.9736,
    entryFeeInr: 0,
    note: 'Most of us work on Saturday. Can we play a short one on Sunday?',
  });
}

async function createRepost(author, opponent) {
  const counter = await createCounter(author, opponent);
  const { successorId } = await sendChallengeAction(author, counter, 'decline');
  return { id: successorId };
}

/** `expired` reaches that status when `createMatches` advances the clock. */
export async function createChallenges({ homeCaptain, awayCaptain, multiClubCaptain }) {
  const toClubId = awayCaptain.club.id;
  const sent = await postChallenge(homeCaptain, { toClubId });
  const expired = await postChallenge(homeCaptain, { startAt: await getFutureTime(3) });
  const cancelled = await postChallenge(homeCaptain);
  await sendRequest(`POST /challenges/${cancelled.id}/cancel`, { token: homeCaptain.token });
  const startingSoon = await postChallenge(multiClubCaptain, { startAt: await getFutureTime(21) });
  const counter = await createCounter(multiClubCaptain, awayCaptain);
  const repost = await createRepost(multiClubCaptain, awayCaptain);
  await sendChallengeAction(awayCaptain, repost, 'decline');

  return {
    sent: sent.id,
    expired: expired.id,
    cancelled: cancelled.id,
    startingSoon: startingSoon.id,
    counter: counter.id,
    repost: repost.id,
  };
}
