/** Starts the server's development entry, then Expo, and stops both when either exits. */
import { type ChildProcess, spawn, spawnSync } from 'node:child_process';
import { resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { requirePrograms } from './prerequisites';

const SERVER_BINARY_PATH = resolve('build/dev-server');
const POLL_INTERVAL_MS = 200;

const serverAddress = process.env.HTTP_ADDRESS ?? ':8080';
const serverPort = serverAddress.slice(serverAddress.lastIndexOf(':') + 1);
const expoPort = process.env.EXPO_PORT ?? '8081';
const childProcesses: ChildProcess[] = [];

function stopChildProcesses() {
  childProcesses.forEach((childProcess) => childProcess.kill('SIGTERM'));
}

function superviseProcess(childProcess: ChildProcess) {
  childProcesses.push(childProcess);
  childProcess.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildProcesses();
  });
}

/** Returns true once `url` answers, or false if a child process exits first. */
async function waitUntilReady(url: string): Promise<boolean> {
  while (process.exitCode === undefined) {
    const response = await fetch(url).catch(() => undefined);
    if (response?.ok) return true;
    await sleep(POLL_INTERVAL_MS);
  }
  return false;
}

function buildServer() {
  console.log('Building the server. The first build takes a few minutes.');
  const { status } = spawnSync('go', ['build', '-o', SERVER_BINARY_PATH, './dev'], {
    cwd: 'server',
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

function startServer() {
  return spawn(SERVER_BINARY_PATH, {
    cwd: 'server',
    env: { ...process.env, HTTP_ADDRESS: serverAddress },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
}

function startExpo() {
  return spawn('expo', ['start', '--dev-client', '--port', expoPort], {
    // Offline mode serves phones on the local network and needs no Expo account or internet.
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      ...process.env,
      COVESTLY_API_PORT: serverPort,
    },
    stdio: 'inherit',
  });
}

async function startDevelopment() {
  requirePrograms(['go', 'cc']);
  buildServer();
  process.on('SIGINT', stopChildProcesses).on('SIGTERM', stopChildProcesses);

  superviseProcess(startServer());
  if (!(await waitUntilReady(`http://127.0.0.1:${serverPort}/healthz`))) return;

  superviseProcess(startExpo());
  if (!(await waitUntilReady(`http://127.0.0.1:${expoPort}/status`))) return;

  console.log(
    `\nPreview: http://localhost:${expoPort}/assets/dev/preview.html?apiPort=${serverPort}\n`,
  );
}

void startDevelopment();
