import { StyleSheet, View } from 'react-native';

import { radii } from '../../constants/tokens';
import { MAX_CHROME_FONT_SCALE } from '../../constants/typography';
import { usePalette } from '../../contexts/PaletteContext';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  /** Uses red, which stands out on the blue header and on tab icons. */
  isAlert?: boolean;
}

/** A count of unread or pending items. Renders nothing for 0. */
export function CountBadge({ count, isAlert = false }: CountBadgeProps) {
  const palette = usePalette();
  if (count === 0) {
    return null;
  }

  return (
    <View
      style={[styles.badge, { backgroundColor: isAlert ? palette.filledDanger : palette.filled }]}
    >
      <AppText
        variant="caption"
        weight="semibold"
        color="onFilled"
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
      >
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.full,
  },
});
