import { MS_PER_MINUTE, isAuthorizedUser } from '@dropline/domain';
import { ApiError } from './errors.js';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MS_PER_MINUTE;

export function createSessions({ database, organization, clock }) {
  const signInCodes = new Map();
  const accessTokens = new Map();
  const refreshTokens = new Map();
  let tokenCount = 0;

  function createToken(prefix) {
    tokenCount += 1;
    return `${prefix}-${tokenCount}-${clock.now()}`;
  }

  function issueTokens(session) {
    const user = database.users.get(session.userId);
    if (!isAuthorizedUser(user)) {
      throw new ApiError('account_not_authorized');
    }
    const accessToken = createToken('access-token');
    const refreshToken = createToken('refresh-token');
    const expiresAtMs = clock.now() + ACCESS_TOKEN_LIFETIME_MS;
    accessTokens.set(accessToken, { session, expiresAtMs });
    refreshTokens.set(refreshToken, {
      session,
      generation: session.generation + 1,
    });
    return { user, organization, accessToken, refreshToken };
  }

  function revokeSession({ session }) {
    session.isRevoked = true;
  }

  return {
    createSignInCode(userId) {
      const code = createToken('code');
      const codeVerifier = createToken('code-verifier');
      signInCodes.set(code, { userId, codeVerifier });
      return { code, codeVerifier };
    },

    signIn({ code, codeVerifier }) {
      const grant = signInCodes.get(code);
      signInCodes.delete(code);
      if (!grant || grant.codeVerifier !== codeVerifier) {
        throw new ApiError('invalid_sign_in_code');
      }
      return issueTokens({ userId: grant.userId, generation: 0 });
    },

    /** A refresh token stays valid until one of its successors is presented. */
    refresh({ refreshToken }) {
      const token = refreshTokens.get(refreshToken);
      if (token && token.generation < token.session.generation) {
        revokeSession(token);
      }
      if (!token || token.session.isRevoked) {
        throw new ApiError('invalid_refresh_token');
      }
      token.session.generation = token.generation;
      return issueTokens(token.session);
    },

    signOut(accessToken) {
      if (accessTokens.has(accessToken)) {
        revokeSession(accessTokens.get(accessToken));
      }
    },

    authenticate(accessToken) {
      const { session, expiresAtMs } = accessTokens.get(accessToken) ?? {};
      const user = database.users.get(session?.userId);
      if (
        !isAuthorizedUser(user) ||
        session.isRevoked ||
        expiresAtMs <= clock.now()
      ) {
        throw new ApiError('unauthorized');
      }
      return user;
    },

    expireAccessTokens() {
      accessTokens.forEach(token => {
        token.expiresAtMs = -Infinity;
      });
    },

    revokeSessions: () => accessTokens.forEach(revokeSession),
  };
}
