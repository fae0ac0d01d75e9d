import { waitFor } from '@testing-library/react-native';

/** Waits until the value under `key` contains `text`, since the store debounces its writes. */
export function waitForStoredText({ keyValueStorage }, key, text) {
  return waitFor(async () => expect(await keyValueStorage.getItem(key)).toContain(text));
}
