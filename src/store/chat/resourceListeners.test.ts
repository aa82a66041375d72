import { receiveFrame, reconnectSocket, startChatApp } from '../../../test/chatApp';
import { CONVERSATION_ID, MARCUS } from '../../../test/chatBuilders';
import type { TestApp } from '../../../test/testApp';
import { baseApi, type TAG_TYPES } from '../../services/baseApi';
import { selectConversation } from './conversationsSlice';

type Tag = (typeof TAG_TYPES)[number];

const probeApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getProbe: build.query<object, Tag>({
      query: () => ({ url: '/probe' }),
      providesTags: (_result, _error, tag) => [tag],
    }),
  }),
});

async function subscribeToTag({ store, server }: TestApp, tag: Tag) {
  server.on('GET /probe', () => ({}));
  await store.dispatch(probeApi.endpoints.getProbe.initiate(tag));
}

it.each([
  ['plan', 'Plan'],
  ['valuation', 'Valuation'],
  ['invitation', 'Invitation'],
  ['connection', 'Connection'],
  ['group', 'Group'],
] as const)('refetches after a changed %s the queries tagged %s', async (resource, tag) => {
  const app = await startChatApp();
  await subscribeToTag(app, tag);

  await receiveFrame(app, { type: 'resource.changed', data: { resource, id: 'id-1' } });

  expect(app.server.getRequests('GET /probe')).toHaveLength(2);
});

it('refetches plans after a reconnect', async () => {
  const app = await startChatApp();
  await subscribeToTag(app, 'Plan');

  await reconnectSocket(app);

  expect(app.server.getRequests('GET /probe')).toHaveLength(2);
});

it('makes a direct conversation read-only when its connection ends', async () => {
  const app = await startChatApp(1);
  app.conversation.fields.canPost = false;

  const data = { resource: 'connection', id: MARCUS.id } as const;
  await receiveFrame(app, { type: 'resource.changed', data });

  expect(selectConversation(app.store.getState(), CONVERSATION_ID)?.canPost).toBe(false);
});
