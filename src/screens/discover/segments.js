export const DiscoverSegment = Object.freeze({
  PLAYERS: 'players',
  CLUBS: 'clubs',
  CHALLENGES: 'challenges',
});

export const SEGMENT_ICONS = {
  [DiscoverSegment.PLAYERS]: 'account',
  [DiscoverSegment.CLUBS]: 'hexagon-multiple',
  [DiscoverSegment.CHALLENGES]: 'cricket',
};
