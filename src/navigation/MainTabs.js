import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { DiscoverScreen } from '../screens/discover/DiscoverScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LeaderboardsScreen } from '../screens/leaderboards/LeaderboardsScreen';
import { NotificationManager } from '../screens/notifications/NotificationManager';
import { NotificationsScreen } from '../screens/notifications/NotificationsScreen';
import { useGetUnreadCountQuery } from '../services/api';
import { CreateActionsSheet } from './CreateActionsSheet';
import { usePendingRoute } from './deepLinks';
import { FloatingTabBar } from './FloatingTabBar';
import { Routes } from './routes';

const Tabs = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const selectUnreadCount = ({ data }) => ({ unreadCount: data?.unreadCount });

export function MainTabs({ navigation }) {
  const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);
  const { unreadCount } = useGetUnreadCountQuery(undefined, {
    selectFromResult: selectUnreadCount,
  });
  usePendingRoute(navigation);

  return (
    <>
      <Tabs.Navigator
        screenOptions={SCREEN_OPTIONS}
        tabBar={tabBarProps => (
          <FloatingTabBar {...tabBarProps} onCreatePress={() => setIsCreateSheetVisible(true)} />
        )}
      >
        <Tabs.Screen name={Routes.HOME} component={HomeScreen} />
        <Tabs.Screen name={Routes.DISCOVER} component={DiscoverScreen} />
        <Tabs.Screen name={Routes.LEADERBOARDS} component={LeaderboardsScreen} />
        <Tabs.Screen
          name={Routes.NOTIFICATIONS}
          component={NotificationsScreen}
          options={{ tabBarBadge: unreadCount }}
        />
      </Tabs.Navigator>
      <CreateActionsSheet
        isVisible={isCreateSheetVisible}
        onClose={() => setIsCreateSheetVisible(false)}
      />
      <NotificationManager />
    </>
  );
}
