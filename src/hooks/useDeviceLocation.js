import { useEffect } from 'react';
import { useSelector, useStore } from 'react-redux';

import { readDeviceLocation, selectDeviceLocation } from '../store/deviceLocationSlice';
import { subscribeToForeground } from '../utils/subscribeToForeground';
import { useServices } from './useServices';

/**
 * Reads the device location on first use and on each return to the foreground.
 * `status` is a LocationStatus, or null before the first result. Only `requestPosition` prompts.
 */
export function useDeviceLocation() {
  const store = useStore();
  const { location } = useServices();
  const { status, position, pendingRequestId } = useSelector(selectDeviceLocation);

  useEffect(() => {
    const getLocationState = () => selectDeviceLocation(store.getState());
    function readUnlessPending() {
      if (getLocationState().pendingRequestId === null) {
        store.dispatch(readDeviceLocation(location));
      }
    }

    if (getLocationState().status === null) {
      readUnlessPending();
    }
    return subscribeToForeground(readUnlessPending);
  }, [location, store]);

  async function requestPosition() {
    await location.requestPermission();
    return store.dispatch(readDeviceLocation(location)).unwrap();
  }

  return { status, position, isLocating: pendingRequestId !== null, requestPosition };
}
