const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'vendor'];

/** Matches a top-level directory of the project and everything inside it. */
function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}.*`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
});
