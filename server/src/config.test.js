import { expect, it } from 'vitest';
import { TEST_ENV } from '../test/environment.js';
import { loadConfig } from './config.js';

const ENV = { ...TEST_ENV, DATABASE_URL: 'postgres://localhost/dropline' };

it('listens on loopback by default', () => {
  expect(loadConfig(ENV)).toMatchObject({ host: '127.0.0.1', port: 4000 });
});

it('trusts no proxy by default', () => {
  expect(loadConfig(ENV).trustedProxyCount).toBe(0);
});

it.each([
  'DATABASE_URL',
  'PUBLIC_URL',
  'ALARM_CODE_KEY',
  'OIDC_ISSUER_URL',
  'OIDC_CLIENT_ID',
  'OIDC_CLIENT_SECRET',
])('has no default for %s', name => {
  expect(() => loadConfig({ ...ENV, [name]: '' })).toThrow(
    `${name} is required`,
  );
});

it.each([
  ['PORT', '80a', 'PORT must be an integer from 0 to 65535'],
  ['PUBLIC_URL', 'dropline.example.com', 'PUBLIC_URL must be an absolute URL'],
  ['PUBLIC_URL', 'http://dropline.example.com', 'PUBLIC_URL must use https'],
  [
    'OIDC_ISSUER_URL',
    'http://login.example.com',
    'OIDC_ISSUER_URL must use https',
  ],
  ['ALARM_CODE_KEY', 'c2hvcnQ=', 'ALARM_CODE_KEY must be 32 bytes in base64'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => loadConfig({ ...ENV, [name]: value })).toThrow(expectedMessage);
});

it('splits APP_REDIRECT_URIS at commas', () => {
  expect(
    loadConfig({ ...ENV, APP_REDIRECT_URIS: 'a:/one, b:/two' }).appRedirectUris,
  ).toEqual(['a:/one', 'b:/two']);
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(
    loadConfig({ ...ENV, PUBLIC_URL: 'https://example.com/' }).publicUrl,
  ).toBe('https://example.com');
});
