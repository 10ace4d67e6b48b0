import { resolveApiBaseUrl } from './apiBaseUrl';

test('removes surrounding whitespace and trailing slashes', () => {
  expect(resolveApiBaseUrl(' https://example.com/dropline/ ')).toBe(
    'https://example.com/dropline',
  );
});

test('defaults to the dev server in a debug build', () => {
  expect(resolveApiBaseUrl('')).toBe('http://localhost:4000');
});
