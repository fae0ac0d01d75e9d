import moment from 'moment';

import { i18n } from '.';

afterEach(() => i18n.changeLanguage('en'));

it('formats dates in English by default', () => {
  expect(moment('2027-01-17').format('D MMMM')).toBe('17 January');
});

it('formats dates in Hindi with the digits 0 to 9', async () => {
  await i18n.changeLanguage('hi');

  expect(moment('2027-01-17').format('D MMMM')).toBe('17 जनवरी');
});
