import { act } from '@testing-library/react-native';

import type { ServerFrame } from '../src/services/generated/schema';
import { receiveFrame } from './chatApp';
import type { FakeServer } from './fakeServer';
import { renderApp } from './render';

/** Renders the app with a ready socket, on the chats list or in the given conversation. */
export async function renderChat(server: FakeServer, conversationId?: string) {
  const route = conversationId
    ? { name: 'Conversation' as const, params: { conversationId } }
    : undefined;
  const app = await renderApp({ server, route });
  await act(() => server.sockets.latest.accept());
  return { ...app, deliverFrame: (frame: ServerFrame) => act(() => receiveFrame(app, frame)) };
}
