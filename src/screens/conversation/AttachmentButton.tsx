import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import { IconButton } from '../../components/common/IconButton';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { draftChanged } from '../../store/chat/draftsSlice';
import { useAppDispatch } from '../../store/hooks';

interface AttachmentButtonProps {
  conversationId: string;
  /** Unset in a direct conversation. */
  groupId?: string;
}

/** Adds a photo to the conversation's draft, or starts a deal in a group. */
export const AttachmentButton = memo(function AttachmentButton(props: AttachmentButtonProps) {
  const { conversationId, groupId } = props;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showPhotoSheet } = usePhotoPicker();
  const label = groupId ? 'Add a photo or deal' : 'Add a photo';

  function showAttachmentSheet() {
    const dealAction = {
      label: 'Share a deal',
      icon: 'briefcase',
      onPress: () => navigation.navigate('DealCreate', { groupId }),
    } as const;
    showPhotoSheet({
      title: label,
      onPick: ([image]) => dispatch(draftChanged({ conversationId, image })),
      extraActions: groupId ? [dealAction] : [],
    });
  }

  return <IconButton icon="add" label={label} variant="tinted" onPress={showAttachmentSheet} />;
});
