import { useMemo } from 'react';
import { useDispatch } from 'react-redux';

import { enqueueToast } from '../store/toastsSlice';
import { useServices } from './useServices';

/** Each function shows `message`, if given, as a toast. Success and error also play a haptic. */
export function useFeedback() {
  const dispatch = useDispatch();
  const { haptics } = useServices();

  return useMemo(() => {
    function showOutcome(tone, message) {
      haptics.playFeedback(tone);
      if (message) {
        dispatch(enqueueToast({ tone, message }));
      }
    }

    return {
      showSuccess: message => showOutcome('success', message),
      showError: message => showOutcome('error', message),
      showInfo: message => dispatch(enqueueToast({ tone: 'info', message })),
    };
  }, [dispatch, haptics]);
}
