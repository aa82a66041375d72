import { Linking } from 'react-native';

import { Callout } from './Callout';
import type { IconName } from './Icon';

interface PermissionCalloutProps {
  title: string;
  /** Why the permission is needed, and what still works without it. */
  message: string;
  icon?: IconName;
}

/** Explains a denied permission and links to the app's page in the system settings. */
export function PermissionCallout({ icon = 'lock-closed', ...textProps }: PermissionCalloutProps) {
  return (
    <Callout
      {...textProps}
      tone="warning"
      icon={icon}
      action={{ label: 'Open Settings', onPress: () => Linking.openSettings() }}
    />
  );
}
