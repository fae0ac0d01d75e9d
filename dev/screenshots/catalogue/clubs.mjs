import { abortRequests, fillField, stallRequests, tapButton, tapDialogButton } from '../steps.mjs';
import {
  createNotFoundState,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';
import { selectClub } from './params.mjs';

/** A full club with a logo, as its owner sees it. */
export const FULL_CLUB_STATE = {
  login: 'multiClubCaptain',
  getParams: ({ sessions }) => ({ clubId: sessions.multiClubCaptain.club.id }),
};

const openMenu = tapButton('More options');

const clubDetail = defineScreen(
  'club',
  { login: 'captain', route: 'ClubDetail', getParams: selectClub('kothrud') },
  {
    opponent: { expectedText: 'Challenge', isPrimary: true },
    visitor: { login: 'newPlayer', expectedText: 'Request to join' },
    owner: { getParams: selectClub('riverside'), expectedText: '2 players want to join' },
    member: { login: 'member', getParams: selectClub('riverside'), expectedText: 'Your club' },
    requested: {
      login: 'playerWithoutClub',
      getParams: selectClub('riverside'),
      expectedText: 'You asked to join',
    },
    invited: {
      login: 'playerWithoutClub',
      getParams: selectClub('inviting'),
      expectedText: 'You’re invited',
    },
    village: {
      login: 'villageCaptain',
      getParams: selectClub('village'),
      expectedText: 'Your club',
    },
    new: {
      login: 'newCaptain',
      getParams: selectClub('new'),
      expectedText: 'New',
      isPrimary: true,
    },
    'with-logo': { ...FULL_CLUB_STATE, expectedText: 'Squad · 30' },
    full: { ...FULL_CLUB_STATE, login: 'newPlayer', expectedText: 'This squad is full' },
    hidden: {
      login: 'hiddenCaptain',
      getParams: selectClub('hidden'),
      expectedText: /^Only your members/,
    },
    archived: { getParams: selectClub('archived'), expectedText: 'This club is archived' },
    'trust-sheet': {
      steps: [tapButton(/Participation/)],
      expectedText: /^Matches won/,
    },
    'visitor-menu': { steps: [openMenu], expectedText: 'Report' },
    'owner-menu': {
      getParams: selectClub('riverside'),
      steps: [openMenu],
      expectedText: 'Edit club',
    },
    'leave-dialog': {
      hasEventText: true,
      login: 'member',
      getParams: selectClub('riverside'),
      steps: [openMenu, tapDialogButton(/^Leave club/)],
      expectedText: /^Leave Riverside/,
    },
    'archive-dialog': {
      hasEventText: true,
      login: 'newCaptain',
      getParams: selectClub('new'),
      steps: [openMenu, tapDialogButton(/^Archive club/)],
      expectedText: /^Archive Paud/,
    },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
    'not-found': createNotFoundState('clubId'),
    ...QUERY_STATES,
  },
);

const submitClub = tapButton('Create club');
const fillName = fillField('Club name', 'Riverside XI');

const createClub = defineScreen(
  'create-club',
  { login: 'newPlayer', route: 'CreateClub' },
  {
    empty: { expectedText: 'Add a logo' },
    'logo-menu': { steps: [tapButton('Add a logo')], expectedText: 'Take a photo' },
    invalid: { hasEventText: true, steps: [submitClub], expectedText: /^Club name must be/ },
    'discard-dialog': {
      hasEventText: true,
      canGoBack: true,
      steps: [fillName, tapButton('Close')],
      expectedText: 'Discard',
    },
    'name-taken': {
      hasEventText: true,
      steps: [fillName, submitClub],
      expectedText: /^That name is taken/,
    },
    saving: { steps: [fillName, stallRequests(), submitClub], isLoading: true },
    'save-failed': { steps: [fillName, abortRequests(), submitClub], expectedText: 'Retry' },
    suspended: SUSPENDED_STATE,
    offline: OFFLINE_STATE,
  },
);

const editClub = defineScreen(
  'edit-club',
  { login: 'captain', route: 'EditClub', getParams: selectClub('riverside') },
  {
    content: { expectedText: 'Club name', isPrimary: true },
    'with-logo': { ...FULL_CLUB_STATE, expectedText: 'Change logo' },
    ...QUERY_STATES,
  },
);

const clubMatches = defineScreen(
  'club-matches',
  { login: 'newPlayer', route: 'ClubMatches', getParams: selectClub('kothrud') },
  {
    content: { expectedText: /^Beat/, isPrimary: true },
    empty: { getParams: selectClub('new'), expectedText: 'No matches played yet' },
    ...QUERY_STATES,
  },
);

export const clubStates = [clubDetail, createClub, editClub, clubMatches];
