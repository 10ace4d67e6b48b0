import { keyValueStorage } from './keyValueStorage';

// The stub rejects more keys in one call than SQLite does on Android 11.
jest.mock('@react-native-async-storage/async-storage', () => {
  const {
    createFakeKeyValueStorage,
  } = require('../../test/fakes/storageFakes');
  const storage = createFakeKeyValueStorage();
  const limitKeyCount = operation => keys =>
    keys.length > 999
      ? Promise.reject(new Error('too many SQL variables'))
      : operation(keys);
  return {
    createAsyncStorage: () => ({
      ...storage,
      getMany: limitKeyCount(storage.getMany),
      removeMany: limitKeyCount(storage.removeMany),
    }),
  };
});

const KEYS = Array.from({ length: 1200 }, (_, index) => `write/${index}`);

beforeEach(() =>
  Promise.all(KEYS.map(key => keyValueStorage.setItem(key, 'value'))),
);

test('reads more keys than one SQL statement takes', async () => {
  expect(Object.keys(await keyValueStorage.getMany(KEYS))).toEqual(KEYS);
});

test('removes more keys than one SQL statement takes', async () => {
  await keyValueStorage.removeMany(KEYS);

  expect(await keyValueStorage.getAllKeys()).toEqual([]);
});
