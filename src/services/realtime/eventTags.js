import { ALL_TAGS, AVAILABILITY_TAGS, EventType, listInvalidatedTags } from '../api';

const TAGS_BY_EVENT_TYPE = new Map([
  [EventType.RESYNC, ALL_TAGS],
  [EventType.NOTIFICATION_CREATED, ['notifications']],
  [EventType.NOTIFICATIONS_READ, ['notifications']],
  [EventType.USER_CHANGED, listInvalidatedTags('me')],
  [EventType.CLUB_CHANGED, listInvalidatedTags('memberships')],
  [EventType.CHALLENGE_CHANGED, listInvalidatedTags('challenges')],
  [EventType.MATCH_CHANGED, listInvalidatedTags('matches')],
  [EventType.AVAILABILITY_CHANGED, AVAILABILITY_TAGS],
]);

/** Lists the cache tags that `event` makes stale: none for a type from a newer server. */
export function listEventTags(event) {
  return TAGS_BY_EVENT_TYPE.get(event.type) ?? [];
}
