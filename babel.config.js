const path = require('node:path');

const APP_DIRECTORY = path.join(__dirname, 'src', path.sep);

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // React Compiler must run first, and the worklets plugin last.
  plugins: [
    ['babel-plugin-react-compiler', { sources: [APP_DIRECTORY] }],
    'react-native-worklets/plugin',
  ],
};
