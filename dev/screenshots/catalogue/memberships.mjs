import { editResponse } from '../requestHandlers.mjs';
import { fillField, fillSearch, tapButton, tapDialogButton } from '../steps.mjs';
import { FULL_CLUB_STATE } from './clubs.mjs';
import { defineScreen, OFFLINE_STATE, QUERY_STATES, SUSPENDED_STATE } from './defineScreen.mjs';
import { selectClub } from './params.mjs';

const DEFAULTS = { login: 'captain', getParams: selectClub('riverside') };
const openMemberMenu = tapButton(/^Manage Nikhil/);

const members = defineScreen(
  'members',
  { ...DEFAULTS, route: 'ClubMembers' },
  {
    captain: { expectedText: /^Requests/, isPrimary: true },
    visitor: { login: 'newPlayer', expectedText: 'Owner · Captain' },
    new: {
      login: 'newCaptain',
      getParams: selectClub('new'),
      expectedText: 'Bring your whole team',
    },
    full: { ...FULL_CLUB_STATE, expectedText: /^Your squad is full/, isPrimary: true },
    'blocked-member': {
      ...FULL_CLUB_STATE,
      steps: [tapButton('Manage Hidden player')],
      expectedText: 'Remove from club',
    },
    menu: { steps: [openMemberMenu], expectedText: 'Make captain' },
    'remove-dialog': {
      hasEventText: true,
      steps: [openMemberMenu, tapDialogButton(/^Remove from club/)],
      expectedText: /^Remove Nikhil/,
    },
    'promote-dialog': {
      hasEventText: true,
      steps: [openMemberMenu, tapDialogButton('Make captain')],
      expectedText: /^Make Nikhil/,
    },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

const invitePlayers = defineScreen(
  'invite-players',
  { ...DEFAULTS, route: 'InvitePlayers' },
  {
    content: { expectedText: 'Invite', isPrimary: true },
    full: { ...FULL_CLUB_STATE, expectedText: /^Your squad is full/ },
    empty: {
      handleRequest: editResponse('/discover/players', () => ({ items: [], nextCursor: null })),
      expectedText: 'No players nearby yet',
    },
    'no-match': { steps: [fillSearch('zzz')], expectedText: 'Nobody by that name nearby' },
    'reset-dialog': {
      hasEventText: true,
      steps: [tapButton('Reset link')],
      expectedText: 'Reset the link and code?',
    },
    'not-captain': { login: 'member', expectedText: /^Only a captain/ },
    hidden: { login: 'hiddenCaptain', getParams: selectClub('hidden'), expectedText: /is hidden/ },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);

const selectInviteCode = ({ clubs }) => ({ code: clubs.riverside.management.inviteCode });

const joinClub = defineScreen(
  'join-club',
  { login: 'newPlayer', route: 'JoinClub', getParams: selectInviteCode },
  {
    form: { getParams: undefined, expectedText: 'Got a code from your captain?' },
    'unknown-code': {
      hasEventText: true,
      getParams: undefined,
      steps: [fillField('Code or link', 'ABCD 2345'), tapButton('Find club')],
      expectedText: /^No club has this code/,
    },
    invitation: { expectedText: 'Request to join', isPrimary: true },
    requested: { login: 'playerWithoutClub', expectedText: 'You asked to join' },
    member: { login: 'member', expectedText: 'You’re in this squad' },
    'not-found': {
      getParams: () => ({ code: 'ABCD2345' }),
      expectedText: 'This invite link doesn’t work',
    },
    suspended: SUSPENDED_STATE,
    ...QUERY_STATES,
  },
);

export const membershipStates = [members, invitePlayers, joinClub];
