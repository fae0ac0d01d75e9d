import { editResponse } from '../requestHandlers.mjs';
import {
  abortRequests,
  fillSearch,
  selectRadio,
  selectTab,
  stallRequests,
  tapButton,
} from '../steps.mjs';
import {
  createTabRoute,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  REMOTE_DEVICE,
} from './defineScreen.mjs';

// Dubai.
export const FOREIGN_DEVICE = { location: { lat: 25.2, lng: 55.27 } };

const DEFAULTS = { login: 'captain', ...createTabRoute('Discover') };

const discoverList = defineScreen('discover', DEFAULTS, {
  challenges: { expectedText: /^Baner Blasters/, isPrimary: true },
  clubs: { steps: [selectTab('Clubs')], expectedText: /^Kothrud Kings/, isPrimary: true },
  players: { steps: [selectTab('Players')], expectedText: /Batter/, isPrimary: true },
  search: {
    steps: [selectTab('Clubs'), tapButton('Search'), fillSearch('chinch')],
    expectedText: /^Chinchwad Chargers/,
  },
  'no-match': { steps: [tapButton('Search'), fillSearch('zzz')], expectedText: /^No matching/ },
  'empty-challenges': { device: REMOTE_DEVICE, expectedText: /^No open challenges/ },
  'empty-clubs': { device: REMOTE_DEVICE, steps: [selectTab('Clubs')], expectedText: /^No clubs/ },
  'empty-players': {
    device: REMOTE_DEVICE,
    steps: [selectTab('Players')],
    expectedText: /^No players/,
  },
  'no-filter-match': {
    device: REMOTE_DEVICE,
    steps: [tapButton('Ball'), selectRadio('Leather')],
    expectedText: 'Clear filters',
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
  'location-blocked': { device: { location: 'blocked' }, expectedText: 'Settings' },
  'outside-india': { device: FOREIGN_DEVICE, expectedText: /^You’re outside India/ },
  offline: OFFLINE_STATE,
  ...QUERY_STATES,
});

const openMap = segment => [selectTab(segment), tapButton('Map')];

/** Selects the marker of `placeName`. The others are removed, so that it is in no cluster. */
function createSelectionState(segment, placeName, ...laterSteps) {
  const handleRequest = editResponse(`/discover/${segment.toLowerCase()}/map`, ({ markers }) => ({
    markers: markers
      .filter(marker => marker.placeName === placeName)
      .map(marker => ({ ...marker, club: null })),
  }));
  return {
    handleRequest,
    steps: [...openMap(segment), tapButton(new RegExp(`^${placeName} ·`)), ...laterSteps],
  };
}

const discoverMap = defineScreen(
  'discover-map',
  { ...DEFAULTS, expectedText: /^Tap a marker/ },
  {
    challenges: { steps: openMap('Challenges') },
    players: { steps: openMap('Players') },
    clubs: { steps: [...openMap('Clubs'), tapButton(/^25\skm/), selectRadio(/^10\skm/)] },
    'several-clubs': {
      ...createSelectionState('Clubs', 'Kothrud, Pune'),
      expectedText: /^Kothrud Kings/,
    },
    'selected-locality': {
      ...createSelectionState('Players', 'Baner'),
      expectedText: 'Around Baner',
    },
    'locality-players': {
      ...createSelectionState('Players', 'Baner', tapButton(/^Around Baner/)),
      expectedText: 'Map',
    },
    'location-denied': {
      login: 'villageCaptain',
      device: { location: 'denied' },
      steps: openMap('Clubs'),
    },
    'selected-club': {
      steps: [...openMap('Clubs'), tapButton(/^Chinchwad/)],
      expectedText: /^Chinchwad Chargers/,
      isPrimary: true,
    },
    'selected-challenge': {
      steps: [...openMap('Challenges'), tapButton(/^Chinchwad/)],
      expectedText: /^Chinchwad Chargers/,
    },
    'selected-location-denied': {
      ...createSelectionState('Challenges', 'Morya Gosavi Ground'),
      device: { location: 'denied' },
      expectedText: /^Chinchwad Chargers/,
    },
    empty: { device: REMOTE_DEVICE, steps: openMap('Clubs'), expectedText: /^No clubs/ },
    'empty-widest-radius': {
      device: REMOTE_DEVICE,
      steps: [...openMap('Clubs'), tapButton(/^Look within/)],
      expectedText: 'Create a club',
    },
    loading: { steps: [stallRequests(), tapButton('Map')], isLoading: true },
    failed: { steps: [abortRequests(), tapButton('Map')], expectedText: 'Retry' },
    unavailable: {
      device: { isMapAvailable: false },
      steps: openMap('Clubs'),
      expectedText: 'The map isn’t available',
    },
  },
);

export const discoverStates = [discoverList, discoverMap];
