import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { AppLayout } from '../components/app/AppLayout';
import { ConfirmationProvider } from '../components/app/ConfirmationProvider';
import { createNavigationTheme, useTheme } from '../theme';
import { navigationRef } from './navigationRef';

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
const REDUCED_MOTION_OPTIONS = { ...SCREEN_OPTIONS, animation: 'fade' };

/** `screens` maps route names to components. Its first entry is the initial route. */
export function ScreenStack({ screens, ...containerProps }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const screenOptions = useReducedMotion() ? REDUCED_MOTION_OPTIONS : SCREEN_OPTIONS;

  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} {...containerProps}>
      <ConfirmationProvider>
        {/* Gives the content of sheets access to the navigation and confirmation contexts. */}
        <Portal.Host>
          <AppLayout>
            <Stack.Navigator screenOptions={screenOptions}>
              {Object.entries(screens).map(([name, component]) => (
                <Stack.Screen key={name} name={name} component={component} />
              ))}
            </Stack.Navigator>
          </AppLayout>
        </Portal.Host>
      </ConfirmationProvider>
    </NavigationContainer>
  );
}
