import { randomUUID } from 'node:crypto';

import { createClubSummary, createMatchSummary, createPlayerSummary } from './factories';

export function createNearbyPlayer(overrides) {
  return createPlayerSummary({ distanceKm: 2.4, ...overrides });
}

export function createNearbyClub(overrides) {
  return createClubSummary({
    distanceKm: 1.8,
    memberCount: 18,
    recruiting: false,
    recruitingRoles: [],
    recentForm: [],
    ...overrides,
  });
}

export function createMapMarker(overrides) {
  return {
    cell: randomUUID(),
    lat: 18.559,
    lng: 73.7868,
    placeName: 'Baner',
    itemCount: 1,
    club: null,
    ...overrides,
  };
}

export function createUpcomingMatch(overrides = {}) {
  const { match = createMatchSummary() } = overrides;

  return {
    match,
    clubId: match.homeClub.id,
    isCaptain: false,
    available: null,
    canAnswerAvailability: true,
    ...overrides,
  };
}

export function createHomeResponse(overrides) {
  return {
    upcomingMatches: [],
    recentMatches: [],
    invites: [],
    requestedClubs: [],
    joinRequests: [],
    receivedChallenges: [],
    sentChallengeCount: 0,
    matchTasks: [],
    nearbyChallenges: [],
    recruitingClubCount: 0,
    ...overrides,
  };
}
