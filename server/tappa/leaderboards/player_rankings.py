"""Every write to PlayerRanking goes through this module, which keeps the histogram in step."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.leaderboards.histogram import add_score_deltas, build_histogram
from tappa.leaderboards.models import PlayerRanking
from tappa.users.models import User
from tappa.users.service import get_home_locality


async def replace_player_rankings(
    session: AsyncSession, user_ids: Collection[UUID], rankings: Sequence[PlayerRanking]
) -> None:
    """Make `rankings` the only rows of `user_ids`. Unchanged rows are not written."""
    stored_rankings = await _list_rankings(session, user_ids)
    add_score_deltas(
        session, previous=build_histogram(stored_rankings), current=build_histogram(rankings)
    )

    unsaved_rankings = {(ranking.user_id, ranking.period): ranking for ranking in rankings}
    for stored_ranking in stored_rankings:
        ranking = unsaved_rankings.pop((stored_ranking.user_id, stored_ranking.period), None)
        if ranking is None:
            await session.delete(stored_ranking)
        else:
            stored_ranking.sqlmodel_update(ranking)
    session.add_all(unsaved_rankings.values())


async def move_player_rankings(session: AsyncSession, user: User) -> None:
    locality = await get_home_locality(session, user)
    rankings = await _list_rankings(session, [user.id])
    previous_histogram = build_histogram(rankings)
    for ranking in rankings:
        ranking.locality_id = locality.id
        ranking.city_key = locality.city_key
    add_score_deltas(session, previous=previous_histogram, current=build_histogram(rankings))


async def _list_rankings(
    session: AsyncSession, user_ids: Collection[UUID]
) -> Sequence[PlayerRanking]:
    statement = select(PlayerRanking).where(col(PlayerRanking.user_id).in_(user_ids))
    return (await session.exec(statement)).all()
