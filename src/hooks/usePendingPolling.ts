import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { useIsOnline } from './useIsOnline';

const POLLING_INTERVAL_MS = 5000;

/** Refetches a visible record while it is pending, because the socket's event can be missed. */
export function usePendingPolling(isPending: boolean, refetch: () => unknown): void {
  const isOnline = useIsOnline();
  const shouldPoll = isPending && isOnline;

  // `useIsFocused` would render the whole screen again on each change of focus.
  useFocusEffect(
    useCallback(() => {
      if (shouldPoll) {
        const timer = setInterval(refetch, POLLING_INTERVAL_MS);
        return () => clearInterval(timer);
      }
    }, [refetch, shouldPoll]),
  );
}
