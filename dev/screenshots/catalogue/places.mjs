import { abortRequests, fillSearch, stallRequests, tapButton, tapMap } from '../steps.mjs';
import { defineScreen } from './defineScreen.mjs';

const openLocalityPicker = tapButton('Home locality');
const openMap = tapButton(/^Choose on the map/);

const localityPicker = defineScreen(
  'locality-picker',
  { login: 'userWithoutProfile' },
  {
    empty: { steps: [openLocalityPicker], expectedText: 'Where do you play?' },
    'location-blocked': {
      hasEventText: true,
      device: { location: 'blocked' },
      steps: [openLocalityPicker, tapButton(/^Use my current location/)],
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
    map: { steps: [tapButton('Venue'), openMap], expectedText: /^Tap the map/ },
    pin: { steps: [tapButton('Venue'), openMap, tapMap()], expectedText: 'Venue name' },
  },
);

export const placeStates = [localityPicker, venuePicker];
