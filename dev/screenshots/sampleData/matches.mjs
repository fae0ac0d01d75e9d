import {
  advanceServerClock,
  getServerTime,
  scheduleMatch,
  sendRequest,
  submitHomeWin,
} from '../../../e2e/support/api.mjs';
import { getFutureTime, getHomeFeed } from './requests.mjs';

async function listMatches({ token }, period) {
  const { items } = await sendRequest(`GET /me/matches?period=${period}&limit=50`, { token });
  return items.map(item => item.match);
}

async function findTaskMatchId(session, kind) {
  const { matchTasks } = await getHomeFeed(session);
  return matchTasks.find(task => task.kind === kind).match.id;
}

function sendMatchAction({ token, club }, match, action) {
  return sendRequest(`POST /matches/${match.id}/clubs/${club.id}/${action}`, { token });
}

export async function findSeededMatches({ captain, opponent }) {
  const [nextMatch] = await listMatches(captain, 'upcoming');
  const past = [...(await listMatches(captain, 'past')), ...(await listMatches(opponent, 'past'))];
  const clubId = captain.user.clubs[0].club.id;
  const decided = past.filter(match => match.result?.winnerClubId);
  const findByEndReason = reason => past.find(match => match.endReason === reason).id;

  return {
    scheduled: nextMatch.id,
    rescheduleReceived: await findTaskMatchId(captain, 'answer_reschedule'),
    resultReceived: await findTaskMatchId(captain, 'confirm_result'),
    disputed: await findTaskMatchId(captain, 'review_dispute'),
    resultDue: await findTaskMatchId(opponent, 'submit_result'),
    noShowReceived: await findTaskMatchId(opponent, 'answer_no_show_claim'),
    won: decided.find(match => match.result.winnerClubId === clubId).id,
    lost: decided.find(match => match.result.winnerClubId !== clubId).id,
    cancelledEarly: findByEndReason('early_cancellation'),
    cancelledLate: findByEndReason('late_cancellation'),
    calledOff: findByEndReason('called_off'),
  };
}

export async function createMatches({ homeCaptain, awayCaptain, moderator }) {
  const scheduleInHours = async (hourCount, overs) =>
    scheduleMatch(homeCaptain, awayCaptain, { startAt: await getFutureTime(hourCount), overs });
  const matches = {
    startingSoon: await scheduleInHours(21, 20),
    callOffSent: await scheduleInHours(45, 20),
    started: await scheduleInHours(2.5, 50),
    resultSent: await scheduleInHours(2.5, 10),
    resultAdopted: await scheduleInHours(2.5, 10),
    noShowSent: await scheduleInHours(2.5, 10),
    noShowDenied: await scheduleInHours(2.5, 10),
    noShowAdmitted: await scheduleInHours(2.5, 10),
  };
  const { resultSent, resultAdopted, noShowSent, noShowDenied, noShowAdmitted } = matches;
  await advanceServerClock(Date.parse(noShowAdmitted.resultDueAt) - (await getServerTime()));

  await sendMatchAction(homeCaptain, matches.callOffSent, 'proposals/call-off');
  for (const match of [noShowSent, noShowDenied, noShowAdmitted]) {
    await sendMatchAction(homeCaptain, match, 'no-show/claim');
  }
  await sendMatchAction(awayCaptain, noShowDenied, 'no-show/deny');
  await sendMatchAction(awayCaptain, noShowAdmitted, 'no-show/admit');

  await submitHomeWin(homeCaptain, resultSent);
  await sendMatchAction(awayCaptain, resultAdopted, 'no-show/claim');
  await submitHomeWin(homeCaptain, resultAdopted);
  await sendRequest(`POST /moderation/disputes/${resultAdopted.id}/adopt-result`, {
    token: moderator.token,
    body: { clubId: homeCaptain.club.id },
  });

  return Object.fromEntries(Object.entries(matches).map(([name, match]) => [name, match.id]));
}
