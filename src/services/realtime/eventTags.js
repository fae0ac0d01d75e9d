import { ALL_TAGS, EventType, listInvalidatedTags } from '../api';

const TAGS_BY_EVENT_TYPE = new Map([
  // A notification can be created between the first fetch and the first connection.
  [EventType.READY, ['notifications']],
  [EventType.RESYNC, ALL_TAGS],
  [EventType.NOTIFICATION_CREATED, ['notifications']],
  [EventType.NOTIFICATIONS_READ, ['notifications']],
  [EventType.USER_CHANGED, listInvalidatedTags('me')],
  [EventType.CLUB_CHANGED, listInvalidatedTags('memberships')],
  [EventType.CHALLENGE_CHANGED, listInvalidatedTags('challenges')],
  [EventType.MATCH_CHANGED, listInvalidatedTags('matches')],
]);

/** Lists the cache tags that `event` makes stale: none for a type from a newer server. */
export function listEventTags(event) {
  return TAGS_BY_EVENT_TYPE.get(event.type) ?? [];
}
