import { promisify } from 'node:util';
import { constants, gzip } from 'node:zlib';
import { accepts } from 'hono/accepts';

const gzipAsync = promisify(gzip);

function isGzipAccepted(c) {
  const encoding = accepts(c, {
    header: 'Accept-Encoding',
    supports: ['gzip'],
    default: 'identity',
  });
  return encoding === 'gzip';
}

/**
 * Sends JSON text, compressed if the client accepts gzip. Hono's middleware has
 * only the default level, which halves the request rate of `GET /sync`.
 */
export async function sendCompressedJson(c, json) {
  c.header('Content-Type', 'application/json');
  c.header('Vary', 'Accept-Encoding');
  if (!isGzipAccepted(c)) {
    return c.body(json);
  }
  const compressedJson = await gzipAsync(json, {
    level: constants.Z_BEST_SPEED,
  });
  c.header('Content-Encoding', 'gzip');
  return c.body(compressedJson);
}
