import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { screen } from '@testing-library/react-native';

import { getCurrentRoute, pressButtons, renderScreen } from '../../dev/testing';
import { FloatingTabBar } from './FloatingTabBar';
import { Routes } from './routes';

const Tabs = createBottomTabNavigator();

function BlankScreen() {
  return null;
}

function renderTabBar({ tabBarBadge, onCreatePress } = {}) {
  return renderScreen(() => (
    <Tabs.Navigator tabBar={props => <FloatingTabBar {...props} onCreatePress={onCreatePress} />}>
      <Tabs.Screen name={Routes.HOME} component={BlankScreen} />
      <Tabs.Screen name={Routes.NOTIFICATIONS} component={BlankScreen} options={{ tabBarBadge }} />
    </Tabs.Navigator>
  ));
}

it('opens the pressed tab', async () => {
  const { user } = await renderTabBar();

  await user.press(screen.getByRole('tab', { name: 'Notifications' }));

  expect(getCurrentRoute().name).toBe(Routes.NOTIFICATIONS);
});

it('announces the badge count', async () => {
  await renderTabBar({ tabBarBadge: 3 });

  expect(screen.getByRole('tab', { name: 'Notifications, 3 unread' })).toBeOnTheScreen();
});

it('caps the displayed badge count', async () => {
  await renderTabBar({ tabBarBadge: 100 });

  expect(screen.getByText('99+')).toBeOnTheScreen();
});

it('calls onCreatePress when the create button is pressed', async () => {
  const onCreatePress = jest.fn();
  const { user } = await renderTabBar({ onCreatePress });

  await pressButtons(user, 'Create');

  expect(onCreatePress).toHaveBeenCalledTimes(1);
});
