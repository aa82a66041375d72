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

const Tabs = createBottomTabNavigator<TabRoutes>();

export function HomeTabs() {
  const invitationCount = useInvitationCount();
  const unreadMessageCount = useAppSelector(selectUnreadMessageCount);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
    >
      <Tabs.Screen
        name="Chats"
        component={ChatsScreen}
        options={{ tabBarBadge: unreadMessageCount }}
      />
      <Tabs.Screen name="Plans" component={PlansScreen} />
      <Tabs.Screen name="Valuations" component={ValuationsScreen} />
      <Tabs.Screen name="Documents" component={DocumentsScreen} />
      <Tabs.Screen
        name="People"
        component={PeopleScreen}
        options={{ tabBarBadge: invitationCount }}
      />
    </Tabs.Navigator>
  );
}
