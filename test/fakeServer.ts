import {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from 'axios';

import { FakeWebSocketFactory } from './fakeWebSocket';
import { InMemoryAuth } from './inMemoryAuth';
import { createProblem, FakeResponse, type FakeRequest, type RouteHandler } from './responses';

function createRequest(config: InternalAxiosRequestConfig): FakeRequest {
  const data: unknown = config.data;
  return {
    route: `${config.method?.toUpperCase()} ${config.url}`,
    params: (config.params ?? {}) as FakeRequest['params'],
    body: (typeof data === 'string' ? JSON.parse(data) : {}) as FakeRequest['body'],
    accessToken: config.headers.get('Authorization')?.toString().replace('Bearer ', ''),
    reportUploadProgress: (progress) =>
      config.onUploadProgress?.({ progress, loaded: 0, bytes: 0, lengthComputable: true }),
  };
}

/** Rejects as axios's own transport does when a request times out or is aborted. */
function raceWithInterruption<Result>(task: Promise<Result>, config: InternalAxiosRequestConfig) {
  return new Promise<Result>((resolve, reject) => {
    const rejectWithTimeout = () => reject(new AxiosError('timeout', AxiosError.ETIMEDOUT));
    const timer = config.timeout ? setTimeout(rejectWithTimeout, config.timeout) : undefined;
    config.signal?.addEventListener?.('abort', () => reject(new CanceledError()));
    task.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** An in-memory stand-in for the HTTP API, plugged in as axios's transport. */
export class FakeServer {
  readonly auth = new InMemoryAuth();
  readonly sockets = new FakeWebSocketFactory();
  readonly createWebSocket = this.sockets.createWebSocket;
  /** While false, every request fails without a response. */
  isReachable = true;

  private readonly requests: FakeRequest[] = [];
  private readonly handlers = new Map<string, RouteHandler>([
    ['GET /healthz', () => ({ status: 'ok' })],
    ['GET /conversations', () => ({ items: [] })],
    ...Object.entries(this.auth.routes),
  ]);

  /** Sets the handler of a route such as `GET /plans/plan-1`. Unknown routes answer 404. */
  on(route: string, handler: RouteHandler) {
    this.handlers.set(route, handler);
  }

  /** Returns the requests that reached a route, oldest first. */
  getRequests(route: string): FakeRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    if (!this.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);

    const result = await raceWithInterruption(this.handleRequest(createRequest(config)), config);
    const { status, body } =
      result instanceof FakeResponse ? result : { status: 200, body: result };
    const response: AxiosResponse = { status, data: body, statusText: '', headers: {}, config };
    if (status >= 400) throw new AxiosError(`status ${status}`, undefined, config, null, response);
    return response;
  };

  private async handleRequest(request: FakeRequest): Promise<unknown> {
    this.requests.push(request);
    const isPublic = /^\w+ \/(auth\/|healthz|help\/legal-links)/.test(request.route);
    if (!isPublic && !this.auth.findUser(request)) return createProblem(401, 'unauthenticated');

    const handler = this.handlers.get(request.route);
    return handler ? await handler(request) : createProblem(404, 'not_found');
  }
}
