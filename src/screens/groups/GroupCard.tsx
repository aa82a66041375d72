import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Avatar } from '../../components/common/Avatar';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { Card } from '../../components/common/Card';
import { ExpandableText } from '../../components/common/ExpandableText';
import { NoticeLine } from '../../components/common/NoticeLine';
import { spacing } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveScreen } from '../../hooks/useLeaveScreen';
import type { Group } from '../../services/generated/schema';
import { formatGroupSummary, getJoinRestriction } from './groupText';
import { useGroupActions } from './useGroupActions';

/** A group's photo and description, with the main actions that the viewer's membership allows. */
export function GroupCard({ group }: { group: Group }) {
  const { conversationId } = group;

  return (
    <Card>
      <View style={styles.identity}>
        <Avatar name={group.name} photo={group.photo} icon="people" size={80} />
        <AppText role="heading" variant="heading" align="center" style={styles.name}>
          {group.name}
        </AppText>
        <AppText variant="small" color="secondaryText" align="center">
          {formatGroupSummary(group)}
        </AppText>
      </View>
      {group.description !== '' && <ExpandableText text={group.description} />}
      {conversationId ? (
        <MemberButtons group={group} conversationId={conversationId} />
      ) : (
        <JoinButtons group={group} />
      )}
    </Card>
  );
}

function MemberButtons({ group, conversationId }: { group: Group; conversationId: string }) {
  const navigation = useNavigation();

  return (
    <ButtonRow>
      <Button
        label="Open chat"
        icon="chatbubbles-outline"
        size="compact"
        onPress={() => navigation.navigate('Conversation', { conversationId }, { pop: true })}
      />
      {group.membership === 'owner' && (
        <Button
          label="Invite"
          icon="person-add-outline"
          size="compact"
          variant="secondary"
          onPress={() => navigation.navigate('GroupInvite', { groupId: group.id })}
        />
      )}
    </ButtonRow>
  );
}

function JoinButtons({ group }: { group: Group }) {
  const leaveScreen = useLeaveScreen();
  const isOnline = useIsOnline();
  const { joinPublicGroup, acceptInvite, declineInvite } = useGroupActions(group);
  const { inviteId } = group;
  const restriction = getJoinRestriction(group);

  async function handleDecline(id: string) {
    if (await declineInvite(id)) leaveScreen();
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={inviteId ? 'Accept' : 'Join'}
          size="compact"
          disabled={!isOnline || restriction !== undefined}
          onPress={() => (inviteId ? acceptInvite(inviteId) : joinPublicGroup())}
        />
        {inviteId && (
          <Button
            label="Decline"
            size="compact"
            variant="secondary"
            disabled={!isOnline}
            onPress={() => handleDecline(inviteId)}
          />
        )}
      </ButtonRow>
      {restriction && <NoticeLine text={restriction.message} />}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center' },
  name: { maxWidth: '100%', marginTop: spacing.md },
});
