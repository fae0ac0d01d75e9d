import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import { createKeyValueStorage } from './keyValueStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);

it('reads the database that installed versions wrote', async () => {
  await createAsyncStorage('tappa').setItem('language', 'hi');

  const value = await createKeyValueStorage().getItem('language');

  expect(value).toBe('hi');
});
