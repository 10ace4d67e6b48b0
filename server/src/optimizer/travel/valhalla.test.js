// Runs real Valhalla on the files that docs/optimizer.md describes.
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createApiClient } from '../../../test/apiClient.js';
import { buildAssignment, buildLocation } from '../../../test/factories.js';
import { useTestServer } from '../../../test/testServer.js';
import { estimateLeg } from './estimateLeg.js';
import { createLegFinder } from './legFinder.js';
import { buildRoutingGraph, readGraphConfig } from './routingGraph.js';

const { GEO_DATA_DIRECTORY } = process.env;
const VENUE_COUNT = 6;
const LONG_TIMEOUT_MS = 50_000;
const BUILD_TIMEOUT_MS = 300_000;
const POINT_OUTSIDE_GRAPH = { lat: 40.45, lng: -76.8 };

async function readGeoData(fileName) {
  return JSON.parse(await readFile(join(GEO_DATA_DIRECTORY, fileName), 'utf8'));
}

describe.skipIf(!GEO_DATA_DIRECTORY)('with a routing graph', () => {
  const server = useTestServer();
  let workDirectory;
  let graphDirectory;
  let extractPath;
  let venues;

  function findLegs(points, options) {
    return createLegFinder({
      graphDirectory,
      logger: { warn: vi.fn() },
      timeoutMs: LONG_TIMEOUT_MS,
      ...options,
    })(points);
  }

  async function optimizePoints(points) {
    const ids = points.map((_, index) => `stop-${index}`);
    await server.backOffice.putRecords({
      locations: points.map(({ lat, lng }, index) =>
        buildLocation({ id: ids[index], lat, lng }),
      ),
      assignments: ids.map(id => buildAssignment({ id, locationId: id })),
    });
    const app = server.createApp({ ROUTING_GRAPH_DIRECTORY: graphDirectory });
    const client = createApiClient(app, server.collector.accessToken);
    return (await client.post('/optimize', { assignmentIds: ids })).body;
  }

  beforeAll(async () => {
    workDirectory = await mkdtemp(join(tmpdir(), 'dropline-graph-'));
    graphDirectory = join(workDirectory, 'graph');
    extractPath = join(GEO_DATA_DIRECTORY, 'harrisburg.osm.pbf');
    venues = (await readGeoData('harrisburg-venues.json')).slice(
      0,
      VENUE_COUNT,
    );
    await buildRoutingGraph({ extractPath, outputDirectory: graphDirectory });
  }, BUILD_TIMEOUT_MS);

  afterAll(() => rm(workDirectory, { recursive: true, force: true }));

  it('returns the recorded road durations and distances', async () => {
    const expected = await readGeoData('harrisburg-road-matrix.json');

    const legs = await findLegs(venues);

    expect(legs[0]).toEqual(
      venues.map((_, column) => ({
        durationSeconds: expected.durationsSeconds[0][column],
        distanceMeters: expected.distancesMeters[0][column],
        isEstimate: false,
      })),
    );
  });

  it('estimates only the legs of a point outside the graph', async () => {
    const [legs] = await findLegs([venues[0], POINT_OUTSIDE_GRAPH, venues[1]]);

    expect(legs.map(leg => leg.isEstimate)).toEqual([false, true, false]);
  });

  it('estimates every leg when no point is in the graph', async () => {
    const points = [POINT_OUTSIDE_GRAPH, { lat: 0, lng: 0 }];

    expect((await findLegs(points))[0][1]).toEqual(estimateLeg(...points));
  });

  it('returns a zero leg between identical coordinates', async () => {
    const [legs] = await findLegs([venues[0], { ...venues[0] }]);

    expect(legs[1]).toEqual({
      durationSeconds: 0,
      distanceMeters: 0,
      isEstimate: false,
    });
  });

  it('falls back to estimates after the timeout', async () => {
    const [legs] = await findLegs(venues, { timeoutMs: 0 });

    expect(legs[1].isEstimate).toBe(true);
  });

  it('reads a graph that was moved after its build', async () => {
    const movedDirectory = join(workDirectory, 'moved');
    await cp(graphDirectory, movedDirectory, { recursive: true });

    const config = await readGraphConfig(movedDirectory);

    expect(config.mjolnir.tile_dir).toBe(join(movedDirectory, 'tiles'));
  });

  it('answers POST /optimize with road figures', async () => {
    expect((await optimizePoints(venues)).isEstimate).toBe(false);
  });

  it('keeps an unroutable stop in the answer to POST /optimize', async () => {
    const { stops } = await optimizePoints([...venues, POINT_OUTSIDE_GRAPH]);

    expect(stops).toHaveLength(VENUE_COUNT + 1);
  });

  it('rejects a build over an existing graph', async () => {
    await expect(
      buildRoutingGraph({ extractPath, outputDirectory: graphDirectory }),
    ).rejects.toThrow('build into a new directory');
  });

  it('names the cause when the extract is not a PBF file', async () => {
    const textPath = join(workDirectory, 'text.osm.pbf');
    await writeFile(textPath, 'not a map');

    await expect(
      buildRoutingGraph({
        extractPath: textPath,
        outputDirectory: join(workDirectory, 'failed'),
      }),
    ).rejects.toThrow('must be an .osm.pbf file');
  });
});

it('estimates the legs and logs a warning when the graph cannot be loaded', async () => {
  const logger = { warn: vi.fn() };
  const graphDirectory = join(tmpdir(), 'dropline-missing-graph');

  const [legs] = await createLegFinder({ graphDirectory, logger })([
    POINT_OUTSIDE_GRAPH,
  ]);

  expect(legs).toMatchObject([{ isEstimate: true }]);
  expect(logger.warn).toHaveBeenCalledOnce();
});
