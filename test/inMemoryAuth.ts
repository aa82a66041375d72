import type { AuthSession, CurrentUser } from '../src/services/generated/schema';
import { buildCurrentUser, buildSignedImage } from './builders';
import { createProblem, FakeResponse, type FakeRequest, type RouteHandler } from './responses';

export const TEST_PASSWORD = 'correct horse';
export const TEST_RESET_CODE = 'ABCD2345';

interface Account {
  user: CurrentUser;
  password: unknown;
}

interface Session {
  id: number;
  account: Account;
  generation: number;
}

/** The server's account and token rules, in memory. A token is `kind.sessionId.generation`. */
export class InMemoryAuth {
  private readonly accounts = new Map<unknown, Account>();
  private readonly sessions = new Map<number, Session>();
  private readonly accessTokens = new Map<string | undefined, number>();
  private nextSessionId = 1;

  readonly routes = {
    'POST /auth/signup': ({ body }) => {
      if (this.accounts.has(body.email)) return createProblem(409, 'email_taken');
      const user = buildCurrentUser({
        id: `user-${this.accounts.size}`,
        email: String(body.email),
        displayName: String(body.displayName),
      });
      return this.startSession(this.addAccount(user, body.password));
    },
    'POST /auth/login': ({ body }) => {
      const account = this.accounts.get(body.email);
      return account && account.password === body.password
        ? this.startSession(account)
        : createProblem(401, 'invalid_credentials');
    },
    'POST /auth/refresh': (request) => this.refreshSession(request),
    'POST /auth/logout': ({ body }) => {
      this.sessions.delete(Number(String(body.refreshToken).split('.')[1]));
      return new FakeResponse(204);
    },
    'POST /auth/password-reset': () => new FakeResponse(202),
    'POST /auth/password-reset/confirm': ({ body }) => {
      const account = this.accounts.get(body.email);
      if (!account || String(body.code).toUpperCase() !== TEST_RESET_CODE) {
        return createProblem(400, 'invalid_reset_code');
      }
      account.password = body.password;
      return this.startSession(account);
    },
    'GET /users/me': (request) => this.findUser(request),
    'PATCH /users/me': (request) => this.updateUser(request),
  } satisfies Record<string, RouteHandler>;

  get sessionCount(): number {
    return this.sessions.size;
  }

  addAccount(user: CurrentUser, password: unknown = TEST_PASSWORD): Account {
    const account = { user, password };
    this.accounts.set(user.email, account);
    return account;
  }

  expireAccessTokens() {
    this.accessTokens.clear();
  }

  revokeSessions() {
    this.sessions.clear();
  }

  findUser(request: FakeRequest): CurrentUser | undefined {
    return this.findAccount(request)?.user;
  }

  private findAccount({ accessToken }: FakeRequest): Account | undefined {
    return this.sessions.get(this.accessTokens.get(accessToken) ?? 0)?.account;
  }

  private updateUser(request: FakeRequest) {
    const account = this.findAccount(request);
    if (!account) return createProblem(401, 'unauthenticated');

    const { photoKey, ...fields } = request.body;
    account.user = { ...account.user, ...fields };
    if (typeof photoKey === 'string') account.user.photo = buildSignedImage(photoKey);
    if (photoKey === null) delete account.user.photo;
    return account.user;
  }

  private startSession(account: Account): AuthSession {
    const session = { id: this.nextSessionId++, account, generation: 1 };
    this.sessions.set(session.id, session);
    return this.issueTokens(session);
  }

  private refreshSession({ body }: FakeRequest) {
    const [, sessionId = 0, generation = 0] = String(body.refreshToken).split('.').map(Number);
    const session = this.sessions.get(sessionId);
    if (!session || generation < session.generation - 1) {
      this.sessions.delete(sessionId);
      return createProblem(401, 'invalid_refresh_token');
    }
    session.generation = generation + 1;
    return this.issueTokens(session);
  }

  private issueTokens({ id, generation, account }: Session): AuthSession {
    const accessToken = `access.${id}.${generation}`;
    this.accessTokens.set(accessToken, id);
    return { accessToken, refreshToken: `refresh.${id}.${generation}`, user: account.user };
  }
}
