import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { api, getEndpointTag, MatchStatus } from '../services/api';

const UNCACHED_TAGS = ['account', 'moderation', 'places'];

/** Returns the key of a query in the offline cache, or null when its response is not stored. */
export function getOfflineCacheKey({ endpointName, args = {} }) {
  // lat and lng can be the device location, which must never be stored.
  const { lat, lng, q: searchText, ...queryArgs } = args;
  if (searchText || UNCACHED_TAGS.includes(getEndpointTag(endpointName))) {
    return null;
  }
  return defaultSerializeQueryArgs({ endpointName, queryArgs });
}

const isScheduled = match => match.status === MatchStatus.SCHEDULED;

/** Whether the response can hold the user's upcoming matches, and so is evicted last. */
export function isEssentialResponse(endpointName, response) {
  switch (endpointName) {
    case api.endpoints.getHome.name:
      return true;
    case api.endpoints.getMatch.name:
      return isScheduled(response);
    case api.endpoints.listUserMatches.name:
      return response.items.some(({ match }) => isScheduled(match));
    default:
      return false;
  }
}
