import { useFocusEffect } from '@react-navigation/native';
import { startTransition, useCallback, useState } from 'react';

/** Leaves time for the previous tab's requests and renders, and for input between two mounts. */
export const TAB_PRELOAD_INTERVAL_MS = 400;

/**
 * Returns how many tabs to mount before they are opened. It starts at 1, and rises to `tabCount`
 * one tab at a time, pausing while another screen covers the tabs.
 */
export function usePreloadedTabCount(tabCount: number): number {
  const [preloadedCount, setPreloadedCount] = useState(1);

  useFocusEffect(
    useCallback(() => {
      if (preloadedCount < tabCount) {
        const preloadNextTab = () => startTransition(() => setPreloadedCount(preloadedCount + 1));
        const timer = setTimeout(preloadNextTab, TAB_PRELOAD_INTERVAL_MS);
        return () => clearTimeout(timer);
      }
    }, [preloadedCount, tabCount]),
  );

  return preloadedCount;
}
