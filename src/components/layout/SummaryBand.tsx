import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useIsOnline } from '../../hooks/useIsOnline';
import { HeaderGradient } from './HeaderGradient';

const OVERLAP_HEIGHT = 40;
/** Fills the gap that opens when the content is pulled down. */
const OVERSCROLL_HEIGHT = 600;

/**
 * Continues the header behind the top of a card, as the first child of scrolling content.
 * Offline, the banner lies between the header and the card, so there is nothing to continue.
 */
export function SummaryBand({ children }: PropsWithChildren) {
  const isOnline = useIsOnline();

  return (
    <View style={[styles.cards, isOnline && styles.overlapping]}>
      {isOnline && <HeaderGradient style={styles.band} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  overlapping: { marginTop: -spacing.lg },
  band: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: -spacing.lg,
    right: -spacing.lg,
    height: OVERSCROLL_HEIGHT + OVERLAP_HEIGHT,
  },
});
