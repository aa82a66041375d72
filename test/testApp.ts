import type { Adapters } from '../src/platform/adapters';
import type { CurrentUser } from '../src/services/generated/schema';
import { signIn } from '../src/store/authThunks';
import { createAppStore, type AppStore } from '../src/store/createAppStore';
import { buildCurrentUser } from './builders';
import { createFakeAdapters } from './fakeAdapters';
import { FakeServer } from './fakeServer';
import { TEST_PASSWORD } from './inMemoryAuth';

export interface TestApp {
  store: AppStore;
  server: FakeServer;
  adapters: Adapters;
}

export interface TestAppOptions {
  server?: FakeServer;
  adapters?: Adapters;
  /** The member to sign in, or null to start as a visitor. */
  user?: CurrentUser | null;
}

const stopFunctions: (() => void)[] = [];

afterEach(() => {
  for (const stop of stopFunctions.splice(0)) stop();
});

export async function signInAs({ store, server }: TestApp, user: CurrentUser) {
  server.auth.addAccount(user);
  await store.dispatch(signIn({ email: user.email, password: TEST_PASSWORD })).unwrap();
}

/** Starts the real store against the in-memory server. */
export async function startTestApp(options: TestAppOptions = {}): Promise<TestApp> {
  const { server = new FakeServer(), adapters = createFakeAdapters() } = options;
  const { user = buildCurrentUser() } = options;
  const { store, whenRestored, stopListeners } = createAppStore(adapters, server);
  stopFunctions.push(stopListeners);
  await whenRestored;

  const app = { store, server, adapters };
  if (user) await signInAs(app, user);
  return app;
}

/** Lets throttled writes finish, then starts a new store on the same storage and keychain. */
export async function restartTestApp({ server, adapters }: TestApp): Promise<TestApp> {
  await jest.advanceTimersByTimeAsync(2000);
  for (const stop of stopFunctions.splice(0)) stop();
  return startTestApp({ server, adapters, user: null });
}
