import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/common/AppText';
import { CountBadge } from '../components/common/CountBadge';
import { Icon, type IconName } from '../components/common/Icon';
import { Touchable } from '../components/common/Touchable';
import { spacing } from '../constants/tokens';
import { MAX_CHROME_FONT_SCALE } from '../constants/typography';
import { usePalette } from '../contexts/PaletteContext';
import type { TabRoutes } from '../types/routes/appRoutes';

const tabIcons = {
  Chats: 'chatbubbles',
  Plans: 'flag',
  Valuations: 'pricetags',
  Documents: 'folder',
  People: 'people',
} as const satisfies Record<keyof TabRoutes, IconName>;

/** The tab bar. A screen's numeric `tabBarBadge` option is shown on its icon. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();

  function handlePress({ key, name }: (typeof state.routes)[number]) {
    // A list listens for this event, to scroll to its top when its own tab is pressed.
    navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    navigation.navigate(name);
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: palette.surface,
          borderColor: palette.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        const icon = tabIcons[route.name as keyof TabRoutes];
        const color = isSelected ? 'accent' : 'secondaryText';
        const badgeCount = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={badgeCount > 0 ? `${route.name}, ${badgeCount} new` : route.name}
            aria-selected={isSelected}
            onPress={() => handlePress(route)}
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
              {route.name}
            </AppText>
            <View aria-hidden style={styles.badge}>
              <CountBadge count={badgeCount} isAlert />
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: 6 },
  label: { paddingHorizontal: 2, fontSize: 11 },
  badge: { position: 'absolute', top: 3, left: '44%', right: spacing.xs, alignItems: 'center' },
});
