import { randomUUID } from 'node:crypto';

// Sunday 17 January 2027, 7:00 am IST.
const START_AT = '2027-01-17T01:30:00Z';

export function createPage(items, overrides) {
  return { items, nextCursor: null, ...overrides };
}

export function createPlace(overrides) {
  return {
    id: 1,
    name: 'Kothrud',
    label: 'Kothrud, Pune',
    city: 'Pune',
    district: 'Pune',
    state: 'Maharashtra',
    pinCode: '411038',
    lat: 18.5074,
    lng: 73.8077,
    ...overrides,
  };
}

/** A response of `GET /places/nearest` with `places` 1 km apart. */
export function createNearestPage(places = [createPlace()]) {
  return createPage(places.map((place, index) => ({ place, distanceKm: index + 1 })));
}

export function createPlayerSummary(overrides) {
  return {
    id: randomUUID(),
    visibility: 'visible',
    displayName: 'Imran Shaikh',
    thumbnailUrl: null,
    role: 'bowler',
    battingStyle: 'right',
    bowlingStyle: 'right_arm_fast',
    homeLocality: 'Kothrud, Pune',
    ...overrides,
  };
}

export function createCurrentUser(overrides) {
  return {
    id: randomUUID(),
    phone: '+919800000012',
    hasProfile: true,
    displayName: 'Rohan Deshmukh',
    photoUrl: null,
    thumbnailUrl: null,
    role: 'all_rounder',
    battingStyle: 'right',
    bowlingStyle: 'right_arm_medium',
    achievements: [],
    homeLat: 18.5081,
    homeLng: 73.8065,
    homeLocality: 'Kothrud, Pune',
    homePlace: createPlace(),
    isModerator: false,
    hiddenReason: null,
    suspension: null,
    clubs: [],
    ...overrides,
  };
}

export function createClubSummary(overrides) {
  return {
    id: randomUUID(),
    name: 'Riverside XI',
    thumbnailUrl: null,
    locality: 'Karve Nagar, Pune',
    trustScore: 78,
    isNew: false,
    ...overrides,
  };
}

export function createChallengeSummary(overrides) {
  return {
    id: randomUUID(),
    fromClub: createClubSummary({ name: 'Baner Blasters' }),
    toClub: null,
    startAt: START_AT,
    overs: 20,
    ballType: 'tennis',
    venueName: 'Balewadi Ground',
    venueLat: 18.5761,
    venueLng: 73.7629,
    entryFeeInr: 500,
    status: 'open',
    parentChallengeId: null,
    distanceKm: null,
    ...overrides,
  };
}

export function createMatchSummary(overrides) {
  return {
    id: randomUUID(),
    homeClub: createClubSummary(),
    awayClub: createClubSummary({ name: 'Kothrud Kings' }),
    startAt: START_AT,
    overs: 20,
    ballType: 'tennis',
    venueName: 'Pandit Farms Ground',
    entryFeeInr: 500,
    status: 'scheduled',
    result: null,
    ...overrides,
  };
}
