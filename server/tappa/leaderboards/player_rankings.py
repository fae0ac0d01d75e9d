"""Every write to PlayerRanking goes through this module, which also updates the histogram."""

from uuid import UUID

from sqlalchemy import Insert, Subquery, select
from sqlmodel import and_, col, delete, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.statements import SqlUuid
from tappa.leaderboards.histogram import build_histogram_change
from tappa.leaderboards.models import PlayerRanking
from tappa.leaderboards.replacement import build_replacement
from tappa.places.models import Place
from tappa.users.models import User
from tappa.users.service import get_home_locality


def build_player_replacement(user_id: SqlUuid, totals: Subquery) -> Insert:
    """Replace the rows of `user_id`. `totals` has user_id, period, match_count and win_share."""
    is_replaced = col(PlayerRanking.user_id) == user_id
    new_rows = (
        select(totals, col(User.locality_id), col(Place.city_key))
        .join(User, col(User.id) == totals.c.user_id)
        # A deleted user has no locality, and therefore gets no row.
        .join(Place, col(Place.id) == User.locality_id)
        .cte()
    )
    # All parts of a statement read one snapshot, so this selects the rows before the replacement.
    old_rows = select(PlayerRanking).where(is_replaced).cte()
    replacement = build_replacement(PlayerRanking, is_replaced, new_rows)
    return build_histogram_change(removed=old_rows, added=new_rows).add_cte(replacement.cte())


async def delete_player_rankings(session: AsyncSession, user_id: UUID) -> None:
    deletion = delete(PlayerRanking).where(col(PlayerRanking.user_id) == user_id)
    await session.exec(build_histogram_change(removed=deletion.returning(PlayerRanking).cte()))


async def move_player_rankings(session: AsyncSession, user: User) -> None:
    locality = await get_home_locality(session, user)
    is_outdated = and_(PlayerRanking.user_id == user.id, PlayerRanking.locality_id != locality.id)
    old_rows = select(PlayerRanking).where(is_outdated).cte()
    new_rows = (
        update(PlayerRanking)
        .where(is_outdated)
        .values(locality_id=locality.id, city_key=locality.city_key)
        .returning(PlayerRanking)
        .cte()
    )
    await session.exec(build_histogram_change(removed=old_rows, added=new_rows))
