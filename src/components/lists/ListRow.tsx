import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/tokens';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Touchable } from '../common/Touchable';

interface ListRowProps {
  title: string;
  /** A string is shown as one line of secondary text. */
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
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText weight="semibold" color={isDestructive ? 'danger' : 'text'} numberOfLines={2}>
          {title}
        </AppText>
        {typeof subtitle === 'string' ? (
          <AppText variant="small" color="secondaryText" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          aria-label={accessibleLabel}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs },
});
