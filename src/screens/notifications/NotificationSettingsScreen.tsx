import { ErrorPlaceholder } from '../../components/common/ErrorPlaceholder';
import type { IconName } from '../../components/common/Icon';
import { NoticeLine } from '../../components/common/NoticeLine';
import { SectionHeading } from '../../components/common/SectionHeading';
import { ScrollScreen } from '../../components/layout/ScrollScreen';
import { StackHeader } from '../../components/layout/StackHeader';
import { ListSkeleton } from '../../components/lists/ListSkeleton';
import { RowGroup } from '../../components/lists/RowGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import type { Tone } from '../../constants/palettes';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useMutationFeedback } from '../../hooks/useMutationFeedback';
import { getErrorMessage } from '../../services/apiError';
import type { NotificationPreferences } from '../../services/generated/schema';
import {
  useGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from '../../services/notificationsApi';
import { NotificationPermissionHint } from './NotificationPermissionHint';

interface PreferenceRow {
  name: keyof NotificationPreferences;
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
}

const PREFERENCE_ROWS: PreferenceRow[] = [
  {
    name: 'messages',
    title: 'Messages',
    description: 'In chats you haven’t muted',
    icon: 'chatbubble',
    tone: 'accent',
  },
  {
    name: 'invites',
    title: 'Group invites',
    description: 'When a group invites you',
    icon: 'mail',
    tone: 'warning',
  },
  {
    name: 'requests',
    title: 'Connection requests',
    description: 'New and accepted requests',
    icon: 'person-add',
    tone: 'success',
  },
  {
    name: 'aiReady',
    title: 'AI results',
    description: 'Finished plans and valuations',
    icon: 'sparkles',
    tone: 'highlight',
  },
];

export function NotificationSettingsScreen() {
  const isOnline = useIsOnline();
  const reportMutation = useMutationFeedback();
  const query = useGetNotificationPreferencesQuery();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();
  const preferences = query.data;

  return (
    <ScrollScreen
      header={<StackHeader title="Notifications" />}
      lastUpdatedAt={query.fulfilledTimeStamp}
      onRefresh={query.refetch}
    >
      <NotificationPermissionHint />
      {preferences && (
        <>
          <SectionHeading title="Notify me about" />
          <RowGroup>
            {PREFERENCE_ROWS.map((row) => (
              <SwitchRow
                key={row.name}
                title={row.title}
                description={row.description}
                icon={row.icon}
                tone={row.tone}
                value={preferences[row.name]}
                disabled={!isOnline}
                onValueChange={(isEnabled) =>
                  reportMutation(updatePreferences({ [row.name]: isEnabled }))
                }
              />
            ))}
          </RowGroup>
          <NoticeLine
            text={
              isOnline
                ? 'These apply to all your devices. Alerts never show amounts from your plans or valuations.'
                : 'Go online to change these settings.'
            }
          />
        </>
      )}
      {!preferences && !query.error && <ListSkeleton rowCount={PREFERENCE_ROWS.length} />}
      {!preferences && query.error && (
        <ErrorPlaceholder
          message={getErrorMessage(query.error)}
          onRetry={async () => query.refetch()}
        />
      )}
    </ScrollScreen>
  );
}
