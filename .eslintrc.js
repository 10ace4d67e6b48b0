const { hermesRules } = require('./scripts/hermesRules');

const TEST_FILES = ['*.test.js'];
const RELATIVE_PREFIXES = ['.', '..', '../..', '../../..', '../../../..'];

/** Matches relative imports of the named top-level directories. */
function forbidDirectories(names, message) {
  return {
    group: names.flatMap(name =>
      RELATIVE_PREFIXES.map(prefix => `${prefix}/${name}`),
    ),
    message,
  };
}

const NO_TOOLING = forbidDirectories(
  ['dev', 'test', 'e2e', 'server', 'scripts'],
  'The app must work without dev/, test/, e2e/, server/ and scripts/.',
);
const NO_NODE_MODULES = {
  group: ['node:*'],
  message: 'Node modules do not exist on a phone.',
};
const NO_ADAPTERS = forbidDirectories(
  ['native'],
  'Only index.js imports src/native/; use the services object.',
);
const NO_DEVICE_LIBRARIES = {
  group: [
    '@notifee/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    'react-native-app-auth',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-keychain',
    'react-native-maps',
    'react-native-mmkv',
  ],
  message: 'Device libraries belong in src/native/; use the services object.',
};
const NO_REACT_NATIVE = {
  group: [
    'react-native*',
    '@react-native*',
    '@react-navigation/*',
    '@rneui/*',
    '@shopify/flash-list',
  ],
  message: 'This layer also runs in plain Node, without React Native.',
};
const NO_VIEW_LAYER = forbidDirectories(
  ['screens', 'components', 'navigation', 'hooks', 'theme'],
  'Imports run one way: screens, controllers, sync, api.',
);
const NO_CONTROLLERS = forbidDirectories(
  ['controllers'],
  'Imports run one way: screens, controllers, sync, api.',
);
const NO_SYNC = forbidDirectories(
  ['sync'],
  'Imports run one way: screens, controllers, sync, api.',
);
const NO_DATA_LAYER = forbidDirectories(
  ['api', 'sync'],
  'Dispatch a controller or use a selector.',
);

const PHONE_PATTERNS = [NO_TOOLING, NO_NODE_MODULES];
const APP_PATTERNS = [...PHONE_PATTERNS, NO_ADAPTERS, NO_DEVICE_LIBRARIES];
const CORE_PATTERNS = [...APP_PATTERNS, NO_REACT_NATIVE, NO_VIEW_LAYER];

/** A later override replaces an earlier one, so each lists all its patterns. */
function restrictImports(files, patterns) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

// React Compiler caches a render's results, so a render must be pure.
const COMPILER_RULES = {
  'react-hooks/globals': 'error',
  'react-hooks/immutability': 'error',
  'react-hooks/purity': 'error',
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2021: true },
  parserOptions: { ecmaVersion: 'latest' },
  globals: { Request: 'readonly', Response: 'readonly' },
  overrides: [
    {
      files: ['dev/**', 'e2e/**', 'scripts/**', 'test/**', ...TEST_FILES],
      env: { node: true },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['index.js', 'src/**', 'domain/**'],
      excludedFiles: TEST_FILES,
      rules: { ...hermesRules, ...COMPILER_RULES },
    },
    restrictImports(['index.js', 'src/native/**'], PHONE_PATTERNS),
    {
      ...restrictImports(['src/**'], APP_PATTERNS),
      excludedFiles: [...TEST_FILES, 'src/native/**'],
    },
    restrictImports(
      ['src/{screens,components,navigation,hooks}/**'],
      [...APP_PATTERNS, NO_DATA_LAYER],
    ),
    restrictImports(['src/{controllers,store}/**'], CORE_PATTERNS),
    restrictImports(['src/sync/**'], [...CORE_PATTERNS, NO_CONTROLLERS]),
    restrictImports(
      ['src/api/**'],
      [...CORE_PATTERNS, NO_CONTROLLERS, NO_SYNC],
    ),
    {
      files: ['domain/**'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-restricted-syntax': [
          ...hermesRules['no-restricted-syntax'],
          {
            // Any module specifier that does not start with "./".
            selector: 'Literal.source[value=/^(?!\\.\\u002F)/]',
            message: 'domain/ imports only its own modules.',
          },
        ],
      },
    },
  ],
};
