import {defineConfig} from 'vitest/config';

// The checks that `npm test` leaves out, because they are long or need another program.
export default defineConfig({
  test: {
    include: ['backend/test/**/*.manual.ts'],
    testTimeout: 3_600_000,
    hookTimeout: 3_600_000,
    disableConsoleIntercept: true,
    reporters: ['verbose'],
  },
});
