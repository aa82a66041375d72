import { useNavigation } from '@react-navigation/native';

import { IconButton } from '../../components/common/IconButton';
import { Pill } from '../../components/common/Pill';
import { PagedList } from '../../components/lists/PagedList';
import { RowButton } from '../../components/lists/RowButton';
import { RowGroup } from '../../components/lists/RowGroup';
import { SettingsRow } from '../../components/lists/SettingsRow';
import { UserRow } from '../../components/lists/UserRow';
import { useConfirmation } from '../../contexts/DialogContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { chainLists } from '../../services/chainLists';
import type { Group, GroupInvite, GroupMember } from '../../services/generated/schema';
import {
  useListGroupMembersInfiniteQuery,
  useListSentGroupInvitesInfiniteQuery,
  useRemoveGroupMemberMutation,
  useRevokeGroupInviteMutation,
} from '../../services/groupsApi';
import { getPageItems } from '../../services/pagination';
import { GroupCard } from './GroupCard';
import { GROUP_ERROR_MESSAGES, useGroupActions } from './useGroupActions';

interface RosterProps {
  group: Group;
  refetchGroup: () => unknown;
}

/** Group Info as a member sees it: the members, and Leave. */
export function MemberRoster({ group, refetchGroup }: RosterProps) {
  const members = useListGroupMembersInfiniteQuery(group.id);
  const { confirmLeaving } = useGroupActions(group);

  return (
    <PagedList
      query={members}
      items={getPageItems(members.data)}
      keyExtractor={({ user }) => user.id}
      getSectionTitle={() => 'Members'}
      renderItem={(member) => <GroupMemberRow group={group} member={member} />}
      onRefresh={() => Promise.all([refetchGroup(), members.refetch()])}
      summary={<GroupCard group={group} />}
      header={
        <RowGroup>
          <SettingsRow icon="exit" title="Leave group" isDestructive onPress={confirmLeaving} />
        </RowGroup>
      }
      empty={null}
    />
  );
}

/** Group Info as the owner sees it: also pending invites, Remove, Edit and Delete. */
export function OwnerRoster({ group, refetchGroup }: RosterProps) {
  const navigation = useNavigation();
  const invites = useListSentGroupInvitesInfiniteQuery(group.id);
  const members = useListGroupMembersInfiniteQuery(group.id);
  const { query, items } = chainLists(invites, members);
  const { confirmDeletion } = useGroupActions(group);

  return (
    <PagedList
      query={query}
      items={items}
      keyExtractor={(item) => ('invitee' in item ? item.id : item.user.id)}
      getSectionTitle={(item) => ('invitee' in item ? 'Invited' : 'Members')}
      renderItem={(item) =>
        'invitee' in item ? (
          <InviteeRow invite={item} />
        ) : (
          <GroupMemberRow group={group} member={item} />
        )
      }
      onRefresh={() => Promise.all([refetchGroup(), query.refetch()])}
      summary={<GroupCard group={group} />}
      header={
        <RowGroup>
          <SettingsRow
            icon="create"
            title="Edit group"
            onPress={() => navigation.navigate('GroupEdit', { groupId: group.id })}
          />
          <SettingsRow icon="trash" title="Delete group" isDestructive onPress={confirmDeletion} />
        </RowGroup>
      }
      empty={null}
    />
  );
}

function GroupMemberRow({ group, member: { user, role } }: { group: Group; member: GroupMember }) {
  const requestConfirmation = useConfirmation();
  const isOnline = useIsOnline();
  const reportMutation = useMutationFeedback(GROUP_ERROR_MESSAGES);
  const [removeGroupMember] = useRemoveGroupMemberMutation();

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${user.displayName}?`,
      message: `They lose access to the messages of ${group.name}, and can return only if you invite them.`,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      const removal = removeGroupMember({ groupId: group.id, userId: user.id });
      await reportMutation(removal, `${user.displayName} was removed.`);
    }
  }

  if (role === 'owner') {
    return <UserRow user={user} trailing={<Pill label="Owner" />} />;
  }
  return (
    <UserRow
      user={user}
      action={
        group.membership === 'owner' && (
          <IconButton
            icon="person-remove-outline"
            label={`Remove ${user.displayName}`}
            disabled={!isOnline}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

function InviteeRow({ invite: { id, invitee } }: { invite: GroupInvite }) {
  const reportMutation = useMutationFeedback(GROUP_ERROR_MESSAGES);
  const [revokeGroupInvite] = useRevokeGroupInviteMutation();

  return (
    <UserRow
      user={invitee}
      action={
        <RowButton
          key={id}
          label="Revoke"
          subject={invitee.displayName}
          variant="plain"
          onPress={() => reportMutation(revokeGroupInvite(id), 'Invite revoked.')}
        />
      }
    />
  );
}
