from uuid import UUID

from sqlalchemy import literal
from sqlalchemy import select as select_columns
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.clubs.membership_queries import IS_ACTIVE_MEMBER
from tappa.clubs.models import Club, Membership
from tappa.clubs.schemas import ClubSummary
from tappa.clubs.visibility import IS_LISTED_CLUB, IS_VISIBLE_CLUB, VIEWER_CLUB_IDS
from tappa.core.geography import METERS_PER_KM, build_radius_filter, round_distance_km
from tappa.core.pagination import Page, build_page
from tappa.discovery.area import RADIUS_KM, SearchFilters, build_area_parameters
from tappa.discovery.grid import build_cell_filter
from tappa.discovery.markers import MapPoints, MarkerSelect, get_map, select_markers
from tappa.discovery.name_search import build_name_filter
from tappa.discovery.nearest import DistanceCursor, build_nearest_parameters, select_nearest_ids
from tappa.discovery.schemas import (
    AreaQuery,
    ClubSearchQuery,
    MapResponse,
    NearbyClub,
    NearbyClubsQuery,
)

# A club, its member count and its distance in metres.
ClubRow = tuple[Club, int, float]

IS_NEARBY_CLUB = and_(
    IS_LISTED_CLUB, build_radius_filter(col(Club.location), RADIUS_KM), IS_VISIBLE_CLUB
)


def _select_page(filters: SearchFilters) -> Select[Club, int, float]:
    nearest = select_nearest_ids(
        select(Club).where(*filters, IS_NEARBY_CLUB),
        row_id=col(Club.id),
        location=col(Club.location),
    )
    member_count = select(func.count()).where(Membership.club_id == Club.id, IS_ACTIVE_MEMBER)
    return (
        select(Club, member_count.scalar_subquery(), nearest.c.distance_meters)
        .join(nearest, nearest.c.id == Club.id)
        .order_by(nearest.c.distance_meters, nearest.c.id)
    )


def _select_markers(filters: SearchFilters) -> MarkerSelect:
    points: MapPoints = select_columns(
        col(Club.lat),
        col(Club.lng),
        col(Club.locality).label("place_name"),
        literal(1).label("item_count"),
        col(Club.id).label("club_id"),
    )
    return select_markers(points.where(*filters, IS_NEARBY_CLUB))


SELECT_UNFILTERED_PAGE = _select_page([])
SELECT_UNFILTERED_MARKERS = _select_markers([])
SELECT_RECRUITING_COUNT = select(func.count()).where(
    col(Club.recruiting), IS_NEARBY_CLUB, col(Club.id).not_in(VIEWER_CLUB_IDS)
)


async def list_nearby_clubs(
    session: AsyncSession, *, query: NearbyClubsQuery, viewer_id: UUID
) -> Page[NearbyClub]:
    filters = _list_search_filters(query)
    statement = _select_page(filters) if filters else SELECT_UNFILTERED_PAGE
    rows = (await session.exec(statement, params=build_nearest_parameters(query, viewer_id))).all()
    return build_page(rows, limit=query.limit, build_item=_build_club, build_cursor=_build_cursor)


async def get_club_map(
    session: AsyncSession, *, query: ClubSearchQuery, viewer_id: UUID
) -> MapResponse:
    filters = _list_search_filters(query)
    statement = _select_markers(filters) if filters else SELECT_UNFILTERED_MARKERS
    return await get_map(session, statement, build_area_parameters(query, viewer_id))


async def count_recruiting_clubs(session: AsyncSession, *, area: AreaQuery, viewer_id: UUID) -> int:
    """Count the recruiting clubs in `area` that the viewer has not joined."""
    parameters = build_area_parameters(area, viewer_id)
    return (await session.exec(SELECT_RECRUITING_COUNT, params=parameters)).one()


def _list_search_filters(query: ClubSearchQuery) -> SearchFilters:
    filters: SearchFilters = []
    if query.recruiting:
        filters.append(col(Club.recruiting).is_(True))
    if query.q:
        filters.append(build_name_filter(query.q, name=col(Club.name), name_key=col(Club.name_key)))
    if query.cell:
        filters.append(build_cell_filter(query.cell, lat=col(Club.lat), lng=col(Club.lng)))
    return filters


def _build_club(row: ClubRow) -> NearbyClub:
    club, member_count, distance_meters = row
    return NearbyClub(
        **dict(ClubSummary.model_validate(club)),
        distance_km=round_distance_km(distance_meters / METERS_PER_KM),
        member_count=member_count,
        recruiting=club.recruiting,
        recruiting_roles=club.recruiting_roles,
        recent_form=club.recent_form,
    )


def _build_cursor(row: ClubRow) -> DistanceCursor:
    club, _, distance_meters = row
    return DistanceCursor(distance_meters=distance_meters, id=club.id)
