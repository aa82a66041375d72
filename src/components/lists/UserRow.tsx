import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { UserSummary } from '../../services/generated/schema';
import { AppText } from '../common/AppText';
import { Avatar } from '../common/Avatar';
import { ListRow } from './ListRow';

interface UserRowProps {
  user: UserSummary;
  /** Follows the handle in the second line. */
  detail?: string;
  /** Gives `detail` a line of its own, for a row that a wide action narrows. */
  isStacked?: boolean;
  trailing?: ReactNode;
  action?: ReactNode;
  /** Replaces opening the member's profile. */
  onPress?: () => void;
}

/** A member's photo, name and handle. */
export function UserRow({ user, detail, isStacked = false, onPress, ...rowProps }: UserRowProps) {
  const navigation = useNavigation();
  const subtitleParts = detail ? [`@${user.handle}`, detail] : [`@${user.handle}`];
  // A push, because `navigate` would replace the profile that lists a mutual connection.
  const openProfile = () =>
    navigation.dispatch(StackActions.push('UserProfile', { userId: user.id }));

  return (
    <ListRow
      {...rowProps}
      title={user.displayName}
      subtitle={
        isStacked
          ? subtitleParts.map((part, index) => (
              <AppText
                key={index}
                variant="small"
                color="secondaryText"
                numberOfLines={part === detail ? 2 : 1}
              >
                {part}
              </AppText>
            ))
          : subtitleParts.join(' · ')
      }
      leading={<Avatar name={user.displayName} photo={user.photo} />}
      onPress={onPress ?? openProfile}
    />
  );
}
