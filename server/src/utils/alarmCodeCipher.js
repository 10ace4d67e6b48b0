import {
  createCipheriv,
  createDecipheriv,
  createSecretKey,
  randomBytes,
} from 'node:crypto';
import { LRUCache } from 'lru-cache';

const ALGORITHM = 'aes-256-gcm';
const NONCE_BYTE_COUNT = 12;
const TAG_BYTE_COUNT = 16;
const CIPHER_OPTIONS = { authTagLength: TAG_BYTE_COUNT };
const MAX_CACHED_CODE_COUNT = 20_000;

/** Binds a ciphertext to its row, so that it cannot be copied to another. */
function getAssociatedData({ orgId, locationId }) {
  return Buffer.from(JSON.stringify([orgId, locationId]));
}

/**
 * Encrypts alarm codes as base64(nonce, ciphertext, tag). Both methods take
 * `{ orgId, locationId }` as their second argument, and map null to null.
 */
export function createAlarmCodeCipher(keyBytes) {
  const key = createSecretKey(keyBytes);
  // Every phone downloads the same codes once a minute. A changed code has a
  // new ciphertext, so an entry is never out of date.
  const plaintextCache = new LRUCache({
    max: MAX_CACHED_CODE_COUNT,
    memoMethod: (cacheKey, staleValue, { context }) =>
      decryptUncached(context.encryptedAlarmCode, context.location),
  });

  function encrypt(alarmCode, location) {
    if (alarmCode === null) {
      return null;
    }
    const nonce = randomBytes(NONCE_BYTE_COUNT);
    const cipher = createCipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
    cipher.setAAD(getAssociatedData(location));
    return Buffer.concat([
      nonce,
      cipher.update(alarmCode),
      cipher.final(),
      cipher.getAuthTag(),
    ]).toString('base64');
  }

  function decryptUncached(encryptedAlarmCode, location) {
    const bytes = Buffer.from(encryptedAlarmCode, 'base64');
    const nonce = bytes.subarray(0, NONCE_BYTE_COUNT);
    const ciphertext = bytes.subarray(NONCE_BYTE_COUNT, -TAG_BYTE_COUNT);
    const decipher = createDecipheriv(ALGORITHM, key, nonce, CIPHER_OPTIONS);
    decipher.setAAD(getAssociatedData(location));
    decipher.setAuthTag(bytes.subarray(-TAG_BYTE_COUNT));
    const plaintext = decipher.update(ciphertext);
    try {
      return Buffer.concat([plaintext, decipher.final()]).toString();
    } catch {
      return undefined;
    }
  }

  /** Returns undefined if the code was encrypted with another key. */
  function decrypt(encryptedAlarmCode, location) {
    if (encryptedAlarmCode === null) {
      return null;
    }
    const cacheKey = `${encryptedAlarmCode}\0${location.orgId}\0${location.locationId}`;
    return plaintextCache.memo(cacheKey, {
      context: { encryptedAlarmCode, location },
    });
  }

  return { encrypt, decrypt };
}
