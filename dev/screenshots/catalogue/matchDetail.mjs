import { transformResponse } from '../requestHandlers.mjs';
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

// Replaces every field named in `fields`. A real timeout would end the other states' matches too.
function overrideFields(fields) {
  return route => transformResponse(route, (key, value) => fields[key] ?? value);
}

const scheduled = defineScreen('match', DEFAULTS, {
  captain: { expectedText: 'Your squad', isPrimary: true },
  member: { login: 'member', expectedText: 'I’m in' },
  'member-answered': {
    login: 'member',
    handleRequest: overrideFields({ available: true }),
    expectedText: 'You’re playing',
  },
  'member-marked': {
    login: 'member',
    handleRequest: overrideFields({
      available: false,
      isMarkedByCaptain: true,
      allowedActions: [],
    }),
    expectedText: /^Your captain set this/,
  },
  visitor: { login: 'newPlayer', expectedText: 'Scheduled' },
  'newly-accepted': {
    login: 'awayCaptain',
    getParams: ({ matchIds }) => ({ matchId: matchIds.startingSoon, isNewlyAccepted: true }),
    expectedText: 'Match on!',
  },
  'anonymous-player': {
    login: 'homeCaptain',
    getParams: selectMatch('startingSoon'),
    expectedText: 'Hidden player',
  },
  'map-unavailable': { device: { isMapAvailable: false }, expectedText: 'Directions' },
  'reschedule-received': {
    getParams: selectMatch('rescheduleReceived'),
    expectedText: /want to change the plan/,
    isPrimary: true,
  },
  'reschedule-sent': {
    login: 'homeCaptain',
    getParams: selectMatch('rescheduleSent'),
    expectedText: 'Withdraw request',
  },
  'venue-change-received': {
    login: 'awayCaptain',
    getParams: selectMatch('rescheduleSent'),
    expectedText: /want to change the plan/,
    isPrimary: true,
  },
  'reschedule-dialog': {
    hasEventText: true,
    getParams: selectMatch('rescheduleReceived'),
    steps: [tapButton('Agree')],
    expectedText: 'Yes, reschedule',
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
  started: { login: 'homeCaptain', getParams: selectMatch('started'), expectedText: 'Under way' },
  menu: { steps: [tapButton('More options')], expectedText: 'Manage match' },
  'contact-sheet': {
    steps: [tapButton('Call captain')],
    expectedText: 'Contact their captain',
    isPrimary: true,
  },
  'contact-sheet-sharing': {
    login: 'homeCaptain',
    getParams: selectMatch('started'),
    steps: [tapButton('Call captain')],
    expectedText: 'Stop sharing my number',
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
  'no-show-dialog': {
    hasEventText: true,
    login: 'opponent',
    getParams: selectMatch('noShowReceived'),
    steps: [tapButton('We missed it')],
    expectedText: 'Admit no-show',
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
  'result-unconfirmed': {
    login: 'newPlayer',
    getParams: selectMatch('disputed'),
    handleRequest: overrideFields({ disputeReason: 'result_unconfirmed' }),
    expectedText: 'The result wasn’t confirmed',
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
  drawn: { login: 'homeCaptain', getParams: selectMatch('drawn'), expectedText: 'Match drawn' },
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
  'share-sheet-drawn': {
    login: 'newPlayer',
    getParams: selectMatch('drawn'),
    steps: [tapButton('Share result')],
    expectedText: 'Share image',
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
  'club-archived': {
    login: 'homeCaptain',
    getParams: selectMatch('clubArchived'),
    expectedText: /was archived/,
  },
  'no-result': {
    getParams: selectMatch('calledOff'),
    handleRequest: overrideFields({ endReason: 'no_result' }),
    expectedText: 'No result was sent',
  },
  'dispute-expired': {
    login: 'member',
    getParams: selectMatch('calledOff'),
    handleRequest: overrideFields({ endReason: 'dispute_expired' }),
    expectedText: 'The dispute wasn’t settled',
  },
  'dispute-abandoned': {
    login: 'homeCaptain',
    getParams: selectMatch('disputeAbandoned'),
    expectedText: 'Abandoned by a moderator',
  },
  suspended: { ...SUSPENDED_STATE, getParams: selectMatch('cancelledLate') },
});

export const matchDetailStates = [scheduled, awaitingResult, final];
