import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../constants/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface SectionHeadingProps {
  title: string;
  action?: { label: string; onPress: () => void };
  trailing?: ReactNode;
}

export function SectionHeading({ title, action, trailing }: SectionHeadingProps) {
  return (
    <View style={styles.row}>
      <AppText role="heading" variant="heading" style={styles.title}>
        {title}
      </AppText>
      {trailing}
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="small" weight="semibold" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginTop: spacing.xs },
  title: { flex: 1 },
  // The negative margin keeps the heading's height independent of the touch target's.
  action: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginVertical: -10,
  },
});
