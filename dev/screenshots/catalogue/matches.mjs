import { abortRequests, fillField, selectRadio, selectTab, tapButton } from '../steps.mjs';
import { defineScreen, OFFLINE_STATE, QUERY_STATES } from './defineScreen.mjs';
import { selectMatch } from './params.mjs';

const userMatches = defineScreen(
  'user-matches',
  { login: 'captain', route: 'UserMatches' },
  {
    upcoming: { expectedText: /Kothrud Kings/, isPrimary: true },
    past: { steps: [selectTab('Past')], expectedText: 'Won', isPrimary: true },
    empty: { login: 'newPlayer', expectedText: 'No matches coming up' },
    'empty-past': {
      login: 'newCaptain',
      steps: [selectTab('Past')],
      expectedText: 'No past matches',
    },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

const fillScores = [
  fillField(/^Kothrud.* runs$/, '158'),
  fillField(/^Kothrud.* wickets$/, '8'),
  fillField(/^Shri.* runs$/, '153'),
  fillField(/^Shri.* wickets$/, '10'),
  selectRadio('4 stars'),
];
const fillForm = [
  ...fillScores,
  selectRadio('Kothrud Kings'),
  ...[/^Who played for you/, 'Select all', 'Done'].map(tapButton),
];
const submitForm = tapButton('Submit result');

const submitResult = defineScreen(
  'submit-result',
  { login: 'opponent', route: 'SubmitResult', getParams: selectMatch('resultDue') },
  {
    empty: { expectedText: 'Who won?', isPrimary: true },
    filled: { steps: fillForm, expectedText: 'Who won?' },
    invalid: {
      hasEventText: true,
      steps: [submitForm],
      expectedText: /^Choose the winner/,
    },
    'save-failed': {
      hasEventText: true,
      steps: [...fillForm, abortRequests(), submitForm],
      expectedText: 'Retry',
    },
    'no-show-claimed': {
      getParams: selectMatch('noShowReceived'),
      expectedText: /^They say your team/,
    },
    'no-attendees-dialog': {
      hasEventText: true,
      steps: [...fillScores, selectRadio('Kothrud Kings'), submitForm],
      expectedText: 'Send anyway',
    },
    'attendance-sheet': {
      steps: [tapButton(/^Who played for you/)],
      expectedText: 'Done',
      isPrimary: true,
    },
    'winner-dialog': {
      hasEventText: true,
      steps: [...fillScores, selectRadio(/^Shri/), submitForm],
      expectedText: 'Yes, that’s right',
    },
    confirm: {
      login: 'captain',
      getParams: selectMatch('resultReceived'),
      expectedText: 'Not right? Change it',
      isPrimary: true,
    },
    correct: {
      login: 'captain',
      getParams: selectMatch('disputed'),
      expectedText: 'Different from their result',
      isPrimary: true,
    },
    'too-early': { getParams: selectMatch('scheduled'), expectedText: 'Too early for the result' },
    'not-captain': { login: 'member', expectedText: 'Results are for captains' },
    settled: {
      login: 'captain',
      getParams: selectMatch('won'),
      expectedText: 'Confirmed by both captains',
    },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

const reschedule = defineScreen(
  'reschedule',
  { login: 'captain', route: 'RescheduleMatch', getParams: selectMatch('scheduled') },
  {
    content: { expectedText: 'Agreed so far', isPrimary: true },
    unchanged: {
      hasEventText: true,
      steps: [tapButton('Send request')],
      expectedText: 'Change the time or the venue first.',
    },
    offline: OFFLINE_STATE,
    unavailable: {
      getParams: selectMatch('won'),
      expectedText: 'This match can’t be rescheduled now',
    },
    ...QUERY_STATES,
  },
);

const matchPlayers = defineScreen(
  'match-players',
  { login: 'newPlayer', route: 'MatchPlayers', getParams: selectMatch('won') },
  {
    content: { expectedText: /^Riverside XI/, isPrimary: true },
    'unnamed-players': {
      login: 'homeCaptain',
      getParams: selectMatch('drawn'),
      expectedText: 'Deleted player',
    },
    empty: { getParams: selectMatch('resultAdopted'), expectedText: 'No players marked' },
    ...QUERY_STATES,
  },
);

export const matchStates = [userMatches, submitResult, reschedule, matchPlayers];
