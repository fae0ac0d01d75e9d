import { Routes } from '../../navigation/routes';

export const notificationScreens = {
  [Routes.NOTIFICATIONS]: () => null,
};
