import { readFileSync } from 'node:fs';

import { SERVER_LOG_PATH } from './environment';

/** Returns the development server's JSON log entries, which include every mail and push. */
export function readServerLog(): Record<string, unknown>[] {
  const completeLines = readFileSync(SERVER_LOG_PATH, 'utf8').split('\n').slice(0, -1);
  return completeLines.filter((line) => line.startsWith('{')).map((line) => JSON.parse(line));
}
