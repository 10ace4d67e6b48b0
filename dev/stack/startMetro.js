import { spawn } from 'node:child_process';
import { PROJECT_DIRECTORY } from '../preview/viteConfig.js';
import { LOOPBACK_ADDRESS } from './ports.js';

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
