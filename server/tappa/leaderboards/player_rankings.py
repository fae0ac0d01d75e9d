"""Every write to PlayerRanking goes through this module, which also updates the histogram."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Subquery, literal, select
from sqlmodel import and_, col, delete, insert, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.leaderboards.histogram import add_to_histogram, remove_from_histogram
from tappa.leaderboards.models import LeaderboardPeriod, PlayerRanking
from tappa.places.models import Place
from tappa.users.models import User
from tappa.users.service import get_home_locality


async def insert_player_rankings(
    session: AsyncSession, period: LeaderboardPeriod, totals: Subquery
) -> None:
    """`totals` has the columns user_id, match_count and win_share."""
    rankings = (
        select(
            totals,
            literal(period.value).label("period"),
            col(User.locality_id),
            col(Place.city_key),
        )
        .join(User, col(User.id) == totals.c.user_id)
        # A deleted user has no locality, and therefore gets no row.
        .join(Place, col(Place.id) == User.locality_id)
    )
    insertion = insert(PlayerRanking).from_select(rankings.selected_columns.keys(), rankings)
    await add_to_histogram(session, insertion.returning(PlayerRanking).cte())


async def delete_player_rankings(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    deletion = delete(PlayerRanking).where(col(PlayerRanking.user_id).in_(user_ids))
    await remove_from_histogram(session, deletion.returning(PlayerRanking).cte())


async def move_player_rankings(session: AsyncSession, user: User) -> None:
    locality = await get_home_locality(session, user)
    is_outdated = and_(PlayerRanking.user_id == user.id, PlayerRanking.locality_id != locality.id)
    relocation = (
        update(PlayerRanking)
        .where(is_outdated)
        .values(locality_id=locality.id, city_key=locality.city_key)
    )
    await remove_from_histogram(session, select(PlayerRanking).where(is_outdated).cte())
    await add_to_histogram(session, relocation.returning(PlayerRanking).cte())
