import { abortRequests, fillSearch, selectTab, tapButton } from '../steps.mjs';
import {
  createTabRoute,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  REMOTE_DEVICE,
} from './defineScreen.mjs';

const DEFAULTS = { login: 'captain', ...createTabRoute('Discover') };

const discoverList = defineScreen('discover', DEFAULTS, {
  challenges: { expectedText: /^Baner Blasters/, isPrimary: true },
  clubs: { steps: [selectTab('Clubs')], expectedText: /^Kothrud Kings/, isPrimary: true },
  players: { steps: [selectTab('Players')], expectedText: /Batter/, isPrimary: true },
  search: {
    steps: [selectTab('Clubs'), tapButton('Search'), fillSearch('shri')],
    expectedText: /^Shri/,
  },
  'no-match': { steps: [tapButton('Search'), fillSearch('zzz')], expectedText: /^No matching/ },
  'empty-challenges': { device: REMOTE_DEVICE, expectedText: /^No open challenges/ },
  'empty-clubs': { device: REMOTE_DEVICE, steps: [selectTab('Clubs')], expectedText: /^No clubs/ },
  'empty-players': {
    device: REMOTE_DEVICE,
    steps: [selectTab('Players')],
    expectedText: /^No players/,
  },
  'radius-sheet': { steps: [tapButton(/^25\skm/)], expectedText: 'How far would you go?' },
  'ball-sheet': { steps: [tapButton('Ball')], expectedText: 'Any ball' },
  'role-sheet': { steps: [selectTab('Players'), tapButton('Role')], expectedText: 'Any role' },
  'location-not-asked': { device: { location: 'not_asked' }, expectedText: 'Allow' },
  'location-denied': {
    login: 'villageCaptain',
    device: { location: 'denied' },
    expectedText: 'Turn on',
  },
  'location-off': { device: { location: 'switched_off' }, expectedText: 'Try again' },
  offline: OFFLINE_STATE,
  ...QUERY_STATES,
});

const openMap = segment => [selectTab(segment), tapButton('Map')];

const discoverMap = defineScreen(
  'discover-map',
  { ...DEFAULTS, expectedText: /^Tap a marker/ },
  {
    challenges: { steps: openMap('Challenges') },
    players: { steps: openMap('Players') },
    'selected-club': {
      steps: [...openMap('Clubs'), tapButton(/^Chinchwad/)],
      expectedText: /^Chinchwad Chargers/,
      isPrimary: true,
    },
    'selected-challenge': {
      steps: [...openMap('Challenges'), tapButton(/^Chinchwad/)],
      expectedText: /^Chinchwad Chargers/,
    },
    empty: { device: REMOTE_DEVICE, steps: openMap('Clubs'), expectedText: /^No clubs/ },
    failed: { steps: [abortRequests(), tapButton('Map')], expectedText: 'Retry' },
    unavailable: {
      device: { isMapAvailable: false },
      steps: openMap('Clubs'),
      expectedText: 'The map isn’t available',
    },
  },
);

export const discoverStates = [discoverList, discoverMap];
