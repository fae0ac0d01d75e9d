import { Platform } from 'react-native';

import './globals';

it("keeps React Native's fetch when Expo loads", () => {
  expect(process.env.EXPO_PUBLIC_USE_RN_FETCH).toBe('1');
});

it('tells Expo modules the platform', () => {
  expect(process.env.EXPO_OS).toBe(Platform.OS);
});

it('defines a MessageEvent that an EventTarget can dispatch', () => {
  const target = new EventTarget();
  const listener = jest.fn();
  target.addEventListener('message', event => listener(event.data));

  target.dispatchEvent(new MessageEvent('message', { data: '{"type":"pong"}' }));

  expect(listener).toHaveBeenCalledWith('{"type":"pong"}');
});

it('defines Intl.PluralRules on an engine without it', () => {
  delete Intl.PluralRules;

  jest.isolateModules(() => require('./globals'));

  expect(new Intl.PluralRules('hi').select(0)).toBe('one');
});
