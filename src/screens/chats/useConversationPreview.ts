import type { ForegroundColor } from '../../constants/palettes';
import { useCurrentUser } from '../../hooks/useSession';
import type { Conversation } from '../../services/generated/schema';
import { selectDraft } from '../../store/chat/draftsSlice';
import { selectOutboxEntries } from '../../store/chat/outboxSlice';
import { useAppSelector } from '../../store/hooks';
import { getLastMessagePreview } from './chatText';
import { useTypingText } from './useTypingText';

interface ConversationPreview {
  /** Marks text that is waiting for the member. */
  prefix?: string;
  text: string;
  color?: ForegroundColor;
}

/** Returns the second line of a chats list row: whatever most needs the member's attention. */
export function useConversationPreview(conversation: Conversation): ConversationPreview {
  const currentUser = useCurrentUser();
  const typingText = useTypingText(conversation);
  const draft = useAppSelector((state) => selectDraft(state, conversation.id));
  const unsentEntry = useAppSelector((state) => {
    const entries = selectOutboxEntries(state).filter(
      ({ conversationId }) => conversationId === conversation.id,
    );
    return entries.find(({ status }) => status === 'failed') ?? entries.at(-1);
  });

  const unsentText = unsentEntry?.text || 'Photo';
  if (unsentEntry?.status === 'failed') return { prefix: 'Not sent: ', text: unsentText };
  if (typingText) return { text: conversation.group ? typingText : 'typing…', color: 'accent' };

  const draftText = draft?.text.trim() || (draft?.image && 'Photo');
  if (draftText && conversation.canPost) return { prefix: 'Draft: ', text: draftText };
  if (unsentEntry) return { text: `Sending: ${unsentText}` };
  return { text: getLastMessagePreview(conversation, currentUser.id) };
}
