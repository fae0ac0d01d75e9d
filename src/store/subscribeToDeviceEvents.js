import { setupListeners } from '@reduxjs/toolkit/query';

import { subscribeToForeground } from '../utils/subscribeToForeground';
import { reportConnectivity, selectIsReportedOnline } from './connectivitySlice';

/** Tracks connectivity and refetches on reconnect and foreground. Returns the unsubscribe function. */
export function subscribeToDeviceEvents(store, connectivity) {
  return setupListeners(store.dispatch, (dispatch, { onFocus, onOnline }) => {
    const unsubscribeFromForeground = subscribeToForeground(() => dispatch(onFocus()));
    const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
      const wasOnline = selectIsReportedOnline(store.getState());
      dispatch(reportConnectivity(isOnline));
      if (isOnline && !wasOnline) {
        dispatch(onOnline());
      }
    });

    return () => {
      unsubscribeFromForeground();
      unsubscribeFromConnectivity();
    };
  });
}
