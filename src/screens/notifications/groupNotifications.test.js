import { groupNotifications } from './groupNotifications';

it('puts one heading before each group of IST days', () => {
  const notifications = [
    { id: 'morning', createdAt: '2027-01-09T08:00:00+05:30' },
    { id: 'midnight', createdAt: '2027-01-09T00:00:00+05:30' },
    { id: 'previousNight', createdAt: '2027-01-08T23:59:00+05:30' },
    { id: 'sixDaysOld', createdAt: '2027-01-03T08:00:00+05:30' },
    { id: 'sevenDaysOld', createdAt: '2027-01-02T20:00:00+05:30' },
  ];

  const rows = groupNotifications(notifications, '2027-01-09T10:00:00+05:30');

  expect(rows.map(({ id }) => id)).toEqual([
    'today',
    'morning',
    'midnight',
    'thisWeek',
    'previousNight',
    'sixDaysOld',
    'earlier',
    'sevenDaysOld',
  ]);
});
