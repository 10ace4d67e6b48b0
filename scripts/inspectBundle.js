const { SourceMap } = require('node:module');
const { Linter } = require('eslint');
const { GUARDED_API_USES } = require('./guardedApiUses');
const { hermesRules } = require('./hermesRules');

// Each function takes a source map whose sources are relative to the project.

const TOOLING_PATTERN = /^(dev|test|e2e|server|scripts)\/|\.test\.js$/;
const FONT_PATTERN = /\.(otf|ttf)$/;
const MODULE_START_PATTERN = /^(?=__d\()/m;
const PACKAGE_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

/** Returns the npm package of `source`, or else its top-level directory. */
function getPackageName(source) {
  return source.match(PACKAGE_PATTERN)?.[1] ?? source.split('/')[0];
}

function findToolingSources(sourceMap) {
  return sourceMap.sources.filter(source => TOOLING_PATTERN.test(source));
}

/** The native projects link every font, so one in a bundle is a second copy. */
function findFontSources(sourceMap) {
  return sourceMap.sources.filter(source => FONT_PATTERN.test(source));
}

/** Returns `{ source, line, api }` for each use that has not been reviewed. */
function findMissingApiUses(code, sourceMap) {
  const messages = new Linter().verify(
    code,
    { parserOptions: { ecmaVersion: 'latest' }, rules: hermesRules },
    { allowInlineConfig: false },
  );
  const mappings = new SourceMap(sourceMap);

  return messages
    .map(({ fatal, line, column, message }) => {
      if (fatal) {
        throw new Error(`Cannot parse line ${line} of the bundle: ${message}`);
      }
      const entry = mappings.findEntry(line - 1, column - 1);
      // Every rule's message quotes the name of the API first.
      const api = message.split("'")[1];
      return {
        source: entry.originalSource,
        line: entry.originalLine + 1,
        api,
      };
    })
    .filter(
      ({ source, api }) =>
        !GUARDED_API_USES[getPackageName(source)]?.includes(api),
    );
}

/** Returns `[packageName, byteCount]` pairs, largest first. */
function measurePackages(code, sourceMap) {
  const mappings = new SourceMap(sourceMap);
  const byteCounts = new Map();
  let firstLineIndex = 0;
  for (const moduleCode of code.split(MODULE_START_PATTERN)) {
    const lines = moduleCode.split('\n').slice(0, -1);
    const source = lines
      .map(
        (line, index) =>
          mappings.findEntry(firstLineIndex + index, line.length)
            .originalSource,
      )
      .find(Boolean);
    // Metro emits no mappings for JSON modules and assets.
    const name = source ? getPackageName(source) : 'JSON and assets';
    byteCounts.set(
      name,
      (byteCounts.get(name) ?? 0) + Buffer.byteLength(moduleCode),
    );
    firstLineIndex += lines.length;
  }
  return [...byteCounts].sort((first, second) => second[1] - first[1]);
}

module.exports = {
  findFontSources,
  findMissingApiUses,
  findToolingSources,
  measurePackages,
};
