import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/CountBadge';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { spacing } from '../constants/tokens';
import { MAX_CHROME_FONT_SCALE } from '../constants/typography';
import type { TabRoutes } from '../types/routes/appRoutes';

const TAB_ICONS = {
  Chats: 'chatbubbles',
  Plans: 'flag',
  Valuations: 'pricetags',
  Documents: 'folder',
  People: 'people',
} as const satisfies Record<keyof TabRoutes, IconName>;

interface TabButtonProps {
  routeKey: string;
  name: keyof TabRoutes;
  isSelected: boolean;
  badgeCount: number;
  onPress: (routeKey: string, name: keyof TabRoutes) => void;
}

export const TabButton = memo(function TabButton({
  routeKey,
  name,
  isSelected,
  badgeCount,
  onPress,
}: TabButtonProps) {
  const icon = TAB_ICONS[name];
  const color = isSelected ? 'accent' : 'secondaryText';

  return (
    <Touchable
      role="tab"
      aria-label={badgeCount > 0 ? `${name}, ${badgeCount} new` : name}
      aria-selected={isSelected}
      onPress={() => onPress(routeKey, name)}
      style={styles.tab}
    >
      <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText
        variant="caption"
        weight={isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
        style={styles.label}
      >
        {name}
      </AppText>
      <View aria-hidden style={styles.badge}>
        <CountBadge count={badgeCount} isAlert />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  label: { paddingHorizontal: 2, fontSize: 11 },
  // Wide enough for "99+" on one line in the tab of a small phone.
  badge: { position: 'absolute', top: 3, left: '38%', right: 0, alignItems: 'center' },
});
