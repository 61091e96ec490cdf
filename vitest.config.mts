import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,backend,dev/server}/test/**/*.test.ts'],
    // Each worker runs a server with its own connection pool.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
