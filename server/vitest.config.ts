import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Each file opens up to 25 connections, and MySQL allows 151 by default.
    maxWorkers: 3,
    // Loading the server takes seconds, so the files of one worker share its modules.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
