from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import Float, ScalarSelect, SQLColumnExpression, Subquery, cast
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.leaderboards.models import LeaderboardPeriod
from tappa.leaderboards.player_rankings import delete_player_rankings, insert_player_rankings
from tappa.matches.filters import IS_COMPLETED, build_club_filter
from tappa.matches.models import Appearance, Match


async def refresh_player_standings(
    session: AsyncSession, club_ids: Sequence[UUID], now: datetime
) -> None:
    """Recompute all who have played for `club_ids`: a club's win share is part of their score."""
    statement = select(Appearance.user_id).where(
        col(Appearance.club_id).in_(club_ids), col(Appearance.attended)
    )
    user_ids = (await session.exec(statement.distinct())).all()
    await delete_player_rankings(session, user_ids)
    for period in LeaderboardPeriod:
        totals = _select_player_totals(user_ids, period.get_cutoff(now))
        await insert_player_rankings(session, period, totals)


def _select_player_totals(user_ids: Sequence[UUID], cutoff: datetime) -> Subquery:
    totals_by_club = (
        select(Appearance.user_id, Appearance.club_id, func.count().label("match_count"))
        .join(Match)
        .where(col(Appearance.user_id).in_(user_ids), col(Appearance.attended))
        .where(IS_COMPLETED, Match.start_at > cutoff)
        .group_by(col(Appearance.user_id), col(Appearance.club_id))
        .subquery()
    )
    user_id, club_id, match_count = totals_by_club.c
    statement = select(
        user_id,
        func.sum(match_count).label("match_count"),
        func.max(_select_win_share(club_id, cutoff)).label("win_share"),
    )
    return statement.group_by(user_id).subquery()


def _select_win_share(club_id: SQLColumnExpression[UUID], cutoff: datetime) -> ScalarSelect[float]:
    win_count = func.count().filter(col(Match.winner_club_id) == club_id)
    return (
        select(cast(win_count, Float[float]) / cast(func.count(), Float[float]))
        .where(build_club_filter([club_id]), IS_COMPLETED, Match.start_at > cutoff)
        .scalar_subquery()
    )
