import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { getEndpointTag } from '../services/api';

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

/** Whether the response can hold the user's upcoming matches, and so is evicted last. */
export function isEssentialResponse(endpointName, response) {
  const resources = response.items ?? [response];
  return (
    getEndpointTag(endpointName) === 'home' ||
    resources.some(({ status }) => status === 'scheduled')
  );
}
