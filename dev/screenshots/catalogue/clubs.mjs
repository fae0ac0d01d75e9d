import { abortRequests, fillField, stallRequests, tapButton, tapDialogButton } from '../steps.mjs';
import {
  createNotFoundState,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  SUSPENDED_STATE,
} from './defineScreen.mjs';
import { selectClub } from './params.mjs';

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
