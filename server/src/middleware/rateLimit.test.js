import { describe, expect, it } from 'vitest';
import { createApiClient } from '../../test/apiClient.js';
import { TODAY } from '../../test/factories.js';
import { useTestServer } from '../../test/testServer.js';

const server = useTestServer();

describe('RATE_LIMIT_PER_CALLER', () => {
  function getSnapshot(app, { accessToken }) {
    return createApiClient(app, accessToken).get(`/sync?date=${TODAY}`);
  }

  it('answers a user over the limit with 429 and Retry-After', async () => {
    const app = server.createApp({ RATE_LIMIT_PER_CALLER: '1' });
    await getSnapshot(app, server.collector);

    const { status, headers } = await getSnapshot(app, server.collector);

    expect(status).toBe(429);
    expect(headers.get('Retry-After')).toMatch(/^[1-9]\d?$/);
  });

  it('counts each user separately', async () => {
    const app = server.createApp({ RATE_LIMIT_PER_CALLER: '1' });
    await getSnapshot(app, server.collector);

    expect((await getSnapshot(app, server.supervisor)).status).toBe(200);
  });
});

describe('RATE_LIMIT_PER_ADDRESS', () => {
  it.each([
    [
      'ignores X-Forwarded-For without a trusted proxy',
      '0',
      ['192.0.2.1', '192.0.2.2'],
      429,
    ],
    [
      'counts each address that a trusted proxy reports',
      '1',
      ['192.0.2.1', '192.0.2.2'],
      401,
    ],
    [
      "ignores the client's own X-Forwarded-For entries",
      '1',
      ['192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9'],
      429,
    ],
  ])(
    '%s',
    async (_, proxyCount, [firstHeader, secondHeader], expectedStatus) => {
      const client = createApiClient(
        server.createApp({
          RATE_LIMIT_PER_ADDRESS: '1',
          TRUSTED_PROXY_COUNT: proxyCount,
        }),
      );
      const postRefresh = header =>
        client.post(
          '/auth/refresh',
          { refreshToken: 'unknown' },
          { 'X-Forwarded-For': header },
        );
      await postRefresh(firstHeader);

      expect((await postRefresh(secondHeader)).status).toBe(expectedStatus);
    },
  );
});
