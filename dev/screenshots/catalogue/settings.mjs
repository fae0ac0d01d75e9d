import { abortRequests, fillField, selectRadio, tapButton } from '../steps.mjs';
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
    'location-blocked-sheet': {
      device: { location: 'blocked' },
      steps: [tapButton(/^Location/)],
      expectedText: /^Location is turned off for Tappa/,
    },
    'location-off-sheet': {
      device: { location: 'switched_off' },
      steps: [tapButton(/^Location/)],
      expectedText: /^Your phone’s location is switched off/,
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
    'export-failed': {
      hasEventText: true,
      steps: [abortRequests(), tapButton('Download my data')],
      expectedText: /^Couldn’t reach Tappa/,
    },
    suspended: SUSPENDED_STATE,
    'permanently-suspended': {
      login: 'permanentlySuspendedPlayer',
      expectedText: 'Your account is permanently suspended',
    },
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
    invalid: {
      login: 'newPlayer',
      hasEventText: true,
      steps: [tapButton('Delete my account')],
      expectedText: 'Type DELETE to delete your account.',
    },
    'deletion-failed': {
      login: 'newPlayer',
      steps: [
        abortRequests(),
        fillField('Type DELETE to confirm', 'DELETE'),
        tapButton('Delete my account'),
      ],
      expectedText: 'Retry',
    },
    offline: OFFLINE_STATE,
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
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

const selectReportedClub = ({ clubs }) => ({
  targetType: 'club',
  targetId: clubs.kothrud.id,
  targetName: clubs.kothrud.name,
});

const selectReportedPlayer = ({ sessions: { playerWithPhoto } }) => ({
  targetType: 'user',
  targetId: playerWithPhoto.user.id,
  targetName: playerWithPhoto.user.displayName,
});

const sendReport = [selectRadio(/^Spam/), tapButton('Send report')];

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
    received: { steps: sendReport, expectedText: 'Report received' },
    'player-received': {
      getParams: selectReportedPlayer,
      steps: sendReport,
      expectedText: 'Report received',
    },
    repeated: {
      login: 'villageCaptain',
      getParams: selectReportedPlayer,
      hasEventText: true,
      steps: sendReport,
      expectedText: /^You’ve already reported/,
    },
    failed: { steps: [abortRequests(), ...sendReport], expectedText: 'Retry' },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
  },
);

export const settingsStates = [settings, about, deleteAccount, blockedUsers, report];
