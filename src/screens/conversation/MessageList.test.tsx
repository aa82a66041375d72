import { fireEvent, screen } from '@testing-library/react-native';

import { buildGroupConversation, CONVERSATION_ID, MARCUS } from '../../../test/chatBuilders';
import { FakeConversation } from '../../../test/fakeConversation';
import { FakeServer } from '../../../test/fakeServer';
import { advanceTime } from '../../../test/render';
import { renderChat } from '../../../test/renderChat';
import * as messageActions from './useMessageActions';

// Each render of a message row calls this hook once.
const rowRenderSpy = jest.spyOn(messageActions, 'useMessageActions');

function getRenderedTexts(): string[] {
  return [...new Set(rowRenderSpy.mock.calls.map(([message]) => message.text))];
}

async function openConversation(messageCount: number) {
  const server = new FakeServer();
  const conversation = new FakeConversation(server, {
    conversation: buildGroupConversation({ readSequenceNumber: messageCount }),
    pageSize: messageCount,
  });
  conversation.addMessages(messageCount);
  const app = await renderChat(server, CONVERSATION_ID);
  await advanceTime(1000);
  rowRenderSpy.mockClear();
  return { ...app, conversation };
}

it('renders no message row while the member types', async () => {
  await openConversation(5);

  fireEvent.changeText(screen.getByLabelText('Message'), 'hello');
  await advanceTime(1000);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('hello');
  expect(getRenderedTexts()).toEqual([]);
});

it('renders no message row while another member types', async () => {
  const { deliverFrame } = await openConversation(5);

  const data = { conversationId: CONVERSATION_ID, userId: MARCUS.id, displayName: 'Marcus Bell' };
  await deliverFrame({ type: 'typing', data });

  expect(screen.getByText('Marcus is typing…')).toBeOnTheScreen();
  expect(getRenderedTexts()).toEqual([]);
});

it('renders only the new row when a message arrives', async () => {
  const { conversation, deliverFrame } = await openConversation(5);

  await deliverFrame({ type: 'message.new', data: conversation.addMessage({ text: 'new' }) });
  await advanceTime(1000);

  expect(getRenderedTexts()).toEqual(['new']);
});

it('mounts a bounded number of rows for 10,000 messages', async () => {
  await openConversation(10_000);

  expect(screen.getByText('Message 10000')).toBeOnTheScreen();
  expect(screen.getAllByRole('article').length).toBeLessThan(40);
});
