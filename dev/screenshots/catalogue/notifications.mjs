import {
  createTabRoute,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';

const DEFAULTS = { login: 'captain', ...createTabRoute('Notifications'), expectedText: 'Today' };

export const notificationStates = defineScreen('notifications', DEFAULTS, {
  captain: { isPrimary: true },
  invite: { login: 'playerWithoutClub' },
  hidden: { login: 'hiddenCaptain' },
  'permission-denied': {
    device: { notificationPermission: 'denied' },
    expectedText: 'Never miss a match',
  },
  empty: { login: 'newPlayer', expectedText: 'Nothing new yet' },
  suspended: SUSPENDED_STATE,
  offline: OFFLINE_STATE,
  ...QUERY_STATES,
});
