import { NearbyChallengeCard } from '../../../components/NearbyChallengeCard';
import { DiscoverSegment } from '../../../navigation/routes';
import { NearbyClubCard } from './NearbyClubCard';
import { NearbyPlayerCard } from './NearbyPlayerCard';

export function ResultCard({ segment, item, isCompact }) {
  if (segment === DiscoverSegment.PLAYERS) {
    return <NearbyPlayerCard player={item} />;
  }
  if (segment === DiscoverSegment.CLUBS) {
    return <NearbyClubCard club={item} />;
  }
  return <NearbyChallengeCard challenge={item} isCompact={isCompact} />;
}
