import { Routes } from '../../navigation/routes';
import { MatchDetailScreen } from './MatchDetailScreen';
import { MatchPlayersScreen } from './MatchPlayersScreen';
import { MyMatchesScreen } from './MyMatchesScreen';
import { RescheduleMatchScreen } from './RescheduleMatchScreen';
import { SubmitResultScreen } from './SubmitResultScreen';

export const matchScreens = {
  [Routes.MATCH_DETAIL]: MatchDetailScreen,
  [Routes.MATCH_PLAYERS]: MatchPlayersScreen,
  [Routes.MY_MATCHES]: MyMatchesScreen,
  [Routes.RESCHEDULE_MATCH]: RescheduleMatchScreen,
  [Routes.SUBMIT_RESULT]: SubmitResultScreen,
};
