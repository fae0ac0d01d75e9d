import { DiscoverSegment } from '../../../navigation/routes';

export const SEGMENT_ICONS = {
  [DiscoverSegment.PLAYERS]: 'account',
  [DiscoverSegment.CLUBS]: 'hexagon-multiple',
  [DiscoverSegment.CHALLENGES]: 'cricket',
};
