import { RateLimiterMemory } from 'rate-limiter-flexible';
import { ApiError } from '../http/errors.js';

const WINDOW_SECONDS = 60;

/**
 * Returns a function that counts one request for `key`, and throws a 429 over
 * the limit. Each process counts in memory, so a request costs no extra query.
 */
export function createRateLimiter(requestsPerMinute) {
  const limiter = new RateLimiterMemory({
    points: requestsPerMinute,
    duration: WINDOW_SECONDS,
  });
  return async function countRequest(c, key) {
    try {
      await limiter.consume(key);
    } catch ({ msBeforeNext }) {
      c.header('Retry-After', String(Math.ceil(msBeforeNext / 1000)));
      throw new ApiError('rate_limited');
    }
  };
}

/**
 * Each trusted proxy appends one entry to X-Forwarded-For. The entries before
 * those come from the client, which can forge them.
 */
function getClientAddress(c, trustedProxyCount) {
  const forwardedAddresses = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const addresses = [
    ...forwardedAddresses,
    c.env?.incoming?.socket.remoteAddress,
  ];
  return addresses[
    Math.max(0, addresses.length - 1 - trustedProxyCount)
  ]?.trim();
}

/** Limits the routes that have no authenticated caller. */
export function createAddressRateLimit({
  rateLimitPerAddress,
  trustedProxyCount,
}) {
  const countRequest = createRateLimiter(rateLimitPerAddress);
  return async function limitByAddress(c, next) {
    await countRequest(c, getClientAddress(c, trustedProxyCount));
    await next();
  };
}
