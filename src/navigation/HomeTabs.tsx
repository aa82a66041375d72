import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { useInvitationCount } from '../hooks/useInvitationCount';
import { ChatsScreen } from '../screens/chats/ChatsScreen';
import { DocumentsScreen } from '../screens/documents/DocumentsScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { PlansScreen } from '../screens/plans/PlansScreen';
import { ValuationsScreen } from '../screens/valuations/ValuationsScreen';
import { selectUnreadMessageCount } from '../store/chat/conversationsSlice';
import { useAppSelector } from '../store/hooks';
import type { TabRoutes } from '../types/routes/appRoutes';
import { TabBar } from './TabBar';
import { usePreloadedTabCount } from './usePreloadedTabCount';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_SCREENS = [
  { name: 'Chats', getComponent: () => ChatsScreen },
  { name: 'Plans', getComponent: () => PlansScreen },
  { name: 'Valuations', getComponent: () => ValuationsScreen },
  { name: 'Documents', getComponent: () => DocumentsScreen },
  { name: 'People', getComponent: () => PeopleScreen },
] as const;

export function HomeTabs() {
  const preloadedCount = usePreloadedTabCount(TAB_SCREENS.length);
  const badgeCounts: Partial<Record<keyof TabRoutes, number>> = {
    Chats: useAppSelector(selectUnreadMessageCount),
    People: useInvitationCount(),
  };

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      {TAB_SCREENS.map(({ name, getComponent }, index) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={getComponent}
          options={{ lazy: index >= preloadedCount, tabBarBadge: badgeCounts[name] }}
        />
      ))}
    </Tabs.Navigator>
  );
}
