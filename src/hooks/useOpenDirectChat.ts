import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useSnackbar } from '../contexts/SnackbarContext';
import { getErrorMessage, type ErrorMessages } from '../services/apiError';
import { resolveDirectConversation } from '../store/chat/conversationThunks';
import { useAppDispatch } from '../store/hooks';

const ERROR_MESSAGES: ErrorMessages = {
  connection_required: 'You can message someone once you’re connected.',
};

/** Opens the direct conversation with a member, creating it if needed, or shows why it cannot. */
export function useOpenDirectChat() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const [isOpening, setIsOpening] = useState(false);

  async function openDirectChat(userId: string) {
    setIsOpening(true);
    const { data: conversation, error } = await dispatch(resolveDirectConversation(userId));
    setIsOpening(false);
    if (error) showSnackbar({ kind: 'error', message: getErrorMessage(error, ERROR_MESSAGES) });
    else navigation.navigate('Conversation', { conversationId: conversation.id });
  }

  return { openDirectChat, isOpening };
}
