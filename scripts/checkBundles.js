// Builds, inspects and compiles the release bundle of each platform.
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {
  findFontSources,
  findMissingApiUses,
  findToolingSources,
  measurePackages,
} = require('./inspectBundle');

const PLATFORMS = ['android', 'ios'];
const PROJECT_DIRECTORY = path.dirname(__dirname);
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');
const LISTED_PACKAGE_COUNT = 10;
const HERMESC_BINARIES = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function runCommand(file, args) {
  execFileSync(file, args, { cwd: PROJECT_DIRECTORY, stdio: 'inherit' });
}

/** Uses the options of Gradle and Xcode, which leave minification to Hermes. */
function buildBundle(platform, bundlePath) {
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function compileBundle(bundlePath, bytecodePath) {
  const hermesc = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_BINARIES[process.platform]}`,
  );
  runCommand(hermesc, [
    '-emit-binary',
    '-O',
    '-w',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
}

/** Metro writes absolute source paths; the checks need relative ones. */
function readSourceMap(bundlePath) {
  const sourceMap = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const sources = sourceMap.sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  return { ...sourceMap, sources };
}

function findErrors(code, sourceMap) {
  return [
    ...[...findToolingSources(sourceMap), ...findFontSources(sourceMap)].map(
      source => `${source} must not be in a release bundle`,
    ),
    ...findMissingApiUses(code, sourceMap).map(
      ({ source, line, api }) =>
        `${source}:${line} uses ${api}, which Hermes lacks; if the use is guarded, list it in scripts/guardedApiUses.js`,
    ),
  ];
}

function printSize(label, byteCount) {
  console.log(
    `${String(Math.round(byteCount / 1024)).padStart(8)} KiB  ${label}`,
  );
}

function checkPlatform(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const bytecodePath = path.join(directory, 'index.hbc');
  fs.rmSync(directory, { recursive: true, force: true });
  fs.mkdirSync(directory, { recursive: true });

  buildBundle(platform, bundlePath);
  compileBundle(bundlePath, bytecodePath);
  const code = fs.readFileSync(bundlePath, 'utf8');
  const sourceMap = readSourceMap(bundlePath);

  console.log(`\n${platform}`);
  printSize('Hermes bytecode', fs.statSync(bytecodePath).size);
  printSize('JavaScript, of which:', Buffer.byteLength(code));
  measurePackages(code, sourceMap)
    .slice(0, LISTED_PACKAGE_COUNT)
    .forEach(([name, byteCount]) => printSize(`  ${name}`, byteCount));

  return findErrors(code, sourceMap).map(error => `${platform}: ${error}`);
}

const errors = PLATFORMS.flatMap(checkPlatform);
errors.forEach(error => console.error(error));
process.exitCode = errors.length > 0 ? 1 : 0;
