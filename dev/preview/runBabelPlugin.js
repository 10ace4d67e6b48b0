import { transformAsync } from '@babel/core';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);
const CACHE_URL = new URL(
  '../../node_modules/.cache/preview-babel/',
  import.meta.url,
);

export const REACT_COMPILER_PLUGIN = {
  path: require.resolve('babel-plugin-react-compiler'),
  version: require('babel-plugin-react-compiler/package.json').version,
  options: {},
};

export const WORKLETS_PLUGIN = {
  path: require.resolve('react-native-worklets/plugin'),
  version: require('react-native-worklets/package.json').version,
  options: { disableSourceMaps: true },
};

/** Another preview may read the file at any moment, so it appears whole. */
async function writeCacheFile(fileUrl, content) {
  const temporaryUrl = new URL(randomUUID(), CACHE_URL);
  await mkdir(CACHE_URL, { recursive: true });
  await writeFile(temporaryUrl, content);
  await rename(temporaryUrl, fileUrl);
}

/** Returns the transformed code. Babel is most of a build's time, hence the cache. */
export async function runBabelPlugin(plugin, source, filename) {
  const cacheKey = createHash('sha256')
    .update(JSON.stringify([plugin, process.env.NODE_ENV, filename, source]))
    .digest('hex');
  const cacheFileUrl = new URL(cacheKey, CACHE_URL);
  if (existsSync(cacheFileUrl)) {
    return readFile(cacheFileUrl, 'utf8');
  }
  const { code } = await transformAsync(source, {
    filename,
    babelrc: false,
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
    plugins: [[plugin.path, plugin.options]],
  });
  await writeCacheFile(cacheFileUrl, code);
  return code;
}
