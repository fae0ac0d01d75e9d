"""Merges every item in the radius into a bounded number of map markers with exact counts."""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import CTE, Row, Select, Subquery, case, func, select, true
from sqlmodel import and_, col
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.discovery.area import RADIUS_KM
from tappa.discovery.grid import GridCell, build_cell_index
from tappa.discovery.schemas import MapMarker, MapResponse, MarkerClub
from tappa.media.urls import build_thumbnail_url

KM_PER_DEGREE = 111
# Up to this many distinct points use the fine grid, whose cells are about 10 m wide.
MAX_FINE_POINT_COUNT = 120
FINE_CELLS_PER_DEGREE = 10_000
# A circle covers fewer than 200 coarse cells anywhere in India.
COARSE_CELLS_PER_RADIUS = 6

# Selects columns with the names lat, lng, place_name, item_count and club_id.
MapPoints = Select[float, float, str, int, Any]
MarkerSelect = Select[*tuple[Any, ...]]


def select_markers(points: MapPoints) -> MarkerSelect:
    ranked_points = _rank_points_by_cell(points.cte())
    is_only_club = and_(ranked_points.c.cell_item_count == 1, Club.id == ranked_points.c.club_id)
    return (
        select(ranked_points, col(Club.name).label("club_name"), col(Club.logo_id))
        .outerjoin(Club, is_only_club)
        .where(ranked_points.c.rank_in_cell == 1)
        .order_by(ranked_points.c.row_index, ranked_points.c.column_index)
    )


async def get_map(
    session: AsyncSession, statement: MarkerSelect, parameters: Mapping[str, object]
) -> MapResponse:
    connection = await session.connection()
    rows = await connection.execute(statement, parameters)
    return MapResponse(markers=[_build_marker(row) for row in rows])


def _rank_points_by_cell(points: CTE) -> Subquery:
    grid = _select_grid_resolution(points)
    row_index = build_cell_index(points.c.lat, grid.c.cells_per_degree)
    column_index = build_cell_index(points.c.lng, grid.c.cells_per_degree)
    cell = (row_index, column_index)
    largest_first = (points.c.item_count.desc(), points.c.lat, points.c.lng)
    return (
        select(
            points,
            grid.c.cells_per_degree,
            row_index.label("row_index"),
            column_index.label("column_index"),
            func.sum(points.c.item_count).over(partition_by=cell).label("cell_item_count"),
            func.row_number().over(partition_by=cell, order_by=largest_first).label("rank_in_cell"),
        )
        .join_from(points, grid, true())
        .subquery()
    )


def _select_grid_resolution(points: CTE) -> CTE:
    distinct_points = select(points.c.lat, points.c.lng).distinct().subquery()
    cells_per_degree = case(
        (func.count() <= MAX_FINE_POINT_COUNT, FINE_CELLS_PER_DEGREE),
        else_=KM_PER_DEGREE * COARSE_CELLS_PER_RADIUS // RADIUS_KM,
    )
    statement = select(cells_per_degree.label("cells_per_degree")).select_from(distinct_points)
    # The planner underestimates the points in a radius, and would count them again for each one.
    return statement.cte().prefix_with("MATERIALIZED")


def _build_marker(row: Row[*tuple[Any, ...]]) -> MapMarker:
    return MapMarker(
        cell=GridCell(row.cells_per_degree, row.row_index, row.column_index).encode(),
        lat=row.lat,
        lng=row.lng,
        place_name=row.place_name,
        item_count=row.cell_item_count,
        club=_build_marker_club(row) if row.club_name else None,
    )


def _build_marker_club(row: Row[*tuple[Any, ...]]) -> MarkerClub:
    thumbnail_url = build_thumbnail_url(row.logo_id)
    return MarkerClub(id=row.club_id, name=row.club_name, thumbnail_url=thumbnail_url)
