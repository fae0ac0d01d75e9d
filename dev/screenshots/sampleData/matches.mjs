import {
  addMember,
  advanceServerClock,
  createCaptain,
  createPlayer,
  getServerTime,
  scheduleMatch,
  sendRequest,
  submitHomeWin,
} from '../../../e2e/support/api.mjs';
import { getFutureTime, getHomeFeed } from './requests.mjs';

const TIED_SCORES = { homeRuns: 96, homeWickets: 7, awayRuns: 96, awayWickets: 9 };

async function listMatches({ token }, period) {
  const { items } = await sendRequest(`GET /me/matches?period=${period}&limit=50`, { token });
  return items.map(item => item.match);
}

async function findTaskMatchId(session, kind) {
  const { matchTasks } = await getHomeFeed(session);
  return matchTasks.find(task => task.kind === kind).match.id;
}

function sendMatchAction({ token, club }, match, action, body) {
  return sendRequest(`POST /matches/${match.id}/clubs/${club.id}/${action}`, { token, body });
}

function updateMatchSide({ token, club }, match, resource, body) {
  return sendRequest(`PUT /matches/${match.id}/clubs/${club.id}/${resource}`, { token, body });
}

function sendRuling({ token }, match, ruling, body) {
  return sendRequest(`POST /moderation/disputes/${match.id}/${ruling}`, { token, body });
}

function submitDraw({ token, club }, match, attendees) {
  const attendedUserIds = attendees.map(({ user }) => user.id);
  const body = { ...TIED_SCORES, opponentSportsmanship: 4, attendedUserIds };
  return sendRequest(`PUT /matches/${match.id}/submissions/${club.id}`, { token, body });
}

export async function findSeededMatches({ captain, opponent }) {
  const [nextMatch] = await listMatches(captain, 'upcoming');
  const pastMatches = [
    ...(await listMatches(captain, 'past')),
    ...(await listMatches(opponent, 'past')),
  ];
  const clubId = captain.user.clubs[0].club.id;
  const decidedMatches = pastMatches.filter(match => match.result?.winnerClubId);
  const findByEndReason = reason => pastMatches.find(match => match.endReason === reason).id;

  return {
    scheduled: nextMatch.id,
    rescheduleReceived: await findTaskMatchId(captain, 'answer_reschedule'),
    resultReceived: await findTaskMatchId(captain, 'confirm_result'),
    disputed: await findTaskMatchId(captain, 'review_dispute'),
    resultDue: await findTaskMatchId(opponent, 'submit_result'),
    noShowReceived: await findTaskMatchId(opponent, 'answer_no_show_claim'),
    won: decidedMatches.find(match => match.result.winnerClubId === clubId).id,
    lost: decidedMatches.find(match => match.result.winnerClubId !== clubId).id,
    cancelledEarly: findByEndReason('early_cancellation'),
    cancelledLate: findByEndReason('late_cancellation'),
    calledOff: findByEndReason('called_off'),
  };
}

async function sendProposals({ homeCaptain }, { callOffSent, rescheduleSent }) {
  const { startAt, venueLat, venueLng } = rescheduleSent;
  await sendMatchAction(homeCaptain, callOffSent, 'proposals/call-off');
  await sendMatchAction(homeCaptain, rescheduleSent, 'proposals/reschedule', {
    startAt,
    venueName: 'Law College Ground',
    venueLat: venueLat + 0.01,
    venueLng: venueLng + 0.02,
  });
}

async function sendNoShowClaims({ homeCaptain, awayCaptain }, matches) {
  const { noShowSent, noShowDenied, noShowAdmitted } = matches;
  for (const match of [noShowSent, noShowDenied, noShowAdmitted]) {
    await sendMatchAction(homeCaptain, match, 'no-show/claim');
  }
  await sendMatchAction(awayCaptain, noShowDenied, 'no-show/deny');
  await sendMatchAction(awayCaptain, noShowAdmitted, 'no-show/admit');
}

async function resolveDisputes({ homeCaptain, awayCaptain, moderator }, matches) {
  const { resultAdopted, disputeAbandoned } = matches;
  for (const match of [resultAdopted, disputeAbandoned]) {
    await sendMatchAction(awayCaptain, match, 'no-show/claim');
    await submitHomeWin(homeCaptain, match);
  }
  await sendRuling(moderator, resultAdopted, 'adopt-result', { clubId: homeCaptain.club.id });
  await sendRuling(moderator, disputeAbandoned, 'abandon');
}

/** Afterwards `homeCaptain` blocks one of the home players, and another deletes their account. */
async function completeDraw({ homeCaptain, awayCaptain }, match) {
  const blockedPlayer = await createPlayer({ displayName: 'Sameer Kazi' });
  const deletedPlayer = await createPlayer({ displayName: 'Yash Bhosale' });
  await addMember(homeCaptain, blockedPlayer);
  await addMember(homeCaptain, deletedPlayer);
  await submitDraw(homeCaptain, match, [homeCaptain, blockedPlayer, deletedPlayer]);
  await submitDraw(awayCaptain, match, [awayCaptain]);

  await sendRequest(`PUT /blocks/${blockedPlayer.user.id}`, { token: homeCaptain.token });
  await sendRequest('DELETE /me', { token: deletedPlayer.token });
}

async function createMatchOfArchivedClub(homeCaptain) {
  const owner = await createCaptain({ displayName: 'Harsh Vora', clubName: 'Model Colony CC' });
  const match = await scheduleMatch(homeCaptain, owner);
  await sendRequest(`POST /clubs/${owner.club.id}/archive`, { token: owner.token });
  return match;
}

export async function createMatches(sessions) {
  const { homeCaptain, awayCaptain } = sessions;
  const scheduleInHours = async (hourCount, overs) =>
    scheduleMatch(homeCaptain, awayCaptain, { startAt: await getFutureTime(hourCount), overs });
  const matches = {
    startingSoon: await scheduleInHours(21, 20),
    callOffSent: await scheduleInHours(45, 20),
    rescheduleSent: await scheduleInHours(93, 20),
    started: await scheduleInHours(2.5, 50),
    resultSent: await scheduleInHours(2.5, 10),
    drawn: await scheduleInHours(2.5, 10),
    resultAdopted: await scheduleInHours(2.5, 10),
    disputeAbandoned: await scheduleInHours(2.5, 10),
    noShowSent: await scheduleInHours(2.5, 10),
    noShowDenied: await scheduleInHours(2.5, 10),
    noShowAdmitted: await scheduleInHours(2.5, 10),
    clubArchived: await createMatchOfArchivedClub(homeCaptain),
  };
  const lastResultDueAt = Date.parse(matches.noShowAdmitted.resultDueAt);
  await advanceServerClock(lastResultDueAt - (await getServerTime()));

  await updateMatchSide(homeCaptain, matches.started, 'phone-sharing', { isShared: true });
  await submitHomeWin(homeCaptain, matches.resultSent);
  await sendProposals(sessions, matches);
  await sendNoShowClaims(sessions, matches);
  await resolveDisputes(sessions, matches);
  await completeDraw(sessions, matches.drawn);
  await sendMatchAction(homeCaptain, matches.startingSoon, 'remind');

  return Object.fromEntries(Object.entries(matches).map(([name, match]) => [name, match.id]));
}
