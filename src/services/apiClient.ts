import { CANCELED_ERROR, hasErrorCode, type ApiResult } from './apiError';
import type { CredentialStore, StoredSession } from './credentialStore';
import type { AuthSession } from './generated/schema';
import type { HttpRequest, SendRequest } from './httpClient';

/** One minute less than an access token's lifetime, so that an upload is not sent twice. */
const ACCESS_TOKEN_MAX_AGE_MS = 14 * 60_000;

interface ApiClientOptions {
  sendRequest: SendRequest;
  credentialStore: CredentialStore;
  onSessionRefreshed: () => void;
  /** The server refused the refresh token. */
  onSessionRejected: () => void;
}

/** One sign-in. Its identity tells whether a late response still belongs to the current member. */
interface ActiveSession {
  tokens: StoredSession;
  pendingRefresh?: Promise<ApiResult<string>>;
}

/** Holds the session's tokens, and sends requests with them. */
export class ApiClient {
  private session?: ActiveSession;

  constructor(private readonly options: ApiClientOptions) {}

  setSession(tokens: StoredSession) {
    this.session = { tokens };
  }

  /** Forgets the tokens and returns them. Requests in flight then fail as `canceled`. */
  clearSession(): StoredSession | undefined {
    const tokens = this.session?.tokens;
    this.session = undefined;
    return tokens;
  }

  /** Returns the access token, after refreshing it if it is about to expire. */
  async getAccessToken(): Promise<ApiResult<string>> {
    if (!this.session) return { error: CANCELED_ERROR };
    const { accessToken, receivedAt } = this.session.tokens;
    const isExpiring = Date.now() - receivedAt > ACCESS_TOKEN_MAX_AGE_MS;
    return isExpiring ? this.refreshAccessToken() : { data: accessToken };
  }

  /** Returns a new access token. Concurrent callers share one request. */
  async refreshAccessToken(): Promise<ApiResult<string>> {
    const { session } = this;
    if (!session) return { error: CANCELED_ERROR };
    session.pendingRefresh ??= this.rotateTokens(session).finally(() => {
      session.pendingRefresh = undefined;
    });
    return session.pendingRefresh;
  }

  /** Sends a request that needs no session. */
  sendPublic<Data>(request: HttpRequest): Promise<ApiResult<Data>> {
    return this.options.sendRequest<Data>(request);
  }

  /** Sends a request as the member, and repeats it once if the access token is refused. */
  async send<Data>(request: HttpRequest): Promise<ApiResult<Data>> {
    const { session } = this;
    const sendWithToken = async (token: ApiResult<string>): Promise<ApiResult<Data>> => {
      if (token.error) return token;
      const headers = { ...request.headers, Authorization: `Bearer ${token.data}` };
      const result = await this.options.sendRequest<Data>({ ...request, headers });
      return this.session === session ? result : { error: CANCELED_ERROR };
    };

    const token = await this.getAccessToken();
    const result = await sendWithToken(token);
    if (!session || !hasErrorCode(result.error, 'unauthenticated')) return result;

    const { accessToken } = session.tokens;
    const isAlreadyRefreshed = accessToken !== token.data;
    return sendWithToken(
      isAlreadyRefreshed ? { data: accessToken } : await this.refreshAccessToken(),
    );
  }

  private async rotateTokens(session: ActiveSession): Promise<ApiResult<string>> {
    const result = await this.sendPublic<AuthSession>({
      url: '/auth/refresh',
      method: 'POST',
      data: { refreshToken: session.tokens.refreshToken },
    });
    if (this.session !== session) return { error: CANCELED_ERROR };

    if (result.error) {
      // Only the server's refusal ends the session. A timeout, a 429 or a 5xx keeps it.
      if (hasErrorCode(result.error, 'invalid_refresh_token', 'account_suspended')) {
        this.options.onSessionRejected();
      }
      return result;
    }

    session.tokens = { ...result.data, receivedAt: Date.now() };
    await this.options.credentialStore.write('session', session.tokens);
    if (this.session !== session) return { error: CANCELED_ERROR };
    this.options.onSessionRefreshed();
    return { data: result.data.accessToken };
  }
}
