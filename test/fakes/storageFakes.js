// Each fake exposes its `entries`, so that a test can inspect or damage them.

export function createFakeSecureStore() {
  const entries = new Map();
  return {
    entries,
    get: async name => entries.get(name) ?? null,
    set: async (name, value) => {
      entries.set(name, value);
    },
    remove: async name => {
      entries.delete(name);
    },
  };
}

export function createFakeKeyValueStorage() {
  const entries = new Map();
  return {
    entries,
    getItem: async key => entries.get(key) ?? null,
    setItem: async (key, value) => {
      entries.set(key, value);
    },
    removeItem: async key => {
      entries.delete(key);
    },
    getAllKeys: async () => [...entries.keys()],
    getMany: async keys =>
      Object.fromEntries(keys.map(key => [key, entries.get(key) ?? null])),
    removeMany: async keys => keys.forEach(key => entries.delete(key)),
  };
}

/** Like MMKV, it reads as empty when opened with another key than it was written with. */
export function createFakeEncryptedCache() {
  const entries = new Map();
  let encryptionKey = null;

  function reset(newKey) {
    entries.clear();
    encryptionKey = newKey;
  }

  return {
    entries,
    getEncryptionKey: () => encryptionKey,
    open(key) {
      if (key !== encryptionKey) {
        reset(key);
      }
    },
    reset,
    getKeys: () => [...entries.keys()],
    get: name => entries.get(name),
    set(name, value) {
      entries.set(name, value);
    },
    remove(name) {
      entries.delete(name);
    },
  };
}
