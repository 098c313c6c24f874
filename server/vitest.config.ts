import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Test files share no module state, so a worker imports the application once.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
