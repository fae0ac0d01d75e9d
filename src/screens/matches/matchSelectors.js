import { MatchStatus } from '../../services/api';
import { getMatchOutcome, getMatchSides } from '../../utils/matches';

export function isActionAllowed(match, action) {
  return match.allowedActions.includes(action);
}

/** A match stays scheduled from its start until its result is due. */
export function isInProgress({ status, startAt }, now) {
  return status === MatchStatus.SCHEDULED && now >= Date.parse(startAt);
}

/** Returns `{ club, runs, wickets, outcome }` for the home club, then for the away club. */
export function listClubScores({ homeClub, awayClub }, result) {
  return [
    { club: homeClub, runs: result.homeRuns, wickets: result.homeWickets },
    { club: awayClub, runs: result.awayRuns, wickets: result.awayWickets },
  ].map(score => ({ ...score, outcome: getMatchOutcome(result, score.club.id) }));
}

export function getMatchClub(match, clubId) {
  return getMatchSides(match, clubId).club;
}

/** Requires `match.ownSide`. */
export function getOpponent(match) {
  return getMatchSides(match, match.ownSide.clubId).opponent;
}

/** Returns the path parameters of every write to `match`. Requires `match.ownSide`. */
export function getWriteArgs(match) {
  return { matchId: match.id, clubId: match.ownSide.clubId };
}

export function findOwnSubmission({ ownSide }) {
  return ownSide.submissions.find(({ clubId }) => clubId === ownSide.clubId);
}

export function findOpponentSubmission({ ownSide }) {
  return ownSide.submissions.find(({ clubId }) => clubId !== ownSide.clubId);
}

/** @returns {'submit' | 'confirm' | 'correct'} The purpose of the result form for the viewer. */
export function getResultFormMode(match) {
  if (findOwnSubmission(match)) {
    return 'correct';
  }
  return findOpponentSubmission(match) ? 'confirm' : 'submit';
}
