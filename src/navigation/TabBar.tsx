import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import { usePalette } from '../contexts/PaletteContext';
import type { TabRoutes } from '../types/routes/appRoutes';
import { TabButton } from './TabButton';

/** The tab bar. A screen's numeric `tabBarBadge` option is shown on its icon. */
export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps) {
  const palette = usePalette();

  const handlePress = useLatestCallback((routeKey: string, name: string) => {
    // A list listens for this event, to scroll to its top when its own tab is pressed.
    navigation.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    navigation.navigate(name);
  });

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
      {state.routes.map(({ key, name }, index) => (
        <TabButton
          key={key}
          routeKey={key}
          name={name as keyof TabRoutes}
          isSelected={index === state.index}
          badgeCount={Number(descriptors[key]?.options.tabBarBadge ?? 0)}
          onPress={handlePress}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
});
