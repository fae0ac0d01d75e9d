import { selectTab, tapButton } from '../steps.mjs';
import {
  createTabRoute,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  REMOTE_DEVICE,
} from './defineScreen.mjs';

export const leaderboardStates = defineScreen(
  'leaderboards',
  { login: 'captain', ...createTabRoute('Leaderboards') },
  {
    clubs: { expectedText: /^Your club/, isPrimary: true },
    players: { steps: [selectTab('Players')], expectedText: /club wins/, isPrimary: true },
    'not-ranked': { login: 'newPlayer', expectedText: 'Not ranked yet' },
    village: {
      login: 'villageCaptain',
      device: { location: 'denied' },
      expectedText: /^Your club/,
    },
    empty: { device: REMOTE_DEVICE, expectedText: 'No clubs ranked yet' },
    'area-sheet': { steps: [tapButton(/^Within 25/)], expectedText: 'All India' },
    'period-sheet': { steps: [tapButton('All time')], expectedText: 'Last 30 days' },
    'explanation-sheet': {
      steps: [tapButton('How ranking works')],
      expectedText: 'Only completed matches count',
    },
    offline: OFFLINE_STATE,
    ...QUERY_STATES,
  },
);
