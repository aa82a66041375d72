import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../constants/tokens';
import { MAX_CHROME_FONT_SCALE } from '../../constants/typography';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';
import { HeaderGradient } from './HeaderGradient';

interface TabHeaderProps extends PropsWithChildren {
  title: string;
  /** IconButtons of the `header` variant, shown before the profile button. */
  actions?: ReactNode;
}

/** The header of a tab. `children`, such as a SearchField, go under the title. */
export function TabHeader({ title, actions, children }: TabHeaderProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();

  return (
    <HeaderGradient style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant="title"
          color="onFilled"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
          style={styles.title}
        >
          {title}
        </AppText>
        {actions}
        <IconButton
          icon="person"
          label="My profile"
          variant="header"
          onPress={() => navigation.navigate('MyProfile')}
        />
      </View>
      {children}
    </HeaderGradient>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
