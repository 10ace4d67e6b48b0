const DOM_CHECK = ['document', 'window.document'];

/**
 * Reviewed uses, by package, of the APIs in hermesRules.js. Add one only after
 * reading the code: it must test for the API first, or never run in this app.
 */
const GUARDED_API_USES = {
  // These test for the API before they use it.
  '@react-navigation/core': DOM_CHECK,
  '@react-navigation/elements': DOM_CHECK,
  '@react-navigation/stack': DOM_CHECK,
  buffer: ['SharedArrayBuffer'],
  'react-native': DOM_CHECK,
  'react-native-gesture-handler': DOM_CHECK,
  'react-native-mmkv': ['FinalizationRegistry', 'global.FinalizationRegistry'],
  'react-redux': DOM_CHECK,
  scheduler: ['MessageChannel'],
  'use-latest-callback': DOM_CHECK,

  // Defines crypto.getRandomValues; index.js imports it first.
  'react-native-get-random-values': ['global.crypto'],
  uuid: ['crypto'],
  // TextDecoder is only in bytesToUtf8, which ESLint forbids.
  '@noble/ciphers': ['TextDecoder', 'globalThis.crypto'],
  // Intl.Segmenter is only in the grapheme and word actions, which ESLint
  // forbids. URL.canParse has a fallback.
  valibot: ['Intl.Segmenter', 'URL.canParse'],

  // The listener middleware only copies the undefined reason into an error.
  '@reduxjs/toolkit': ['signal.reason'],
  // Only in Image, SpeedDial, TabView and Tile, which the app does not render.
  '@rneui/base': ['absoluteFillObject'],
};

module.exports = { GUARDED_API_USES };
