/**
 * ESLint rules against APIs that Node or Chromium provide, so that tests and
 * the preview pass, but that React Native on Hermes lacks. `.eslintrc.js`
 * applies them to the app's source, and `check:bundles` to its dependencies.
 */

const MISSING_GLOBALS = [
  'Buffer',
  'BroadcastChannel',
  'CompressionStream',
  'DecompressionStream',
  'FinalizationRegistry',
  'MessageChannel',
  'ReadableStream',
  'SharedArrayBuffer',
  'TextDecoder',
  'TransformStream',
  'WebAssembly',
  'WritableStream',
  'crypto',
  'document',
  'indexedDB',
  'localStorage',
  'sessionStorage',
  'structuredClone',
];

const MISSING_STATIC_MEMBERS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try', 'withResolvers'],
  Response: ['json'],
  URL: ['canParse', 'parse'],
  signal: ['reason'],
  global: MISSING_GLOBALS,
  globalThis: MISSING_GLOBALS,
  window: MISSING_GLOBALS,
};

// formatToParts exists on Android, but is absent or faulty on iOS.
const MISSING_METHODS = [
  'formatToParts',
  'isDisjointFrom',
  'isSubsetOf',
  'isSupersetOf',
  'symmetricDifference',
  'throwIfAborted',
  'toSorted',
];

const message = 'React Native on Hermes does not provide it.';

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map(name => ({ name, message })),
  ],
  'no-restricted-properties': [
    'error',
    ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
      properties.map(property => ({ object, property, message })),
    ),
    ...MISSING_METHODS.map(property => ({ property, message })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: 'Property[key.name="signDisplay"]',
      message: "'signDisplay' is ignored by Intl.NumberFormat on iOS.",
    },
    {
      selector: 'ImportSpecifier[imported.name="bytesToUtf8"]',
      message: "'bytesToUtf8' needs TextDecoder, which Hermes lacks.",
    },
    {
      selector:
        'MemberExpression[object.name="v"][property.name=/(graphemes|words)$/i]',
      message: "'Intl.Segmenter', which this valibot action needs, is absent.",
    },
    {
      selector: 'MemberExpression[property.name="absoluteFillObject"]',
      message: "'absoluteFillObject' was removed; use absoluteFill.",
    },
  ],
};

module.exports = { hermesRules };
