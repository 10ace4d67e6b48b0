import { setImmediate } from 'node:timers/promises';
import { MS_PER_MINUTE } from '@dropline/domain';
import { rejectOnAbort } from '../../dev/fakeServer/abortable.js';
import { createApiError } from '../../test/fakes/createFakeConnection.js';

const PENDING_PROMISE = new Promise(() => {});

// No network holds a request for as long as an access token lives. A refresh that
// late would be indistinguishable from a stolen token, and revokes the session.
const MAX_REQUEST_DELAY_MS = 10 * MS_PER_MINUTE;

function throwNetworkError() {
  throw new TypeError('Network request failed');
}

/**
 * Each fault handles one request. `send()` passes it to the server, and
 * `waitForDelivery()` resolves with its delay at the next `deliverDelayed` step.
 */
const FAULTS = {
  lostRequest: throwNetworkError,
  lostResponse: ({ send }) => send().then(throwNetworkError),
  errorBeforeCommit: () => createApiError(500),
  errorAfterCommit: ({ send }) => send().then(() => createApiError(503)),
  timeout: ({ send }) => send().then(() => PENDING_PROMISE),
  async delayedRequest({ send, waitForDelivery }) {
    const delayMs = await waitForDelivery();
    return delayMs <= MAX_REQUEST_DELAY_MS ? send() : throwNetworkError();
  },
  async delayedResponse({ send, waitForDelivery }) {
    const response = await send();
    await waitForDelivery();
    return response;
  },
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Carries every device's requests to the in-process server `app`. */
export function createFaultyNetwork({ app, clock, shouldDropIdempotencyKey }) {
  const activeRequests = new Set();
  const delayedDeliveries = [];

  async function sendToServer(request) {
    const headers = new Headers(request.headers);
    if (shouldDropIdempotencyKey) {
      headers.delete('Idempotency-Key');
    }
    // A real `fetch` negotiates and undoes compression; this one asks for none.
    const body = (await request.text()) || undefined;
    return app.request(request.url, { method: request.method, headers, body });
  }

  function trackRequest(request) {
    const response = sendToServer(request).finally(() =>
      activeRequests.delete(response),
    );
    activeRequests.add(response);
    return response;
  }

  async function waitForDelivery() {
    const startMs = clock.now();
    await new Promise(resolve => delayedDeliveries.push(resolve));
    return clock.now() - startMs;
  }

  function fetch(request, faultName) {
    const send = () => trackRequest(request);
    const handleRequest = async () =>
      faultName ? FAULTS[faultName]({ send, waitForDelivery }) : send();
    return rejectOnAbort(handleRequest(), request.signal);
  }

  /** Resolves once no device can proceed without another step of the schedule. */
  async function waitUntilIdle() {
    await setImmediate();
    while (activeRequests.size > 0) {
      await Promise.all(activeRequests);
      await setImmediate();
    }
  }

  return {
    fetch,
    waitUntilIdle,
    deliverDelayed: () =>
      delayedDeliveries.splice(0).forEach(deliver => deliver()),
  };
}
