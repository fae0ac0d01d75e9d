import { Routes } from '../../navigation/routes';
import { ChallengeDetailScreen } from './ChallengeDetailScreen';
import { CounterChallengeScreen } from './CounterChallengeScreen';
import { MyChallengesScreen } from './MyChallengesScreen';
import { OpponentPickerScreen } from './OpponentPickerScreen';
import { PostChallengeScreen } from './PostChallengeScreen';

export const challengeScreens = {
  [Routes.POST_CHALLENGE]: PostChallengeScreen,
  [Routes.OPPONENT_PICKER]: OpponentPickerScreen,
  [Routes.COUNTER_CHALLENGE]: CounterChallengeScreen,
  [Routes.CHALLENGE_DETAIL]: ChallengeDetailScreen,
  [Routes.MY_CHALLENGES]: MyChallengesScreen,
};
