import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { selectTypists } from '../../store/chat/typingSlice';
import { useAppSelector } from '../../store/hooks';
import { getTypingText } from './chatText';

/** Returns who is typing in a conversation, blocked members aside, or an empty string. */
export function useTypingText({ id, blockedUserIds }: ConversationDetails): string {
  return useAppSelector((state) =>
    getTypingText(
      selectTypists(state)
        .filter(
          ({ conversationId, userId }) => conversationId === id && !blockedUserIds.includes(userId),
        )
        .map(({ displayName }) => displayName),
    ),
  );
}
