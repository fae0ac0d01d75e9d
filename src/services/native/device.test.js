import { device } from './device';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['hi-IN', 'hi'],
  ['en', 'en'],
  ['en-IN-u-hc-h23', 'en'],
])('reads the locale %s as the language %s', (locale, expectedLanguage) => {
  jest.spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions').mockReturnValue({ locale });

  expect(device.getLanguage()).toBe(expectedLanguage);
});
