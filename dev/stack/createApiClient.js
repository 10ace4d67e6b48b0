/**
 * A JSON client for scripts and tests. `send` resolves to any response as
 * `{ status, headers, body }`. The other methods resolve to the body, and reject
 * unless the status is 2xx.
 */
export function createApiClient({ apiUrl, token, fetch = globalThis.fetch }) {
  async function send(method, path, { body, headers } = {}) {
    const response = await fetch(
      new Request(apiUrl + path, {
        method,
        headers: {
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(body && { 'Content-Type': 'application/json' }),
          ...headers,
        },
        body: body && JSON.stringify(body),
      }),
    );
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : null,
    };
  }

  const createMethod = method => async (path, requestBody) => {
    const { status, body } = await send(method, path, { body: requestBody });
    if (status >= 300) {
      throw new Error(
        `${method} ${path} answered ${status}: ${JSON.stringify(body)}`,
      );
    }
    return body;
  };

  return {
    send,
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}
