const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const IGNORED_DIRECTORIES = ['build', 'screenshots', 'server', 'vendor'];
const ICON_PACKAGE = '@react-native-vector-icons/material-design-icons';

/** Matches a top-level directory of the project and everything inside it. */
function createDirectoryPattern(name) {
  const prefix = path.join(__dirname, name, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}.*`);
}

/**
 * The icon package's main entry bundles a second copy of its natively linked font.
 * @rneui requires it as an optional dependency, which Metro omits if this throws.
 */
function resolveRequest(context, moduleName, platform) {
  if (moduleName === ICON_PACKAGE) {
    throw new Error(`Import ${ICON_PACKAGE}/static instead of ${ICON_PACKAGE}`);
  }
  return context.resolveRequest(context, moduleName, platform);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    resolveRequest,
    blockList: [
      defaultConfig.resolver.blockList,
      ...IGNORED_DIRECTORIES.map(createDirectoryPattern),
    ],
  },
});
