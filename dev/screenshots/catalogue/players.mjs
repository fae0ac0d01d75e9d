import { editResponse, transformResponse } from '../requestHandlers.mjs';
import { abortRequests, fillField, selectRadio, tapButton, tapDialogButton } from '../steps.mjs';
import {
  createNotFoundState,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';
import { selectPlayer } from './params.mjs';

const choosePhoto = [tapButton('Add photo'), tapDialogButton('Choose from gallery')];
const denyPhotoPermission = app =>
  app.page.evaluate(() => window.preview.services.imagePicker.setFailure('permission_denied'));

function interceptPhotoUpload(handleUpload) {
  return route =>
    route.request().url().endsWith('/me/photo') ? handleUpload(route) : route.continue();
}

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
    filled: {
      steps: [fillField('Name', 'Imran Shaikh'), selectRadio('Bowler'), ...choosePhoto],
      expectedText: 'How do you bowl?',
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
    full: { login: 'playerWithPhoto', expectedText: 'Change photo', isPrimary: true },
    'photo-sheet': {
      login: 'playerWithPhoto',
      steps: [tapButton('Change photo')],
      expectedText: 'Remove',
    },
    'photo-failed': {
      hasEventText: true,
      handleRequest: interceptPhotoUpload(route => route.abort()),
      steps: [...choosePhoto, tapButton('Save')],
      expectedText: 'Your profile is saved, but not your photo',
    },
    'photo-refused': {
      hasEventText: true,
      handleRequest: interceptPhotoUpload(route =>
        route.fulfill({ status: 422, json: { code: 'invalid_image' } }),
      ),
      steps: [...choosePhoto, tapButton('Save')],
      expectedText: /^We couldn’t read that photo/,
    },
    'camera-denied': {
      hasEventText: true,
      steps: [denyPhotoPermission, tapButton('Add photo'), tapDialogButton('Take a photo')],
      expectedText: 'Tappa can’t use your camera',
    },
    'long-achievement': {
      steps: [
        fillField('Achievement 2', 'Hat-trick in the Diwali Cup. '.repeat(5)),
        tapButton('Save'),
      ],
      expectedText: /^Keep it to/,
      isPrimary: true,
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
    'suspended-photo': {
      login: 'playerWithPhoto',
      handleRequest: editResponse('/me', user => ({ ...user, suspension: { reason: 'fake' } })),
      expectedText: 'Remove photo',
    },
    offline: OFFLINE_STATE,
  },
);

function markFirstClubInvited(route) {
  return transformResponse(route, (key, value) =>
    key === 'inviteOptions' ? value.with(0, { ...value[0], isInvited: true }) : value,
  );
}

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
    'own-hidden': {
      login: 'hiddenCaptain',
      getParams: selectPlayer('hiddenCaptain'),
      expectedText: 'Your profile is hidden',
    },
    photo: { getParams: selectPlayer('playerWithPhoto'), expectedText: 'See all 10' },
    achievements: {
      getParams: selectPlayer('playerWithPhoto'),
      steps: [tapButton('See all 10')],
      expectedText: 'School captain for two years',
      isPrimary: true,
    },
    invited: { handleRequest: markFirstClubInvited, expectedText: 'Invited' },
    'invite-sheet': {
      login: 'multiClubCaptain',
      getParams: selectPlayer('playerWithPhoto'),
      handleRequest: markFirstClubInvited,
      steps: [tapButton('Invite to club')],
      expectedText: 'Invite to which club?',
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
