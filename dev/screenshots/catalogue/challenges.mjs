import moment from 'moment';

import { getFutureTime } from '../sampleData/requests.mjs';
import {
  abortRequests,
  fillField,
  fillSearch,
  selectRadio,
  selectTab,
  tapButton,
} from '../steps.mjs';
import {
  createNotFoundState,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';
import { selectChallenge } from './params.mjs';

const submitChallenge = tapButton('Post challenge');
const openClubPicker = tapButton(/^Your club/);
const openOpponentPicker = [selectRadio('One club'), tapButton('Opponent')];

const pickStartTime = hoursAhead => async app => {
  const startAt = moment(await getFutureTime(hoursAhead)).utcOffset('+05:30');
  await app.tapButton('Date');
  await app.fillField('Picker date', startAt.format('YYYY-MM-DD'));
  await app.tapButton('Done');
  await app.tapButton('Time');
  await app.fillField('Picker time', startAt.format('HH:mm'));
  await app.tapButton('Done');
};

const postChallenge = defineScreen(
  'post-challenge',
  { login: 'captain', route: 'PostChallenge' },
  {
    'usual-terms': { expectedText: 'Change', isPrimary: true },
    empty: { login: 'newCaptain', expectedText: 'Choose a venue' },
    invalid: {
      hasEventText: true,
      steps: [fillField('Overs', '60'), submitChallenge],
      expectedText: 'Overs must be 5–50.',
    },
    incomplete: {
      hasEventText: true,
      login: 'newCaptain',
      steps: [selectRadio('One club'), submitChallenge],
      expectedText: 'Choose the club you want to play.',
    },
    'expiry-warning': { steps: [pickStartTime(2.4)], expectedText: /^This will expire/ },
    'start-too-soon': {
      hasEventText: true,
      steps: [pickStartTime(1), submitChallenge],
      expectedText: /^The start must be/,
    },
    'several-clubs': { login: 'multiClubCaptain', expectedText: 'Change' },
    'club-picker': {
      login: 'multiClubCaptain',
      steps: [openClubPicker],
      expectedText: 'For which club?',
    },
    directed: {
      getParams: ({ clubs }) => ({ toClub: clubs.kothrud }),
      expectedText: 'Kothrud Kings',
    },
    'opponent-picker': {
      steps: openOpponentPicker,
      expectedText: /^Kothrud Kings/,
      isPrimary: true,
    },
    'no-opponent': {
      steps: [...openOpponentPicker, fillSearch('zzz')],
      expectedText: 'No clubs found',
    },
    'save-failed': { steps: [abortRequests(), submitChallenge], expectedText: 'Retry' },
    'not-captain': { login: 'member', expectedText: 'Challenges are for captains' },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
    loading: QUERY_STATES.loading,
  },
);

const challengeDetail = defineScreen(
  'challenge',
  { login: 'captain', route: 'ChallengeDetail', getParams: selectChallenge('nearby') },
  {
    open: { expectedText: 'Accept' },
    'not-captain': { login: 'member', expectedText: /^Only captains/ },
    'several-clubs': { login: 'multiClubCaptain', expectedText: 'Answering for', isPrimary: true },
    'club-picker': {
      login: 'multiClubCaptain',
      steps: [openClubPicker],
      expectedText: 'For which club?',
    },
    'own-club-hidden': { login: 'hiddenCaptain', expectedText: /^Your club is hidden/ },
    posted: { getParams: selectChallenge('posted'), expectedText: 'Clubs nearby can see this' },
    sent: {
      login: 'homeCaptain',
      getParams: selectChallenge('sent'),
      expectedText: /^Waiting for/,
      isPrimary: true,
    },
    received: {
      login: 'opponent',
      getParams: selectChallenge('received'),
      expectedText: 'Your turn',
    },
    'counter-received': {
      getParams: selectChallenge('counterReceived'),
      expectedText: 'Changed',
      isPrimary: true,
    },
    'counter-sent': {
      login: 'awayCaptain',
      getParams: selectChallenge('counter'),
      expectedText: 'Your counter',
      isPrimary: true,
    },
    reposted: {
      login: 'multiClubCaptain',
      getParams: selectChallenge('repost'),
      expectedText: /^Open again/,
    },
    'declined-by-own-club': {
      login: 'awayCaptain',
      getParams: selectChallenge('repost'),
      expectedText: /^Pashan Pirates declined/,
    },
    accepted: { getParams: selectChallenge('accepted'), expectedText: 'Challenge accepted' },
    'accepted-by-another-club': {
      login: 'newCaptain',
      getParams: selectChallenge('accepted'),
      expectedText: 'Another club accepted it first.',
    },
    countered: { getParams: selectChallenge('countered'), expectedText: 'Replaced by a counter' },
    declined: { getParams: selectChallenge('declined'), expectedText: 'Declined' },
    cancelled: {
      login: 'homeCaptain',
      getParams: selectChallenge('cancelled'),
      expectedText: 'Offer withdrawn',
    },
    expired: {
      login: 'homeCaptain',
      getParams: selectChallenge('expired'),
      expectedText: 'Not accepted in time',
    },
    hidden: {
      login: 'hiddenCaptain',
      getParams: selectChallenge('hidden'),
      expectedText: 'Hidden from other clubs',
    },
    'accept-dialog': {
      hasEventText: true,
      steps: [tapButton('Accept')],
      expectedText: 'Accept challenge',
      isPrimary: true,
    },
    'accept-warnings': {
      hasEventText: true,
      login: 'awayCaptain',
      getParams: selectChallenge('startingSoon'),
      steps: [tapButton('Accept')],
      expectedText: /already has a match/,
    },
    'decline-counter-dialog': {
      hasEventText: true,
      login: 'multiClubCaptain',
      getParams: selectChallenge('counter'),
      steps: [tapButton('Decline')],
      expectedText: /^The original terms/,
    },
    'decline-dialog': {
      hasEventText: true,
      steps: [tapButton('Decline')],
      expectedText: 'Decline this offer?',
    },
    'cancel-dialog': {
      hasEventText: true,
      getParams: selectChallenge('posted'),
      steps: [tapButton('Cancel challenge')],
      expectedText: 'Cancel this challenge?',
    },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
    'not-found': createNotFoundState('challengeId'),
    ...QUERY_STATES,
  },
);

const selectCounterParams = ({ challengeIds, clubs }) => ({
  challengeId: challengeIds.nearby,
  clubId: clubs.riverside.id,
});

const counter = defineScreen(
  'counter',
  { login: 'captain', route: 'CounterChallenge', getParams: selectCounterParams },
  {
    content: { expectedText: /^Your offer to/, isPrimary: true },
    unchanged: {
      hasEventText: true,
      steps: [tapButton('Send counter')],
      expectedText: /to send a counter/,
    },
    ...QUERY_STATES,
  },
);

const userChallenges = defineScreen(
  'user-challenges',
  { login: 'captain', route: 'UserChallenges' },
  {
    open: { expectedText: 'Your turn', isPrimary: true },
    past: { steps: [selectTab('Past')], expectedText: 'Accepted' },
    empty: { login: 'newCaptain', expectedText: 'No open challenges' },
    'empty-past': {
      login: 'newCaptain',
      steps: [selectTab('Past')],
      expectedText: 'No past challenges',
    },
    'not-captain': { login: 'member', expectedText: 'Challenges are for captains' },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

export const challengeStates = [postChallenge, challengeDetail, counter, userChallenges];
