import { defineConfig } from '@playwright/test';

import { createWebServers } from './e2e/support/webServers';
import { findProgram } from './scripts/prerequisites';

export default defineConfig({
  testDir: 'e2e',
  outputDir: 'build/e2e/results',
  reporter: 'list',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findProgram('chromium') },
  },
  webServer: createWebServers(),
});
