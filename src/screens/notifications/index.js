import { Routes } from '../../navigation/routes';
import { NotificationsScreen } from './NotificationsScreen';

export { NotificationManager } from './NotificationManager';

export const notificationScreens = {
  [Routes.NOTIFICATIONS]: NotificationsScreen,
};
