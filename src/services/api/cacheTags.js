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
  memberships: ['challenges', 'matches', ...SQUAD_TAGS, ...FEED_TAGS],
  notifications: ['notifications'],
  reports: ['moderation'],
};

/** Lists the tags whose data can be stale after a write under `tag` succeeded or failed. */
export function listInvalidatedTags(tag, error) {
  // A 403 means that the user's roles or suspension changed since they were loaded.
  if (error?.status === HttpStatus.FORBIDDEN) {
    return ALL_TAGS;
  }
  return INVALIDATED_TAGS[tag] ?? ALL_TAGS;
}
