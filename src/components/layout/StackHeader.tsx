import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../../constants/tokens';
import { MAX_CHROME_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { Touchable } from '../common/Touchable';
import { HeaderGradient } from './HeaderGradient';

interface StackHeaderProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** IconButtons of the `headerPlain` variant. */
  actions?: ReactNode;
  hasBackButton?: boolean;
  onTitlePress?: () => void;
}

/** The header of a pushed screen. `children`, such as a SearchField, go under the title. */
export function StackHeader({
  title,
  subtitle,
  actions,
  hasBackButton = true,
  onTitlePress,
  children,
}: StackHeaderProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: MAX_CHROME_FONT_SCALE };
  const titleStyle = [styles.title, !hasBackButton && styles.leadingTitle];

  const titleText = (
    <>
      <AppText {...textProps} role="heading" variant="heading" color="onFilled">
        {title}
      </AppText>
      {subtitle ? (
        <AppText {...textProps} variant="caption" color="onHeaderSecondary">
          {subtitle}
        </AppText>
      ) : null}
    </>
  );

  return (
    <HeaderGradient style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        {hasBackButton && (
          <IconButton
            icon="chevron-back"
            label="Back"
            variant="headerPlain"
            onPress={() => navigation.goBack()}
          />
        )}
        {onTitlePress ? (
          <Touchable onPress={() => onTitlePress()} style={titleStyle}>
            {titleText}
          </Touchable>
        ) : (
          <View style={titleStyle}>{titleText}</View>
        )}
        {actions}
      </View>
      {children && <View style={styles.accessory}>{children}</View>}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 6,
  },
  title: { flex: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  leadingTitle: { paddingLeft: 10 },
  accessory: { paddingTop: spacing.sm, paddingBottom: spacing.xs, paddingHorizontal: spacing.lg },
});
