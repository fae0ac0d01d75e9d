import { navigationRef } from '../../src/navigation/navigationRef';
import { Routes } from '../../src/navigation/routes';
import { ScreenStack } from '../../src/navigation/ScreenStack';
import { renderWithProviders } from './renderWithProviders';

const DEFAULT_ROUTE_NAME = 'ScreenUnderTest';

function BlankScreen() {
  return null;
}

const BLANK_SCREENS = Object.fromEntries(Object.values(Routes).map(name => [name, BlankScreen]));

/**
 * Renders `component` as a screen above `Routes.MAIN_TABS`. Every other route is blank, unless
 * `screens` maps its name to a component.
 *
 * @param {import('./renderWithProviders').RenderOptions & { params?: object, screens?: object }} [options]
 */
export function renderScreen(component, { params, screens = {}, ...options } = {}) {
  const name = Object.keys(screens).find(key => screens[key] === component) ?? DEFAULT_ROUTE_NAME;

  return renderWithProviders(
    <ScreenStack
      screens={{ ...BLANK_SCREENS, ...screens, [name]: component }}
      initialState={{ routes: [{ name: Routes.MAIN_TABS }, { name, params }] }}
    />,
    options,
  );
}

export function getCurrentRoute() {
  const { name, params } = navigationRef.getCurrentRoute();
  return { name, params };
}
