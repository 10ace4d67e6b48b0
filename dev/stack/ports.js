import { once } from 'node:events';
import { createServer } from 'node:net';

const DEFAULT_PORTS = {
  API_PORT: 4000,
  IDENTITY_PROVIDER_PORT: 4001,
  METRO_PORT: 8081,
  PREVIEW_PORT: 5173,
};
const MAX_PORT = 65_535;

export const LOOPBACK_ADDRESS = '127.0.0.1';

export function getLocalUrl(port) {
  return `http://localhost:${port}`;
}

/** Returns the port that the environment variable `name` sets, or its default. */
export function getPort(name) {
  const value = process.env[name] || DEFAULT_PORTS[name];
  const port = Number(value);
  if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
    throw new Error(`${name} must be from 1 to ${MAX_PORT}, received ${value}`);
  }
  return port;
}

/** Binds and releases `port`, and returns it. Port 0 finds a free one. */
export async function probePort(port) {
  const server = createServer().listen(port, LOOPBACK_ADDRESS);
  await once(server, 'listening');
  const boundPort = server.address().port;
  await once(server.close(), 'close');
  return boundPort;
}

export async function getAvailablePort(name) {
  const port = getPort(name);
  try {
    return await probePort(port);
  } catch (error) {
    throw new Error(
      `Port ${port} is not available (${error.code}). Stop the program that uses it, or set ${name} to another port.`,
    );
  }
}
