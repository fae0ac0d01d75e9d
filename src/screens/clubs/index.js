import { Routes } from '../../navigation/routes';
import { ClubDetailScreen } from './ClubDetailScreen';
import { ClubMatchesScreen } from './ClubMatchesScreen';
import { ClubMembersScreen } from './ClubMembersScreen';
import { CreateClubScreen } from './CreateClubScreen';
import { EditClubScreen } from './EditClubScreen';
import { InvitePlayersScreen } from './InvitePlayersScreen';
import { JoinClubScreen } from './JoinClubScreen';

export const clubScreens = {
  [Routes.CLUB_DETAIL]: ClubDetailScreen,
  [Routes.CREATE_CLUB]: CreateClubScreen,
  [Routes.EDIT_CLUB]: EditClubScreen,
  [Routes.CLUB_MEMBERS]: ClubMembersScreen,
  [Routes.CLUB_MATCHES]: ClubMatchesScreen,
  [Routes.INVITE_PLAYERS]: InvitePlayersScreen,
  [Routes.JOIN_CLUB]: JoinClubScreen,
};
