import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Routes Android's back button to `onBack` while `isEnabled`. */
export function useHardwareBack(isEnabled, onBack) {
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, onBack]);
}
