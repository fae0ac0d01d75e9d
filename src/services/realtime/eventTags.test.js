import { EventType } from '../api';
import { listEventTags } from './eventTags';

const DATA_EVENT_TYPES = Object.values(EventType).filter(type => type !== EventType.PONG);

it.each(DATA_EVENT_TYPES)('refreshes the notifications and reminders on %s', type => {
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
