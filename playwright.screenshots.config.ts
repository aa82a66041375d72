import { defineConfig } from '@playwright/test';

import baseConfig from './playwright.config';

export default defineConfig(baseConfig, {
  testMatch: 'screenshots/captureScenes.ts',
  timeout: 600_000,
});
