import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const PLUGIN_PATH = require.resolve('react-native-worklets/plugin');
const PLUGIN_VERSION = require('react-native-worklets/package.json').version;
const CACHE_URL = new URL(
  '../../node_modules/.cache/worklets/',
  import.meta.url,
);

/** Another preview may read the file at any moment, so it appears whole. */
async function writeCacheFile(fileUrl, content) {
  const temporaryUrl = new URL(randomUUID(), CACHE_URL);
  await mkdir(CACHE_URL, { recursive: true });
  await writeFile(temporaryUrl, content);
  await rename(temporaryUrl, fileUrl);
}

/** Runs the worklets Babel plugin. It is most of a build's time, hence the cache. */
export async function compileWorklets(source, filename) {
  const cacheKey = createHash('sha256')
    .update([PLUGIN_VERSION, process.env.NODE_ENV, filename, source].join('\0'))
    .digest('hex');
  const cacheFileUrl = new URL(cacheKey, CACHE_URL);
  if (existsSync(cacheFileUrl)) {
    return readFile(cacheFileUrl, 'utf8');
  }
  const { code } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    plugins: [[PLUGIN_PATH, { disableSourceMaps: true }]],
  });
  await writeCacheFile(cacheFileUrl, code);
  return code;
}
