import { assertDocumentedResponse } from './openApi.js';

/**
 * Calls `app` in process, and checks each response against openapi.json.
 * `send` takes `body` to encode as JSON, or `rawBody` to send as it is.
 */
export function createApiClient(app, token) {
  async function send(method, url, { body, rawBody, headers } = {}) {
    const response = await app.request(url, {
      method,
      body: rawBody ?? JSON.stringify(body),
      headers: {
        'Content-Type': 'application/json',
        ...(token && { Authorization: `Bearer ${token}` }),
        ...headers,
      },
    });
    const text = await response.text();
    const result = {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : null,
    };
    assertDocumentedResponse({ method, url }, result);
    return result;
  }

  return {
    send,
    get: (url, headers) => send('GET', url, { headers }),
    delete: (url, headers) => send('DELETE', url, { headers }),
    post: (url, body, headers) => send('POST', url, { body, headers }),
    put: (url, body, headers) => send('PUT', url, { body, headers }),
    patch: (url, body, headers) => send('PATCH', url, { body, headers }),
  };
}
