import { defineConfig } from '@playwright/test';

import {
  API_PORT,
  API_URL,
  DATA_DIRECTORY,
  PREVIEW_PORT,
  REDIS_PORT,
  SERVER_LOG_PATH,
} from './e2e/support/environment';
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
  webServer: [
    {
      name: 'Redis',
      command: `"${findProgram('redis')}" --bind 127.0.0.1 --port ${REDIS_PORT} --save ""`,
      port: REDIS_PORT,
    },
    {
      name: 'Server',
      command: [
        `rm -rf "${DATA_DIRECTORY}"`,
        `mkdir -p "${DATA_DIRECTORY}"`,
        'go -C server build -o ../build/e2e/dev-server ./dev',
        `build/e2e/dev-server > "${SERVER_LOG_PATH}" 2>&1`,
      ].join(' && '),
      env: {
        HTTP_ADDRESS: `127.0.0.1:${API_PORT}`,
        ADMIN_ADDRESS: '127.0.0.1:0',
        REDIS_URL: `redis://127.0.0.1:${REDIS_PORT}`,
        DATA_DIRECTORY,
        RATE_LIMIT_MULTIPLIER: '100',
        LLM_BASE_URL: '',
      },
      url: `${API_URL}/healthz`,
      timeout: 600_000,
    },
    {
      name: 'Preview',
      command: `npx sirv build/preview --host 127.0.0.1 --port ${PREVIEW_PORT} --quiet`,
      port: PREVIEW_PORT,
    },
  ],
});
