import { useState } from 'react';

import { AppProviders } from './components/app/AppProviders';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';

/** `services` holds one adapter per device capability. The entry point supplies them. */
export function App({ services }) {
  const [store] = useState(() => createStore(services));

  return (
    <AppProviders services={services} store={store}>
      <RootNavigator />
    </AppProviders>
  );
}
