import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { reportConnectivity, selectIsReportedOnline } from './connectivitySlice';

/** Tracks connectivity and refetches on reconnect and foreground. Returns the unsubscribe function. */
export function subscribeToDeviceEvents(store, connectivity) {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
    const appStateSubscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(onFocus());
      }
    });
    const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
      const wasOnline = selectIsReportedOnline(store.getState());
      dispatch(reportConnectivity(isOnline));
      if (isOnline && !wasOnline) {
        dispatch(onOnline());
      }
    });

    return () => {
      appStateSubscription.remove();
      unsubscribeFromConnectivity();
    };
  });
}
