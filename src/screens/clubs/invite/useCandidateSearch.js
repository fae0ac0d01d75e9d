import { useState } from 'react';

import { useCaptainedClubs } from '../../../hooks/useCaptainedClubs';
import { usePagedQuery } from '../../../hooks/usePagedQuery';
import { useSearchTerm } from '../../../hooks/useSearchTerm';
import { api } from '../../../services/api';

export const SEARCH_RADIUS_KM = 50;
// More than a full squad, so that a page still has rows once the members are left out.
const PAGE_SIZE = 40;

/** Takes the club's position from the session, so the request does not wait for `getClub`. */
export function useCandidateSearch(clubId) {
  const club = useCaptainedClubs().find(({ id }) => id === clubId);
  const [searchText, setSearchText] = useState('');
  const searchTerm = useSearchTerm(searchText);
  const query = usePagedQuery(
    api.endpoints.listNearbyPlayers,
    // clubId is not sent: the offline cache omits lat and lng, so it separates two clubs' lists.
    {
      clubId,
      lat: club?.lat,
      lng: club?.lng,
      radiusKm: SEARCH_RADIUS_KM,
      q: searchTerm,
      limit: PAGE_SIZE,
    },
    { skip: !club },
  );

  return { query, searchText, searchTerm, setSearchText };
}
