import { Routes } from '../../navigation/routes';
import { BlockedUsersScreen } from './BlockedUsersScreen';
import { ReportScreen } from './ReportScreen';

export const safetyScreens = {
  [Routes.REPORT]: ReportScreen,
  [Routes.BLOCKED_USERS]: BlockedUsersScreen,
};
