import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { Image } from 'expo-image';
import { Linking } from 'react-native';

import { buildSignedImage } from '../../../test/builders';
import {
  ALEX,
  buildConversation,
  buildGroupConversation,
  CONVERSATION_ID,
  MARCUS,
} from '../../../test/chatBuilders';
import { FakeConversation } from '../../../test/fakeConversation';
import { FakeServer } from '../../../test/fakeServer';
import { pressButton } from '../../../test/interactions';
import { advanceTime } from '../../../test/render';
import { renderChat } from '../../../test/renderChat';
import { createProblem } from '../../../test/responses';
import type { Conversation, Message } from '../../services/generated/schema';
import { appLockRestored } from '../../store/appLockSlice';
import { SEND_TIMEOUT_MS } from '../../store/chat/outboxListeners';
import { messageQueued } from '../../store/chat/outboxSlice';
import { createQuote } from '../chats/chatText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openConversation(messages: Partial<Message>[] = [], fields?: Conversation) {
  const server = new FakeServer();
  const conversation = new FakeConversation(server, { conversation: fields });
  for (const message of messages) conversation.addMessage(message);
  return { ...(await renderChat(server, CONVERSATION_ID)), conversation };
}

function typeText(text: string) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
}

function openMessageActions(text: string) {
  fireEvent(screen.getByText(text), 'longPress');
}

describe('sending', () => {
  it('shows a message in the render that follows the press', async () => {
    await openConversation([{ sender: ALEX }]);
    await advanceTime(1000);
    typeText(' hello ');

    fireEvent.press(screen.getByRole('button', { name: 'Send' }));

    expect(screen.getByLabelText('You: hello')).toBeOnTheScreen();
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('offers Retry after 30 s without an ack', async () => {
    await openConversation();
    typeText('hello');
    await pressButton('Send');

    await advanceTime(SEND_TIMEOUT_MS);
    expect(screen.getByText('Not sent. Tap to retry')).toBeOnTheScreen();
    await pressButton('Retry');
    expect(screen.getByText('Sending…')).toBeOnTheScreen();
  });

  it('offers Delete in place of Retry when the system has purged the photo', async () => {
    const { adapters, store } = await openConversation();
    jest.mocked(adapters.deviceFiles.hasFile).mockResolvedValue(false);
    const image = { uri: 'file:///cache/photo.jpg', name: 'photo.jpg', mimeType: 'image/jpeg' };

    await act(async () => store.dispatch(messageQueued(CONVERSATION_ID, { text: '', image })));

    expect(await screen.findByText(/The photo is no longer on this device/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).not.toBeOnTheScreen();
  });

  it.each([
    ['only spaces', '  \n', true],
    ['4,000 emoji', '😀'.repeat(4000), false],
    ['4,001 characters', 'a'.repeat(4001), true],
  ])('disables Send only for blank or overlong text (%s)', async (_name, text, disabled) => {
    await openConversation();

    typeText(text);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  it('shows Seen once the peer has read the message', async () => {
    const { deliverFrame } = await openConversation([{ sender: ALEX }]);
    expect(screen.getByText(/· Sent$/)).toBeOnTheScreen();

    const data = { conversationId: CONVERSATION_ID, userId: MARCUS.id, sequenceNumber: 1 };
    await deliverFrame({ type: 'read', data });

    expect(screen.getByText(/· Seen$/)).toBeOnTheScreen();
  });
});

describe('reading', () => {
  it('marks where the unread messages start, and reports them as read', async () => {
    const { server } = await openConversation(
      [{}, {}],
      buildConversation({ readSequenceNumber: 1 }),
    );

    expect(screen.getByText('New messages')).toBeOnTheScreen();
    expect(server.sockets.latest.getSentData('read').at(-1)?.sequenceNumber).toBe(2);
  });

  it('reports nothing as read while the app is locked', async () => {
    const { conversation, deliverFrame, server, store } = await openConversation([{}]);
    await act(async () => store.dispatch(appLockRestored()));

    await deliverFrame({ type: 'message.new', data: conversation.addMessage({ text: 'hi' }) });

    expect(server.sockets.latest.getSentData('read')).not.toContainEqual(
      expect.objectContaining({ sequenceNumber: 2 }),
    );
  });

  it('fetches a message again when its sender’s photo URL has expired', async () => {
    const photo = { ...buildSignedImage(), expiresAt: new Date(0).toISOString() };
    const messages = [{ id: 'message-1', sender: { ...MARCUS, photo } }];
    const { server } = await openConversation(messages, buildGroupConversation());
    const avatar = screen.getByRole('button', { name: `${MARCUS.displayName}’s profile` });

    fireEvent(avatar.findByType(Image), 'error');
    await advanceTime(0);

    const route = `GET /conversations/${CONVERSATION_ID}/messages/message-1`;
    expect(server.getRequests(route)).toHaveLength(1);
  });

  it('adds no divider for a message that arrives while the chat is open', async () => {
    const { conversation, deliverFrame } = await openConversation([{ sender: ALEX }]);

    await deliverFrame({ type: 'message.new', data: conversation.addMessage({ text: 'hi' }) });

    expect(screen.getByText('hi')).toBeOnTheScreen();
    expect(screen.queryByText('New messages')).toBeNull();
  });

  it('collapses a blocked member’s message until Show is pressed', async () => {
    await openConversation(
      [{ text: 'hi' }],
      buildGroupConversation({ blockedUserIds: [MARCUS.id] }),
    );
    expect(screen.queryByText('hi')).toBeNull();

    await userEvent.press(screen.getByText('Show'));

    expect(screen.getByText('hi')).toBeOnTheScreen();
  });

  it('loads several older pages to show a quoted message', async () => {
    const server = new FakeServer();
    const conversation = new FakeConversation(server, {
      conversation: buildConversation({ readSequenceNumber: 200 }),
    });
    const quotedMessage = conversation.addMessages(199)[19]!;
    conversation.addMessage({ replyTo: createQuote(quotedMessage) });
    await renderChat(server, CONVERSATION_ID);

    fireEvent.press(screen.getByText('Message 20'));
    await advanceTime(1000);
    await advanceTime(1000);

    expect(screen.getByRole('article', { name: /: Message 20$/ })).toBeOnTheScreen();
  });

  it('shows a link’s real host before opening it', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openConversation([{ text: 'See https://bank.com@example.org/login' }]);

    await userEvent.press(screen.getByRole('link'));
    expect(screen.getByText('Open example.org?')).toBeOnTheScreen();
    expect(openUrl).not.toHaveBeenCalled();

    await pressButton('Open link');
    expect(openUrl).toHaveBeenCalledWith('https://bank.com@example.org/login');
  });
});

describe('long press', () => {
  it('sends a reply with the quoted message’s id', async () => {
    const { server } = await openConversation([{ text: 'Fixed or floating?' }]);

    openMessageActions('Fixed or floating?');
    await pressButton('Reply');
    typeText('Fixed');
    await pressButton('Send');

    expect(server.sockets.latest.getSentData('message.send')).toMatchObject([
      { text: 'Fixed', replyToMessageId: 'message-1' },
    ]);
  });

  it.each([
    { sender: MARCUS, expectedCount: 1 },
    { sender: ALEX, expectedCount: 0 },
  ])('offers Report only on others’ messages ($sender.id)', async ({ sender, expectedCount }) => {
    await openConversation([{ text: 'hi', sender }]);

    openMessageActions('hi');

    expect(screen.queryAllByRole('button', { name: 'Report' })).toHaveLength(expectedCount);
  });

  it('copies the text', async () => {
    await openConversation([{ text: 'hi' }]);

    openMessageActions('hi');
    await pressButton('Copy');

    expect(Clipboard.setStringAsync).toHaveBeenCalledWith('hi');
  });

  it('deletes the member’s own message after a confirmation', async () => {
    await openConversation([{ text: 'oops', sender: ALEX }]);

    openMessageActions('oops');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(await screen.findByText('Message deleted')).toBeOnTheScreen();
  });

  it.each([
    { ownerId: ALEX.id, expectedCount: 1 },
    { ownerId: MARCUS.id, expectedCount: 0 },
  ])('offers Delete on others’ messages only to the owner ($ownerId)', async (testCase) => {
    const group = { ...buildGroupConversation().group!, ownerId: testCase.ownerId };
    await openConversation([{ text: 'hi' }], buildGroupConversation({ group }));

    openMessageActions('hi');

    expect(screen.queryAllByRole('button', { name: 'Delete' })).toHaveLength(
      testCase.expectedCount,
    );
  });
});

describe('states', () => {
  it('is read-only after the connection ends', async () => {
    await openConversation([{ text: 'hi' }], buildConversation({ canPost: false }));

    expect(screen.getByText('hi')).toBeOnTheScreen();
    expect(screen.getByText(/no longer connected/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  it('replaces the messages with an explanation when the member is removed', async () => {
    const app = await openConversation([{ text: 'hi' }], buildGroupConversation());

    app.conversation.isRemoved = true;
    await app.deliverFrame({
      type: 'resource.changed',
      data: { resource: 'group', id: 'group-1' },
    });

    expect(await screen.findByText('This chat isn’t available')).toBeOnTheScreen();
    expect(screen.queryByText('hi')).toBeNull();
  });

  it('loads the messages on Retry after a server error', async () => {
    const server = new FakeServer();
    server.on(`GET /conversations/${CONVERSATION_ID}`, () => createProblem(500, 'internal_error'));
    await renderChat(server, CONVERSATION_ID);

    new FakeConversation(server).addMessage({ text: 'hi' });
    await pressButton('Retry');

    expect(await screen.findByText('hi')).toBeOnTheScreen();
  });
});
