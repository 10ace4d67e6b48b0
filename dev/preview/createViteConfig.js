import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import { transformWithOxc } from 'vite';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

// `.web.js` selects the libraries' own web builds. The project has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const REACT_NATIVE_PACKAGE_PATTERN = /node_modules\/@?react-native-(?!web\/)/;
const WORKLET_PATTERN =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/;

async function compileWorklets(code, filename) {
  return transformAsync(code, {
    filename,
    cwd: PROJECT_DIRECTORY,
    babelrc: false,
    configFile: false,
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  });
}

/** Does the part of Metro's work that Vite lacks: JSX in `.js` files, and worklets. */
const reactNativePlugin = {
  name: 'react-native-syntax',
  enforce: 'pre',
  async transform(source, id) {
    const [filename] = id.split('?');
    const isReactNativeSource =
      !filename.includes('node_modules') ||
      REACT_NATIVE_PACKAGE_PATTERN.test(filename);
    if (!filename.endsWith('.js') || !isReactNativeSource) {
      return null;
    }
    const result = await transformWithOxc(source, filename, { lang: 'jsx' });
    const { code, map } = WORKLET_PATTERN.test(source)
      ? await compileWorklets(result.code, filename)
      : result;
    return { code, map };
  },
};

/** Vite's configuration for a preview on `port` that proxies `/api` to `apiUrl`. */
export function createViteConfig({ port, apiUrl }) {
  return {
    configFile: false,
    root: PREVIEW_DIRECTORY,
    // Concurrent previews would overwrite each other's optimized dependencies.
    cacheDir: `${PROJECT_DIRECTORY}node_modules/.vite/preview-${port}`,
    logLevel: 'warn',
    clearScreen: false,
    plugins: [reactNativePlugin],
    define: { global: 'globalThis', __DEV__: 'true' },
    resolve: {
      alias: { 'react-native': 'react-native-web' },
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        plugins: [reactNativePlugin],
        resolve: { extensions: EXTENSIONS },
        moduleTypes: { '.js': 'jsx' },
      },
    },
    server: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      fs: { allow: [PROJECT_DIRECTORY] },
      proxy: {
        '/api/': {
          target: apiUrl,
          changeOrigin: true,
          rewrite: path => path.slice('/api'.length),
        },
      },
    },
  };
}
