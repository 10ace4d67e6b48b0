import { randomBytes } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { FORMAT_VERSION } from './formatVersion';

const SESSION_SECRET = 'session';
const KEYS_SECRET = 'encryptionKeys';

// Stored data counts only while this marker exists. Sign-in writes it last and
// sign-out removes it first, so a launch without it clears whatever an
// interrupted sign-in, an interrupted sign-out or an earlier installation left.
const SIGNED_IN_MARKER = 'signedIn';

/** Returns 32 ASCII characters, the longest key that MMKV accepts. */
function generateKey() {
  return Buffer.from(randomBytes(24)).toString('base64');
}

/** Returns `{ session, keys }`, or `null` when nobody is signed in. */
export async function readStoredSession({ keyValueStorage, secureStore }) {
  if ((await keyValueStorage.getItem(SIGNED_IN_MARKER)) === null) {
    return null;
  }
  const session = JSON.parse(await secureStore.get(SESSION_SECRET));
  const keys = JSON.parse(await secureStore.get(KEYS_SECRET));
  return session && keys ? { session, keys } : null;
}

export function writeSession({ secureStore }, session) {
  return secureStore.set(
    SESSION_SECRET,
    JSON.stringify({ ...session, formatVersion: FORMAT_VERSION }),
  );
}

/**
 * Deletes the tokens, the queue, the settings and the cache with its key. Every
 * step runs even after another fails, so that a full disk leaves no usable session.
 */
export async function clearStoredData({
  keyValueStorage,
  secureStore,
  encryptedCache,
}) {
  const steps = [
    () => keyValueStorage.removeItem(SIGNED_IN_MARKER),
    () => secureStore.remove(SESSION_SECRET),
    () => secureStore.remove(KEYS_SECRET),
    () => encryptedCache.reset(generateKey()),
    async () => keyValueStorage.removeMany(await keyValueStorage.getAllKeys()),
  ];
  const errors = [];
  for (const runStep of steps) {
    try {
      await runStep();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}

/** Replaces all stored data with a new session, and returns its keys. */
export async function createStoredSession(services, session) {
  const { keyValueStorage, secureStore, encryptedCache } = services;
  const keys = { cacheKey: generateKey(), queueKey: generateKey() };
  await clearStoredData(services);
  encryptedCache.reset(keys.cacheKey);
  await secureStore.set(KEYS_SECRET, JSON.stringify(keys));
  await writeSession(services, session);
  await keyValueStorage.setItem(SIGNED_IN_MARKER, 'true');
  return keys;
}
