import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Avatar } from '../../components/common/Avatar';
import { IconButton } from '../../components/common/IconButton';
import { Pill } from '../../components/common/Pill';
import { ListRow } from '../../components/lists/ListRow';
import { RowButton } from '../../components/lists/RowButton';
import type { Group } from '../../services/generated/schema';
import { formatGroupSummary, getJoinRestriction } from './groupText';
import { useGroupActions } from './useGroupActions';

interface GroupRowProps {
  group: Group;
  subtitle?: string;
  trailing?: ReactNode;
  action?: ReactNode;
}

/** A group's photo, name and size. It opens Group Info. */
export function GroupRow({ group, subtitle = formatGroupSummary(group), ...rest }: GroupRowProps) {
  const navigation = useNavigation();

  return (
    <ListRow
      {...rest}
      title={group.name}
      subtitle={subtitle}
      leading={<Avatar name={group.name} photo={group.photo} icon="people" />}
      onPress={() => navigation.navigate('GroupInfo', { groupId: group.id })}
    />
  );
}

/** A GroupRow with Join, or for a member the way into the group's chat. */
export function JoinableGroupRow({ group }: { group: Group }) {
  const navigation = useNavigation();
  const { joinPublicGroup } = useGroupActions(group);
  const { conversationId } = group;
  const restriction = getJoinRestriction(group);

  if (conversationId) {
    return (
      <GroupRow
        group={group}
        action={
          <IconButton
            icon="chatbubbles-outline"
            label={`Open the chat of ${group.name}`}
            variant="tinted"
            onPress={() => navigation.navigate('Conversation', { conversationId })}
          />
        }
      />
    );
  }
  if (restriction) {
    return <GroupRow group={group} trailing={<Pill label={restriction.label} tone="neutral" />} />;
  }
  return (
    <GroupRow
      group={group}
      action={
        <RowButton key={group.id} label="Join" subject={group.name} onPress={joinPublicGroup} />
      }
    />
  );
}
