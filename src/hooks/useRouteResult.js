import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onResult` once each time that a picker screen returns to this route with `paramName`. */
export function useRouteResult(paramName, onResult) {
  const navigation = useNavigation();
  const result = useRoute().params?.[paramName];
  const handleResult = useEffectEvent(onResult);

  useEffect(() => {
    if (result) {
      handleResult(result);
      navigation.setParams({ [paramName]: undefined });
    }
  }, [navigation, paramName, result]);
}
