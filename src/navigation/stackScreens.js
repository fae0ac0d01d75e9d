import { SignInScreen } from '../screens/auth/SignInScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { ChallengeDetailScreen } from '../screens/challenges/ChallengeDetailScreen';
import { CounterChallengeScreen } from '../screens/challenges/CounterChallengeScreen';
import { OpponentPickerScreen } from '../screens/challenges/OpponentPickerScreen';
import { PostChallengeScreen } from '../screens/challenges/PostChallengeScreen';
import { UserChallengesScreen } from '../screens/challenges/UserChallengesScreen';
import { ClubDetailScreen } from '../screens/clubs/ClubDetailScreen';
import { ClubMatchesScreen } from '../screens/clubs/ClubMatchesScreen';
import { ClubMembersScreen } from '../screens/clubs/ClubMembersScreen';
import { CreateClubScreen } from '../screens/clubs/CreateClubScreen';
import { EditClubScreen } from '../screens/clubs/EditClubScreen';
import { InvitePlayersScreen } from '../screens/clubs/InvitePlayersScreen';
import { JoinClubScreen } from '../screens/clubs/JoinClubScreen';
import { MatchDetailScreen } from '../screens/matches/MatchDetailScreen';
import { MatchPlayersScreen } from '../screens/matches/MatchPlayersScreen';
import { RescheduleMatchScreen } from '../screens/matches/RescheduleMatchScreen';
import { SubmitResultScreen } from '../screens/matches/SubmitResultScreen';
import { UserMatchesScreen } from '../screens/matches/UserMatchesScreen';
import { ModerationLogScreen } from '../screens/moderation/ModerationLogScreen';
import { ModerationQueueScreen } from '../screens/moderation/ModerationQueueScreen';
import { PlaceMapScreen } from '../screens/places/PlaceMapScreen';
import { PlacePickerScreen } from '../screens/places/PlacePickerScreen';
import { EditProfileScreen } from '../screens/players/EditProfileScreen';
import { PlayerDetailScreen } from '../screens/players/PlayerDetailScreen';
import { PlayerMatchesScreen } from '../screens/players/PlayerMatchesScreen';
import { ProfileSetupScreen } from '../screens/players/ProfileSetupScreen';
import { BlockedUsersScreen } from '../screens/safety/BlockedUsersScreen';
import { ReportScreen } from '../screens/safety/ReportScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { DeleteAccountScreen } from '../screens/settings/DeleteAccountScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { MainTabs } from './MainTabs';
import { Routes } from './routes';

const SIGNED_OUT_SCREENS = {
  [Routes.SIGN_IN]: SignInScreen,
  [Routes.VERIFY_CODE]: VerifyCodeScreen,
};

const PROFILE_SETUP_SCREENS = {
  [Routes.PROFILE_SETUP]: ProfileSetupScreen,
  [Routes.PLACE_PICKER]: PlacePickerScreen,
  [Routes.PLACE_MAP]: PlaceMapScreen,
};

const SIGNED_IN_SCREENS = {
  [Routes.MAIN_TABS]: MainTabs,

  [Routes.EDIT_PROFILE]: EditProfileScreen,
  [Routes.PLAYER_PROFILE]: PlayerDetailScreen,
  [Routes.PLAYER_MATCHES]: PlayerMatchesScreen,

  [Routes.PLACE_PICKER]: PlacePickerScreen,
  [Routes.PLACE_MAP]: PlaceMapScreen,

  [Routes.CLUB_DETAIL]: ClubDetailScreen,
  [Routes.CREATE_CLUB]: CreateClubScreen,
  [Routes.EDIT_CLUB]: EditClubScreen,
  [Routes.CLUB_MEMBERS]: ClubMembersScreen,
  [Routes.CLUB_MATCHES]: ClubMatchesScreen,
  [Routes.INVITE_PLAYERS]: InvitePlayersScreen,
  [Routes.JOIN_CLUB]: JoinClubScreen,

  [Routes.POST_CHALLENGE]: PostChallengeScreen,
  [Routes.OPPONENT_PICKER]: OpponentPickerScreen,
  [Routes.COUNTER_CHALLENGE]: CounterChallengeScreen,
  [Routes.CHALLENGE_DETAIL]: ChallengeDetailScreen,
  [Routes.USER_CHALLENGES]: UserChallengesScreen,

  [Routes.MATCH_DETAIL]: MatchDetailScreen,
  [Routes.MATCH_PLAYERS]: MatchPlayersScreen,
  [Routes.USER_MATCHES]: UserMatchesScreen,
  [Routes.RESCHEDULE_MATCH]: RescheduleMatchScreen,
  [Routes.SUBMIT_RESULT]: SubmitResultScreen,

  [Routes.REPORT]: ReportScreen,
  [Routes.BLOCKED_USERS]: BlockedUsersScreen,

  [Routes.SETTINGS]: SettingsScreen,
  [Routes.ABOUT]: AboutScreen,
  [Routes.DELETE_ACCOUNT]: DeleteAccountScreen,

  [Routes.MODERATION_QUEUE]: ModerationQueueScreen,
  [Routes.MODERATION_LOG]: ModerationLogScreen,
};

/** Returns the screens that `user` can open, by route name. `user` is null when signed out. */
export function getStackScreens(user) {
  if (!user) {
    return SIGNED_OUT_SCREENS;
  }
  return user.hasProfile ? SIGNED_IN_SCREENS : PROFILE_SETUP_SCREENS;
}
