import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_ADDRESS } from './ports.js';

const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** Starts Metro as a child process that ends with this process. */
export function startMetro(port) {
  const metro = spawn(
    process.execPath,
    [
      'node_modules/react-native/cli.js',
      'start',
      `--port=${port}`,
      `--host=${LOOPBACK_ADDRESS}`,
      '--no-interactive',
    ],
    { cwd: PROJECT_DIRECTORY, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  process.on('exit', () => metro.kill());
  metro.on('exit', exitCode => {
    if (exitCode) {
      console.error(
        `Metro exited with code ${exitCode}. Run "npm start" to see why.`,
      );
    }
  });
}
