// These packages ship only ES modules or untranspiled React Native code.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@noble',
  '@notifee',
  '@reduxjs',
  '@rneui',
  '@shopify/flash-list',
  'immer',
  'react-redux',
  'uuid',
];

const iosProject = {
  displayName: 'ios',
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/(server|e2e|build)/'],
  modulePathIgnorePatterns: ['<rootDir>/(server|build)/'],
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
};

// The entry point is also rendered with each library's `.android.js` files.
const androidProject = {
  ...iosProject,
  displayName: 'android',
  haste: { defaultPlatform: 'android', platforms: ['android', 'native'] },
  testMatch: ['<rootDir>/index.test.js'],
};

module.exports = {
  projects: [iosProject, androidProject],
  // The first test of a file also transforms the modules that it loads lazily.
  testTimeout: 120000,
};
