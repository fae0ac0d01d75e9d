import { editResponse } from '../requestHandlers.mjs';
import { abortRequests, disconnectNetwork, tapButton } from '../steps.mjs';
import {
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  REMOTE_DEVICE,
  SUSPENDED_STATE,
} from './defineScreen.mjs';

const SECOND_CLUB = { id: '00000000-0000-4000-8000-000000000002', name: 'Sunday Strikers' };

const addSecondClub = editResponse('/me', user => {
  const club = { ...user.clubs[0].club, ...SECOND_CLUB };
  return { ...user, clubs: [...user.clubs, { role: 'captain', club }] };
});

const replaceUpcomingWithPastMatches = editResponse('/home', async (feed, route) => {
  const url = new URL('/me/matches?period=past&limit=3', route.request().url()).href;
  const { items } = await (await route.fetch({ url })).json();
  return { ...feed, upcomingMatches: [], recentMatches: items, invites: [] };
});

const answerUpcomingMatches = editResponse('/home', feed => ({
  ...feed,
  upcomingMatches: feed.upcomingMatches.map(userMatch => ({ ...userMatch, available: true })),
}));

const removeMatches = editResponse('/home', feed => ({
  ...feed,
  upcomingMatches: [],
  invites: [],
}));

const home = defineScreen(
  'home',
  { login: 'captain' },
  {
    captain: { expectedText: 'Next match', isPrimary: true },
    'all-tasks': {
      login: 'opponent',
      steps: [tapButton(/^Show all/)],
      expectedText: 'Show fewer',
      isPrimary: true,
    },
    member: { login: 'member', expectedText: /invited you to join/, isPrimary: true },
    playing: {
      login: 'member',
      handleRequest: answerUpcomingMatches,
      expectedText: 'You’re playing',
    },
    'several-clubs': { handleRequest: addSecondClub, expectedText: SECOND_CLUB.name },
    'between-matches': {
      login: 'member',
      handleRequest: replaceUpcomingWithPastMatches,
      expectedText: 'Not set yet',
    },
    'between-matches-captain': {
      handleRequest: replaceUpcomingWithPastMatches,
      expectedText: 'Not set yet',
    },
    'no-club': { login: 'playerWithoutClub', expectedText: /invited you to join/ },
    village: {
      login: 'villageCaptain',
      device: { location: 'denied' },
      expectedText: 'Next match',
    },
    empty: { login: 'newPlayer', expectedText: 'Find a club' },
    'empty-area': { login: 'newPlayer', device: REMOTE_DEVICE, expectedText: /^No club within/ },
    'empty-member': {
      login: 'member',
      handleRequest: removeMatches,
      expectedText: 'Find a challenge',
    },
    'empty-captain': { login: 'newCaptain', expectedText: 'Find an opponent' },
    'sent-challenges': {
      login: 'newCaptain',
      handleRequest: editResponse('/home', feed => ({ ...feed, sentChallengeCount: 2 })),
      expectedText: 'You have 2 open challenges',
    },
    hidden: { login: 'hiddenCaptain', expectedText: 'Your profile is hidden' },
    'notification-prompt': {
      hasEventText: true,
      device: { notificationPermission: 'not_asked' },
      expectedText: 'Get match reminders?',
    },
    'error-toast': {
      hasEventText: true,
      steps: [abortRequests(), tapButton('I’m in')],
      expectedText: /reach/,
    },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

const createSheet = defineScreen(
  'create-sheet',
  { steps: [tapButton('Create')], expectedText: 'Get a game going' },
  {
    captain: { login: 'captain' },
    player: { login: 'newPlayer' },
    'club-choice': {
      login: 'captain',
      handleRequest: addSecondClub,
      steps: [tapButton('Create'), tapButton('Invite players')],
      expectedText: 'Invite players to which club?',
    },
    suspended: SUSPENDED_STATE,
    offline: { login: 'captain', steps: [disconnectNetwork(), tapButton('Create')] },
  },
);

export const homeStates = [home, createSheet];
