export const TEST_ENV = {
  PUBLIC_URL: 'http://localhost:4000',
  ALARM_CODE_KEY: Buffer.alloc(32, 1).toString('base64'),
  // fetch refuses port 1 without connecting, so this provider is unreachable.
  OIDC_ISSUER_URL: 'http://127.0.0.1:1',
  OIDC_CLIENT_ID: 'dropline',
  OIDC_CLIENT_SECRET: 'test-client-secret',
  RATE_LIMIT_PER_CALLER: '1000000',
};
