import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { readDeviceLocation, selectDeviceLocation } from '../store/deviceLocationSlice';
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
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        readUnlessPending();
      }
    });
    return () => subscription.remove();
  }, [location, store]);

  async function requestPosition() {
    await location.requestPermission();
    return store.dispatch(readDeviceLocation(location)).unwrap();
  }

  return { status, position, isLocating: pendingRequestId !== null, requestPosition };
}
