import { createClubSummary, createPlayerSummary } from '../../../dev/testing/factories';
import {
  createNotification,
  createNotificationTerms,
} from '../../../dev/testing/notificationFactories';
import { NotificationType } from '../api';
import { buildTextSegments, formatNotificationText } from './notificationText';

const UNKNOWN_TYPE_TEXT = 'You have an update. Tap to see it.';

it.each(Object.values(NotificationType))('has a complete sentence for %s', type => {
  const notification = createNotification({
    type,
    player: createPlayerSummary(),
    previousTerms: createNotificationTerms(),
  });

  const text = formatNotificationText(notification);

  expect(text).not.toBe(UNKNOWN_TYPE_TEXT);
  expect(text).not.toMatch(/undefined|{{/);
});

it('has a general sentence for a type from a newer server', () => {
  const notification = createNotification({ type: 'match_toss_decided' });

  expect(formatNotificationText(notification)).toBe(UNKNOWN_TYPE_TEXT);
});

it.each([
  [{ overs: 15 }, 'Kothrud Kings countered: 15 overs instead of 20'],
  [{ entryFeeInr: 0 }, 'Kothrud Kings countered on the entry fee: Free instead of ₹500'],
  [
    { venueName: 'Law College' },
    'Kothrud Kings countered: Law College instead of Pandit Farms Ground',
  ],
  [
    { startAt: '2027-01-17T03:30:00Z' },
    'Kothrud Kings countered: Sun 17\u00a0Jan, 9:00\u00a0am instead of Sun 17\u00a0Jan, 7:00\u00a0am',
  ],
  [
    { overs: 15, entryFeeInr: 300 },
    'Kothrud Kings countered with new terms: Sun 17\u00a0Jan, 15 overs, ₹300',
  ],
])('describes a counter that changes %j', (changes, expectedText) => {
  const notification = createNotification({
    type: 'challenge_countered',
    terms: createNotificationTerms(changes),
    previousTerms: createNotificationTerms(),
  });

  expect(formatNotificationText(notification)).toBe(expectedText);
});

it.each(['<b>XI</b> & Co', '{{venue}}', '$t(common.accept)', '$&'])(
  'keeps the club name %s as text',
  name => {
    const notification = createNotification({ club: createClubSummary({ name }) });

    expect(buildTextSegments(notification)).toContainEqual({ text: name, isName: true });
  },
);
