import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';
import { text as readText } from 'node:stream/consumers';

import WebSocket from 'ws';

import type { WebSocketConnection } from '../src/services/chatSocket';
import type { MessageChanges } from '../src/services/generated/schema';

export type SocketFault = 'drop-ack' | 'drop-connection' | 'drop-message' | 'none';

/** Builds and starts the Go stand-in in server/test/faultysocket, on a loopback port. */
export async function startFaultySocketServer() {
  const serverProcess = spawn('go', ['-C', 'server', 'run', './test/faultysocket'], {
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const [baseUrl] = (await once(createInterface(serverProcess.stdout), 'line')) as [string];

  async function sendRequest(method: string, path: string, body?: unknown): Promise<string> {
    const outgoing = request(baseUrl + path, { method, agent: false }).end(JSON.stringify(body));
    const [response] = (await once(outgoing, 'response')) as [IncomingMessage];
    return readText(response);
  }

  return {
    createWebSocket() {
      const connection = new WebSocket(`${baseUrl}/ws`);
      // Node throws an error event that has no listener. The client acts on the close event.
      connection.on('error', () => undefined);
      return connection as unknown as WebSocketConnection;
    },

    /** Each fault applies to one of the next `message.send` frames. */
    setFaults: (faults: SocketFault[]) => sendRequest('POST', '/faults', faults),

    async getStoredTexts(conversationId: string): Promise<string[]> {
      const path = `/conversations/${conversationId}/changes?afterRevision=0`;
      const { items } = JSON.parse(await sendRequest('GET', path)) as MessageChanges;
      return items.map(({ text }) => text);
    },

    async stop() {
      serverProcess.stdin.end();
      await once(serverProcess, 'exit');
    },
  };
}
