import { Routes } from '../../navigation/routes';
import { HomeScreen } from './HomeScreen';

export const homeScreens = {
  [Routes.HOME]: HomeScreen,
};
