import { randomUUID } from 'node:crypto';

import { createClubSummary } from './factories';

export function createNotificationTerms(overrides) {
  return {
    startAt: '2027-01-17T01:30:00Z',
    overs: 20,
    venueName: 'Pandit Farms Ground',
    entryFeeInr: 500,
    ...overrides,
  };
}

export function createNotification({ type = 'match_completed', ...overrides } = {}) {
  return {
    id: randomUUID(),
    type,
    subject: type.split('_')[0],
    refId: randomUUID(),
    read: false,
    createdAt: new Date().toISOString(),
    club: createClubSummary({ name: 'Kothrud Kings' }),
    player: null,
    terms: createNotificationTerms(),
    previousTerms: null,
    answerStatus: null,
    ...overrides,
  };
}

export function createReminder(overrides) {
  return {
    type: 'match_starting',
    triggerAt: '2027-01-16T23:30:00Z',
    matchId: randomUUID(),
    homeClubName: 'Riverside XI',
    awayClubName: 'Kothrud Kings',
    startAt: '2027-01-17T01:30:00Z',
    venueName: 'Pandit Farms Ground',
    ...overrides,
  };
}
