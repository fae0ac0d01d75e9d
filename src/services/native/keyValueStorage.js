import { createAsyncStorage } from '@react-native-async-storage/async-storage';

const DATABASE_NAME = 'tappa';

export function createKeyValueStorage() {
  return createAsyncStorage(DATABASE_NAME);
}
