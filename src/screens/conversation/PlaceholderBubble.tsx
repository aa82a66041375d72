import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/common/AppText';
import { Icon, type IconName } from '../../components/common/Icon';
import { Touchable } from '../../components/common/Touchable';
import { radii, sizes, spacing } from '../../constants/tokens';
import { usePalette } from '../../contexts/PaletteContext';

interface PlaceholderBubbleProps {
  icon: IconName;
  text: string;
  /** Adds a Show action. */
  onReveal?: () => void;
}

/** Stands in the place of a message whose content is deleted or hidden. */
export function PlaceholderBubble({ icon, text, onReveal }: PlaceholderBubbleProps) {
  const style = [styles.bubble, { borderColor: usePalette().border }];
  const content = (
    <>
      <Icon name={icon} size={16} />
      <AppText variant="small" color="secondaryText" style={styles.text}>
        {text}
      </AppText>
    </>
  );

  if (!onReveal) return <View style={style}>{content}</View>;
  return (
    <Touchable onPress={onReveal} style={style}>
      {content}
      <AppText variant="small" weight="semibold" color="accent">
        Show
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bubble: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderRadius: radii.card,
  },
  text: { flexShrink: 1 },
});
