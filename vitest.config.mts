import {defineConfig} from 'vitest/config';
import {TEST_WORKER_COUNT} from './dev/server/src/testWorkerCount.ts';

export default defineConfig({
  test: {
    include: ['{domain,backend,dev/server}/test/**/*.test.ts'],
    globalSetup: 'dev/server/src/database/createTemplateDatabase.ts',
    maxWorkers: TEST_WORKER_COUNT,
    // A worker imports the server once, instead of once for each file.
    isolate: false,
    unstubEnvs: true,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
