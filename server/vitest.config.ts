import { defineConfig } from 'vitest/config';

const S3_TEST_FILE = 'test/file-store/s3.test.ts';
const TIMEOUTS = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...TIMEOUTS,
          name: 'server',
          include: ['test/**/*.test.ts'],
          exclude: [S3_TEST_FILE],
          globalSetup: 'test/support/global-setup.ts',
          // Test files share no module state, so a worker imports the application once.
          isolate: false,
        },
      },
      // Needs an S3-compatible server, so `npm test` leaves it to `npm run test:s3`.
      { test: { ...TIMEOUTS, name: 's3', include: [S3_TEST_FILE] } },
    ],
  },
});
