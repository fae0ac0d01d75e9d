from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club, MembershipStatus
from tappa.clubs.pending_memberships import list_pending_players
from tappa.leaderboards.models import LeaderboardPeriod, PlayerRanking
from tappa.profiles.club_schemas import ClubManagement, RequestingPlayer
from tappa.users.schemas import PlayerSummary


async def get_club_management(session: AsyncSession, club: Club, viewer_id: UUID) -> ClubManagement:
    requesting_players = await list_pending_players(
        session, club_id=club.id, status=MembershipStatus.REQUESTED, viewer_id=viewer_id
    )
    invited_players = await list_pending_players(
        session, club_id=club.id, status=MembershipStatus.INVITED, viewer_id=viewer_id
    )
    return ClubManagement(
        invite_code=club.invite_code,
        hidden_reason=club.hidden_reason,
        requesting_players=await _add_match_counts(session, requesting_players),
        invited_players=invited_players,
    )


async def _add_match_counts(
    session: AsyncSession, players: list[PlayerSummary]
) -> list[RequestingPlayer]:
    if not players:
        return []

    statement = select(PlayerRanking.user_id, PlayerRanking.match_count).where(
        col(PlayerRanking.user_id).in_([player.id for player in players]),
        PlayerRanking.period == LeaderboardPeriod.ALL_TIME,
    )
    match_counts = dict((await session.exec(statement)).all())
    return [
        RequestingPlayer(**dict(player), match_count=match_counts.get(player.id, 0))
        for player in players
    ]
