"""Pages a leaderboard. Ranks continue from the cursor, so no page counts the rows above it.

Blocked and hidden rows are dropped after ranking. They keep their rank, and shorten their page.
"""

from collections.abc import Sequence
from typing import Any, Generic, NamedTuple, TypeVar
from uuid import UUID

from pydantic import Field, NonNegativeInt
from sqlalchemy import (
    ColumnElement,
    Select,
    SQLColumnExpression,
    bindparam,
    desc,
    select,
    true,
    tuple_,
)

from tappa.core.pagination import ROW_LIMIT, Cursor, PageQuery

MAX_INTEGER = 2**31 - 1

EntityT = TypeVar("EntityT")

# Selects a row's sort key: its score, the value that breaks ties, and its id.
SortKeySelect = Select[int, Any, UUID]


class BoardCursor(Cursor):
    score: int = Field(ge=0, le=MAX_INTEGER)
    tie_breaker: float = Field(ge=0, le=MAX_INTEGER)
    id: UUID
    rank: NonNegativeInt
    row_number: NonNegativeInt


FIRST_PAGE_CURSOR = BoardCursor(
    score=MAX_INTEGER, tie_breaker=0, id=UUID(int=0), rank=0, row_number=0
)


class RankedPage(NamedTuple, Generic[EntityT]):
    rows: list[tuple[EntityT, BoardCursor]]
    next_cursor: str | None


def decode_board_cursor(query: PageQuery) -> BoardCursor:
    return BoardCursor.decode(query.cursor) if query.cursor else FIRST_PAGE_CURSOR


def paginate_board(statement: SortKeySelect) -> SortKeySelect:
    """Order and limit `statement`. It then takes `limit` and the fields of a BoardCursor."""
    score, tie_breaker, row_id = statement.selected_columns
    cursor_key = tuple_(
        bindparam("score", type_=score.type),
        bindparam("tie_breaker", type_=tie_breaker.type),
        bindparam("id", type_=row_id.type),
    )
    is_after_cursor = tuple_(score, tie_breaker, row_id) < cursor_key
    return keep_best_rows(statement.where(is_after_cursor))


def paginate_areas(
    statement: SortKeySelect, *, area_column: SQLColumnExpression[int], area_ids: Select[int]
) -> SortKeySelect:
    """Like paginate_board, but merges one page from each area's index range.

    This avoids sorting every row of a metro.
    """
    areas = area_ids.subquery()
    candidates = paginate_board(statement.where(area_column == areas.c[0])).lateral()
    score, tie_breaker, row_id = candidates.c
    return keep_best_rows(select(score, tie_breaker, row_id).join_from(areas, candidates, true()))


def keep_best_rows(
    statement: SortKeySelect, row_count: ColumnElement[int] | int = ROW_LIMIT
) -> SortKeySelect:
    return statement.order_by(*map(desc, statement.selected_columns)).limit(row_count)


def rank_rows(
    rows: Sequence[tuple[EntityT | None, int, float, UUID]], cursor: BoardCursor, limit: int
) -> RankedPage[EntityT]:
    """Each of `rows` is an entity, or None if the viewer may not see it, and its sort key."""
    ranked_rows = []
    for entity, score, tie_breaker, row_id in rows[:limit]:
        row_number = cursor.row_number + 1
        is_tied = (score, tie_breaker) == (cursor.score, cursor.tie_breaker)
        rank = cursor.rank if is_tied else row_number
        cursor = BoardCursor(
            score=score, tie_breaker=tie_breaker, id=row_id, rank=rank, row_number=row_number
        )
        if entity is not None:
            ranked_rows.append((entity, cursor))
    return RankedPage(ranked_rows, next_cursor=cursor.encode() if len(rows) > limit else None)
