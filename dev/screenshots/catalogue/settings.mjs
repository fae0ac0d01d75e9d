import { selectRadio, tapButton } from '../steps.mjs';
import { defineScreen, OFFLINE_STATE, QUERY_STATES, SUSPENDED_STATE } from './defineScreen.mjs';

const settings = defineScreen(
  'settings',
  { login: 'captain', route: 'Settings' },
  {
    content: { expectedText: 'Blocked people', isPrimary: true },
    moderator: { login: 'moderator', expectedText: /waiting$/ },
    'location-sheet': {
      device: { location: 'denied' },
      steps: [tapButton(/^Location/)],
      expectedText: 'Allow location',
    },
    'notifications-sheet': {
      steps: [tapButton(/^Notifications/)],
      expectedText: 'Alerts and match reminders',
    },
    'language-sheet': { steps: [tapButton(/^Language/)], expectedText: 'हिन्दी' },
    'appearance-sheet': { steps: [tapButton(/^Appearance/)], expectedText: 'Dark' },
    'sign-out-dialog': {
      hasEventText: true,
      steps: [tapButton('Sign out')],
      expectedText: 'Sign out of Tappa?',
    },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
  },
);

const about = defineScreen(
  'about',
  { login: 'newPlayer', route: 'About' },
  {
    content: { expectedText: 'Your details stay yours', isPrimary: true },
  },
);

const deleteAccount = defineScreen(
  'delete-account',
  { login: 'captain', route: 'DeleteAccount' },
  {
    owner: { expectedText: /becomes the owner/, isPrimary: true },
    'only-captain': { login: 'newCaptain', expectedText: /^No other captain/ },
    player: { login: 'newPlayer', expectedText: 'What is deleted' },
    suspended: { ...SUSPENDED_STATE, expectedText: 'Your suspension stays too' },
    ...QUERY_STATES,
  },
);

const blockedUsers = defineScreen(
  'blocked-users',
  { login: 'captain', route: 'BlockedUsers' },
  {
    content: { expectedText: 'Unblock', isPrimary: true },
    'unblock-dialog': {
      hasEventText: true,
      steps: [tapButton(/^Unblock/)],
      expectedText: /^Unblock Sunny/,
    },
    empty: { login: 'newPlayer', expectedText: 'You haven’t blocked anyone' },
    ...QUERY_STATES,
  },
);

const selectReportedClub = ({ clubs }) => ({
  targetType: 'club',
  targetId: clubs.kothrud.id,
  targetName: clubs.kothrud.name,
});

const report = defineScreen(
  'report',
  { login: 'newPlayer', route: 'Report', getParams: selectReportedClub },
  {
    empty: { expectedText: 'What’s wrong?', isPrimary: true },
    invalid: {
      hasEventText: true,
      steps: [tapButton('Send report')],
      expectedText: 'Choose a reason.',
    },
    received: {
      steps: [selectRadio(/^Spam/), tapButton('Send report')],
      expectedText: 'Report received',
    },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
  },
);

export const settingsStates = [settings, about, deleteAccount, blockedUsers, report];
