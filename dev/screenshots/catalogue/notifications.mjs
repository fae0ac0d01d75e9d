import { readFileSync } from 'node:fs';

import { editResponse } from '../requestHandlers.mjs';
import {
  createTabRoute,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';

const DEFAULTS = { login: 'captain', ...createTabRoute('Notifications'), expectedText: 'Today' };

const OPENAPI_URL = new URL('../../../server/openapi.json', import.meta.url);
const TYPES = JSON.parse(readFileSync(OPENAPI_URL)).components.schemas.NotificationType.enum;
const PLAYER_TYPE_PATTERN = /invite_(accepted|declined)|request_received|member_left/;
const TYPES_PER_STATE = 7;

function buildNotification(type, seededItems) {
  const { terms, ...counter } = seededItems.find(item => item.previousTerms);

  return {
    ...counter,
    id: type,
    type,
    read: true,
    club: type.startsWith('user_') ? null : counter.club,
    player: PLAYER_TYPE_PATTERN.test(type) ? seededItems.find(item => item.player).player : null,
    terms,
    previousTerms: terms,
    answerStatus:
      { club_invite_received: 'accepted', club_request_received: 'closed' }[type] ?? null,
  };
}

function createTypesState(types) {
  const handleRequest = editResponse('/notifications', ({ items }) => ({
    items: types.map(type => buildNotification(type, items)),
    nextCursor: null,
  }));
  return { handleRequest };
}

/** One row of every type, over the states `types-1`, `types-2` and so on. */
const TYPE_STATES = Object.fromEntries(
  Array.from({ length: Math.ceil(TYPES.length / TYPES_PER_STATE) }, (_, index) => [
    `types-${index + 1}`,
    createTypesState(TYPES.slice(index * TYPES_PER_STATE, (index + 1) * TYPES_PER_STATE)),
  ]),
);

export const notificationStates = defineScreen('notifications', DEFAULTS, {
  captain: { isPrimary: true },
  invite: { login: 'playerWithoutClub' },
  hidden: { login: 'hiddenCaptain' },
  'permission-denied': {
    device: { notificationPermission: 'denied' },
    expectedText: 'Never miss a match',
  },
  empty: { login: 'newPlayer', expectedText: 'Nothing new yet' },
  ...TYPE_STATES,
  suspended: SUSPENDED_STATE,
  offline: OFFLINE_STATE,
  ...QUERY_STATES,
});
