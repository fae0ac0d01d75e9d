import { editResponse } from '../requestHandlers.mjs';
import { selectRadio, selectTab, tapButton } from '../steps.mjs';
import {
  createTabRoute,
  defineScreen,
  OFFLINE_STATE,
  QUERY_STATES,
  REMOTE_DEVICE,
} from './defineScreen.mjs';

/** Keeps one club for each of `ranks`, and gives the viewer's club `ownRank`. */
function replaceClubRanks(ranks, ownRank) {
  return editResponse('/leaderboards/clubs', page => ({
    ...page,
    items: ranks.map((rank, index) => {
      const { club, wins } = page.items[rank - 1];
      return { rank, wins, club: { ...page.items[index].club, trustScore: club.trustScore } };
    }),
    ownRow: { ...page.ownRow, rank: ownRank },
    nextCursor: null,
  }));
}

export const leaderboardStates = defineScreen(
  'leaderboards',
  { login: 'captain', ...createTabRoute('Leaderboards') },
  {
    clubs: { expectedText: /^Your club/, isPrimary: true },
    players: { steps: [selectTab('Players')], expectedText: /Club won/, isPrimary: true },
    tied: { handleRequest: replaceClubRanks([1, 2, 2, 2, 5, 5, 7], 1), expectedText: 'Joint 2nd' },
    'one-row': { handleRequest: replaceClubRanks([1], 1), expectedText: '1st' },
    'two-rows': { handleRequest: replaceClubRanks([1, 2], 1), expectedText: '2nd' },
    india: {
      handleRequest: replaceClubRanks([1, 2, 3, 4, 5, 6, 7, 8, 9], 41207),
      steps: [tapButton(/^Within 25/), selectRadio(/^All India/)],
      expectedText: /, Pune/,
    },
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
