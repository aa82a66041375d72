import { reconnectSocket, startChatApp } from '../../test/chatApp';
import { buildPlan } from '../../test/planBuilders';
import { createDeferredResponse } from '../../test/responses';
import type { TestApp } from '../../test/testApp';
import { plansApi } from '../services/plansApi';
import { appForegrounded, signedImageFailed } from './appEvents';
import { connectivityChanged } from './connectivitySlice';
import { refetchSubscribedQueries } from './queryRefetching';

const plan = buildPlan();
const PLAN_ROUTE = `GET /plans/${plan.id}`;

function reconnectNetwork({ store }: TestApp) {
  store.dispatch(connectivityChanged(false));
  store.dispatch(connectivityChanged(true));
}

it.each<[string, (app: TestApp) => unknown]>([
  ['a return to the foreground', ({ store }) => store.dispatch(appForegrounded())],
  ['a failed image', ({ store }) => store.dispatch(signedImageFailed())],
  ['a return of the network', reconnectNetwork],
  ['a new socket connection', reconnectSocket],
])('keeps a record that no screen shows after %s', async (_event, triggerRefetch) => {
  const app = await startChatApp();
  app.server.on(PLAN_ROUTE, () => plan);
  const query = app.store.dispatch(plansApi.endpoints.getPlan.initiate(plan.id));
  await query;
  query.unsubscribe();

  await triggerRefetch(app);
  await jest.advanceTimersByTimeAsync(0);

  expect(plansApi.endpoints.getPlan.select(plan.id)(app.store.getState()).data).toEqual(plan);
});

it('repeats a query that was already running', async () => {
  const { store, server } = await startChatApp();
  const response = createDeferredResponse();
  server.on(PLAN_ROUTE, () => response.promise);
  void store.dispatch(plansApi.endpoints.getPlan.initiate(plan.id));
  await jest.advanceTimersByTimeAsync(0);

  void store.dispatch(refetchSubscribedQueries());
  response.resolve(plan);
  await jest.advanceTimersByTimeAsync(0);

  expect(server.getRequests(PLAN_ROUTE)).toHaveLength(2);
});
