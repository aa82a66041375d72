import { startTestApp } from '../../test/testApp';
import { profileApi } from '../services/profileApi';
import { appForegrounded, signedImageFailed } from './appEvents';
import { selectIsOnline } from './connectivitySlice';

const PROFILE_ROUTE = 'GET /users/me';

async function startWithActiveQuery() {
  const app = await startTestApp();
  const query = app.store.dispatch(profileApi.endpoints.getCurrentUser.initiate());
  await query;
  return { ...app, query };
}

it('goes offline, and keeps the cached data, when a request gets no response', async () => {
  const { store, server, query } = await startWithActiveQuery();
  server.isReachable = false;

  const { data } = await query.refetch();

  expect(selectIsOnline(store.getState())).toBe(false);
  expect(data?.handle).toBe('alex_r');
});

it('goes online and refetches when the server answers again', async () => {
  const { store, server, query } = await startWithActiveQuery();
  server.isReachable = false;
  await query.refetch();

  server.isReachable = true;
  await jest.advanceTimersByTimeAsync(3000);

  expect(selectIsOnline(store.getState())).toBe(true);
  expect(server.getRequests(PROFILE_ROUTE)).toHaveLength(2);
});

it('refetches when the app returns to the foreground', async () => {
  const { store, server } = await startWithActiveQuery();

  store.dispatch(appForegrounded());
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests(PROFILE_ROUTE)).toHaveLength(2);
});

it('renews signed URLs once when several images fail', async () => {
  const { store, server } = await startWithActiveQuery();

  store.dispatch(signedImageFailed());
  await jest.advanceTimersByTimeAsync(1000);
  store.dispatch(signedImageFailed());
  await jest.advanceTimersByTimeAsync(1000);

  expect(server.getRequests(PROFILE_ROUTE)).toHaveLength(2);
});

it('renews the signed URLs of the chats list when an image fails', async () => {
  const { store, server } = await startTestApp();

  store.dispatch(signedImageFailed());
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests('GET /conversations')).toHaveLength(1);
});
