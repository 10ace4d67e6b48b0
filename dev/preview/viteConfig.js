import { fileURLToPath } from 'node:url';
import { normalizePath, transformWithOxc } from 'vite';
import {
  REACT_COMPILER_PLUGIN,
  WORKLETS_PLUGIN,
  runBabelPlugin,
} from './runBabelPlugin.js';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('.', import.meta.url));
export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../..', import.meta.url),
);
const APP_DIRECTORY = normalizePath(
  fileURLToPath(new URL('../../src/', import.meta.url)),
);

// `.web.js` selects the libraries' own web builds. The project has no such file.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const REACT_NATIVE_PACKAGE_PATTERN = /node_modules\/@?react-native-(?!web\/)/;
const WORKLET_PATTERN =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]/;

/** Does the part of Metro's work that Vite lacks: React Compiler, JSX in `.js` files, and worklets. */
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
    const compiledSource = filename.startsWith(APP_DIRECTORY)
      ? await runBabelPlugin(REACT_COMPILER_PLUGIN, source, filename)
      : source;
    const result = await transformWithOxc(compiledSource, filename, {
      lang: 'jsx',
    });
    const { code, map } = WORKLET_PATTERN.test(source)
      ? {
          code: await runBabelPlugin(WORKLETS_PLUGIN, result.code, filename),
          map: null,
        }
      : result;
    return { code, map };
  },
};

export const BASE_CONFIG = {
  configFile: false,
  root: PREVIEW_DIRECTORY,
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
};
