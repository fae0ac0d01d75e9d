import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { discoverScreens } from '../screens/discover';
import { homeScreens } from '../screens/home';
import { leaderboardScreens } from '../screens/leaderboards';
import { NotificationManager, notificationScreens } from '../screens/notifications';
import { useGetUnreadCountQuery } from '../services/api';
import { CreateActionsSheet } from './CreateActionsSheet';
import { usePendingRoute } from './deepLinks';
import { FloatingTabBar } from './FloatingTabBar';
import { Routes } from './routes';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = {
  ...homeScreens,
  ...discoverScreens,
  ...leaderboardScreens,
  ...notificationScreens,
};
const SCREEN_OPTIONS = { headerShown: false };

const selectUnreadCount = ({ data }) => ({ unreadCount: data?.unreadCount });

export function MainTabs({ navigation }) {
  const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);
  const { unreadCount } = useGetUnreadCountQuery(undefined, {
    selectFromResult: selectUnreadCount,
  });
  const badges = { [Routes.NOTIFICATIONS]: unreadCount };

  usePendingRoute(navigation);

  return (
    <>
      <Tabs.Navigator
        screenOptions={SCREEN_OPTIONS}
        tabBar={tabBarProps => (
          <FloatingTabBar {...tabBarProps} onCreatePress={() => setIsCreateSheetVisible(true)} />
        )}
      >
        {Object.entries(TAB_SCREENS).map(([name, component]) => (
          <Tabs.Screen
            key={name}
            name={name}
            component={component}
            options={{ tabBarBadge: badges[name] }}
          />
        ))}
      </Tabs.Navigator>
      <CreateActionsSheet
        isVisible={isCreateSheetVisible}
        onClose={() => setIsCreateSheetVisible(false)}
      />
      <NotificationManager />
    </>
  );
}
