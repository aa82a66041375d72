import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ProfileSummaryCard } from '../../components/common/ProfileSummaryCard';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { RowGroup } from '../../components/lists/RowGroup';
import { SettingsRow } from '../../components/lists/SettingsRow';
import { useCurrentUser } from '../../hooks/useSession';
import { useGetCurrentUserQuery } from '../../services/profileApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { AppLockRow } from '../appLock/AppLockRow';
import { AppearanceRow } from './AppearanceRow';

export function MyProfileScreen({ navigation }: AppScreenProps<'MyProfile'>) {
  const user = useCurrentUser();
  // The session's copy of the profile is always present, and this query keeps it current.
  const { fulfilledTimeStamp, refetch } = useGetCurrentUserQuery();

  return (
    <ScrollScreen
      header={<StackHeader title="My profile" />}
      lastUpdatedAt={fulfilledTimeStamp}
      onRefresh={refetch}
      summary={
        <ProfileSummaryCard user={user}>
          {user.aboutMe === '' && (
            <AppText color="secondaryText" align="center">
              Add an About Me so that others know what you invest in.
            </AppText>
          )}
          <Button
            variant="secondary"
            size="compact"
            label="Edit profile"
            onPress={() => navigation.navigate('ProfileEdit')}
          />
        </ProfileSummaryCard>
      }
    >
      <RowGroup>
        <SettingsRow
          icon="notifications"
          title="Notifications"
          onPress={() => navigation.navigate('NotificationSettings')}
        />
        <AppearanceRow />
        <AppLockRow />
        <SettingsRow
          icon="ban"
          tone="neutral"
          title="Blocked members"
          onPress={() => navigation.navigate('BlockedMembers')}
        />
      </RowGroup>
      <RowGroup>
        <SettingsRow
          icon="help-buoy"
          tone="warning"
          title="Help Center"
          onPress={() => navigation.navigate('HelpCenter')}
        />
        <SettingsRow icon="person" title="Account" onPress={() => navigation.navigate('Account')} />
      </RowGroup>
    </ScrollScreen>
  );
}
