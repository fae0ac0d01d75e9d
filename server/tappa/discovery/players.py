"""Nearby players. Every position here is a locality's centre, never a player's home point."""

from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.geography import METERS_PER_KM, round_distance_km
from tappa.core.pagination import Page, build_page
from tappa.discovery.area import SearchFilters, build_area_parameters
from tappa.discovery.grid import build_cell_filter
from tappa.discovery.markers import get_map
from tappa.discovery.name_search import build_name_filter
from tappa.discovery.nearest import FIRST_PAGE_CURSOR, DistanceCursor
from tappa.discovery.player_queries import (
    select_player_markers,
    select_player_page,
)
from tappa.discovery.schemas import MapResponse, NearbyPlayer, NearbyPlayersQuery, PlayerSearchQuery
from tappa.places.models import Place
from tappa.places.schemas import LocalityId
from tappa.users.models import User
from tappa.users.summaries import build_player_summary

# A player, the id of their locality and its distance in metres.
PlayerRow = tuple[User, int, float]


class PlayerCursor(DistanceCursor):
    locality_id: LocalityId


FIRST_PLAYER_PAGE_CURSOR = PlayerCursor(**dict(FIRST_PAGE_CURSOR), locality_id=1)
SELECT_UNFILTERED_PAGE = select_player_page([], [])
SELECT_UNFILTERED_MARKERS = select_player_markers([], [])


async def list_nearby_players(
    session: AsyncSession, *, query: NearbyPlayersQuery, viewer_id: UUID
) -> Page[NearbyPlayer]:
    filters = _list_locality_filters(query), _list_player_filters(query)
    statement = select_player_page(*filters) if any(filters) else SELECT_UNFILTERED_PAGE
    cursor = PlayerCursor.decode(query.cursor) if query.cursor else FIRST_PLAYER_PAGE_CURSOR
    parameters = {**build_area_parameters(query, viewer_id), **dict(cursor), "limit": query.limit}
    rows = (await session.exec(statement, params=parameters)).all()
    return build_page(rows, limit=query.limit, build_item=_build_player, build_cursor=_build_cursor)


async def get_player_map(
    session: AsyncSession, *, query: PlayerSearchQuery, viewer_id: UUID
) -> MapResponse:
    filters = _list_locality_filters(query), _list_player_filters(query)
    statement = select_player_markers(*filters) if any(filters) else SELECT_UNFILTERED_MARKERS
    return await get_map(session, statement, build_area_parameters(query, viewer_id))


def _list_locality_filters(query: PlayerSearchQuery) -> SearchFilters:
    if query.cell:
        return [build_cell_filter(query.cell, lat=col(Place.lat), lng=col(Place.lng))]
    return []


def _list_player_filters(query: PlayerSearchQuery) -> SearchFilters:
    filters: SearchFilters = []
    if query.role:
        filters.append(col(User.role) == query.role)
    if query.q:
        filters.append(
            build_name_filter(query.q, name=col(User.display_name), name_key=col(User.name_key))
        )
    return filters


def _build_player(row: PlayerRow) -> NearbyPlayer:
    player, _, distance_meters = row
    distance_km = round_distance_km(distance_meters / METERS_PER_KM)
    return NearbyPlayer(**dict(build_player_summary(player)), distance_km=distance_km)


def _build_cursor(row: PlayerRow) -> PlayerCursor:
    player, locality_id, distance_meters = row
    return PlayerCursor(distance_meters=distance_meters, locality_id=locality_id, id=player.id)
