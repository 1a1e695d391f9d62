import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // No module holds state, so test files can share one import of Sequelize and Express.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000, interval: 10 } },
  },
});
