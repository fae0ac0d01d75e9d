import { useNavigation, useRoute } from '@react-navigation/native';

import { useRouteResult } from '../../hooks/useRouteResult';
import { Routes } from '../../navigation/routes';

export const PlaceKind = Object.freeze({ LOCALITY: 'locality', VENUE: 'venue' });

/**
 * Returns a function that opens the place picker. The picker returns to the current route with the
 * `pickedPlace` param, so a screen can hold only one place field.
 */
export function usePlacePicker(kind, onPick) {
  const navigation = useNavigation();
  const route = useRoute();
  useRouteResult('pickedPlace', onPick);

  return params =>
    navigation.navigate(Routes.PLACE_PICKER, { kind, returnRouteName: route.name, ...params });
}

/** Returns the function with which a screen of the picker closes it and delivers a place. */
export function useReturnPlace() {
  const navigation = useNavigation();
  const { returnRouteName } = useRoute().params;

  return pickedPlace => navigation.popTo(returnRouteName, { pickedPlace }, { merge: true });
}
