import { create, isAxiosError, isCancel, type AxiosAdapter, type AxiosRequestConfig } from 'axios';

import { CANCELED_ERROR, isApiError, type ApiError, type ApiResult } from './apiError';
import { resolveSignedUrls } from './signedUrls';

const REQUEST_TIMEOUT_MS = 10_000;

export type HttpRequest = Pick<
  AxiosRequestConfig<unknown>,
  'data' | 'headers' | 'method' | 'onUploadProgress' | 'params' | 'signal' | 'timeout'
> & { url: string };

export type SendRequest = <Data>(request: HttpRequest) => Promise<ApiResult<Data>>;

interface HttpClientOptions {
  apiUrl: string;
  /** Replaces axios's XMLHttpRequest transport. */
  httpAdapter?: AxiosAdapter;
  /** Called after each request that was not canceled. */
  onReachabilityResult: (isReachable: boolean) => void;
}

function convertToApiError(error: unknown): ApiError {
  if (isCancel(error)) return CANCELED_ERROR;
  if (!isAxiosError<unknown>(error)) throw error;
  if (!error.response) {
    return { code: error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', status: 0 };
  }

  const { status, data } = error.response;
  if (isApiError(data)) {
    const { code, fieldErrors, retryAt, detail } = data;
    return { code, status, fieldErrors, retryAt, detail };
  }
  // A body that is not a problem comes from a proxy in front of the server.
  if (status === 429) return { code: 'rate_limited', status };
  return { code: status >= 502 ? 'unreachable' : 'unexpected_response', status };
}

/** Creates the app's one axios client. A failed request resolves with its error. */
export function createHttpClient(options: HttpClientOptions): SendRequest {
  const { apiUrl, httpAdapter, onReachabilityResult } = options;
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    // Repeats the name of an array parameter, as OpenAPI's default style does.
    paramsSerializer: { indexes: null },
    transitional: { clarifyTimeoutError: true },
  });

  return async <Data>(request: HttpRequest): Promise<ApiResult<Data>> => {
    try {
      const { data, status } = await client.request<Data>(request);
      // Every body is JSON. Text comes from something else, such as a Wi-Fi portal.
      const isServerResponse = typeof data !== 'string' || data === '';
      onReachabilityResult(isServerResponse);
      return isServerResponse
        ? { data: resolveSignedUrls(data, apiUrl) }
        : { error: { code: 'unreachable', status } };
    } catch (cause) {
      const error = convertToApiError(cause);
      if (error.code !== 'canceled') {
        onReachabilityResult(error.code !== 'timeout' && error.code !== 'unreachable');
      }
      return { error };
    }
  };
}
