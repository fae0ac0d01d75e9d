import { i18n } from '../locales';
import { convertToIst } from './dates';
import {
  isExpiringSoon,
  isStartTooSoon,
  listWeekendStartTimes,
  repeatStartTime,
} from './startTimes';

const WEDNESDAY_MORNING = '2027-01-06T10:00:00+05:30';

const formatInIst = instant => convertToIst(instant).format('ddd D MMM, h:mm a');

afterEach(() => i18n.changeLanguage('en'));

describe('listWeekendStartTimes', () => {
  it('lists the coming weekend in IST', () => {
    expect(listWeekendStartTimes(WEDNESDAY_MORNING).map(formatInIst)).toEqual([
      'Sat 9 Jan, 7:00 am',
      'Sat 9 Jan, 3:30 pm',
      'Sun 10 Jan, 7:00 am',
      'Sun 10 Jan, 3:30 pm',
    ]);
  });

  it('returns ISO strings with the digits 0 to 9 in Hindi', async () => {
    await i18n.changeLanguage('hi');

    expect(listWeekendStartTimes(WEDNESDAY_MORNING)[0]).toBe('2027-01-09T01:30:00.000Z');
  });

  it('moves a start that would expire within 30 minutes to the next weekend', () => {
    expect(listWeekendStartTimes('2027-01-09T13:00:00+05:30').map(formatInIst)).toEqual([
      'Sun 10 Jan, 7:00 am',
      'Sun 10 Jan, 3:30 pm',
      'Sat 16 Jan, 7:00 am',
      'Sat 16 Jan, 3:30 pm',
    ]);
  });
});

describe('repeatStartTime', () => {
  it('keeps the IST weekday of a start that is the previous day in UTC', () => {
    const startAt = repeatStartTime('2026-12-19T23:30:00Z', WEDNESDAY_MORNING);

    expect(formatInIst(startAt)).toBe('Sun 10 Jan, 5:00 am');
  });

  it('skips the previous start when that is still ahead', () => {
    const startAt = repeatStartTime('2027-01-10T07:00:00+05:30', WEDNESDAY_MORNING);

    expect(formatInIst(startAt)).toBe('Sun 17 Jan, 7:00 am');
  });
});

describe('isStartTooSoon', () => {
  it.each([
    ['11:59', true],
    ['12:00', false],
  ])('at 10:00, for a start at %s, is %s', (time, expected) => {
    expect(isStartTooSoon(`2027-01-06T${time}:00+05:30`, WEDNESDAY_MORNING)).toBe(expected);
  });
});

describe('isExpiringSoon', () => {
  it.each([
    ['12:30', true],
    ['12:31', false],
  ])('at 10:00, for a start at %s, is %s', (time, expected) => {
    expect(isExpiringSoon(`2027-01-06T${time}:00+05:30`, WEDNESDAY_MORNING)).toBe(expected);
  });
});
