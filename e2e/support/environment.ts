import { resolve } from 'node:path';

const firstPort = Number(process.env.E2E_PORT ?? 18080);

export const API_PORT = firstPort;
export const PREVIEW_PORT = firstPort + 1;
export const REDIS_PORT = firstPort + 2;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}/preview.html?apiPort=${API_PORT}`;

export const DATA_DIRECTORY = resolve('build/e2e/data');
export const SERVER_LOG_PATH = resolve('build/e2e/server.log');
