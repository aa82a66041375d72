import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { usePalette } from '../../contexts/PaletteContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { OfflineBanner } from './OfflineBanner';
import { ScreenFooter } from './ScreenFooter';

export interface ScreenProps extends PropsWithChildren {
  header: ReactNode;
  /** Buttons pinned to the bottom. */
  footer?: ReactNode;
  /** When the cached data was fetched, for the offline banner: a query's `fulfilledTimeStamp`. */
  lastUpdatedAt?: number;
}

/** The frame of every screen: header, offline banner, unpadded content and an optional footer. */
export function Screen({ header, footer, lastUpdatedAt, children }: ScreenProps) {
  const palette = usePalette();
  const isOnline = useIsOnline();

  return (
    <View style={[styles.fill, { backgroundColor: palette.background }]}>
      {header}
      {!isOnline && <OfflineBanner lastUpdatedAt={lastUpdatedAt} />}
      <View style={styles.fill}>{children}</View>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
