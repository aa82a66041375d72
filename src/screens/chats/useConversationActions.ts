import { useNavigation } from '@react-navigation/native';

import type { SheetAction } from '../../components/modals/ActionSheet';
import { useSnackbar } from '../../contexts/SnackbarContext';
import { getErrorMessage } from '../../services/apiError';
import type { ConversationDetails } from '../../store/chat/conversationsSlice';
import { setConversationMuted } from '../../store/chat/conversationThunks';
import { useAppDispatch } from '../../store/hooks';

/** Returns the actions that a chats list row and the conversation's header both offer. */
export function useConversationActions({ id, group, peer, isMuted }: ConversationDetails) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();

  async function toggleMute() {
    const error = await dispatch(setConversationMuted(id, !isMuted));
    if (error) showSnackbar({ kind: 'error', message: getErrorMessage(error) });
    else showSnackbar({ message: isMuted ? 'Notifications are on.' : 'Notifications are muted.' });
  }

  function getDetailsAction(): SheetAction | undefined {
    if (group) {
      const onPress = () => navigation.navigate('GroupInfo', { groupId: group.id });
      return { label: 'Group info', icon: 'information-circle-outline', onPress };
    }
    if (!peer) return undefined;
    const onPress = () => navigation.navigate('UserProfile', { userId: peer.id });
    return { label: 'View profile', icon: 'person-circle-outline', onPress };
  }

  const muteAction: SheetAction = {
    label: isMuted ? 'Unmute' : 'Mute',
    icon: isMuted ? 'notifications-off' : 'notifications-outline',
    onPress: toggleMute,
  };
  return { muteAction, detailsAction: getDetailsAction() };
}
