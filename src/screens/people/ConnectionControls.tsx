import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { ButtonRow } from '../../components/common/ButtonRow';
import { useConnectionActions } from '../../hooks/useConnectionActions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOpenDirectChat } from '../../hooks/useOpenDirectChat';
import type { ConnectionState, MemberProfile } from '../../services/generated/schema';
import { formatShortDate } from '../../utils/dates';

const STATE_DESCRIPTIONS: Record<ConnectionState, string> = {
  blocked: 'You’ve blocked this member.',
  connected: 'You’re connected.',
  declined: 'Your request wasn’t accepted.',
  incoming: 'Wants to connect with you.',
  none: 'Connect to send messages.',
  outgoing: 'Request sent. You can chat once it’s accepted.',
  self: 'This is how other members see you.',
};

interface ConnectionControlsProps {
  profile: MemberProfile;
  /** Of the main button: `secondary` on a screen that has a main action of its own. */
  variant?: 'primary' | 'secondary';
}

/** The connection state in words, and the buttons that it allows. */
export function ConnectionControls({ profile, variant = 'primary' }: ConnectionControlsProps) {
  const { connectionState } = profile.member;

  return (
    <>
      <AppText
        variant="small"
        color={connectionState === 'connected' ? 'success' : 'secondaryText'}
        align="center"
      >
        {STATE_DESCRIPTIONS[connectionState]}
        {profile.requestAllowedAt &&
          ` You can ask again on ${formatShortDate(profile.requestAllowedAt)}.`}
      </AppText>
      <ConnectionButtons key={connectionState} profile={profile} variant={variant} />
    </>
  );
}

function ConnectionButtons({ profile, variant }: ConnectionControlsProps) {
  const { user, connectionState, connectionId } = profile.member;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const actions = useConnectionActions(user);
  const { openDirectChat, isOpening } = useOpenDirectChat();
  const primary = { variant, size: 'compact', disabled: !isOnline } as const;
  const secondary = { ...primary, variant: 'secondary' } as const;

  const messageButton = (
    <Button
      label="Message"
      icon="chatbubble-outline"
      size="compact"
      variant={connectionState === 'connected' ? variant : 'secondary'}
      disabled={connectionState !== 'connected'}
      isBusy={isOpening}
      onPress={() => openDirectChat(user.id)}
    />
  );

  if (connectionState === 'self') {
    return (
      <Button
        label="Edit profile"
        size="compact"
        variant="secondary"
        onPress={() => navigation.navigate('ProfileEdit')}
      />
    );
  }
  if (connectionState === 'blocked') {
    return <Button {...secondary} label="Unblock" onPress={actions.removeBlock} />;
  }
  if (!connectionId) {
    return (
      <ButtonRow>
        <Button
          {...primary}
          label="Connect"
          icon="person-add-outline"
          disabled={!isOnline || connectionState === 'declined'}
          onPress={actions.sendRequest}
        />
        {messageButton}
      </ButtonRow>
    );
  }
  if (connectionState === 'incoming') {
    return (
      <ButtonRow>
        <Button {...primary} label="Accept" onPress={() => actions.acceptRequest(connectionId)} />
        <Button
          {...secondary}
          label="Decline"
          onPress={() => actions.declineRequest(connectionId)}
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      {connectionState === 'outgoing' && (
        <Button
          {...secondary}
          label="Withdraw"
          onPress={() => actions.withdrawRequest(connectionId)}
        />
      )}
      {messageButton}
    </ButtonRow>
  );
}
