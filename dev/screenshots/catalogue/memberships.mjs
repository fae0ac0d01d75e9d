import { fillSearch, tapButton, tapDialogButton } from '../steps.mjs';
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
    menu: { steps: [openMemberMenu], expectedText: 'Make captain' },
    'remove-dialog': {
      hasEventText: true,
      steps: [openMemberMenu, tapDialogButton(/^Remove from club/)],
      expectedText: /^Remove Nikhil/,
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
    'no-match': { steps: [fillSearch('zzz')], expectedText: 'Nobody by that name nearby' },
    'reset-dialog': {
      hasEventText: true,
      steps: [tapButton('Reset link')],
      expectedText: 'Reset the link and code?',
    },
    'not-captain': { login: 'member', expectedText: /^You can’t invite/ },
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
