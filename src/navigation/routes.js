export const Routes = Object.freeze({
  SIGN_IN: 'SignIn',
  VERIFY_CODE: 'VerifyCode',

  PROFILE_SETUP: 'ProfileSetup',
  EDIT_PROFILE: 'EditProfile',
  PLAYER_PROFILE: 'PlayerProfile',
  PLAYER_MATCHES: 'PlayerMatches',

  MAIN_TABS: 'MainTabs',
  HOME: 'Home',
  DISCOVER: 'Discover',
  LEADERBOARDS: 'Leaderboards',
  NOTIFICATIONS: 'Notifications',

  PLACE_PICKER: 'PlacePicker',
  PLACE_MAP: 'PlaceMap',

  CLUB_DETAIL: 'ClubDetail',
  CREATE_CLUB: 'CreateClub',
  EDIT_CLUB: 'EditClub',
  CLUB_MEMBERS: 'ClubMembers',
  CLUB_MATCHES: 'ClubMatches',
  INVITE_PLAYERS: 'InvitePlayers',
  JOIN_CLUB: 'JoinClub',

  POST_CHALLENGE: 'PostChallenge',
  COUNTER_CHALLENGE: 'CounterChallenge',
  CHALLENGE_DETAIL: 'ChallengeDetail',
  USER_CHALLENGES: 'UserChallenges',
  OPPONENT_PICKER: 'OpponentPicker',

  MATCH_DETAIL: 'MatchDetail',
  USER_MATCHES: 'UserMatches',
  SUBMIT_RESULT: 'SubmitResult',
  RESCHEDULE_MATCH: 'RescheduleMatch',
  MATCH_PLAYERS: 'MatchPlayers',

  REPORT: 'Report',
  BLOCKED_USERS: 'BlockedUsers',

  SETTINGS: 'Settings',
  ABOUT: 'About',
  DELETE_ACCOUNT: 'DeleteAccount',

  MODERATION_QUEUE: 'ModerationQueue',
  MODERATION_LOG: 'ModerationLog',
});

/** The values of the `segment` param of `Routes.DISCOVER`. */
export const DiscoverSegment = Object.freeze({
  PLAYERS: 'players',
  CLUBS: 'clubs',
  CHALLENGES: 'challenges',
});
