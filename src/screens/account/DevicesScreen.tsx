import { AppText } from '../../components/common/AppText';
import { IconCircle } from '../../components/common/IconCircle';
import { NoticeLine } from '../../components/common/NoticeLine';
import { Pill } from '../../components/common/Pill';
import { Screen } from '../../components/layout/Screen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { RowButton } from '../../components/lists/RowButton';
import { useConfirmation } from '../../contexts/DialogContext';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { useListDevicesInfiniteQuery, useSignOutDeviceMutation } from '../../services/accountApi';
import type { DeviceSession } from '../../services/generated/schema';
import { getPageItems } from '../../services/pagination';
import { formatRecentTimestamp, formatShortDate } from '../../utils/dates';

export function DevicesScreen() {
  const query = useListDevicesInfiniteQuery();
  const sessions = getPageItems(query.data);

  return (
    <Screen
      header={<StackHeader title="Signed-in devices" />}
      lastUpdatedAt={query.fulfilledTimeStamp}
    >
      <PagedList
        query={query}
        items={[
          ...sessions.filter(({ isCurrent }) => isCurrent),
          ...sessions.filter(({ isCurrent }) => !isCurrent),
        ]}
        keyExtractor={({ id }) => id}
        renderItem={(session) => <DeviceRow session={session} />}
        // The list always holds this device.
        empty={null}
        footer={
          sessions.length > 0 && (
            <NoticeLine text="If you don’t recognize a device, sign it out and change your password." />
          )
        }
      />
    </Screen>
  );
}

function DeviceRow({ session }: { session: DeviceSession }) {
  const requestConfirmation = useConfirmation();
  const reportMutation = useMutationFeedback();
  const [signOutDevice] = useSignOutDeviceMutation();
  const name = session.deviceName || 'Unknown device';

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: `Sign out ${name}?`,
      message: 'It loses access to your account and stops getting notifications.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) await reportMutation(signOutDevice(session.id), `${name} is signed out.`);
  }

  const tone = session.isCurrent ? 'success' : 'accent';
  return (
    <ListRow
      title={name}
      leading={<IconCircle icon="phone-portrait" tone={tone} size={40} />}
      subtitle={
        <AppText variant="small" color="secondaryText">
          {!session.isCurrent && `Active ${formatRecentTimestamp(session.lastUsedAt)}\n`}
          Since {formatShortDate(session.createdAt)}
        </AppText>
      }
      trailing={session.isCurrent && <Pill label="This device" tone="success" />}
      action={
        !session.isCurrent && (
          <RowButton key={session.id} label="Sign out" subject={name} onPress={confirmSignOut} />
        )
      }
    />
  );
}
