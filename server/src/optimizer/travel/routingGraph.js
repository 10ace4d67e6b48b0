// A routing graph is a directory with Valhalla's tiles and its configuration.
import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const CONFIG_FILE_NAME = 'valhalla.json';
const TILE_DIRECTORY_NAME = 'tiles';
const TILE_CACHE_BYTES_PER_THREAD = 256 * 1024 * 1024;
const VALHALLA_COMMAND = fileURLToPath(
  new URL('../../../node_modules/.bin/valhalla', import.meta.url),
);

export function isRoutingGraph(directory) {
  return existsSync(join(directory, CONFIG_FILE_NAME));
}

/** Returns Valhalla's configuration, valid also after the directory has moved. */
export async function readGraphConfig(directory) {
  const config = JSON.parse(
    await readFile(join(directory, CONFIG_FILE_NAME), 'utf8'),
  );
  config.mjolnir.tile_dir = resolve(directory, TILE_DIRECTORY_NAME);
  return config;
}

async function runValhalla(args) {
  const { stdout } = await promisify(execFile)(VALHALLA_COMMAND, args);
  return stdout;
}

async function createGraphConfig(tileDirectory) {
  const config = JSON.parse(await runValhalla(['build_config']));
  // An empty type keeps Valhalla's log, which has coordinates, out of ours.
  config.logging.type = '';
  config.mjolnir.tile_dir = tileDirectory;
  config.mjolnir.tile_extract = '';
  config.mjolnir.max_cache_size = TILE_CACHE_BYTES_PER_THREAD;
  // Otherwise one stop on an island fails the whole matrix, not only its legs.
  config.loki.use_connectivity = false;
  return config;
}

function assertCanBuild(extractPath, outputDirectory) {
  if (!existsSync(VALHALLA_COMMAND)) {
    throw new Error(
      'the optional package @valhallajs/valhallajs is not installed',
    );
  }
  if (!existsSync(extractPath)) {
    throw new Error(`the extract "${extractPath}" does not exist`);
  }
  if (existsSync(join(outputDirectory, TILE_DIRECTORY_NAME))) {
    throw new Error(
      `"${outputDirectory}" already has tiles, which a server may be reading; build into a new directory`,
    );
  }
}

/** Builds a routing graph from an OpenStreetMap extract in PBF format. */
export async function buildRoutingGraph({ extractPath, outputDirectory }) {
  assertCanBuild(extractPath, outputDirectory);
  const directory = resolve(outputDirectory);
  const tileDirectory = join(directory, TILE_DIRECTORY_NAME);
  // The configuration gets its name last, so a failed build is not a graph.
  const pendingConfigPath = join(directory, `pending-${CONFIG_FILE_NAME}`);

  await mkdir(tileDirectory, { recursive: true });
  await writeFile(
    pendingConfigPath,
    JSON.stringify(await createGraphConfig(tileDirectory), null, 2),
  );
  await runValhalla([
    'build_tiles',
    '--config',
    pendingConfigPath,
    resolve(extractPath),
  ]);

  // Valhalla's launcher exits with 0 even when the build has crashed.
  const files = await readdir(tileDirectory, { recursive: true });
  const tileCount = files.filter(file => file.endsWith('.gph')).length;
  if (tileCount === 0) {
    throw new Error(
      `no tiles were built; "${extractPath}" must be an .osm.pbf file with roads`,
    );
  }
  await rename(pendingConfigPath, join(directory, CONFIG_FILE_NAME));
  return { directory, tileCount };
}
