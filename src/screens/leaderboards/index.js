import { Routes } from '../../navigation/routes';
import { LeaderboardsScreen } from './LeaderboardsScreen';

export const leaderboardScreens = {
  [Routes.LEADERBOARDS]: LeaderboardsScreen,
};
