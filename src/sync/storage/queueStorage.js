import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { managedNonce } from '@noble/ciphers/utils.js';
import { Buffer } from 'buffer';
import { FORMAT_VERSION } from './formatVersion';

const KEY_PREFIX = 'write/';

/**
 * @typedef {object} Write
 * @property {string} id Sent as `Idempotency-Key`.
 * @property {number} index Orders the queue and names the storage entry.
 * @property {string} userId
 * @property {string} type A key of `WRITE_TYPES`.
 * @property {object} payload
 * @property {string | null} subject The location or contact name, for display.
 * @property {string} updatedAt The client timestamp.
 * @property {number} serverErrorCount The number of 500 responses so far.
 * @property {string | null} rejectionCode Set once the server has rejected it.
 */

/** An entry that fails authentication is reported to the user, never dropped. */
function createUnreadableWrite(storageKey) {
  return {
    id: storageKey,
    index: Number(storageKey.slice(KEY_PREFIX.length)),
    userId: null,
    type: 'unreadable',
    payload: {},
    subject: null,
    updatedAt: null,
    serverErrorCount: 0,
    rejectionCode: 'unreadable_write',
  };
}

/** Stores each write as one encrypted entry, so every change is atomic. */
export function createQueueStorage(keyValueStorage, queueKey) {
  const createCipher = () =>
    managedNonce(xchacha20poly1305)(Buffer.from(queueKey));

  function encryptWrite(write) {
    const json = JSON.stringify({ formatVersion: FORMAT_VERSION, write });
    return Buffer.from(createCipher().encrypt(Buffer.from(json))).toString(
      'base64',
    );
  }

  function decryptWrite(storageKey, value) {
    try {
      const plaintext = createCipher().decrypt(Buffer.from(value, 'base64'));
      return JSON.parse(Buffer.from(plaintext).toString('utf8')).write;
    } catch {
      return createUnreadableWrite(storageKey);
    }
  }

  /** @returns {Promise<Write[]>} */
  async function readWrites() {
    const allKeys = await keyValueStorage.getAllKeys();
    const entries = await keyValueStorage.getMany(
      allKeys.filter(key => key.startsWith(KEY_PREFIX)),
    );
    return Object.entries(entries)
      .map(([storageKey, value]) => decryptWrite(storageKey, value))
      .sort((first, second) => first.index - second.index);
  }

  return {
    readWrites,
    putWrite: write =>
      keyValueStorage.setItem(KEY_PREFIX + write.index, encryptWrite(write)),
    removeWrite: write => keyValueStorage.removeItem(KEY_PREFIX + write.index),
  };
}
