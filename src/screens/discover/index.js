import { Routes } from '../../navigation/routes';

export const discoverScreens = {
  [Routes.DISCOVER]: () => null,
};
