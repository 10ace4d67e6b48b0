import { createHash, randomBytes } from 'node:crypto';

const TOKEN_BYTE_COUNT = 32;

/** The prefix tells a person, or a secret scanner, which kind of token it is. */
export function generateToken(prefix) {
  return `${prefix}_${randomBytes(TOKEN_BYTE_COUNT).toString('base64url')}`;
}

/** SHA-256 in base64url. Tokens have 256 random bits, so they need no salt. */
export function computeHash(text) {
  return createHash('sha256').update(text).digest('base64url');
}
