import { subscribeToForeground } from '../utils/subscribeToForeground';
import { reportConnectivity, selectIsReportedOnline } from './connectivitySlice';
import { reportResumption } from './resumptionsSlice';

/** Reports connectivity and foreground changes to the store. Returns the unsubscribe function. */
export function subscribeToDeviceEvents({ dispatch, getState }, connectivity) {
  const unsubscribeFromForeground = subscribeToForeground(() => dispatch(reportResumption()));
  const unsubscribeFromConnectivity = connectivity.subscribe(isOnline => {
    const wasOnline = selectIsReportedOnline(getState());
    dispatch(reportConnectivity(isOnline));
    if (isOnline && !wasOnline) {
      dispatch(reportResumption());
    }
  });

  return () => {
    unsubscribeFromForeground();
    unsubscribeFromConnectivity();
  };
}
