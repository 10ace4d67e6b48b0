import {
  findFontSources,
  findMissingApiUses,
  findToolingSources,
  measurePackages,
} from './inspectBundle';

jest.mock('./guardedApiUses', () => ({
  GUARDED_API_USES: { '@scope/guarded': ['TextDecoder'] },
}));

/** Maps line N of the bundle to the first line of `sources[N]`. */
function buildSourceMap(...sources) {
  const mappings = sources
    .map((source, index) => (index === 0 ? 'AAAA' : 'ACAA'))
    .join(';');
  return { version: 3, sources, names: [], mappings };
}

test.each([
  'dev/logins.js',
  'test/fakes/clock.js',
  'e2e/flow.js',
  'server/src/app.js',
  'src/App.test.js',
])('reports %s as tooling', source => {
  expect(findToolingSources(buildSourceMap(source))).toEqual([source]);
});

test('accepts a dev directory inside a dependency', () => {
  expect(
    findToolingSources(buildSourceMap('node_modules/library/dev/index.js')),
  ).toEqual([]);
});

test.each([
  ['structuredClone(value);', 'structuredClone'],
  ['globalThis.TextDecoder;', 'globalThis.TextDecoder'],
  ['values.toSorted();', 'toSorted'],
])('traces "%s" to its source', (statement, api) => {
  const sourceMap = buildSourceMap('index.js', 'node_modules/library/index.js');

  expect(findMissingApiUses(`start();\n${statement}`, sourceMap)).toEqual([
    { source: 'node_modules/library/index.js', line: 1, api },
  ]);
});

test('accepts only the reviewed APIs of a package', () => {
  const sourceMap = buildSourceMap('node_modules/@scope/guarded/index.js');

  const uses = findMissingApiUses('new TextDecoder(crypto);', sourceMap);

  expect(uses.map(use => use.api)).toEqual(['crypto']);
});

test('throws when the bundle cannot be parsed', () => {
  expect(() =>
    findMissingApiUses('function (', buildSourceMap('index.js')),
  ).toThrow('Cannot parse line 1');
});

test('sums bytes by package, largest first', () => {
  const sourceMap = buildSourceMap(
    'src/App.js',
    'node_modules/library/a.js',
    'node_modules/library/b.js',
  );

  expect(measurePackages('__d(a);\n__d(b);\n__d(c);\n', sourceMap)).toEqual([
    ['library', 16],
    ['src', 8],
  ]);
});

test('findFontSources returns the fonts among the sources', () => {
  const sources = ['src/theme/fonts.js', 'node_modules/icons/fonts/Icons.ttf'];

  expect(findFontSources({ sources })).toEqual([
    'node_modules/icons/fonts/Icons.ttf',
  ]);
});
