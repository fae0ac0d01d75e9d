import { usePagedQuery } from '../../hooks/usePagedQuery';
import { DiscoverSegment } from '../../navigation/routes';
import {
  api,
  useGetChallengeMapQuery,
  useGetClubMapQuery,
  useGetPlayerMapQuery,
} from '../../services/api';

const { PLAYERS, CLUBS, CHALLENGES } = DiscoverSegment;

const LIST_ENDPOINTS = {
  [PLAYERS]: api.endpoints.listNearbyPlayers,
  [CLUBS]: api.endpoints.listNearbyClubs,
  [CHALLENGES]: api.endpoints.listNearbyChallenges,
};

/** Lists the results of `search`, or with `cell` only those of that map marker. */
export function useNearbyListQuery({ segment, queryArgs }, cell) {
  return usePagedQuery(LIST_ENDPOINTS[segment], { ...queryArgs, cell });
}

export function useNearbyMapQuery({ segment, queryArgs }) {
  const queries = {
    [PLAYERS]: useGetPlayerMapQuery(queryArgs, { skip: segment !== PLAYERS }),
    [CLUBS]: useGetClubMapQuery(queryArgs, { skip: segment !== CLUBS }),
    [CHALLENGES]: useGetChallengeMapQuery(queryArgs, { skip: segment !== CHALLENGES }),
  };
  return queries[segment];
}
