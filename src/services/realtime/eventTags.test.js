import { EventType } from '../api';
import { listEventTags } from './eventTags';

const CONTROL_EVENT_TYPES = [EventType.READY, EventType.PONG];
const DATA_EVENT_TYPES = Object.values(EventType).filter(
  type => !CONTROL_EVENT_TYPES.includes(type),
);

it.each(DATA_EVENT_TYPES)('maps %s to at least one tag', type => {
  expect(listEventTags({ type })).not.toEqual([]);
});

it.each([
  EventType.RESYNC,
  EventType.NOTIFICATION_CREATED,
  EventType.NOTIFICATIONS_READ,
  EventType.USER_CHANGED,
  EventType.CLUB_CHANGED,
  EventType.CHALLENGE_CHANGED,
  EventType.MATCH_CHANGED,
])('refreshes the notifications and reminders on %s', type => {
  expect(listEventTags({ type })).toContain('notifications');
});

it.each([
  [EventType.CLUB_CHANGED, 'clubs'],
  [EventType.CHALLENGE_CHANGED, 'challenges'],
  [EventType.MATCH_CHANGED, 'matches'],
  [EventType.USER_CHANGED, 'me'],
])('maps %s to the tag %s', (type, expectedTag) => {
  expect(listEventTags({ type })).toContain(expectedTag);
});

it('ignores an unknown event type', () => {
  expect(listEventTags({ type: 'tournament_changed' })).toEqual([]);
});
