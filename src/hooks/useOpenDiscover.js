import { useNavigation } from '@react-navigation/native';

import { Routes } from '../navigation/routes';

/** Returns `openDiscover(segment)`, which closes the screens above the tabs. */
export function useOpenDiscover() {
  const navigation = useNavigation();

  return segment =>
    navigation.popTo(Routes.MAIN_TABS, { screen: Routes.DISCOVER, params: { segment } });
}
