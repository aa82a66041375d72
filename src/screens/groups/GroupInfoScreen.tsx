import { NoticeLine } from '../../components/common/NoticeLine';
import { RecordFallback } from '../../components/layout/RecordFallback';
import { Screen } from '../../components/layout/Screen';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ReportButton } from '../../components/safety/ReportButton';
import { isRecordUnavailable } from '../../services/apiError';
import { selectListedGroup, useGetGroupQuery } from '../../services/groupsApi';
import { useAppSelector } from '../../store/hooks';
import type { AppScreenProps } from '../../types/routes/appRoutes';
import { GroupCard } from './GroupCard';
import { MemberRoster, OwnerRoster } from './GroupRoster';

const TITLE = 'Group info';

export function GroupInfoScreen({ route }: AppScreenProps<'GroupInfo'>) {
  const { groupId } = route.params;
  const query = useGetGroupQuery(groupId);
  // The lists hold whole groups, so a listed one opens at once.
  const group = useAppSelector((state) => query.currentData ?? selectListedGroup(state, groupId));

  if (!group || isRecordUnavailable(query.error)) {
    return <RecordFallback title={TITLE} noun="group" query={query} />;
  }
  const isOwner = group.membership === 'owner';
  const screenProps = {
    header: (
      <StackHeader
        title={TITLE}
        actions={!isOwner && <ReportButton targetType="group" targetId={group.id} />}
      />
    ),
    lastUpdatedAt: query.fulfilledTimeStamp,
  };

  if (!group.conversationId) {
    return (
      <ScrollScreen
        {...screenProps}
        summary={<GroupCard group={group} />}
        onRefresh={query.refetch}
      >
        <NoticeLine
          icon="lock-closed-outline"
          text="Only members can see who is in this group and read its messages."
        />
      </ScrollScreen>
    );
  }
  const Roster = isOwner ? OwnerRoster : MemberRoster;

  return (
    <Screen {...screenProps}>
      <Roster group={group} refetchGroup={query.refetch} />
    </Screen>
  );
}
