import { fork } from 'node:child_process';
import { once } from 'node:events';
import { TEST_ENV } from '../environment.js';

const MAIN_URL = new URL('../../src/main.js', import.meta.url);
const USAGE_REPORTER_URL = new URL('./usageReporter.js', import.meta.url);

/** Reads the port from the first log line, and discards the rest of the log. */
async function readPort(child) {
  const [output] = await Promise.race([
    once(child.stdout, 'data'),
    once(child, 'exit').then(([exitCode]) => {
      throw new Error(`the server exited with code ${exitCode}`);
    }),
  ]);
  child.stdout.resume();
  return JSON.parse(output).port;
}

/** Starts `src/main.js` in its own process, on a free loopback port. */
export async function startServerProcess(databaseUrl) {
  const child = fork(MAIN_URL, {
    env: { ...TEST_ENV, DATABASE_URL: databaseUrl, PORT: '0' },
    execArgv: ['--import', USAGE_REPORTER_URL.href],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  const exit = once(child, 'exit');

  return {
    port: await readPort(child),
    /** Returns `{ cpuTimeMs, residentBytes }`. */
    async getUsage() {
      child.send('getUsage');
      const [usage] = await once(child, 'message');
      return usage;
    },
    async kill() {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
