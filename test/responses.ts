import type { Problem } from '../src/services/generated/schema';

export interface FakeRequest {
  /** The method and the path, such as `GET /plans`. */
  route: string;
  params: Record<string, unknown>;
  body: Record<string, unknown>;
  accessToken?: string;
  reportUploadProgress: (progress: number) => void;
}

/** Returns, or resolves with, the body of a 200 response or a FakeResponse. */
export type RouteHandler = (request: FakeRequest) => unknown;

export class FakeResponse {
  constructor(
    readonly status: number,
    readonly body?: unknown,
  ) {}
}

export function createProblem(status: number, code: string, fields: Partial<Problem> = {}) {
  const problem: Problem = { status, code, title: code, detail: code, requestId: 'id', ...fields };
  return new FakeResponse(status, problem);
}

/** Returns a response that a handler can return now and the test can supply later. */
export function createDeferredResponse() {
  let resolve: (response: unknown) => void = () => undefined;
  const promise = new Promise((resolvePromise) => {
    resolve = resolvePromise;
  });
  return { promise, resolve };
}
