import { abortRequests, disconnectNetwork, tapButton } from '../steps.mjs';
import { defineScreen, OFFLINE_STATE, QUERY_STATES, SUSPENDED_STATE } from './defineScreen.mjs';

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
    'no-club': { login: 'playerWithoutClub', expectedText: /invited you to join/ },
    village: {
      login: 'villageCaptain',
      device: { location: 'denied' },
      expectedText: 'Next match',
    },
    empty: { login: 'newPlayer', expectedText: 'Find a club' },
    'empty-captain': { login: 'newCaptain', expectedText: 'Find an opponent' },
    hidden: { login: 'hiddenCaptain', expectedText: 'Your profile is hidden' },
    'notification-prompt': {
      hasEventText: true,
      device: { notificationPermission: 'not_asked' },
      expectedText: 'Remind you before the match?',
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
    suspended: SUSPENDED_STATE,
    offline: { login: 'captain', steps: [disconnectNetwork(), tapButton('Create')] },
  },
);

export const homeStates = [home, createSheet];
