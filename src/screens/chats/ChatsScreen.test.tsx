import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { buildUserSummary } from '../../../test/builders';
import {
  buildConversation,
  buildGroupConversation,
  buildMessage,
  CONVERSATION_ID,
  MARCUS,
} from '../../../test/chatBuilders';
import { FakeConversation } from '../../../test/fakeConversation';
import { FakeServer } from '../../../test/fakeServer';
import { pressButton, reportOffline, selectOption } from '../../../test/interactions';
import { advanceTime } from '../../../test/render';
import { renderChat } from '../../../test/renderChat';
import { formatRecentTimestamp } from '../../utils/dates';

const TITLE_PATTERN = /^(Marcus Bell|Multifamily Club|Zoë Adler)$/;

const CONVERSATIONS = [
  buildGroupConversation({
    id: 'club',
    lastMessage: buildMessage(4),
    unreadCount: 4,
    lastMessageAt: '2026-01-05T09:03:00Z',
  }),
  buildConversation({
    revision: 1,
    lastMessage: buildMessage(1),
    unreadCount: 1,
    lastMessageAt: '2026-01-05T09:02:00Z',
  }),
  buildConversation({
    id: 'zoe',
    peer: buildUserSummary({ id: 'user-zoe', displayName: 'Zoë Adler', handle: 'zadler' }),
    lastMessage: buildMessage(1),
    lastMessageAt: '2026-01-05T09:01:00Z',
  }),
];

function renderChats(items = CONVERSATIONS) {
  const server = new FakeServer();
  server.on('GET /conversations', () => ({ items }));
  return renderChat(server);
}

function renderOneChat() {
  const server = new FakeServer();
  new FakeConversation(server).addMessage();
  return renderChat(server);
}

/** Recycled rows are not in display order, so the titles are sorted. */
function getTitles(): string[] {
  return screen
    .queryAllByText(TITLE_PATTERN)
    .map(({ props }) => String(props.children))
    .sort();
}

it('invites a new member to start a chat', async () => {
  await renderChats([]);

  await pressButton('Start a chat');

  expect(screen.getByText('New direct chat')).toBeOnTheScreen();
  expect(screen.getByText('New group')).toBeOnTheScreen();
});

it('shows the unread total on the tab', async () => {
  await renderChats();

  expect(screen.getByRole('tab', { name: 'Chats, 5 new' })).toBeOnTheScreen();
});

it.each([
  ['Unread', ['Marcus Bell', 'Multifamily Club']],
  ['Groups', ['Multifamily Club']],
  ['Direct', ['Marcus Bell', 'Zoë Adler']],
])('filters by %s', async (name, expectedTitles) => {
  await renderChats();

  await selectOption(name);

  expect(getTitles()).toEqual(expectedTitles);
});

it.each([
  ['ZOE', ['Zoë Adler']],
  ['@mbell', ['Marcus Bell']],
  ['club multi', ['Multifamily Club']],
  ['nobody', []],
])('searches for %s', async (query, expectedTitles) => {
  await renderChats();

  fireEvent.changeText(screen.getByRole('searchbox'), query);
  await advanceTime(0);

  expect(getTitles()).toEqual(expectedTitles);
});

it('updates a row when a message arrives', async () => {
  const { deliverFrame } = await renderChats();

  await deliverFrame({ type: 'message.new', data: buildMessage(2, { text: 'Any news?' }) });

  expect(screen.getByLabelText(/^Marcus Bell, 2 unread, Any news\?/)).toBeOnTheScreen();
});

it('says when the list was fetched while offline', async () => {
  const { store } = await renderChats([]);
  const fetchTime = formatRecentTimestamp(Date.now());
  jest.setSystemTime(Date.now() + 5 * 60_000);

  await reportOffline(store);

  expect(screen.getByText(`You’re offline. Last updated ${fetchTime}.`)).toBeOnTheScreen();
});

it('counts a message after the fetch as the last update while offline', async () => {
  const { store, deliverFrame } = await renderChats();
  jest.setSystemTime(Date.now() + 5 * 60_000);
  const sentAt = new Date().toISOString();
  await deliverFrame({ type: 'message.new', data: buildMessage(2, { sentAt }) });

  await reportOffline(store);

  const messageTime = formatRecentTimestamp(sentAt);
  expect(screen.getByText(`You’re offline. Last updated ${messageTime}.`)).toBeOnTheScreen();
});

it('shows who is typing', async () => {
  const { deliverFrame } = await renderChats();

  const data = { conversationId: CONVERSATION_ID, userId: MARCUS.id, displayName: 'Marcus Bell' };
  await deliverFrame({ type: 'typing', data });

  expect(screen.getByText('typing…')).toBeOnTheScreen();
});

it('shows the draft that was left in a conversation', async () => {
  await renderOneChat();
  await userEvent.press(screen.getByText('Marcus Bell'));

  fireEvent.changeText(await screen.findByLabelText('Message'), 'About the K-1');
  await pressButton('Back');

  expect(screen.getByText('Draft: About the K-1')).toBeOnTheScreen();
});

it('mutes a conversation from its long press', async () => {
  await renderOneChat();

  fireEvent(screen.getByText('Marcus Bell'), 'longPress');
  await pressButton('Mute');

  expect(await screen.findByLabelText(/^Marcus Bell, 1 unread, muted/)).toBeOnTheScreen();
});
