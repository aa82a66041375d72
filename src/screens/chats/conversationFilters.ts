import type { Conversation } from '../../services/generated/schema';
import { foldText } from '../../utils/textSearch';
import { getConversationTitle } from './chatText';

export interface ConversationFilter {
  label: string;
  matches: (conversation: Conversation) => boolean;
}

export const ALL_CONVERSATIONS: ConversationFilter = { label: 'All', matches: () => true };

export const CONVERSATION_FILTERS: ConversationFilter[] = [
  ALL_CONVERSATIONS,
  { label: 'Unread', matches: ({ unreadCount }) => unreadCount > 0 },
  { label: 'Groups', matches: ({ kind }) => kind === 'group' },
  { label: 'Direct', matches: ({ kind }) => kind === 'direct' },
];

/** Returns the conversations that pass `filter` and whose title or handle has each query word. */
export function filterConversations(
  conversations: Conversation[],
  filter: ConversationFilter,
  query: string,
): Conversation[] {
  const words = foldText(query).split(/\s+/).filter(Boolean);
  return conversations
    .filter(filter.matches)
    .filter((conversation) =>
      words.every((word) =>
        foldText(
          `${getConversationTitle(conversation)} ${conversation.peer?.handle ?? ''}`,
        ).includes(word),
      ),
    );
}
