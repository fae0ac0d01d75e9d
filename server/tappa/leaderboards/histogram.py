"""Counts of players per score, which give a rank without counting a million rows.

Most players share a few scores, so updating the counts in place would make the completions of
unrelated matches conflict. Writers only insert deltas, readers add the deltas to the counts, and a
job merges them.
"""

from sqlalchemy import (
    CTE,
    ColumnElement,
    Insert,
    Subquery,
    literal,
    literal_column,
    select,
    union_all,
)
from sqlalchemy.dialects.postgresql import array, insert
from sqlmodel import col, delete, func
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.statements import RAW_DML_OPTIONS
from tappa.leaderboards.models import INDIA_AREA_KEY, PlayerScoreCount, PlayerScoreDelta

SCORE_COLUMN_NAMES = ("period", "match_count", "win_share")
BUCKET_COLUMN_NAMES = ("area_key", *SCORE_COLUMN_NAMES)


def build_histogram_change(*, removed: CTE, added: CTE | None = None) -> Insert:
    """Record the difference between two sets of PlayerRanking rows."""
    rankings = union_all(
        *(
            select(rows.c.city_key, *rows.c[SCORE_COLUMN_NAMES], literal(sign).label("sign"))
            for rows, sign in ((removed, -1), (added, 1))
            if rows is not None
        )
    ).subquery()
    area_key = func.unnest(array([rankings.c.city_key, INDIA_AREA_KEY])).label("area_key")
    bucket_columns = (area_key, *rankings.c[SCORE_COLUMN_NAMES])
    difference = func.sum(rankings.c.sign)
    deltas = (
        select(func.gen_random_uuid(), *bucket_columns, difference)
        .group_by(*bucket_columns)
        .having(difference != 0)
    )
    column_names = ["id", *BUCKET_COLUMN_NAMES, "player_count"]
    insertion = insert(PlayerScoreDelta).from_select(column_names, deltas)
    return insertion.execution_options(**RAW_DML_OPTIONS)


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
