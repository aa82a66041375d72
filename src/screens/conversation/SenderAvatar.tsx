import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { Touchable } from '../../components/common/Touchable';
import { sizes } from '../../constants/tokens';
import type { Message } from '../../services/generated/schema';
import { refetchMessage } from '../../store/chat/historyThunks';
import { useAppDispatch } from '../../store/hooks';
import { isExpired } from './messageImages';

export const SENDER_AVATAR_SIZE = 32;
const TARGET_PADDING = (sizes.touchTarget - SENDER_AVATAR_SIZE) / 2;

/** Opens the sender's profile. Without `message`, it only keeps the bubbles aligned. */
export function SenderAvatar({ message }: { message?: Message }) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const sender = message?.sender;
  if (!sender) return <View style={styles.spacer} />;

  const renewPhotoUrl = () => isExpired(sender.photo) && dispatch(refetchMessage(message));

  return (
    <Touchable
      aria-label={`${sender.displayName}’s profile`}
      onPress={() => navigation.navigate('UserProfile', { userId: sender.id })}
      style={styles.target}
    >
      <Avatar
        name={sender.displayName}
        photo={sender.photo}
        size={SENDER_AVATAR_SIZE}
        onPhotoError={renewPhotoUrl}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacer: { width: SENDER_AVATAR_SIZE },
  target: { margin: -TARGET_PADDING, padding: TARGET_PADDING },
});
