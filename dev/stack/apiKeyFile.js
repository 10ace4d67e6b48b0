import { mkdir, readFile, writeFile } from 'node:fs/promises';

// The server stores only a hash, so `npm run dev` keeps the key for `dev:token`.
const DIRECTORY_URL = new URL(
  '../../node_modules/.cache/dropline/',
  import.meta.url,
);

function getFileUrl(apiPort) {
  return new URL(`api-key-${apiPort}`, DIRECTORY_URL);
}

export async function writeApiKey(apiPort, apiKey) {
  await mkdir(DIRECTORY_URL, { recursive: true });
  await writeFile(getFileUrl(apiPort), apiKey);
}

export function readApiKey(apiPort) {
  return readFile(getFileUrl(apiPort), 'utf8');
}
