import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';

type OverlayMap = ReadonlyMap<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<OverlayMap>> | null>(null);

/**
 * Draws sheets and dialogs above `children`, and hides what they cover from screen readers.
 *
 * Overlays are plain views and not React Native Modals, because iOS drops a modal, picker or share
 * sheet that is presented while another modal is open or dismissing.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState<OverlayMap>(new Map());

  return (
    <OverlayContext value={setOverlays}>
      <View role="main" collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
      </View>
      {Array.from(overlays, ([id, overlay], index) => (
        <View key={id} aria-hidden={index < overlays.size - 1} style={StyleSheet.absoluteFill}>
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the OverlayProvider. They see only the contexts above that provider. */
export function OverlayPortal({ children }: PropsWithChildren) {
  const setOverlays = useRequiredContext(OverlayContext, 'OverlayProvider');
  const id = useId();

  useLayoutEffect(() => {
    setOverlays((overlays) => new Map(overlays).set(id, children));
  }, [children, id, setOverlays]);

  useLayoutEffect(
    () => () => setOverlays((overlays) => new Map([...overlays].filter(([key]) => key !== id))),
    [id, setOverlays],
  );

  return null;
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
