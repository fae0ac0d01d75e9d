"""Counts of players per score, which give a rank without counting a million rows.

Most players share a few scores, so updating the counts in place would make the completions of
unrelated matches conflict. Writers only insert deltas, readers add the deltas to the counts, and a
job merges them.
"""

from sqlalchemy import CTE, ColumnElement, Insert, Subquery, literal_column, select, union_all
from sqlalchemy.dialects.postgresql import array, insert
from sqlmodel import col, delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.statements import RAW_DML_OPTIONS
from tappa.leaderboards.models import INDIA_AREA_KEY, PlayerScoreCount, PlayerScoreDelta

BUCKET_COLUMN_NAMES = ("area_key", "period", "match_count", "win_share")


def build_histogram_addition(rankings: CTE) -> Insert:
    return _build_delta_insertion(rankings, sign=1)


def build_histogram_subtraction(rankings: CTE) -> Insert:
    return _build_delta_insertion(rankings, sign=-1)


def select_histogram(area_key: str | ColumnElement[str], period: ColumnElement[str]) -> Subquery:
    statements = [
        select(col(table.match_count), col(table.win_share), col(table.player_count)).where(
            col(table.area_key) == area_key, col(table.period) == period
        )
        for table in (PlayerScoreCount, PlayerScoreDelta)
    ]
    return union_all(*statements).subquery()


async def merge_score_deltas(session: AsyncSession) -> None:
    deltas = delete(PlayerScoreDelta).returning(PlayerScoreDelta).cte()
    bucket_columns = [deltas.c[name] for name in BUCKET_COLUMN_NAMES]
    totals = select(*bucket_columns, func.sum(deltas.c.player_count)).group_by(*bucket_columns)
    insertion = insert(PlayerScoreCount).from_select([*BUCKET_COLUMN_NAMES, "player_count"], totals)
    upsert = insertion.on_conflict_do_update(
        index_elements=BUCKET_COLUMN_NAMES,
        set_={"player_count": PlayerScoreCount.player_count + insertion.excluded.player_count},
    )
    await session.exec(upsert.add_cte(deltas))

    # The partial index serves only a literal 0.
    is_empty = col(PlayerScoreCount.player_count) == literal_column("0")
    await session.exec(delete(PlayerScoreCount).where(is_empty))


def _build_delta_insertion(rankings: CTE, *, sign: int) -> Insert:
    """The result runs `rankings`, and counts the PlayerRanking rows that it returns."""
    area_key = func.unnest(array([rankings.c.city_key, INDIA_AREA_KEY])).label("area_key")
    bucket_columns = (area_key, rankings.c.period, rankings.c.match_count, rankings.c.win_share)
    deltas = select(func.gen_random_uuid(), *bucket_columns, sign * func.count())
    insertion = insert(PlayerScoreDelta).from_select(
        ["id", *BUCKET_COLUMN_NAMES, "player_count"], deltas.group_by(*bucket_columns)
    )
    return insertion.add_cte(rankings).execution_options(**RAW_DML_OPTIONS)
