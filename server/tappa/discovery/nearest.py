"""Keyset paging of the rows that have their own location, by distance and then id."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, Subquery, tuple_

from tappa.core.geography import build_distance_meters
from tappa.core.pagination import Cursor
from tappa.discovery.schemas import SearchPageQuery


class DistanceCursor(Cursor):
    distance_meters: float
    id: UUID


def select_nearest_ids(
    statement: Select[*tuple[Any, ...]],
    *,
    row_id: SQLColumnExpression[UUID],
    location: SQLColumnExpression[Any],
    query: SearchPageQuery,
) -> Subquery:
    """Select `id` and `distance_meters` of the next page, with the rows that tie with its last.

    A GiST index can order by the distance alone, so the caller breaks the ties and cuts the page.
    """
    distance = build_distance_meters(location, query.center).label("distance_meters")
    if query.cursor:
        cursor = DistanceCursor.decode(query.cursor)
        statement = statement.where(tuple_(distance, row_id) > (cursor.distance_meters, cursor.id))
    return (
        statement.with_only_columns(row_id, distance)
        .order_by(distance)
        .fetch(query.limit + 1, with_ties=True)
        .subquery()
    )
