import { buildCurrentUser, buildSignedImage } from '../../test/builders';
import { createDeferredResponse, createProblem, FakeResponse } from '../../test/responses';
import { signInAs, startTestApp, type TestApp } from '../../test/testApp';
import { selectCurrentUser } from '../store/sessionSlice';
import { signOut } from '../store/sessionThunks';
import { getErrorMessage } from './apiError';

const REFRESH_ROUTE = 'POST /auth/refresh';

function sendRequest({ store }: TestApp, url = '/users/me') {
  return store.dispatch((_dispatch, _getState, { apiClient }) => apiClient.send({ url }));
}

function isSignedIn({ store }: TestApp): boolean {
  return selectCurrentUser(store.getState()) !== null;
}

it('refreshes once when five requests get 401 together', async () => {
  const app = await startTestApp();
  app.server.auth.expireAccessTokens();

  const results = await Promise.all(Array.from({ length: 5 }, () => sendRequest(app)));

  expect(results).toEqual(Array(5).fill({ data: buildCurrentUser() }));
  expect(app.server.getRequests(REFRESH_ROUTE)).toHaveLength(1);
});

it('refreshes an access token near its expiry before using it', async () => {
  const app = await startTestApp();
  jest.setSystemTime(Date.now() + 14.5 * 60_000);

  await sendRequest(app);

  const requests = app.server.getRequests('GET /users/me');
  expect(requests.map((request) => request.accessToken)).toEqual(['access.1.2']);
});

it('continues the session with the old token after a refresh response is lost', async () => {
  const app = await startTestApp();
  const refreshSession = app.server.auth.routes[REFRESH_ROUTE];
  app.server.auth.expireAccessTokens();
  app.server.on(REFRESH_ROUTE, (request) => {
    refreshSession(request);
    return createDeferredResponse().promise;
  });
  const firstResult = sendRequest(app);
  await jest.advanceTimersByTimeAsync(10_000);
  app.server.on(REFRESH_ROUTE, refreshSession);

  const secondResult = await sendRequest(app);

  expect((await firstResult).error?.code).toBe('timeout');
  expect(secondResult.data).toEqual(buildCurrentUser());
});

it.each([401, 429, 502])('keeps the session when a proxy answers %i in HTML', async (status) => {
  const app = await startTestApp();
  app.server.auth.expireAccessTokens();
  app.server.on(REFRESH_ROUTE, () => new FakeResponse(status, '<html>Refused</html>'));

  const { error } = await sendRequest(app);

  expect(isSignedIn(app)).toBe(true);
  expect(getErrorMessage(error)).not.toMatch(/daily limit/i);
});

it('keeps the session when a Wi-Fi portal answers the refresh with its own page', async () => {
  const app = await startTestApp();
  app.server.auth.expireAccessTokens();
  app.server.on(REFRESH_ROUTE, () => '<html>Accept our terms</html>');

  const { error } = await sendRequest(app);

  expect(error?.code).toBe('unreachable');
  expect(await app.adapters.secretStorage.getItem('session')).toContain('refresh.1.1');
});

it('signs out when the server rejects the refresh token', async () => {
  const app = await startTestApp();
  app.server.auth.revokeSessions();

  await sendRequest(app);

  expect(isSignedIn(app)).toBe(false);
  expect(await app.adapters.secretStorage.getItem('session')).toBeNull();
});

it('does not refresh when a 401 refuses a password', async () => {
  const app = await startTestApp();
  app.server.on('GET /check', () => createProblem(401, 'invalid_credentials'));

  await sendRequest(app, '/check');

  expect(app.server.getRequests(REFRESH_ROUTE)).toHaveLength(0);
});

it('never repeats a request of an ended session as the next member', async () => {
  const app = await startTestApp();
  const response = createDeferredResponse();
  app.server.on('GET /plans', () => response.promise);
  const result = sendRequest(app, '/plans');
  await app.store.dispatch(signOut());
  await signInAs(app, buildCurrentUser({ id: 'user-dana', email: 'dana@example.com' }));

  response.resolve(createProblem(401, 'unauthenticated'));

  expect((await result).error?.code).toBe('canceled');
  expect(app.server.getRequests('GET /plans')).toHaveLength(1);
});

it('stores no token from a refresh that finishes after sign-out', async () => {
  const app = await startTestApp();
  const response = createDeferredResponse();
  app.server.auth.expireAccessTokens();
  app.server.on(REFRESH_ROUTE, () => response.promise);
  const result = sendRequest(app);
  await jest.advanceTimersByTimeAsync(0);
  await app.store.dispatch(signOut());

  response.resolve({ accessToken: 'late', refreshToken: 'late', user: buildCurrentUser() });
  await result;

  expect(await app.adapters.secretStorage.getItem('session')).toBeNull();
});

it('makes the signed URLs of a response absolute', async () => {
  const app = await startTestApp();
  app.server.on('GET /groups', () => ({ items: [{ photo: buildSignedImage('key') }] }));

  const { data } = await sendRequest(app, '/groups');

  expect(data).toHaveProperty(
    'items.0.photo.thumbnailUrl',
    'https://api.covestly.test/files/key/thumbnail?signature=signed',
  );
});
