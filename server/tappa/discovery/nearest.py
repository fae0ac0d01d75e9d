"""Keyset paging of the rows that have their own location, by distance and then id."""

from typing import Any
from uuid import UUID

from sqlalchemy import Float, Select, SQLColumnExpression, Subquery, Uuid, bindparam, select, tuple_

from tappa.core.geography import build_distance_meters
from tappa.core.pagination import ROW_LIMIT, Cursor
from tappa.discovery.area import build_area_parameters
from tappa.discovery.schemas import SearchPageQuery


class DistanceCursor(Cursor):
    distance_meters: float
    id: UUID


FIRST_PAGE_CURSOR = DistanceCursor(distance_meters=-1, id=UUID(int=0))
CURSOR_DISTANCE = bindparam("distance_meters", type_=Float[float]())
CURSOR_ID = bindparam("id", type_=Uuid())


def build_nearest_parameters(query: SearchPageQuery, viewer_id: UUID) -> dict[str, object]:
    cursor = DistanceCursor.decode(query.cursor) if query.cursor else FIRST_PAGE_CURSOR
    return {**build_area_parameters(query, viewer_id), **dict(cursor), "limit": query.limit}


def select_nearest_ids(
    statement: Select[*tuple[Any, ...]],
    *,
    row_id: SQLColumnExpression[UUID],
    location: SQLColumnExpression[Any],
) -> Subquery:
    """Select `id` and `distance_meters` of the next page."""
    distance = build_distance_meters(location).label("distance_meters")
    # A GiST index orders by the distance alone, so the scan keeps the rows that tie with the last.
    candidates = (
        statement.with_only_columns(row_id, distance)
        .where(tuple_(distance, row_id) > tuple_(CURSOR_DISTANCE, CURSOR_ID))
        .order_by(distance)
        .fetch(ROW_LIMIT, with_ties=True)
        .subquery()
    )
    sort_key = (candidates.c.distance_meters, candidates.c.id)
    return select(candidates).order_by(*sort_key).limit(ROW_LIMIT).subquery()
