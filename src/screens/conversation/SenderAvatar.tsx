import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/common/Avatar';
import { Touchable } from '../../components/common/Touchable';
import { sizes } from '../../constants/tokens';
import type { UserSummary } from '../../services/generated/schema';

export const SENDER_AVATAR_SIZE = 32;
const TARGET_PADDING = (sizes.touchTarget - SENDER_AVATAR_SIZE) / 2;

/** Opens the sender's profile. Without `sender`, it only keeps the bubbles aligned. */
export function SenderAvatar({ sender }: { sender?: UserSummary }) {
  const navigation = useNavigation();
  if (!sender) return <View style={styles.spacer} />;

  return (
    <Touchable
      aria-label={`${sender.displayName}’s profile`}
      onPress={() => navigation.navigate('UserProfile', { userId: sender.id })}
      style={styles.target}
    >
      <Avatar name={sender.displayName} photo={sender.photo} size={SENDER_AVATAR_SIZE} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  spacer: { width: SENDER_AVATAR_SIZE },
  target: { margin: -TARGET_PADDING, padding: TARGET_PADDING },
});
