import { Routes } from '../../navigation/routes';

export const leaderboardScreens = {
  [Routes.LEADERBOARDS]: () => null,
};
