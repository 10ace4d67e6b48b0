import { createMMKV } from 'react-native-mmkv';

const STORAGE_ID = 'cache';
const ENCRYPTION_TYPE = 'AES-256';
const KEY_PATTERN = /^[ -~]{32}$/;

/** MMKV truncates a longer key silently, and an empty one disables encryption. */
function assertValidKey(key) {
  if (!KEY_PATTERN.test(key)) {
    throw new Error(
      `key must be 32 ASCII characters, received length ${key?.length}`,
    );
  }
}

export function createEncryptedCache() {
  let storage = null;

  function open(key) {
    assertValidKey(key);
    storage ??= createMMKV({
      id: STORAGE_ID,
      encryptionKey: key,
      encryptionType: ENCRYPTION_TYPE,
    });
  }

  // deleteMMKV would crash the app at its next foreground, and reopening an id
  // ignores the new key, so the instance is emptied and re-keyed in place.
  function reset(newKey) {
    open(newKey);
    storage.clearAll();
    storage.encrypt(newKey, ENCRYPTION_TYPE);
  }

  return {
    open,
    reset,
    getKeys: () => storage.getAllKeys(),
    get: name => storage.getString(name),
    set: (name, value) => storage.set(name, value),
    remove: name => storage.remove(name),
  };
}
