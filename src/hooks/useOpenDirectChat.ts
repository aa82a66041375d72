import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSnackbar } from '../contexts/SnackbarContext';
import { getErrorMessage, type ErrorMessages } from '../services/apiError';
import { resolveDirectConversation } from '../store/chat/conversationThunks';
import { useAppDispatch } from '../store/hooks';

const DIRECT_CHAT_ERROR_MESSAGES: ErrorMessages = {
  connection_required: 'You can message someone once you’re connected.',
};

/** Opens the direct conversation with a member, creating it if needed, or shows why it cannot. */
export function useOpenDirectChat({ replacesScreen = false } = {}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isOpening, setIsOpening] = useState(false);

  async function openDirectChat(userId: string) {
    setIsOpening(true);
    const { data: conversation, error } = await dispatch(resolveDirectConversation(userId));
    setIsOpening(false);
    if (error) {
      showSnackbar({ kind: 'error', message: getErrorMessage(error, DIRECT_CHAT_ERROR_MESSAGES) });
      return;
    }
    // The member may have left, or an earlier press may have opened the conversation.
    if (!navigation.isFocused()) return;

    const params = { conversationId: conversation.id };
    if (replacesScreen) navigation.dispatch(StackActions.replace('Conversation', params));
    else navigation.navigate('Conversation', params);
  }

  return { openDirectChat, isOpening };
}
