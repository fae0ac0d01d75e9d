import {
  createClubSummary,
  createCurrentUser,
  createMatchSummary,
  createPage,
  createPlayerSummary,
} from './factories';

export function createUserWithoutProfile(overrides) {
  return createCurrentUser({
    hasProfile: false,
    displayName: null,
    role: null,
    battingStyle: null,
    bowlingStyle: null,
    homeLat: null,
    homeLng: null,
    homeLocality: null,
    homePlace: null,
    ...overrides,
  });
}

/** Another user's profile, before their first match. */
export function createPlayer(overrides) {
  return createPlayerSummary({
    photoUrl: null,
    achievements: [],
    clubs: [],
    stats: { matchCount: 0, wins: 0, winRate: null, attendanceRate: null, recentForm: [] },
    cityRank: null,
    recentMatches: [],
    inviteOptions: [],
    allowedActions: ['block', 'report'],
    ...overrides,
  });
}

/** A win for Riverside XI over `opponentName`. */
export function createPlayerMatch(opponentName = 'Kothrud Kings') {
  const homeClub = createClubSummary();
  const match = createMatchSummary({
    homeClub,
    awayClub: createClubSummary({ name: opponentName }),
    status: 'completed',
    result: {
      winnerClubId: homeClub.id,
      homeRuns: 132,
      homeWickets: 5,
      awayRuns: 118,
      awayWickets: 10,
    },
  });
  return { match, clubId: homeClub.id };
}

export function createRankedClub(rank, name, clubOverrides) {
  return { rank, club: createClubSummary({ name, ...clubOverrides }), wins: 9 };
}

export function createRankedPlayer(rank, displayName) {
  return { rank, player: createPlayerSummary({ displayName }), matchCount: 12, winShare: 0.5 };
}

export function createLeaderboard(items, overrides) {
  return createPage(items, { cityName: 'Pune', ownRow: null, ...overrides });
}
