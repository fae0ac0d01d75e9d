"""Every write to PlayerRanking goes through this module, which also updates the histogram."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Insert, Subquery, any_, select
from sqlmodel import and_, col, delete, insert, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.statements import USER_IDS
from tappa.leaderboards.histogram import build_histogram_addition, build_histogram_subtraction
from tappa.leaderboards.models import PlayerRanking
from tappa.places.models import Place
from tappa.users.models import User
from tappa.users.service import get_home_locality

DELETE_RANKINGS = build_histogram_subtraction(
    delete(PlayerRanking)
    .where(col(PlayerRanking.user_id) == any_(USER_IDS))
    .returning(PlayerRanking)
    .cte()
)


def build_ranking_insertion(totals: Subquery) -> Insert:
    """`totals` has the columns user_id, period, match_count and win_share."""
    rankings = (
        select(totals, col(User.locality_id), col(Place.city_key))
        .join(User, col(User.id) == totals.c.user_id)
        # A deleted user has no locality, and therefore gets no row.
        .join(Place, col(Place.id) == User.locality_id)
    )
    insertion = insert(PlayerRanking).from_select(rankings.selected_columns.keys(), rankings)
    return build_histogram_addition(insertion.returning(PlayerRanking).cte())


async def delete_player_rankings(session: AsyncSession, user_ids: Collection[UUID]) -> None:
    await session.exec(DELETE_RANKINGS, params={"user_ids": list(user_ids)})


async def move_player_rankings(session: AsyncSession, user: User) -> None:
    locality = await get_home_locality(session, user)
    is_outdated = and_(PlayerRanking.user_id == user.id, PlayerRanking.locality_id != locality.id)
    relocation = (
        update(PlayerRanking)
        .where(is_outdated)
        .values(locality_id=locality.id, city_key=locality.city_key)
    )
    await session.exec(build_histogram_subtraction(select(PlayerRanking).where(is_outdated).cte()))
    await session.exec(build_histogram_addition(relocation.returning(PlayerRanking).cte()))
