from uuid import UUID

from sqlalchemy import ColumnElement, literal, true
from sqlalchemy import select as select_columns
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import IS_ACTIVE_MEMBER, select_user_club_ids
from tappa.clubs.models import Club, Membership
from tappa.clubs.schemas import ClubSummary
from tappa.clubs.visibility import IS_LISTED_CLUB, build_club_visibility_filter
from tappa.core.geography import METERS_PER_KM, build_radius_filter, round_distance_km
from tappa.core.pagination import Page, build_page
from tappa.discovery.grid import build_cell_filter
from tappa.discovery.markers import MapPoints, get_map
from tappa.discovery.name_search import build_name_filter
from tappa.discovery.nearest import DistanceCursor, select_nearest_ids
from tappa.discovery.schemas import (
    AreaQuery,
    ClubSearchQuery,
    MapResponse,
    NearbyClub,
    NearbyClubsQuery,
)

# A club, its member count and its distance in metres.
ClubRow = tuple[Club, int, float]


async def list_nearby_clubs(
    session: AsyncSession, *, query: NearbyClubsQuery, viewer_id: UUID
) -> Page[NearbyClub]:
    nearest = select_nearest_ids(
        select(Club).where(_build_club_filter(query, viewer_id)),
        row_id=col(Club.id),
        location=col(Club.location),
        query=query,
    )
    member_count = select(func.count()).where(Membership.club_id == Club.id, IS_ACTIVE_MEMBER)
    statement = (
        select(Club, member_count.scalar_subquery(), nearest.c.distance_meters)
        .join(nearest, nearest.c.id == Club.id)
        .order_by(nearest.c.distance_meters, nearest.c.id)
        .limit(query.limit + 1)
    )
    rows = (await session.exec(statement)).all()
    return build_page(rows, limit=query.limit, build_item=_build_club, build_cursor=_build_cursor)


async def get_club_map(
    session: AsyncSession, *, query: ClubSearchQuery, viewer_id: UUID
) -> MapResponse:
    points: MapPoints = select_columns(
        col(Club.lat),
        col(Club.lng),
        col(Club.locality).label("place_name"),
        literal(1).label("item_count"),
        col(Club.id).label("club_id"),
    ).where(_build_club_filter(query, viewer_id))
    return await get_map(session, points, query.radius_km)


async def count_recruiting_clubs(session: AsyncSession, *, area: AreaQuery, viewer_id: UUID) -> int:
    """Count the recruiting clubs in `area` that the viewer has not joined."""
    statement = select(func.count()).where(
        _build_club_filter(ClubSearchQuery(**dict(area), recruiting=True), viewer_id),
        col(Club.id).not_in(select_user_club_ids(viewer_id)),
    )
    return (await session.exec(statement)).one()


def _build_club_filter(query: ClubSearchQuery, viewer_id: UUID) -> ColumnElement[bool]:
    return and_(
        IS_LISTED_CLUB,
        col(Club.recruiting) if query.recruiting else true(),
        build_name_filter(query.q, name=col(Club.name), name_key=col(Club.name_key)),
        build_cell_filter(query.cell, lat=col(Club.lat), lng=col(Club.lng)),
        build_radius_filter(col(Club.location), query.center, query.radius_km),
        build_club_visibility_filter(viewer_id),
    )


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
