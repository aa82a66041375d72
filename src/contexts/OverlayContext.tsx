import {
  createContext,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { useRequiredContext } from '../hooks/useRequiredContext';

type OverlayMap = ReadonlyMap<string, { content: ReactNode; onClose: () => void }>;

interface OverlayControls {
  setOverlays: Dispatch<SetStateAction<OverlayMap>>;
  closeOverlays: () => void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

/**
 * Draws sheets and dialogs above `children`, and hides what they cover from screen readers.
 *
 * Overlays are plain views and not React Native Modals, because iOS drops a modal, picker or share
 * sheet that is presented while another modal is open or dismissing.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState<OverlayMap>(new Map());

  // The topmost closes first, because closing a lower one can open a confirmation.
  const closeOverlays = useLatestCallback(() =>
    [...overlays.values()].reverse().forEach(({ onClose }) => onClose()),
  );
  const controls = useMemo(() => ({ setOverlays, closeOverlays }), [closeOverlays]);

  return (
    <OverlayContext value={controls}>
      <View role="main" collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([id, { content }], index) => (
        <View key={id} aria-hidden={index < overlays.size - 1} style={StyleSheet.absoluteFill}>
          {content}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the OverlayProvider. They see only the contexts above that provider. */
export function OverlayPortal({ onClose, children }: PropsWithChildren<{ onClose: () => void }>) {
  const { setOverlays } = useRequiredContext(OverlayContext, 'OverlayProvider');
  const id = useId();

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, { content: children, onClose }));
  }, [children, id, onClose, setOverlays]);

  useLayoutEffect(
    () => () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id))),
    [id, setOverlays],
  );

  return null;
}

/** Returns a function that closes every sheet and dialog, as a press on each one's scrim would. */
export function useCloseOverlays() {
  return useRequiredContext(OverlayContext, 'OverlayProvider').closeOverlays;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
