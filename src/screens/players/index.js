import { Routes } from '../../navigation/routes';

export const playerScreens = {
  [Routes.PROFILE_SETUP]: () => null,
};
