import {
  createChallengeSummary,
  createClubSummary,
  createCurrentUser,
  createPlayerSummary,
} from './factories';

export function createCaptainUser(...clubs) {
  return createCurrentUser({ clubs: clubs.map(club => ({ club, role: 'captain' })) });
}

export function createChallengeTerms(overrides) {
  return {
    startAt: '2027-01-17T01:30:00Z',
    overs: 20,
    ballType: 'tennis',
    venueName: 'Balewadi Ground',
    venueLat: 18.5761,
    venueLng: 73.7629,
    entryFeeInr: 500,
    ...overrides,
  };
}

export function createActingClub(overrides) {
  return {
    club: createClubSummary(),
    allowedActions: ['accept', 'counter', 'decline'],
    acceptWarnings: [],
    acceptErrorCode: null,
    hasDeclined: false,
    repostsOnClose: false,
    ...overrides,
  };
}

export function createChallenge(overrides) {
  const summary = createChallengeSummary(overrides);
  const author = createPlayerSummary({ displayName: 'Sagar Patil' });

  return {
    fromClubId: summary.fromClub.id,
    toClubId: summary.toClub?.id ?? null,
    homeClubId: summary.fromClub.id,
    note: '',
    author,
    createdBy: author.id,
    createdAt: '2027-01-06T04:30:00Z',
    expiresAt: '2027-01-16T23:30:00Z',
    hiddenReason: null,
    isRepost: false,
    parent: null,
    successorId: null,
    match: null,
    actingClubs: [],
    ...summary,
  };
}
