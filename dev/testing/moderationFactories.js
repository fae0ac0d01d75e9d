import { randomUUID } from 'node:crypto';

import { createClubSummary, createMatchSummary, createPlayerSummary } from './factories';

const CREATED_AT = '2027-01-06T04:30:00Z';

export function createReportedContent(overrides) {
  return {
    targetType: 'challenge',
    targetId: randomUUID(),
    author: createPlayerSummary({ displayName: 'Vicky R' }),
    club: createClubSummary({ name: 'Prime Punters' }),
    photoUrl: null,
    texts: ['Balewadi Ground', 'Sure-win tips every match'],
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function createReport(overrides) {
  return { id: randomUUID(), reason: 'spam', text: 'Betting advert, not a match.', ...overrides };
}

export function createReview({ content = createReportedContent(), ...overrides } = {}) {
  return {
    id: content.targetId,
    content,
    reason: 'spam',
    reports: [createReport()],
    isAutoHidden: false,
    createdAt: CREATED_AT,
    allowedActions: ['dismiss', 'hide', 'suspend'],
    ...overrides,
  };
}

/** Each club names itself as the winner, and they disagree on the away side's runs. */
export function createDispute({
  match = createMatchSummary({ status: 'disputed' }),
  ...overrides
} = {}) {
  const { homeClub, awayClub } = match;
  const scores = { homeRuns: 164, homeWickets: 6, awayWickets: 9 };

  return {
    id: match.id,
    match,
    reason: 'results_differ',
    submissions: [
      { ...scores, clubId: homeClub.id, winnerClubId: homeClub.id, awayRuns: 151 },
      { ...scores, clubId: awayClub.id, winnerClubId: awayClub.id, awayRuns: 165 },
    ],
    differingFields: ['winner_club_id', 'away_runs'],
    noShowClaim: null,
    disputedAt: '2027-01-17T05:30:00Z',
    abandonsAt: '2027-01-24T05:30:00Z',
    canRule: true,
    ...overrides,
  };
}

export function createRuling(overrides) {
  return {
    id: randomUUID(),
    type: 'hide',
    moderator: createPlayerSummary({ displayName: 'Meera Joshi' }),
    content: createReportedContent(),
    match: null,
    isUndoable: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}
