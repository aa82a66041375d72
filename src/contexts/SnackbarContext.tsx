import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type PropsWithChildren,
} from 'react';

import { Snackbar, type SnackbarOptions } from '../components/modals/Snackbar';
import { useRequiredContext } from '../hooks/useRequiredContext';
import { playHaptic } from '../utils/haptics';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

interface SnackbarControls {
  showSnackbar: (options: SnackbarOptions) => void;
  hideSnackbar: () => void;
}

const SnackbarContext = createContext<SnackbarControls | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren) {
  const [snackbar, setSnackbar] = useState<SnackbarOptions | null>(null);

  const showSnackbar = useCallback((options: SnackbarOptions) => {
    if (options.kind) {
      playHaptic(options.kind === 'success' ? 'success' : 'failure');
    }
    setSnackbar(options);
  }, []);

  const controls = useMemo(
    () => ({ showSnackbar, hideSnackbar: () => setSnackbar(null) }),
    [showSnackbar],
  );

  useEffect(() => {
    if (!snackbar) {
      return;
    }
    const needsAttention = snackbar.kind === 'error' || snackbar.action !== undefined;
    const durationMs = needsAttention ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(() => setSnackbar(null), durationMs);
    return () => clearTimeout(timer);
  }, [snackbar]);

  return (
    <SnackbarContext value={controls}>
      {children}
      {snackbar && <Snackbar {...snackbar} onDismiss={controls.hideSnackbar} />}
    </SnackbarContext>
  );
}

/** Returns a function that shows a transient message, replacing the current one. */
export function useSnackbar() {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider').showSnackbar;
}

export function useHideSnackbar() {
  return useRequiredContext(SnackbarContext, 'SnackbarProvider').hideSnackbar;
}
