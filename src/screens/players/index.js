import { Routes } from '../../navigation/routes';
import { EditProfileScreen } from './EditProfileScreen';
import { PlayerDetailScreen } from './PlayerDetailScreen';
import { PlayerMatchesScreen } from './PlayerMatchesScreen';
import { ProfileSetupScreen } from './ProfileSetupScreen';

export const playerScreens = {
  [Routes.PROFILE_SETUP]: ProfileSetupScreen,
  [Routes.EDIT_PROFILE]: EditProfileScreen,
  [Routes.PLAYER_PROFILE]: PlayerDetailScreen,
  [Routes.PLAYER_MATCHES]: PlayerMatchesScreen,
};
