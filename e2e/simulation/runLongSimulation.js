// Runs 10,000 schedules as four processes with different seeds, because one
// process can use only one core.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

const SEEDS = [101, 102, 103, 104];
const SCHEDULES_PER_SEED = 2500;

async function runSeed(seed) {
  const child = spawn(
    'npm',
    ['run', 'test:e2e', '--', '--project', 'api', 'simulation'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        SIMULATION_SEED: seed,
        SIMULATION_SCHEDULE_COUNT: SCHEDULES_PER_SEED,
      },
    },
  );
  const [exitCode] = await once(child, 'exit');
  return exitCode;
}

const exitCodes = await Promise.all(SEEDS.map(runSeed));
process.exitCode = exitCodes.every(exitCode => exitCode === 0) ? 0 : 1;
