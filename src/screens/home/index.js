import { Routes } from '../../navigation/routes';

export const homeScreens = {
  [Routes.HOME]: () => null,
};
