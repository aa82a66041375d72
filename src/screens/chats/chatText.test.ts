import { buildSignedImage } from '../../../test/builders';
import { ALEX, buildGroupConversation, buildMessage, MARCUS } from '../../../test/chatBuilders';
import type { Message } from '../../services/generated/schema';
import { getLastMessagePreview, getTypingText } from './chatText';

it.each<[string, Partial<Message>]>([
  ['Marcus: hi', { text: 'hi' }],
  ['You: hi', { text: 'hi', sender: ALEX }],
  ['Marcus sent a photo', { text: '', image: buildSignedImage() }],
  ['Marcus shared a deal', { text: '', dealId: 'deal-1' }],
  ['Message deleted', { text: '', isDeleted: true }],
])('previews a group’s last message as "%s"', (expectedText, fields) => {
  const conversation = buildGroupConversation({ lastMessage: buildMessage(1, fields) });

  expect(getLastMessagePreview(conversation, ALEX.id)).toBe(expectedText);
});

it('keeps a blocked member’s text out of the preview', () => {
  const conversation = buildGroupConversation({
    lastMessage: buildMessage(1),
    blockedUserIds: [MARCUS.id],
  });

  expect(getLastMessagePreview(conversation, ALEX.id)).toBe('Message from a blocked member');
});

it.each([
  [[], ''],
  [['Priya Nair'], 'Priya is typing…'],
  [['Priya Nair', 'Tom Okafor'], 'Priya and Tom are typing…'],
  [['Priya Nair', 'Tom Okafor', 'Lena'], 'Several people are typing…'],
])('describes the typists %j', (displayNames, expectedText) => {
  expect(getTypingText(displayNames)).toBe(expectedText);
});
