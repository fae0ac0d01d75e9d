import { tapButton, tapDialogButton } from '../steps.mjs';
import {
  createNotFoundState,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';
import { selectMatch } from './params.mjs';

const DEFAULTS = { login: 'captain', route: 'MatchDetail', getParams: selectMatch('scheduled') };
const chooseAction = name => [tapButton('More options'), tapDialogButton(name)];

const scheduled = defineScreen('match', DEFAULTS, {
  captain: { expectedText: 'Your squad', isPrimary: true },
  member: { login: 'member', expectedText: 'Can you play?' },
  visitor: { login: 'newPlayer', expectedText: 'Scheduled' },
  'newly-accepted': {
    login: 'awayCaptain',
    getParams: ({ matchIds }) => ({ matchId: matchIds.startingSoon, isNewlyAccepted: true }),
    expectedText: 'Match on!',
  },
  'map-unavailable': { device: { isMapAvailable: false }, expectedText: 'Directions' },
  'reschedule-received': {
    getParams: selectMatch('rescheduleReceived'),
    expectedText: /want to reschedule/,
    isPrimary: true,
  },
  'call-off-sent': {
    login: 'homeCaptain',
    getParams: selectMatch('callOffSent'),
    expectedText: 'Withdraw request',
  },
  'call-off-received': {
    login: 'awayCaptain',
    getParams: selectMatch('callOffSent'),
    expectedText: /want to call off/,
  },
  started: { login: 'homeCaptain', getParams: selectMatch('started'), expectedText: 'Directions' },
  menu: { steps: [tapButton('More options')], expectedText: 'Manage match' },
  'contact-sheet': {
    steps: [tapButton('Call captain')],
    expectedText: 'Contact their captain',
    isPrimary: true,
  },
  'call-off-dialog': {
    hasEventText: true,
    steps: chooseAction(/^Call off/),
    expectedText: 'Send request',
  },
  'cancel-dialog': {
    hasEventText: true,
    steps: chooseAction(/^Cancel match/),
    expectedText: 'Yes, cancel it',
  },
  'late-cancel-dialog': {
    hasEventText: true,
    login: 'homeCaptain',
    getParams: selectMatch('startingSoon'),
    steps: chooseAction(/^Cancel match/),
    expectedText: 'Cancel anyway',
  },
  offline: OFFLINE_STATE,
  'not-found': createNotFoundState('matchId'),
  ...QUERY_STATES,
});

const awaitingResult = defineScreen('match', DEFAULTS, {
  'result-due': {
    login: 'opponent',
    getParams: selectMatch('resultDue'),
    expectedText: 'The result is due',
  },
  'result-pending': {
    login: 'newPlayer',
    getParams: selectMatch('resultDue'),
    expectedText: 'Awaiting result',
  },
  'result-sent': {
    login: 'homeCaptain',
    getParams: selectMatch('resultSent'),
    expectedText: /to confirm$/,
  },
  'result-received': {
    getParams: selectMatch('resultReceived'),
    expectedText: /sent the result/,
    isPrimary: true,
  },
  'no-show-sent': {
    login: 'homeCaptain',
    getParams: selectMatch('noShowSent'),
    expectedText: 'Withdraw claim',
  },
  'no-show-received': {
    login: 'opponent',
    getParams: selectMatch('noShowReceived'),
    expectedText: 'We were there',
    isPrimary: true,
  },
  'no-show-denied': {
    login: 'homeCaptain',
    getParams: selectMatch('noShowDenied'),
    expectedText: 'Disputed',
  },
  disputed: {
    getParams: selectMatch('disputed'),
    expectedText: 'The two results differ',
    isPrimary: true,
  },
});

const final = defineScreen('match', DEFAULTS, {
  won: {
    getParams: selectMatch('won'),
    expectedText: 'Confirmed by both captains',
    isPrimary: true,
  },
  lost: {
    login: 'member',
    getParams: selectMatch('lost'),
    expectedText: 'Confirmed by both captains',
  },
  'result-adopted': {
    login: 'homeCaptain',
    getParams: selectMatch('resultAdopted'),
    expectedText: 'Decided by a moderator',
  },
  'share-sheet': {
    getParams: selectMatch('won'),
    steps: [tapButton('Share result')],
    expectedText: 'Share image',
    isPrimary: true,
  },
  'cancelled-early': { getParams: selectMatch('cancelledEarly'), expectedText: 'Cancelled' },
  'cancelled-late': {
    login: 'opponent',
    getParams: selectMatch('cancelledLate'),
    expectedText: /cancelled late/,
  },
  'no-show-admitted': {
    login: 'awayCaptain',
    getParams: selectMatch('noShowAdmitted'),
    expectedText: /didn’t turn up/,
  },
  'called-off': {
    getParams: selectMatch('calledOff'),
    expectedText: 'Called off by both captains',
  },
  suspended: { ...SUSPENDED_STATE, getParams: selectMatch('cancelledLate') },
});

export const matchDetailStates = [scheduled, awaitingResult, final];
