import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { discoverScreens } from '../screens/discover';
import { homeScreens } from '../screens/home';
import { leaderboardScreens } from '../screens/leaderboards';
import { notificationScreens } from '../screens/notifications';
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
  usePendingRoute(navigation);

  return (
    <Tabs.Navigator
      screenOptions={SCREEN_OPTIONS}
      tabBar={tabBarProps => <FloatingTabBar {...tabBarProps} />}
    >
      {Object.entries(TAB_SCREENS).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
