import { Routes } from '../../navigation/routes';

export const authScreens = {
  [Routes.SIGN_IN]: () => null,
};
