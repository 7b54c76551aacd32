import { defineConfig } from '@playwright/test';
import which from 'which';

export default defineConfig({
  testDir: 'tests',
  outputDir: '../test-results',
  globalSetup: './support/buildPreview.ts',
  fullyParallel: true,
  workers: 3,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    actionTimeout: 20_000,
    locale: 'en-US',
    viewport: { width: 390, height: 844 },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
});
