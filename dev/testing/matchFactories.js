import { randomUUID } from 'node:crypto';

import { createClubSummary, createMatchSummary, createPlayerSummary } from './factories';

export const OWN_CLUB = createClubSummary({ name: 'Riverside XI' });
export const OPPONENT = createClubSummary({ name: 'Kothrud Kings' });

export function createSquadPlayer(displayName, overrides) {
  return {
    player: createPlayerSummary({ displayName }),
    available: null,
    isMarkedByCaptain: false,
    attended: false,
    ...overrides,
  };
}

/** The side of a captain of `OWN_CLUB`. */
export function createOwnSide(overrides) {
  return {
    clubId: OWN_CLUB.id,
    isCaptain: true,
    available: null,
    squad: [],
    nextReminderAt: null,
    submissions: [],
    differingFields: [],
    ownRating: null,
    noShowClaim: null,
    proposal: null,
    isPhoneShared: false,
    opponentContacts: [],
    ...overrides,
  };
}

export function createResult(overrides) {
  return {
    winnerClubId: OWN_CLUB.id,
    homeRuns: 158,
    homeWickets: 8,
    awayRuns: 153,
    awayWickets: 10,
    ...overrides,
  };
}

export function createSubmission(club, overrides) {
  return { clubId: club.id, ...createResult(overrides) };
}

export function createNoShowClaim(club, overrides) {
  return { clubId: club.id, claimedAt: '2027-01-17T02:10:00Z', isDenied: false, ...overrides };
}

export function createProposal(club, overrides) {
  const { startAt, venueName, venueLat, venueLng } = createMatch();
  return {
    id: randomUUID(),
    kind: 'call_off',
    clubId: club.id,
    createdAt: '2027-01-15T06:00:00Z',
    startAt,
    venueName,
    venueLat,
    venueLng,
    ...overrides,
  };
}

/** A match scheduled for Sunday 17 January 2027, 7:00 am IST, with `OWN_CLUB` at home. */
export function createMatch(overrides) {
  return {
    ...createMatchSummary({ homeClub: OWN_CLUB, awayClub: OPPONENT }),
    challengeId: randomUUID(),
    homeClubId: OWN_CLUB.id,
    awayClubId: OPPONENT.id,
    venueLat: 18.4897,
    venueLng: 73.8203,
    freeCancellationEndsAt: '2027-01-16T01:30:00Z',
    resultDueAt: '2027-01-17T03:30:00Z',
    nextTransitionAt: '2027-01-17T03:30:00Z',
    endReason: null,
    cancelledByClubId: null,
    disputeReason: null,
    headToHead: { homeWins: 0, awayWins: 0, draws: 0 },
    attendees: [],
    trustScoreChanges: [],
    ownSide: createOwnSide(),
    allowedActions: [],
    ...overrides,
  };
}

export function createMatchAwaitingResult(overrides) {
  return createMatch({
    status: 'awaiting_result',
    nextTransitionAt: '2027-01-24T03:30:00Z',
    allowedActions: ['submit_result'],
    ...overrides,
  });
}

export function createCompletedMatch(overrides) {
  return createMatch({
    status: 'completed',
    endReason: 'result_agreed',
    nextTransitionAt: null,
    result: createResult(),
    ...overrides,
  });
}
