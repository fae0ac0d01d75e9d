import { api, getEndpointTag } from './api';
import { HttpStatus } from './errors';
import { addTagTypes } from './generated/endpoints';

/** The OpenAPI tags. A query provides the tag of its router. */
export const ALL_TAGS = addTagTypes;

const FEED_TAGS = ['home', 'discover', 'notifications'];
const SQUAD_TAGS = ['clubs', 'memberships', 'players', 'me'];

// A write under a tag that is not listed here, such as a block, invalidates every tag.
const INVALIDATED_TAGS = {
  account: [],
  auth: [],
  challenges: ['challenges', 'matches', 'clubs', ...FEED_TAGS],
  matches: ['matches', 'leaderboards', 'home', 'notifications', ...SQUAD_TAGS],
  memberships: ['account', 'challenges', 'matches', ...SQUAD_TAGS, ...FEED_TAGS],
  notifications: ['notifications'],
  reports: ['moderation'],
};

/** Availability is the most frequent write, and only Home and the match screens show it. */
export const AVAILABILITY_TAGS = ['matches', 'home'];
const AVAILABILITY_ENDPOINT_NAMES = [
  api.endpoints.answerAvailability.name,
  api.endpoints.markAvailability.name,
];

/** Lists the tags whose data can be stale after a write under `tag`. */
export function listInvalidatedTags(tag) {
  return INVALIDATED_TAGS[tag] ?? ALL_TAGS;
}

/** Lists the tags whose data can be stale after a mutation succeeded, or failed with `error`. */
export function listMutationTags(endpointName, error) {
  // A 403 means that the user's roles or suspension changed since they were loaded.
  if (error?.status === HttpStatus.FORBIDDEN) {
    return ALL_TAGS;
  }
  return AVAILABILITY_ENDPOINT_NAMES.includes(endpointName)
    ? AVAILABILITY_TAGS
    : listInvalidatedTags(getEndpointTag(endpointName));
}
