import { RootNavigator } from '../../src/navigation/RootNavigator';
import { renderWithProviders } from './renderWithProviders';

/**
 * Renders the whole app. index.js does not export it, because importing it loads every screen.
 *
 * @param {import('./renderWithProviders').RenderOptions} [options]
 */
export function renderApp(options = {}) {
  return renderWithProviders(<RootNavigator />, options);
}
