import { defineConfig } from 'vitest/config';

// Separate from `npm test`, because it needs PostgreSQL's server programs.
export default defineConfig({
  test: {
    include: ['test/crash/*.test.js'],
    reporters: ['verbose'],
    testTimeout: 60_000,
    hookTimeout: 600_000,
  },
});
