import { VenueMapCard } from '../../../components/VenueMapCard';
import { useSearchCenter } from '../../../hooks/useSearchCenter';
import { calculateDistanceKm } from '../../../utils/calculateDistanceKm';
import { buildVenueValue } from '../../../utils/terms';

/** The venue of `schedule`, a match or a proposal, with its distance from the viewer. */
export function MatchVenueCard({ schedule }) {
  const { center } = useSearchCenter();
  const venue = buildVenueValue(schedule);

  return <VenueMapCard venue={venue} distanceKm={calculateDistanceKm(center, venue)} />;
}
