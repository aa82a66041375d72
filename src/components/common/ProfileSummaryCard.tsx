import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import type { UserSummary } from '../../services/generated/schema';
import { AppText } from './AppText';
import { Avatar } from './Avatar';
import { Card } from './Card';
import { ExpandableText } from './ExpandableText';
import { Pill } from './Pill';

interface ProfileSummaryCardProps extends PropsWithChildren {
  user: UserSummary & { aboutMe: string; interests: string[] };
}

/** A member's photo, name, About Me and interests. `children` are the actions under them. */
export function ProfileSummaryCard({ user, children }: ProfileSummaryCardProps) {
  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={user.displayName} photo={user.photo} size={80} />
        <AppText role="heading" variant="heading" align="center" style={styles.name}>
          {user.displayName}
        </AppText>
        <AppText variant="small" color="secondaryText" align="center" style={styles.handle}>
          @{user.handle}
        </AppText>
      </View>
      {user.aboutMe !== '' && <ExpandableText text={user.aboutMe} />}
      {user.interests.length > 0 && (
        <View style={styles.interests}>
          {user.interests.map((interest) => (
            <Pill key={interest} label={interest} />
          ))}
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { alignSelf: 'stretch', marginTop: spacing.sm },
  handle: { alignSelf: 'stretch' },
  interests: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
