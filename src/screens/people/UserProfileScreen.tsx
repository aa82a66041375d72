import { NoticeLine } from '../../components/common/NoticeLine';
import { ProfileSummaryCard } from '../../components/common/ProfileSummaryCard';
import { SectionHeading } from '../../components/common/SectionHeading';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { RowGroup } from '../../components/lists/RowGroup';
import { SettingsRow } from '../../components/lists/SettingsRow';
import { UserRow } from '../../components/lists/UserRow';
import { ReportButton } from '../../components/safety/ReportButton';
import { useConnectionActions } from '../../hooks/useConnectionActions';
import { isRecordUnavailable } from '../../services/apiError';
import type { Member } from '../../services/generated/schema';
import { useGetMemberProfileQuery } from '../../services/peopleApi';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { formatFullDate } from '../../utils/dates';
import { formatCount } from '../../utils/formatting';
import { ConnectionControls } from './ConnectionControls';

export function UserProfileScreen({ route }: AppScreenProps<'UserProfile'>) {
  const query = useGetMemberProfileQuery(route.params.userId);
  const profile = query.currentData;

  if (!profile || isRecordUnavailable(query.error)) {
    return <RecordFallback title="Profile" noun="profile" query={query} />;
  }
  const { member, aboutMe, mutualConnections } = profile;
  const isSelf = member.connectionState === 'self';

  return (
    <ScrollScreen
      header={
        <StackHeader
          title="Profile"
          actions={!isSelf && <ReportButton targetType="member" targetId={member.user.id} />}
        />
      }
      lastUpdatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
      summary={
        <ProfileSummaryCard user={{ ...member.user, aboutMe, interests: member.interests }}>
          <ConnectionControls profile={profile} />
        </ProfileSummaryCard>
      }
    >
      {mutualConnections.length > 0 && (
        <>
          <SectionHeading title={formatCount(member.mutualConnectionCount, 'mutual connection')} />
          <RowGroup>
            {mutualConnections.map((user) => (
              <UserRow key={user.id} user={user} />
            ))}
          </RowGroup>
        </>
      )}
      {!isSelf && <SafetyRows member={member} />}
      <NoticeLine
        icon="calendar-outline"
        text={`Member since ${formatFullDate(profile.createdAt)}`}
      />
    </ScrollScreen>
  );
}

function SafetyRows({ member: { user, connectionState, connectionId } }: { member: Member }) {
  const { confirmRemoval, confirmBlock } = useConnectionActions(user);

  if (connectionState === 'blocked') {
    return null;
  }
  return (
    <RowGroup>
      {connectionState === 'connected' && connectionId && (
        <SettingsRow
          icon="person-remove"
          title="Remove connection"
          isDestructive
          onPress={() => confirmRemoval(connectionId)}
        />
      )}
      <SettingsRow icon="ban" title="Block" isDestructive onPress={confirmBlock} />
    </RowGroup>
  );
}
