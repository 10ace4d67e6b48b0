import { addMilliseconds, MS_PER_MINUTE } from '@dropline/domain';
import { and, eq, gt } from 'drizzle-orm';
import { signInCodes, signInRequests } from '../db/schema/index.js';
import { computeHash, generateToken } from '../utils/tokens.js';

const SIGN_IN_REQUEST_LIFETIME_MS = 30 * MS_PER_MINUTE;
const SIGN_IN_CODE_LIFETIME_MS = MS_PER_MINUTE;

export async function saveSignInRequest(db, { providerState, now, ...fields }) {
  await db.insert(signInRequests).values({
    ...fields,
    providerStateHash: computeHash(providerState),
    expiresAt: addMilliseconds(now, SIGN_IN_REQUEST_LIFETIME_MS),
  });
}

/** Returns the request at most once, and undefined after it has expired. */
export async function consumeSignInRequest(db, { providerState, now }) {
  const [signInRequest] = await db
    .delete(signInRequests)
    .where(
      and(
        eq(signInRequests.providerStateHash, computeHash(providerState)),
        gt(signInRequests.expiresAt, now),
      ),
    )
    .returning();
  return signInRequest;
}

export async function createSignInCode(
  db,
  { ssoSubject, appCodeChallenge, now },
) {
  const code = generateToken('dlc');
  await db.insert(signInCodes).values({
    codeHash: computeHash(code),
    appCodeChallenge,
    ssoSubject,
    expiresAt: addMilliseconds(now, SIGN_IN_CODE_LIFETIME_MS),
  });
  return code;
}

/** Returns the code's row at most once, if `codeVerifier` matches its challenge. */
export async function consumeSignInCode(db, { code, codeVerifier, now }) {
  const [signInCode] = await db
    .delete(signInCodes)
    .where(
      and(
        eq(signInCodes.codeHash, computeHash(code)),
        gt(signInCodes.expiresAt, now),
      ),
    )
    .returning();
  const isVerified = signInCode?.appCodeChallenge === computeHash(codeVerifier);
  return isVerified ? signInCode : undefined;
}
