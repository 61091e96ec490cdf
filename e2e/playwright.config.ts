import {TEST_WORKER_COUNT} from '@kushalam/dev-server/testWorkerCount';
import {defineConfig} from '@playwright/test';
import {CHROMIUM_ARGUMENTS} from './support/chromiumArguments';
import {findChromium} from './support/findChromium';

// Workers inherit the id, so concurrent runs do not delete each other's results.
process.env.E2E_RUN_ID ??= String(process.pid);

export default defineConfig({
  testDir: 'journeys',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  globalSetup: [
    '../dev/server/src/database/createTemplateDatabase.ts',
    './support/globalSetup.ts',
  ],
  // The scenes run in sequence, so they start first and the journeys run beside them.
  projects: [
    {name: 'scenes', testMatch: 'scenes.spec.ts'},
    {name: 'journeys', testIgnore: 'scenes.spec.ts'},
  ],
  workers: TEST_WORKER_COUNT,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 240_000,
  expect: {timeout: 30_000},
  use: {
    actionTimeout: 30_000,
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    // Without a GPU, a spinner costs a software-rendered frame 60 times a second.
    contextOptions: {reducedMotion: 'reduce'},
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        ...CHROMIUM_ARGUMENTS,
        // A test's page ends before optimized code repays the time to compile it.
        '--js-flags=--no-turbofan --no-maglev --min-semi-space-size=32',
      ],
    },
  },
});
