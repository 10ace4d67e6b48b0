/**
 * One phone's connection to `server`. `requests` lists each attempt as
 * `"METHOD /path"`. `intercept(pattern, handler)` hands the next request that
 * matches to `handler(sendRequest, request)`.
 */
export function createFakeConnection(server) {
  const interceptors = [];
  const connection = {
    isOffline: false,
    requests: [],
    intercept,
    loseNextResponse,
    delayNextResponse,
    captureNextBody,
    fetch,
  };

  function intercept(pattern, handler) {
    interceptors.push({ pattern, handler });
  }

  /** The server handles the request, and the phone gets a network error. */
  function loseNextResponse(pattern) {
    intercept(pattern, async sendRequest => {
      await sendRequest();
      throw new TypeError('Network request failed');
    });
  }

  /** The server handles the request; the returned function delivers the response. */
  function delayNextResponse(pattern) {
    let deliverResponse;
    const delivery = new Promise(resolve => {
      deliverResponse = resolve;
    });
    intercept(pattern, async sendRequest => {
      const response = await sendRequest();
      await delivery;
      return response;
    });
    return deliverResponse;
  }

  /** Resolves to the JSON body of the next request that matches. */
  function captureNextBody(pattern) {
    return new Promise(resolve => {
      intercept(pattern, (sendRequest, request) => {
        resolve(request.clone().json());
        return sendRequest();
      });
    });
  }

  async function fetch(request) {
    const requestLine = `${request.method} ${new URL(request.url).pathname}`;
    connection.requests.push(requestLine);
    if (connection.isOffline) {
      throw new TypeError('Network request failed');
    }
    const sendRequest = () => server.fetch(request);
    const index = interceptors.findIndex(({ pattern }) =>
      pattern.test(requestLine),
    );
    return index === -1
      ? sendRequest()
      : interceptors.splice(index, 1)[0].handler(sendRequest, request);
  }

  return connection;
}

/** An error response of the API, for a handler of `intercept`. */
export function createApiError(status, headers) {
  return Response.json(
    { code: 'test_error', message: 'Test error.', requestId: 'request-1' },
    { status, headers: { 'Dropline-Api-Version': '1', ...headers } },
  );
}
