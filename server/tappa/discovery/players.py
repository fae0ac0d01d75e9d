"""Nearby players. Every position here is a locality's centre, never a player's home point."""

from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, TableValuedAlias, Uuid, cast, null, true
from sqlalchemy import select as select_columns
from sqlmodel import and_, col, func, or_, select, tuple_
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import build_player_visibility_filter
from tappa.core.geography import (
    METERS_PER_KM,
    build_distance_meters,
    build_radius_filter,
    round_distance_km,
)
from tappa.core.pagination import Page, build_page
from tappa.discovery.grid import build_cell_filter
from tappa.discovery.markers import MapPoints, get_map
from tappa.discovery.name_search import build_name_filter
from tappa.discovery.nearest import DistanceCursor
from tappa.discovery.schemas import MapResponse, NearbyPlayer, NearbyPlayersQuery, PlayerSearchQuery
from tappa.places.models import Place
from tappa.places.schemas import LocalityId
from tappa.users.models import User
from tappa.users.summaries import build_player_summary

# A player, the id of their locality and its distance in metres.
PlayerRow = tuple[User, int, float]


class PlayerCursor(DistanceCursor):
    locality_id: LocalityId


async def list_nearby_players(
    session: AsyncSession, *, query: NearbyPlayersQuery, viewer_id: UUID
) -> Page[NearbyPlayer]:
    page = _select_page_ids(query, viewer_id)
    statement = (
        select(User, col(Place.id), build_distance_meters(col(Place.location), query.center))
        .join(page, page.c.id == User.id)
        .join(Place, col(Place.id) == User.locality_id)
        .order_by(page.c.locality_rank, page.c.id)
    )
    rows = (await session.exec(statement)).all()
    return build_page(rows, limit=query.limit, build_item=_build_player, build_cursor=_build_cursor)


async def get_player_map(
    session: AsyncSession, *, query: PlayerSearchQuery, viewer_id: UUID
) -> MapResponse:
    residents = (
        select(func.count().label("item_count"))
        .where(User.locality_id == Place.id, _build_player_filter(query, viewer_id))
        .having(func.count() > 0)
        .correlate(Place)
        .lateral()
    )
    points: MapPoints = (
        select_columns(
            col(Place.lat),
            col(Place.lng),
            col(Place.name).label("place_name"),
            residents.c.item_count,
            cast(null(), Uuid).label("club_id"),
        )
        .join(residents, true())
        .where(_build_locality_filter(query))
    )
    return await get_map(session, points, query.radius_km)


def _select_page_ids(query: NearbyPlayersQuery, viewer_id: UUID) -> Subquery:
    """Read one locality at a time, nearest first, so that a full page ends the scan."""
    cursor = PlayerCursor.decode(query.cursor) if query.cursor else None
    localities = _rank_localities(query, cursor)
    resident_ids = select(User.id).where(
        User.locality_id == localities.c.id, _build_player_filter(query, viewer_id)
    )
    if cursor:
        resident_ids = resident_ids.where(
            or_(User.locality_id != cursor.locality_id, User.id > cursor.id)
        )
    residents = resident_ids.order_by(col(User.id)).limit(query.limit + 1).lateral()
    return (
        select(localities.c.locality_rank, residents.c.id)
        .join_from(localities, residents, true())
        .order_by(localities.c.locality_rank, residents.c.id)
        .limit(query.limit + 1)
        .subquery()
    )


def _rank_localities(query: PlayerSearchQuery, cursor: PlayerCursor | None) -> TableValuedAlias:
    sort_key = (build_distance_meters(col(Place.location), query.center), col(Place.id))
    locality_ids = select(Place.id).where(_build_locality_filter(query)).order_by(*sort_key)
    if cursor:
        locality_ids = locality_ids.where(
            tuple_(*sort_key) >= (cursor.distance_meters, cursor.locality_id)
        )
    # With a plain subquery in place of the array, PostgreSQL reads all localities before sorting.
    localities = func.unnest(func.array(locality_ids.scalar_subquery()))
    return localities.table_valued("id", with_ordinality="locality_rank").render_derived()


def _build_locality_filter(query: PlayerSearchQuery) -> ColumnElement[bool]:
    return and_(
        build_radius_filter(col(Place.location), query.center, query.radius_km),
        build_cell_filter(query.cell, lat=col(Place.lat), lng=col(Place.lng)),
    )


def _build_player_filter(query: PlayerSearchQuery, viewer_id: UUID) -> ColumnElement[bool]:
    return and_(
        User.id != viewer_id,
        User.role == query.role if query.role else true(),
        build_name_filter(query.q, name=col(User.display_name), name_key=col(User.name_key)),
        build_player_visibility_filter(viewer_id),
    )


def _build_player(row: PlayerRow) -> NearbyPlayer:
    player, _, distance_meters = row
    distance_km = round_distance_km(distance_meters / METERS_PER_KM)
    return NearbyPlayer(**dict(build_player_summary(player)), distance_km=distance_km)


def _build_cursor(row: PlayerRow) -> PlayerCursor:
    player, locality_id, distance_meters = row
    return PlayerCursor(distance_meters=distance_meters, locality_id=locality_id, id=player.id)
