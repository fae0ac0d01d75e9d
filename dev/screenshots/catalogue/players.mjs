import { abortRequests, fillField, tapButton, tapDialogButton } from '../steps.mjs';
import {
  createNotFoundState,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';
import { selectPlayer } from './params.mjs';

const profileSetup = defineScreen(
  'profile-setup',
  { login: 'userWithoutProfile' },
  {
    empty: { expectedText: 'Your player card', isPrimary: true },
    invalid: {
      hasEventText: true,
      steps: [tapButton('Save and continue')],
      expectedText: 'Choose your role.',
    },
    'photo-sheet': { steps: [tapButton('Add photo')], expectedText: 'Take a photo' },
    'bowling-sheet': { steps: [tapButton('Bowling')], expectedText: 'Left-arm orthodox' },
    offline: OFFLINE_STATE,
  },
);

const changeName = fillField('Name', 'Rohan D');

const editProfile = defineScreen(
  'edit-profile',
  { login: 'captain', route: 'EditProfile' },
  {
    content: { expectedText: 'Achievements', isPrimary: true },
    photo: {
      steps: [tapButton('Add photo'), tapDialogButton('Choose from gallery')],
      expectedText: 'Achievements',
    },
    'discard-dialog': {
      hasEventText: true,
      canGoBack: true,
      steps: [changeName, tapButton('Close')],
      expectedText: 'Discard your changes?',
    },
    'save-failed': {
      steps: [changeName, abortRequests(), tapButton('Save')],
      expectedText: 'Retry',
    },
    suspended: SUSPENDED_STATE,
  },
);

const playerProfile = defineScreen(
  'player',
  { login: 'captain', route: 'PlayerProfile', getParams: selectPlayer('opponent') },
  {
    content: { expectedText: 'Match history', isPrimary: true },
    own: { getParams: selectPlayer('captain'), expectedText: 'Edit' },
    new: { getParams: selectPlayer('newPlayer'), expectedText: 'Not in a club yet' },
    'own-new': {
      login: 'newPlayer',
      getParams: selectPlayer('newPlayer'),
      expectedText: 'Find a club',
      isPrimary: true,
    },
    menu: { steps: [tapButton('More options')], expectedText: 'Block', isPrimary: true },
    'block-dialog': {
      hasEventText: true,
      steps: [tapButton('More options'), tapDialogButton('Block')],
      expectedText: /^Block Sameer/,
      isPrimary: true,
    },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
    'not-found': createNotFoundState('playerId'),
    ...QUERY_STATES,
  },
);

const playerMatches = defineScreen(
  'player-matches',
  { login: 'newPlayer', route: 'PlayerMatches', getParams: selectPlayer('captain') },
  {
    content: { expectedText: /^Beat/, isPrimary: true },
    empty: { getParams: selectPlayer('newPlayer'), expectedText: 'No matches played yet' },
    ...QUERY_STATES,
  },
);

export const playerStates = [profileSetup, editProfile, playerProfile, playerMatches];
