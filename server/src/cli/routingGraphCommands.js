import { buildRoutingGraph } from '../optimizer/travel/routingGraph.js';

async function runBuildRoutingGraph({ extract, output }) {
  const graph = await buildRoutingGraph({
    extractPath: extract,
    outputDirectory: output,
  });
  console.log(JSON.stringify(graph, null, 2));
}

export function addRoutingGraphCommands(program) {
  program
    .command('build-routing-graph')
    .description('build the road graph for ROUTING_GRAPH_DIRECTORY')
    .requiredOption('--extract <file>', 'OpenStreetMap extract (.osm.pbf)')
    .requiredOption('--output <directory>', 'new directory for the graph')
    .action(runBuildRoutingGraph);
}
