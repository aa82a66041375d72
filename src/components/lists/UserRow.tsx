import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { UserSummary } from '../../services/generated/schema';
import { Avatar } from '../common/Avatar';
import { ListRow } from './ListRow';

interface UserRowProps {
  user: UserSummary;
  /** Follows the handle in the second line. */
  detail?: string;
  trailing?: ReactNode;
  action?: ReactNode;
  /** Replaces opening the member's profile. */
  onPress?: () => void;
}

/** A member's photo, name and handle. */
export function UserRow({ user, detail, onPress, ...rowProps }: UserRowProps) {
  const navigation = useNavigation();
  // A push, because `navigate` would replace the profile that lists a mutual connection.
  const openProfile = () =>
    navigation.dispatch(StackActions.push('UserProfile', { userId: user.id }));

  return (
    <ListRow
      {...rowProps}
      title={user.displayName}
      subtitle={detail ? `@${user.handle} · ${detail}` : `@${user.handle}`}
      leading={<Avatar name={user.displayName} photo={user.photo} />}
      onPress={onPress ?? openProfile}
    />
  );
}
