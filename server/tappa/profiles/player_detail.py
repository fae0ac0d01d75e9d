from collections.abc import Sequence
from uuid import UUID

from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_visible_player
from tappa.clubs.membership_queries import SELECT_USER_CLUBS, select_captained_club_ids
from tappa.clubs.models import Club, Membership, MembershipStatus
from tappa.clubs.visibility import IS_LISTED_CLUB, IS_VISIBLE_CLUB
from tappa.core.pagination import PageQuery
from tappa.core.statements import USER_ID, VIEWER_ID
from tappa.leaderboards.boards import build_board
from tappa.leaderboards.models import LeaderboardPeriod
from tappa.leaderboards.player_leaderboard import find_ranked_player
from tappa.leaderboards.schemas import LeaderboardQuery, LeaderboardScope
from tappa.matches.history import list_player_matches
from tappa.matches.player_records import get_player_stats
from tappa.profiles.player_schemas import (
    CityRank,
    InviteOption,
    PlayerAction,
    PlayerClub,
    PlayerResponse,
)
from tappa.users.models import User
from tappa.users.service import get_home_locality
from tappa.users.summaries import build_player_summary

RECENT_MATCHES_QUERY = PageQuery(limit=5)
CITY_RANK_QUERY = LeaderboardQuery(scope=LeaderboardScope.CITY, period=LeaderboardPeriod.ALL_TIME)

SELECT_VISIBLE_CLUBS = SELECT_USER_CLUBS.where(IS_VISIBLE_CLUB)
# The viewer is the player to invite, and `user_id` is the captain.
SELECT_INVITING_CLUBS = (
    select(Club, col(Membership.status))
    .outerjoin(Membership, and_(Membership.club_id == Club.id, Membership.user_id == VIEWER_ID))
    .where(col(Club.id).in_(select_captained_club_ids(USER_ID)), IS_LISTED_CLUB, IS_VISIBLE_CLUB)
    .order_by(col(Club.name_key), col(Club.id))
)


async def get_player_detail(
    session: AsyncSession, *, player_id: UUID, viewer_id: UUID
) -> PlayerResponse:
    player = await get_visible_player(session, player_id=player_id, viewer_id=viewer_id)
    matches = await list_player_matches(session, player_id=player_id, query=RECENT_MATCHES_QUERY)
    invite_options = await _list_invite_options(session, player_id, viewer_id)
    return PlayerResponse(
        **dict(build_player_summary(player)),
        photo_url=player.photo_url,
        achievements=player.achievements,
        clubs=await _list_visible_clubs(session, player_id, viewer_id),
        stats=await get_player_stats(session, player_id),
        city_rank=await _find_city_rank(session, player),
        recent_matches=matches.items,
        invite_options=invite_options,
        allowed_actions=_list_player_actions(invite_options, is_own_profile=player_id == viewer_id),
    )


def _list_player_actions(
    invite_options: Sequence[InviteOption], *, is_own_profile: bool
) -> list[PlayerAction]:
    conditions = {
        PlayerAction.EDIT: is_own_profile,
        PlayerAction.INVITE: any(not option.is_invited for option in invite_options),
        PlayerAction.BLOCK: not is_own_profile,
        PlayerAction.REPORT: not is_own_profile,
    }
    return [action for action, is_allowed in conditions.items() if is_allowed]


async def _list_visible_clubs(
    session: AsyncSession, player_id: UUID, viewer_id: UUID
) -> list[PlayerClub]:
    parameters = {"user_id": player_id, "viewer_id": viewer_id}
    return [
        PlayerClub(club=club, role=membership.role, joined_at=membership.joined_at)
        for club, membership in await session.exec(SELECT_VISIBLE_CLUBS, params=parameters)
    ]


async def _list_invite_options(
    session: AsyncSession, player_id: UUID, captain_id: UUID
) -> list[InviteOption]:
    parameters = {"user_id": captain_id, "viewer_id": player_id}
    return [
        InviteOption(club=club, is_invited=status == MembershipStatus.INVITED)
        for club, status in await session.exec(SELECT_INVITING_CLUBS, params=parameters)
        if status != MembershipStatus.ACTIVE
    ]


async def _find_city_rank(session: AsyncSession, player: User) -> CityRank | None:
    locality = await get_home_locality(session, player)
    row = await find_ranked_player(session, build_board(CITY_RANK_QUERY, locality), player)
    return CityRank(rank=row.rank, city_name=locality.city) if row else None
