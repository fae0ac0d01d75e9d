import { createClubSummary, createPlayerSummary } from './factories';

export function createClubMember({ displayName = 'Nikhil Pawar', ...overrides } = {}) {
  return {
    player: createPlayerSummary({ displayName }),
    role: 'player',
    allowedActions: [],
    ...overrides,
  };
}

/** An established club as an outsider sees it. */
export function createClub(overrides) {
  const owner = createClubMember({ displayName: 'Sagar Patil', role: 'owner' });

  return {
    ...createClubSummary({ name: 'Kothrud Kings', locality: 'Kothrud, Pune', trustScore: 88 }),
    logoUrl: null,
    description: 'Sunday tennis-ball side.',
    lat: 18.5074,
    lng: 73.8077,
    localityId: 1,
    ownerId: owner.player.id,
    recruiting: false,
    recruitingRoles: [],
    matchCount: 31,
    matchesUntilEstablished: 0,
    wins: 20,
    losses: 9,
    draws: 2,
    recentForm: ['win', 'loss'],
    createdAt: '2026-03-01T04:30:00Z',
    isArchived: false,
    trustBreakdown: {
      participation: { points: 25, maxPoints: 25 },
      attendance: { points: 24, maxPoints: 25 },
      sportsmanship: { points: 26, maxPoints: 30 },
      performance: { points: 13, maxPoints: 20 },
      opponentCount: 9,
      noShowCount: 1,
    },
    recentMatches: [],
    hasMoreMatches: false,
    members: [owner],
    maxMemberCount: 30,
    viewerStatus: null,
    viewerRole: null,
    management: null,
    allowedActions: ['request_to_join', 'share', 'report'],
    ...overrides,
  };
}

/** The same club as its owner sees it. `management` is merged with the defaults. */
export function createOwnedClub({ management, ...overrides } = {}) {
  return createClub({
    viewerStatus: 'active',
    viewerRole: 'owner',
    allowedActions: ['edit', 'manage_members', 'invite', 'post_challenge', 'share'],
    management: {
      inviteCode: 'K7MPQ4XD',
      hiddenReason: null,
      requestingPlayers: [],
      invitedPlayers: [],
      ...management,
    },
    ...overrides,
  });
}
