import { createMMKV } from 'react-native-mmkv';
import { createEncryptedCache } from './encryptedCache';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));

const KEY = 'a'.repeat(32);
const NEW_KEY = 'b'.repeat(32);

let storage;

function openCache() {
  const cache = createEncryptedCache();
  cache.open(KEY);
  return cache;
}

beforeEach(() => {
  const values = new Map();
  storage = {
    getAllKeys: () => [...values.keys()],
    getString: name => values.get(name),
    set: (name, value) => values.set(name, value),
    remove: name => values.delete(name),
    clearAll: () => values.clear(),
    encrypt: jest.fn(),
  };
  createMMKV.mockReset().mockReturnValue(storage);
});

test('opens the storage with AES-256', () => {
  openCache();

  expect(createMMKV).toHaveBeenCalledWith({
    id: 'cache',
    encryptionKey: KEY,
    encryptionType: 'AES-256',
  });
});

test.each(['', 'a'.repeat(33), 'é'.repeat(32), null])(
  'rejects the key %p',
  key => {
    expect(() => createEncryptedCache().open(key)).toThrow(
      'key must be 32 ASCII characters',
    );
  },
);

test('returns a stored value', () => {
  const cache = openCache();

  cache.set('snapshot', '{}');

  expect(cache.get('snapshot')).toBe('{}');
});

test('omits a removed value from the keys', () => {
  const cache = openCache();
  cache.set('kept', '1');
  cache.set('removed', '2');

  cache.remove('removed');

  expect(cache.getKeys()).toEqual(['kept']);
});

test('replaces the key of an open storage on reset', () => {
  openCache().reset(NEW_KEY);

  expect(storage.encrypt).toHaveBeenCalledWith(NEW_KEY, 'AES-256');
});

test('empties a storage that was not open on reset', () => {
  storage.set('snapshot', '{}');
  const cache = createEncryptedCache();

  cache.reset(NEW_KEY);

  expect(cache.getKeys()).toEqual([]);
});
