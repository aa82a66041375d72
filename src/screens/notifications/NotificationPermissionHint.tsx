import { Callout } from '../../components/common/Callout';
import { PermissionCallout } from '../../components/common/PermissionCallout';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectNotificationPermission } from '../../store/notifications/notificationsSlice';
import { requestNotificationPermission } from '../../store/notifications/notificationThunks';

/** Says why this phone shows no notifications, and how to change that. */
export function NotificationPermissionHint() {
  const dispatch = useAppDispatch();
  const permission = useAppSelector(selectNotificationPermission);

  if (permission === 'denied') {
    return (
      <PermissionCallout
        icon="notifications-off"
        title="Notifications are off for Covestly"
        message="Allow them in your phone’s settings to get alerts. You’ll still see everything when you open the app."
      />
    );
  }
  if (permission === 'requestable') {
    return (
      <Callout
        tone="accent"
        icon="notifications"
        title="Get alerts on this phone"
        message="Know when someone writes to you or a result is ready, even while Covestly is closed."
        action={{
          label: 'Turn on notifications',
          onPress: () => dispatch(requestNotificationPermission()),
        }}
      />
    );
  }
  return null;
}
