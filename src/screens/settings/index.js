import { Routes } from '../../navigation/routes';
import { AboutScreen } from './AboutScreen';
import { DeleteAccountScreen } from './DeleteAccountScreen';
import { SettingsScreen } from './SettingsScreen';

export const settingsScreens = {
  [Routes.SETTINGS]: SettingsScreen,
  [Routes.ABOUT]: AboutScreen,
  [Routes.DELETE_ACCOUNT]: DeleteAccountScreen,
};
