"""Statements over the residents of the localities in the radius."""

from sqlalchemy import Integer, Subquery, TableValuedAlias, Uuid, bindparam, cast, null, true
from sqlalchemy import select as select_columns
from sqlmodel import and_, col, func, or_, select, tuple_
from sqlmodel.sql.expression import Select

from tappa.blocks.visibility import IS_LISTED_PLAYER, IS_VISIBLE_PLAYER, SELECT_BLOCKED_USER_IDS
from tappa.core.geography import build_distance_meters, build_radius_filter
from tappa.core.pagination import ROW_LIMIT
from tappa.core.statements import VIEWER_ID, build_any_of
from tappa.discovery.area import RADIUS_KM, SearchFilters
from tappa.discovery.markers import MapPoints, MarkerSelect, select_markers
from tappa.discovery.nearest import CURSOR_DISTANCE, CURSOR_ID
from tappa.places.models import Place
from tappa.users.models import User

IS_NEARBY_LOCALITY = build_radius_filter(col(Place.location), RADIUS_KM)
IS_OTHER_VISIBLE_PLAYER = and_(User.id != VIEWER_ID, IS_VISIBLE_PLAYER)
LOCALITY_DISTANCE = build_distance_meters(col(Place.location))
CURSOR_LOCALITY_ID = bindparam("locality_id", type_=Integer)


def select_player_page(
    locality_filters: SearchFilters, player_filters: SearchFilters
) -> Select[User, int, float]:
    page = _select_page_ids(_rank_localities(locality_filters), player_filters)
    return (
        select(User, col(Place.id), LOCALITY_DISTANCE)
        .join(page, page.c.id == User.id)
        .join(Place, col(Place.id) == User.locality_id)
        .order_by(page.c.locality_rank, page.c.id)
    )


def select_player_markers(
    locality_filters: SearchFilters, player_filters: SearchFilters
) -> MarkerSelect:
    """Subtract the viewer and the blocked players, so that the large count reads no user ids."""
    select_count = select(func.count().label("player_count")).where(
        *player_filters, IS_LISTED_PLAYER
    )
    listed = select_count.where(User.locality_id == Place.id).correlate(Place).lateral()
    excluded = (
        select_count.add_columns(col(User.locality_id))
        .where(or_(User.id == VIEWER_ID, User.id == build_any_of(SELECT_BLOCKED_USER_IDS)))
        .group_by(col(User.locality_id))
        .subquery()
    )
    item_count = listed.c.player_count - func.coalesce(excluded.c.player_count, 0)
    points: MapPoints = (
        select_columns(
            col(Place.lat),
            col(Place.lng),
            col(Place.name).label("place_name"),
            item_count.label("item_count"),
            cast(null(), Uuid).label("club_id"),
        )
        .join_from(Place, listed, true())
        .outerjoin(excluded, excluded.c.locality_id == Place.id)
        .where(IS_NEARBY_LOCALITY, *locality_filters, item_count > 0)
    )
    return select_markers(points)


def _select_page_ids(localities: TableValuedAlias, filters: SearchFilters) -> Subquery:
    """Read one locality at a time, nearest first, so that a full page ends the scan."""
    residents = (
        select(User.id)
        .where(User.locality_id == localities.c.id, *filters, IS_OTHER_VISIBLE_PLAYER)
        .where(or_(localities.c.id != CURSOR_LOCALITY_ID, col(User.id) > CURSOR_ID))
        .order_by(col(User.id))
        .limit(ROW_LIMIT)
        .lateral()
    )
    return (
        select(localities.c.locality_rank, residents.c.id)
        .join_from(localities, residents, true())
        .order_by(localities.c.locality_rank, residents.c.id)
        .limit(ROW_LIMIT)
        .subquery()
    )


def _rank_localities(filters: SearchFilters) -> TableValuedAlias:
    sort_key = (LOCALITY_DISTANCE, col(Place.id))
    locality_ids = (
        select(Place.id)
        .where(IS_NEARBY_LOCALITY, *filters)
        .where(tuple_(*sort_key) >= tuple_(CURSOR_DISTANCE, CURSOR_LOCALITY_ID))
        .order_by(*sort_key)
    )
    # With a plain subquery in place of the array, PostgreSQL reads all localities before sorting.
    localities = func.unnest(func.array(locality_ids.scalar_subquery()))
    return localities.table_valued("id", with_ordinality="locality_rank").render_derived()
