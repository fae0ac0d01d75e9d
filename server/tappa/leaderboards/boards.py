"""What the club and player leaderboards share: the scope, the cursor and the rank of a score.

Blocked and hidden rows are dropped after paging. They keep their rank, and shorten their page.
"""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import Subquery, tuple_
from sqlmodel import func
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.core.geography import Point
from tappa.core.pagination import Cursor
from tappa.leaderboards.models import LeaderboardPeriod, Score
from tappa.leaderboards.schemas import LeaderboardQuery, LeaderboardScope
from tappa.places.models import Place

NEARBY_RADIUS_KM = 25

CursorCount = Annotated[int, Field(ge=0, lt=2**31)]


class ClubCursor(Cursor):
    trust_score: CursorCount
    wins: CursorCount
    club_id: UUID


class PlayerCursor(Cursor):
    match_count: CursorCount
    win_share: float = Field(ge=0, le=1)
    user_id: UUID


@dataclass(frozen=True)
class Board:
    """Selects the rows that compete with each other."""

    period: LeaderboardPeriod
    scope: LeaderboardScope
    city_key: str
    center: Point


def build_board(query: LeaderboardQuery, home_locality: Place) -> Board:
    center = home_locality.point
    if query.lat is not None and query.lng is not None:
        center = Point(query.lat, query.lng)
    return Board(query.period, query.scope, home_locality.city_key, center)


async def calculate_ranks(
    session: AsyncSession, score_counts: Subquery, scores: Iterable[Score]
) -> dict[Score, int]:
    """Rank each score as 1 plus the number of rows with a better one.

    `score_counts` has three columns: the two parts of a score, and a number of rows that have it.
    """
    distinct_scores = sorted(set(scores))
    if not distinct_scores:
        return {}

    *score_columns, row_count = score_counts.c
    row_score = tuple_(*score_columns)
    sums = [func.sum(row_count).filter(row_score > score) for score in distinct_scores]
    statement = Select[Any](*sums).where(row_score > distinct_scores[0])
    better_row_counts = (await session.exec(statement)).one()
    return {
        score: 1 + (better_row_count or 0)
        for score, better_row_count in zip(distinct_scores, better_row_counts, strict=True)
    }
