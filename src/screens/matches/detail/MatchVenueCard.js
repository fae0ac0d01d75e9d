import { VenueMapCard } from '../../../components/VenueMapCard';
import { useDistanceKm } from '../../../hooks/useDistanceKm';
import { buildVenueValue } from '../../../utils/terms';

/** The venue of `schedule`, a match or a proposal, with its distance from the viewer. */
export function MatchVenueCard({ schedule }) {
  const venue = buildVenueValue(schedule);
  const distanceKm = useDistanceKm(venue);

  return <VenueMapCard venue={venue} distanceKm={distanceKm} />;
}
