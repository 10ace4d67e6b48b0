import { setImmediate } from 'node:timers/promises';
import { rejectOnAbort } from '../../dev/fakeServer/abortable.js';

const NEVER = new Promise(() => {});

function throwNetworkError() {
  throw new TypeError('Network request failed');
}

function createServerError(status) {
  return Response.json(
    {
      code: 'internal_error',
      message: 'Injected fault.',
      requestId: 'simulation',
    },
    { status, headers: { 'Dropline-Api-Version': '1' } },
  );
}

/**
 * Each fault handles one request. `send()` passes it to the server, and
 * `waitForDelivery()` resolves at the schedule's next `deliverDelayed` step.
 */
const FAULTS = {
  lostRequest: throwNetworkError,
  lostResponse: ({ send }) => send().then(throwNetworkError),
  errorBeforeCommit: () => createServerError(500),
  errorAfterCommit: ({ send }) => send().then(() => createServerError(503)),
  timeout: ({ send }) => send().then(() => NEVER),
  delayedRequest: ({ send, waitForDelivery }) => waitForDelivery().then(send),
  async delayedResponse({ send, waitForDelivery }) {
    const response = await send();
    await waitForDelivery();
    return response;
  },
};

export const FAULT_NAMES = Object.keys(FAULTS);

/** Carries every device's requests to the in-process server `app`. */
export function createFaultyNetwork(app, { shouldDropIdempotencyKey }) {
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

  function fetch(request, faultName) {
    const send = () => trackRequest(request);
    const waitForDelivery = () =>
      new Promise(resolve => delayedDeliveries.push(resolve));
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
