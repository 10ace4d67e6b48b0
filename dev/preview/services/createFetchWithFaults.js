import { API_HEADERS } from '../../fakeServer/apiHeaders.js';
import { waitForDelay } from '../../fakeServer/abortable.js';

const SLOW_DELAY_MS = 3000;
const TIMEOUT_DELAY_MS = 60_000;

function createErrorResponse(status, code) {
  const body = { code, message: 'Simulated fault', requestId: 'preview' };
  return Response.json(body, { status, headers: API_HEADERS });
}

function throwNetworkError() {
  throw new TypeError('Network request failed');
}

async function fetchAfterDelay(request, delayMs) {
  await waitForDelay(delayMs, request.signal);
  return fetch(request);
}

const FETCH_BY_FAULT = {
  none: request => fetch(request),
  slow: request => fetchAfterDelay(request, SLOW_DELAY_MS),
  timeout: request => fetchAfterDelay(request, TIMEOUT_DELAY_MS),
  lostResponse: request => fetch(request).then(throwNetworkError),
  serverError: () => createErrorResponse(500, 'internal_error'),
  unauthorized: () => createErrorResponse(401, 'unauthorized'),
  captivePortal: () =>
    new Response('<h1>Guest Wi-Fi</h1>', {
      headers: { 'Content-Type': 'text/html' },
    }),
};

export function createFetchWithFaults(controls) {
  return async request => {
    const { isOffline, fault } = controls.getState();
    if (isOffline) {
      throwNetworkError();
    }
    return FETCH_BY_FAULT[fault](request);
  };
}
