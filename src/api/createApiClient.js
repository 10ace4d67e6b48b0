import createClient from 'openapi-fetch';
import { ApiError, UnreachableError } from './errors';

export const REQUEST_TIMEOUT_MS = 15 * 1000;

// A Wi-Fi login page or a proxy can answer with any status, but not this header.
const API_VERSION_HEADER = 'Dropline-Api-Version';

/**
 * Creates the client for unauthenticated requests. `onServerDate` receives each
 * response's `Date` header with the device times between which it was set.
 */
export function createApiClient({ baseUrl, fetch, clock, onServerDate }) {
  /** @type {import('openapi-fetch').Client<import('./schema').paths>} */
  const client = createClient({ baseUrl, fetch });

  async function sendWithTimeout(method, path, options) {
    const controller = new AbortController();
    const timer = clock.setTimeout(
      () => controller.abort(),
      REQUEST_TIMEOUT_MS,
    );
    try {
      return await client.request(method, path, {
        ...options,
        signal: controller.signal,
      });
    } catch (cause) {
      throw new UnreachableError(`${method} ${path} got no readable response`, {
        cause,
      });
    } finally {
      clock.clearTimeout(timer);
    }
  }

  /** Resolves with the response body, or rejects with an error from `errors.js`. */
  async function request(method, path, options) {
    const sentAtMs = clock.now();
    const { data, error, response } = await sendWithTimeout(
      method,
      path,
      options,
    );
    const { ok, status, headers } = response;
    if (!headers.has(API_VERSION_HEADER) || (!ok && !error?.code)) {
      throw new UnreachableError(
        `${method} ${path} got a ${status} response from another server`,
      );
    }
    const serverDateMs = Date.parse(headers.get('Date'));
    if (!Number.isNaN(serverDateMs)) {
      onServerDate({ serverDateMs, sentAtMs, receivedAtMs: clock.now() });
    }
    if (!ok) {
      throw new ApiError({
        status,
        code: error.code,
        record: error.record,
        retryAfterMs: Number(headers.get('Retry-After')) * 1000,
      });
    }
    return data;
  }

  return { request };
}

export function addAccessToken(options, accessToken) {
  return {
    ...options,
    headers: { ...options?.headers, Authorization: `Bearer ${accessToken}` },
  };
}
