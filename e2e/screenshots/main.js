import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { runCommand } from '../../dev/commands/runCommand.js';
import { captureState } from './captureState.js';
import { startPreviewBrowser } from './startPreviewBrowser.js';
import { STATES } from './states/index.js';
import { writeReadmeStrip } from './writeReadmeStrip.js';

const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../../screenshots', import.meta.url),
);
const STRIP_PATH = fileURLToPath(
  new URL('../../docs/images/screens.png', import.meta.url),
);
const PAGE_COUNT = Math.min(availableParallelism(), 3);

/** Returns the states whose name contains one of `filters`, or all without a filter. */
function findStates(filters) {
  const states = STATES.filter(
    ({ name }) =>
      filters.length === 0 || filters.some(filter => name.includes(filter)),
  );
  if (states.length === 0) {
    const names = STATES.map(({ name }) => name).join('\n');
    throw new Error(`No state matches ${filters}. The states are:\n${names}`);
  }
  return states;
}

async function captureStates(states, previewBrowser) {
  const queue = [...states];
  let findingCount = 0;

  async function drainQueue() {
    while (queue.length > 0) {
      const state = queue.shift();
      const findings = await captureState(state, {
        ...previewBrowser,
        outputDirectory: OUTPUT_DIRECTORY,
      });
      findingCount += findings.length;
      console.log([state.name, ...findings].join('\n  ✗ '));
    }
  }

  await Promise.all(Array.from({ length: PAGE_COUNT }, drainQueue));
  console.log(
    `${states.length} states in ${OUTPUT_DIRECTORY}, ${findingCount} findings`,
  );
  process.exitCode = findingCount > 0 ? 1 : 0;
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { readme: { type: 'boolean' } },
    allowPositionals: true,
  });
  const states = findStates(positionals);
  const previewBrowser = await startPreviewBrowser();
  try {
    await (values.readme
      ? writeReadmeStrip(STRIP_PATH, previewBrowser)
      : captureStates(states, previewBrowser));
  } finally {
    await previewBrowser.stop();
  }
});
