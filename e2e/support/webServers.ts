import type { PlaywrightTestConfig } from '@playwright/test';

import { findProgram } from '../../scripts/prerequisites';
import {
  API_PORT,
  API_URL,
  DATA_DIRECTORY,
  PREVIEW_PORT,
  REDIS_PORT,
  SERVER_LOG_PATH,
} from './environment';

/** `dataCommands` fill the data directory. Without any, the server creates its sample data. */
export function createWebServers(...dataCommands: string[]): PlaywrightTestConfig['webServer'] {
  return [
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
        ...dataCommands,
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
  ];
}
