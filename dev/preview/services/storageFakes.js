import { gcm } from '@noble/ciphers/aes.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';

/** The part of localStorage whose keys start with `namespace`. */
function createNamespace(namespace) {
  const prefix = `${namespace}:`;
  return {
    get: name => localStorage.getItem(prefix + name),
    set: (name, value) => localStorage.setItem(prefix + name, value),
    remove: name => localStorage.removeItem(prefix + name),
    getKeys: () =>
      Object.keys(localStorage)
        .filter(key => key.startsWith(prefix))
        .map(key => key.slice(prefix.length)),
  };
}

export function createFakeSecureStore(controls) {
  const storage = createNamespace('secureStore');

  function getUnlockedStorage() {
    if (controls.getState().isKeychainLocked) {
      throw new Error('The keychain is locked');
    }
    return storage;
  }

  return {
    get: async name => getUnlockedStorage().get(name),
    set: async (name, value) => getUnlockedStorage().set(name, value),
    remove: async name => getUnlockedStorage().remove(name),
  };
}

export function createFakeKeyValueStorage(controls) {
  const storage = createNamespace('keyValueStorage');
  return {
    getItem: async key => storage.get(key),
    async setItem(key, value) {
      if (controls.getState().isStorageFull) {
        throw new Error('The storage is full');
      }
      storage.set(key, value);
    },
    removeItem: async key => storage.remove(key),
    getAllKeys: async () => storage.getKeys(),
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, storage.get(key)])),
    removeMany: async keys => keys.forEach(storage.remove),
  };
}

/** Encrypts each value with AES-256-GCM, so `get` throws under a wrong key. */
export function createFakeEncryptedCache() {
  const storage = createNamespace('encryptedCache');
  let keyBytes;

  function open(key) {
    keyBytes = Buffer.from(key);
  }

  function createCipher() {
    return managedNonce(gcm)(keyBytes);
  }

  return {
    open,
    reset(newKey) {
      storage.getKeys().forEach(storage.remove);
      open(newKey);
    },
    getKeys: storage.getKeys,
    get(name) {
      const storedValue = storage.get(name);
      if (storedValue === null) {
        return undefined;
      }
      const ciphertext = Buffer.from(storedValue, 'base64');
      return Buffer.from(createCipher().decrypt(ciphertext)).toString('utf8');
    },
    set(name, value) {
      const ciphertext = createCipher().encrypt(Buffer.from(value));
      storage.set(name, Buffer.from(ciphertext).toString('base64'));
    },
    remove: storage.remove,
  };
}
