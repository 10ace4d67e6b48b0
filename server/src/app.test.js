import { expect, it } from 'vitest';
import { openApiDocument } from '../test/openApi.js';
import { useTestServer } from '../test/testServer.js';

const server = useTestServer();

it.each([
  ['GET', '/healthz', 204],
  ['HEAD', '/healthz', 204],
  ['GET', '/sync', 401],
  ['GET', '/unknown', 404],
])("sets the API's headers on %s %s", async (method, path, expectedStatus) => {
  const { status, headers } = await server.anonymous.send(method, path);

  expect(status).toBe(expectedStatus);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    date: 'Tue, 12 Jan 2027 16:00:00 GMT',
    'dropline-api-version': '1',
  });
});

it('answers an unknown route in the error format', async () => {
  const { body, headers } = await server.anonymous.get('/unknown');

  expect(body).toEqual({
    code: 'not_found',
    message: expect.any(String),
    requestId: headers.get('X-Request-Id'),
  });
});

it('serves the same document as openapi.json', async () => {
  expect((await server.anonymous.get('/openapi.json')).body).toEqual(
    openApiDocument,
  );
});

it('serves every file of the interactive docs itself', async () => {
  const html = await (await server.app.request('/docs')).text();
  const paths = [...html.matchAll(/(?:src|href)="((?!data:)[^"]+)"/g)].map(
    match => match[1],
  );

  const responses = await Promise.all(
    paths.map(path => server.app.request(`/${path}`)),
  );

  expect(responses.map(response => response.status)).toEqual([200, 200]);
});
