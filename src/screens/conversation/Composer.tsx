import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';

import { AppTextInput } from '../../components/common/AppTextInput';
import { IconButton } from '../../components/common/IconButton';
import { NoticeLine } from '../../components/common/NoticeLine';
import { ScreenFooter } from '../../components/layout/ScreenFooter';
import { sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';
import { apiLimits } from '../../services/generated/apiLimits';
import { draftChanged, selectDraft } from '../../store/chat/draftsSlice';
import { messageQueued, type MessageContent } from '../../store/chat/outboxSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatting';
import { playHaptic } from '../../utils/haptics';
import { countCharacters, normalizeText } from '../../utils/textLength';
import { AttachmentButton } from './AttachmentButton';
import { DraftAttachments } from './DraftAttachments';

const EMPTY_DRAFT: MessageContent = { text: '' };
const MAX_INPUT_HEIGHT = 132;

interface ComposerProps {
  conversationId: string;
  /** Unset in a direct conversation. */
  groupId?: string;
  onSend: () => void;
}

/** Edits the conversation's draft. Nothing above it subscribes to the draft. */
export const Composer = memo(function Composer({ conversationId, groupId, onSend }: ComposerProps) {
  const dispatch = useAppDispatch();
  const palette = usePalette();
  const inputRef = useRef<TextInput>(null);
  const draft = useAppSelector((state) => selectDraft(state, conversationId)) ?? EMPTY_DRAFT;

  const quotedMessageId = draft.replyTo?.id;
  useEffect(() => {
    if (quotedMessageId) inputRef.current?.focus();
  }, [quotedMessageId]);

  const characterCount = countCharacters(draft.text);
  const excessCount = characterCount - apiLimits.SendMessageRequest.text.maxLength;
  const canSend = (characterCount > 0 || draft.image !== undefined) && excessCount <= 0;

  function changeDraft(changes: Partial<MessageContent>) {
    dispatch(draftChanged({ conversationId, ...changes }));
  }

  function sendMessage() {
    dispatch(messageQueued(conversationId, { ...draft, text: normalizeText(draft.text) }));
    playHaptic('impact');
    onSend();
  }

  return (
    <ScreenFooter>
      <DraftAttachments draft={draft} onChange={changeDraft} />
      {excessCount > 0 && (
        <NoticeLine
          tone="danger"
          icon="alert-circle-outline"
          text={`This message is ${formatCount(excessCount, 'character')} too long.`}
        />
      )}
      <View style={styles.row}>
        <AttachmentButton conversationId={conversationId} groupId={groupId} />
        <AppTextInput
          ref={inputRef}
          multiline
          aria-label="Message"
          placeholder={draft.image ? 'Add a caption' : 'Message'}
          value={draft.text}
          onChangeText={(text) => changeDraft({ text })}
          style={[styles.input, { backgroundColor: palette.muted }]}
        />
        <IconButton
          icon="arrow-up"
          label="Send"
          variant="filled"
          disabled={!canSend}
          onPress={sendMessage}
        />
      </View>
    </ScreenFooter>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    // iOS ignores paddingVertical on a multiline input.
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2,
  },
});
