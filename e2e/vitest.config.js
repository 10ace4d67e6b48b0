import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  root: fileURLToPath(new URL('.', import.meta.url)),
  cacheDir: '../node_modules/.vite/e2e',
  test: {
    // Each worker runs a server and, for the flows, a Chromium.
    maxWorkers: 2,
    testTimeout: 120_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 100 } },
    projects: [
      {
        extends: true,
        test: { name: 'api', include: ['**/*.test.js'], exclude: ['flows/**'] },
      },
      {
        extends: true,
        test: {
          name: 'flows',
          include: ['flows/**/*.test.js'],
          globalSetup: 'support/setUpPreviewBuild.js',
        },
      },
    ],
  },
});
