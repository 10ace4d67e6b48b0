import { once } from 'node:events';
import { Agent, request as createRequest } from 'node:http';
import { finished } from 'node:stream/promises';

// `fetch` costs several times more CPU, which the measured server would lose.
const agent = new Agent({ keepAlive: true });

/** Sends a request to a server process. Returns `{ status, bytes, durationMs }`. */
export async function sendRequest(
  { port },
  { method = 'GET', path, token, headers, body },
) {
  const payload = JSON.stringify(body);
  const startTimeMs = performance.now();
  const request = createRequest({
    agent,
    host: '127.0.0.1',
    port,
    method,
    path,
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      ...headers,
    },
  });
  const [response] = await once(request.end(payload), 'response');
  const chunks = [];
  await finished(response.on('data', chunk => chunks.push(chunk)));
  return {
    status: response.statusCode,
    bytes: Buffer.concat(chunks),
    durationMs: performance.now() - startTimeMs,
  };
}

/** Like `sendRequest`, and throws unless the status is 200. */
export async function sendRequestOrThrow(server, request) {
  const response = await sendRequest(server, request);
  if (response.status !== 200) {
    throw new Error(
      `${request.path}: expected status 200, received ${response.status}: ${response.bytes}`,
    );
  }
  return response;
}
