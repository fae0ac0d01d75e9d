import { Routes } from '../../navigation/routes';
import { DiscoverScreen } from './DiscoverScreen';

export const discoverScreens = {
  [Routes.DISCOVER]: DiscoverScreen,
};
