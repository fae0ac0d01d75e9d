import moment from 'moment';

import { i18n } from '.';

afterEach(() => i18n.changeLanguage('en'));

it('formats dates in English by default', () => {
  expect(moment('2027-01-17').format('D MMMM')).toBe('17 January');
});

describe('Hindi', () => {
  beforeEach(() => i18n.changeLanguage('hi'));

  it('formats dates with the digits 0 to 9', () => {
    expect(moment('2027-01-14').format('dddd D MMMM')).toBe('गुरुवार 14 जनवरी');
  });

  it('shortens a month without a full stop', () => {
    expect(moment('2027-01-24').format('ddd D MMM')).toBe('रवि 24 जन');
  });

  it.each([
    ['03:59', 'रात 3:59'],
    ['07:00', 'सुबह 7:00'],
    ['11:59', 'सुबह 11:59'],
    ['12:00', 'दोपहर 12:00'],
    ['16:00', 'शाम 4:00'],
    ['23:59', 'रात 11:59'],
  ])('formats %s as %s', (time, expected) => {
    expect(moment(`2027-01-17T${time}`).format(i18n.t('formats.time'))).toBe(expected);
  });

  it.each([
    [0, '0 खुला चैलेंज'],
    [1, '1 खुला चैलेंज'],
    [2, '2 खुले चैलेंज'],
  ])('selects the plural form for a count of %i', (count, expected) => {
    expect(i18n.t('discover.counts.challenges', { count })).toBe(expected);
  });
});
