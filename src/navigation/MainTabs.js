import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useState } from 'react';

import { discoverScreens } from '../screens/discover';
import { homeScreens } from '../screens/home';
import { leaderboardScreens } from '../screens/leaderboards';
import { notificationScreens } from '../screens/notifications';
import { CreateActionsSheet } from './CreateActionsSheet';
import { usePendingRoute } from './deepLinks';
import { FloatingTabBar } from './FloatingTabBar';

const Tabs = createBottomTabNavigator();

const TAB_SCREENS = {
  ...homeScreens,
  ...discoverScreens,
  ...leaderboardScreens,
  ...notificationScreens,
};
const SCREEN_OPTIONS = { headerShown: false };

export function MainTabs({ navigation }) {
  const [isCreateSheetVisible, setIsCreateSheetVisible] = useState(false);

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
          <Tabs.Screen key={name} name={name} component={component} />
        ))}
      </Tabs.Navigator>
      <CreateActionsSheet
        isVisible={isCreateSheetVisible}
        onClose={() => setIsCreateSheetVisible(false)}
      />
    </>
  );
}
