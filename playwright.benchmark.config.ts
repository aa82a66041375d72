import { defineConfig } from '@playwright/test';

import { createWebServers } from './e2e/support/webServers';
import endToEndConfig from './playwright.config';

export default defineConfig({
  ...endToEndConfig,
  testDir: 'benchmark',
  outputDir: 'build/benchmark',
  workers: 1,
  timeout: 600_000,
  webServer: createWebServers('go -C server run ./benchmark/appdata'),
});
