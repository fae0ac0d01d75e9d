import { abortRequests, fillSearch, stallRequests, tapButton, tapMap } from '../steps.mjs';
import { defineScreen } from './defineScreen.mjs';
import { FOREIGN_DEVICE } from './discover.mjs';

const openLocalityPicker = tapButton('Home locality');
const locateDevice = tapButton(/^Use my current location/);
const openMap = tapButton(/^Choose on the map/);

const localityPicker = defineScreen(
  'locality-picker',
  { login: 'userWithoutProfile' },
  {
    empty: { steps: [openLocalityPicker], expectedText: 'Where do you play?' },
    'location-blocked': {
      hasEventText: true,
      device: { location: 'blocked' },
      steps: [openLocalityPicker, locateDevice],
      expectedText: 'Location is off for Tappa',
    },
    results: { steps: [openLocalityPicker, fillSearch('Shiv')], expectedText: /^Shivaji/ },
    'no-match': {
      steps: [openLocalityPicker, fillSearch('zzzz')],
      expectedText: 'We don’t have that name',
    },
    loading: { steps: [openLocalityPicker, stallRequests(), fillSearch('Shiv')], isLoading: true },
    failed: {
      steps: [openLocalityPicker, abortRequests(), fillSearch('Shiv')],
      expectedText: 'Retry',
    },
    map: { steps: [openLocalityPicker, openMap, tapMap()], expectedText: 'Which name fits best?' },
    'map-failed': {
      steps: [openLocalityPicker, openMap, abortRequests(), tapMap()],
      expectedText: 'Retry',
    },
    'outside-india': {
      device: FOREIGN_DEVICE,
      steps: [openLocalityPicker, locateDevice],
      expectedText: /^Tappa covers India only/,
    },
    'pin-without-map': {
      device: { isMapAvailable: false },
      steps: [openLocalityPicker, locateDevice],
      expectedText: 'Which name fits best?',
    },
    'map-unavailable': {
      device: { isMapAvailable: false },
      steps: [openLocalityPicker, openMap],
      expectedText: 'The map couldn’t load',
    },
  },
);

const venuePicker = defineScreen(
  'venue-picker',
  { login: 'newCaptain', route: 'PostChallenge' },
  {
    recent: {
      login: 'captain',
      steps: [tapButton(/^Venue/)],
      expectedText: 'Recent venues',
      isPrimary: true,
    },
    empty: { steps: [tapButton('Venue')], expectedText: 'Where’s the match?' },
    map: { steps: [tapButton('Venue'), openMap], expectedText: /^Tap the map/ },
    pin: { steps: [tapButton('Venue'), openMap, tapMap()], expectedText: 'Venue name' },
    'name-error': {
      hasEventText: true,
      steps: [tapButton('Venue'), locateDevice, tapButton('Use this venue')],
      expectedText: /^Venue name must be/,
    },
    'pin-without-map': {
      device: { isMapAvailable: false },
      steps: [tapButton('Venue'), locateDevice],
      expectedText: 'Venue name',
    },
  },
);

export const placeStates = [localityPicker, venuePicker];
