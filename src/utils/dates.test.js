import { i18n } from '../locales';
import {
  formatDate,
  formatDateTime,
  formatShortDate,
  formatTimeSince,
  formatTimeUntil,
} from './dates';

const NOW = '2027-01-09T10:00:00+05:30';

afterEach(() => i18n.changeLanguage('en'));

describe('formatDateTime', () => {
  it.each(['2027-01-17T05:00:00+05:30', '2027-01-16T23:30:00Z', '2027-01-16T15:30:00-08:00'])(
    'shows %s in IST',
    instant => {
      expect(formatDateTime(instant)).toBe('Sun 17\u00a0Jan, 5:00\u00a0am');
    },
  );
});

describe('formatDate', () => {
  it('keeps the digits 0 to 9 in Hindi', async () => {
    await i18n.changeLanguage('hi');

    expect(formatDate('2027-01-17T05:00:00+05:30')).toBe('रवि 17\u00a0जनवरी');
  });
});

describe('formatShortDate', () => {
  it('omits the year of a recent date in the previous year', () => {
    expect(formatShortDate('2026-12-27T07:00:00+05:30', NOW)).toBe('27\u00a0Dec');
  });

  it('includes the year of a date more than a year ago', () => {
    expect(formatShortDate('2025-12-27T07:00:00+05:30', NOW)).toBe('27\u00a0Dec 2025');
  });
});

describe('formatTimeSince', () => {
  it.each([
    ['2027-01-09T10:02:00+05:30', 'Just now'],
    ['2027-01-09T09:59:30+05:30', 'Just now'],
    ['2027-01-09T09:48:00+05:30', '12 min ago'],
    ['2027-01-09T00:00:00+05:30', '10 h ago'],
    ['2027-01-08T23:59:00+05:30', 'Yesterday'],
    ['2027-01-07T18:00:00+05:30', 'Thursday'],
    ['2027-01-02T18:00:00+05:30', '2\u00a0Jan'],
  ])('formats %s as "%s"', (instant, expected) => {
    expect(formatTimeSince(instant, NOW)).toBe(expected);
  });
});

describe('formatTimeUntil', () => {
  it.each([
    ['2027-01-09T10:00:00+05:30', 'Started'],
    ['2027-01-09T10:00:20+05:30', 'In 1 min'],
    ['2027-01-09T11:00:00+05:30', 'In 1 h'],
    ['2027-01-10T07:00:00+05:30', 'In 21 h'],
    ['2027-01-10T15:30:00+05:30', 'Tomorrow'],
    ['2027-01-11T05:00:00+05:30', 'In 2 days'],
  ])('formats %s as "%s"', (instant, expected) => {
    expect(formatTimeUntil(instant, NOW)).toBe(expected);
  });
});
