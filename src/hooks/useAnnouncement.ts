import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has the screen reader speak `message` when it appears or changes, since iOS has no live regions.
 * A screen that is mounted but not shown, such as a preloaded tab, stays silent.
 */
export function useAnnouncement(message: string | undefined): void {
  // It is undefined outside the navigator, as in a snackbar.
  const navigation = use(NavigationContext);

  useEffect(() => {
    if (message && (navigation?.isFocused() ?? true)) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message, navigation]);
}
