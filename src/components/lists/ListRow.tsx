import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ListRowProps {
  title: string;
  /** A string is shown as secondary text. */
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Non-interactive content at the end of the row. */
  trailing?: ReactNode;
  /** A control beside the row's own touch target, so that screen readers reach both. */
  action?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  'aria-label'?: string;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  action,
  hasChevron = false,
  isDestructive = false,
  onPress,
  onLongPress,
  'aria-label': accessibleLabel,
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const contentStyle = [styles.content, hasLargeText && styles.wideContent];

  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText
          weight="semibold"
          color={isDestructive ? 'danger' : 'text'}
          numberOfLines={hasLargeText ? 4 : 2}
        >
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="small" color="secondaryText" numberOfLines={hasLargeText ? 3 : 2}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
        {hasLargeText && trailing && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!hasLargeText && trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View style={[styles.row, hasLargeText && styles.wrappingRow]}>
      {onPress ? (
        <Touchable
          aria-label={accessibleLabel}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={contentStyle}
        >
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {action && <View style={hasLargeText && styles.wrappingAction}>{action}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  // With large text, an icon button still fits beside the content, and a labelled one wraps under it.
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'flex-end', rowGap: 0 },
  wideContent: { flexBasis: '75%' },
  wrappingAction: { paddingVertical: spacing.sm },
  text: { flex: 1 },
  stackedTrailing: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
});
