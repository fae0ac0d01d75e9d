"""Counts of players per score, which give a rank without counting a million rows.

Most players share a few scores, so updating the counts in place would make the completions of
unrelated matches conflict. Writers only insert deltas, readers add the deltas to the counts, and a
job merges them.
"""

from collections import Counter
from collections.abc import Iterable
from typing import NamedTuple

from sqlalchemy import Subquery, literal_column, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.leaderboards.models import (
    INDIA_AREA_KEY,
    LeaderboardPeriod,
    PlayerRanking,
    PlayerScoreCount,
    PlayerScoreDelta,
)


class Bucket(NamedTuple):
    area_key: str
    period: LeaderboardPeriod
    match_count: int
    win_share: float


def build_histogram(rankings: Iterable[PlayerRanking]) -> Counter[Bucket]:
    return Counter(
        Bucket(area_key, ranking.period, ranking.match_count, ranking.win_share)
        for ranking in rankings
        for area_key in (ranking.city_key, INDIA_AREA_KEY)
    )


def add_score_deltas(
    session: AsyncSession, *, previous: Counter[Bucket], current: Counter[Bucket]
) -> None:
    session.add_all(
        PlayerScoreDelta(**bucket._asdict(), player_count=current[bucket] - previous[bucket])
        for bucket in previous | current
        if current[bucket] != previous[bucket]
    )


def select_histogram(area_key: str, period: LeaderboardPeriod) -> Subquery:
    statements = [
        select(col(table.match_count), col(table.win_share), col(table.player_count)).where(
            col(table.area_key) == area_key, col(table.period) == period
        )
        for table in (PlayerScoreCount, PlayerScoreDelta)
    ]
    return union_all(*statements).subquery()


async def merge_score_deltas(session: AsyncSession) -> None:
    deltas = delete(PlayerScoreDelta).returning(PlayerScoreDelta).cte()
    bucket_columns = [deltas.c[name] for name in Bucket._fields]
    totals = select(*bucket_columns, func.sum(deltas.c.player_count)).group_by(*bucket_columns)
    insertion = insert(PlayerScoreCount).from_select([*Bucket._fields, "player_count"], totals)
    upsert = insertion.on_conflict_do_update(
        index_elements=Bucket._fields,
        set_={"player_count": PlayerScoreCount.player_count + insertion.excluded.player_count},
    )
    await session.exec(upsert.add_cte(deltas))

    # The partial index serves only a literal 0.
    is_empty = col(PlayerScoreCount.player_count) == literal_column("0")
    await session.exec(delete(PlayerScoreCount).where(is_empty))
