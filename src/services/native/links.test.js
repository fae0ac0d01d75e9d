import { Linking } from 'react-native';

import { links } from './links';

it('opens a URL in another app', async () => {
  await links.openUrl('tel:+919800000012');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+919800000012');
});

it("opens the app's system settings", async () => {
  await links.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it('returns the URL that launched the app', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('tappa://m/1');

  expect(await links.getInitialUrl()).toBe('tappa://m/1');
});

it('passes the URL of each event to the listener', () => {
  const listener = jest.fn();
  links.subscribeToUrls(listener);
  const [eventType, emitEvent] = Linking.addEventListener.mock.lastCall;

  emitEvent({ url: 'tappa://c/1' });

  expect(eventType).toBe('url');
  expect(listener).toHaveBeenCalledWith('tappa://c/1');
});

it('removes the subscription when unsubscribing', () => {
  const subscription = { remove: jest.fn() };
  Linking.addEventListener.mockReturnValueOnce(subscription);
  const unsubscribe = links.subscribeToUrls(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalled();
});
