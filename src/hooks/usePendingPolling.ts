import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsOnline } from './useIsOnline';

const POLLING_INTERVAL_MS = 5000;

/** Refetches a visible record while it is pending, because the socket's event can be missed. */
export function usePendingPolling(isPending: boolean, refetch: () => unknown): void {
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();
  const shouldPoll = isPending && isFocused && isOnline;

  useEffect(() => {
    if (shouldPoll) {
      const timer = setInterval(refetch, POLLING_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [refetch, shouldPoll]);
}
