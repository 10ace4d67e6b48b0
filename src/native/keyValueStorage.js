import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// Android uses the system's SQLite, which takes at most 999 parameters in one
// statement before Android 12. Days offline can queue more writes than that.
const MAX_BATCH_KEY_COUNT = 500;

const storage = createAsyncStorage('dropline');

function splitIntoBatches(keys) {
  const batches = [];
  for (let index = 0; index < keys.length; index += MAX_BATCH_KEY_COUNT) {
    batches.push(keys.slice(index, index + MAX_BATCH_KEY_COUNT));
  }
  return batches;
}

/** Not encrypted: callers encrypt what is sensitive before they store it. */
export const keyValueStorage = {
  getItem: key => storage.getItem(key),
  setItem: (key, value) => storage.setItem(key, value),
  removeItem: key => storage.removeItem(key),
  getAllKeys: () => storage.getAllKeys(),

  async getMany(keys) {
    const entries = {};
    for (const batch of splitIntoBatches(keys)) {
      Object.assign(entries, await storage.getMany(batch));
    }
    return entries;
  },

  async removeMany(keys) {
    for (const batch of splitIntoBatches(keys)) {
      await storage.removeMany(batch);
    }
  },
};
