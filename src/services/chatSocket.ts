import type { ApiClient } from './apiClient';
import type { ClientFrame, ServerFrame } from './generated/schema';
import { resolveSignedUrls } from './signedUrls';

export const HEARTBEAT_INTERVAL_MS = 20_000;
export const RESPONSE_TIMEOUT_MS = 10_000;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 30_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

/** The server answers each of these, so silence after one means that the connection is dead. */
const ANSWERED_FRAME_TYPES: ClientFrame['type'][] = ['message.send', 'ping'];

export type WebSocketConnection = Pick<
  WebSocket,
  'close' | 'onclose' | 'onmessage' | 'onopen' | 'send'
>;
export type CreateWebSocket = (url: string) => WebSocketConnection;

interface ChatSocketOptions {
  apiUrl: string;
  apiClient: Pick<ApiClient, 'getAccessToken' | 'refreshAccessToken'>;
  createWebSocket: CreateWebSocket;
  onFrame: (frame: ServerFrame) => void;
  /** A socket that had received `socket.ready` has ended. */
  onDisconnect: () => void;
}

/** Returns a delay between half and all of an exponential ceiling, so that clients spread out. */
function getBackoffDelay(failureCount: number): number {
  const ceilingMs = Math.min(INITIAL_BACKOFF_MS * 2 ** failureCount, MAX_BACKOFF_MS);
  return (ceilingMs * (1 + Math.random())) / 2;
}

/** Keeps one authenticated WebSocket open between `start` and `stop`. */
export class ChatSocket {
  private connection?: WebSocketConnection;
  private isReady = false;
  private failureCount = 0;
  private sentAccessToken?: string;
  private isAccessTokenRejected = false;
  private heartbeatTimer?: ReturnType<typeof setInterval>;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private responseTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: ChatSocketOptions) {}

  start() {
    this.stop();
    this.connect();
  }

  stop() {
    clearTimeout(this.reconnectTimer);
    this.failureCount = 0;
    this.disconnect();
  }

  /** Returns false, and sends nothing, while the socket is not ready. */
  send(frame: ClientFrame): boolean {
    if (!this.isReady) return false;
    this.connection?.send(JSON.stringify(frame));
    if (ANSWERED_FRAME_TYPES.includes(frame.type)) this.startResponseTimer();
    return true;
  }

  /** Sends the access token again if it has changed, refreshing it first if it is expiring. */
  async renewAuthentication() {
    if (this.isReady) await this.authenticate();
  }

  private connect() {
    const { apiUrl, createWebSocket } = this.options;
    const connection = createWebSocket(`${apiUrl.replace(/^http/, 'ws')}/ws`);
    this.connection = connection;
    connection.onopen = () => void this.authenticate();
    connection.onmessage = ({ data }) => this.handleFrame(JSON.parse(data) as ServerFrame);
    connection.onclose = ({ code }) => {
      if (code === UNAUTHORIZED_CLOSE_CODE) this.isAccessTokenRejected = true;
      this.scheduleReconnect();
    };
    this.startResponseTimer();
  }

  /** Without a token nothing is sent: a timeout then ends the connection, and the next retries. */
  private async authenticate() {
    const { connection } = this;
    const { apiClient } = this.options;
    const { data: accessToken } = await (this.isAccessTokenRejected
      ? apiClient.refreshAccessToken()
      : apiClient.getAccessToken());
    if (!accessToken || connection !== this.connection) return;

    this.isAccessTokenRejected = false;
    if (accessToken === this.sentAccessToken) return;
    this.sentAccessToken = accessToken;
    connection?.send(JSON.stringify({ type: 'auth', data: { accessToken } } satisfies ClientFrame));
  }

  private handleFrame(frame: ServerFrame) {
    this.clearResponseTimer();
    if (frame.type === 'socket.ready') {
      this.isReady = true;
      this.failureCount = 0;
      this.heartbeatTimer = setInterval(() => {
        this.send({ type: 'ping' });
        void this.renewAuthentication();
      }, HEARTBEAT_INTERVAL_MS);
    }
    this.options.onFrame(resolveSignedUrls(frame, this.options.apiUrl));
  }

  private startResponseTimer() {
    this.responseTimer ??= setTimeout(() => this.scheduleReconnect(), RESPONSE_TIMEOUT_MS);
  }

  private clearResponseTimer() {
    clearTimeout(this.responseTimer);
    this.responseTimer = undefined;
  }

  private scheduleReconnect() {
    this.reconnectTimer = setTimeout(() => this.connect(), getBackoffDelay(this.failureCount));
    this.failureCount += 1;
    this.disconnect();
  }

  private disconnect() {
    const { connection, isReady: wasReady } = this;
    if (!connection) return;

    clearInterval(this.heartbeatTimer);
    this.clearResponseTimer();
    this.connection = undefined;
    this.sentAccessToken = undefined;
    this.isReady = false;
    connection.onopen = connection.onmessage = connection.onclose = null;
    connection.close();
    if (wasReady) this.options.onDisconnect();
  }
}
