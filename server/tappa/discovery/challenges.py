"""Nearby challenges that are open to all clubs. A challenge's position is its venue."""

import calendar
from datetime import datetime, time, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, literal
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.challenges.models import Challenge
from tappa.challenges.schemas import ChallengeSummary
from tappa.challenges.summaries import build_challenge_summary
from tappa.challenges.visibility import IS_LISTED_CHALLENGE, SELECT_VISIBLE_CHALLENGES
from tappa.clubs.models import Club
from tappa.core.clock import IST
from tappa.core.geography import build_radius_filter
from tappa.core.pagination import Page, build_page
from tappa.discovery.area import RADIUS_KM, SearchFilters, build_area_parameters
from tappa.discovery.grid import build_cell_filter
from tappa.discovery.markers import MapPoints, MarkerSelect, get_map, select_markers
from tappa.discovery.name_search import build_name_filter
from tappa.discovery.nearest import DistanceCursor, build_nearest_parameters, select_nearest_ids
from tappa.discovery.schemas import ChallengeSearchQuery, MapResponse, NearbyChallengesQuery

WEEKEND_DURATION = timedelta(days=2)

# A challenge, the club that sent it and the venue's distance in metres.
NearbyChallengeRow = tuple[Challenge, Club, float]

SELECT_NEARBY_CHALLENGES = SELECT_VISIBLE_CHALLENGES.where(
    build_radius_filter(col(Challenge.venue_location), RADIUS_KM), IS_LISTED_CHALLENGE
)


def _select_page(filters: SearchFilters) -> Select[Challenge, Club, float]:
    nearest = select_nearest_ids(
        SELECT_NEARBY_CHALLENGES.where(*filters),
        row_id=col(Challenge.id),
        location=col(Challenge.venue_location),
    )
    return (
        select(Challenge, Club, nearest.c.distance_meters)
        .join(Club, col(Club.id) == Challenge.from_club_id)
        .join(nearest, nearest.c.id == Challenge.id)
        .order_by(nearest.c.distance_meters, nearest.c.id)
    )


def _select_markers(filters: SearchFilters) -> MarkerSelect:
    points: MapPoints = SELECT_NEARBY_CHALLENGES.with_only_columns(
        col(Challenge.venue_lat).label("lat"),
        col(Challenge.venue_lng).label("lng"),
        col(Challenge.venue_name).label("place_name"),
        literal(1).label("item_count"),
        col(Club.id).label("club_id"),
    )
    return select_markers(points.where(*filters))


SELECT_UNFILTERED_PAGE = _select_page([])
SELECT_UNFILTERED_MARKERS = _select_markers([])


async def list_nearby_challenges(
    session: AsyncSession, *, query: NearbyChallengesQuery, viewer_id: UUID, now: datetime
) -> Page[ChallengeSummary]:
    def build_summary(row: NearbyChallengeRow) -> ChallengeSummary:
        challenge, from_club, _ = row
        return build_challenge_summary((challenge, from_club, None), now, query.center)

    filters = _list_search_filters(query, now)
    statement = _select_page(filters) if filters else SELECT_UNFILTERED_PAGE
    parameters = {**build_nearest_parameters(query, viewer_id), "now": now}
    rows = (await session.exec(statement, params=parameters)).all()
    return build_page(rows, limit=query.limit, build_item=build_summary, build_cursor=_build_cursor)


async def get_challenge_map(
    session: AsyncSession, *, query: ChallengeSearchQuery, viewer_id: UUID, now: datetime
) -> MapResponse:
    filters = _list_search_filters(query, now)
    statement = _select_markers(filters) if filters else SELECT_UNFILTERED_MARKERS
    parameters = {**build_area_parameters(query, viewer_id), "now": now}
    return await get_map(session, statement, parameters)


def _list_search_filters(query: ChallengeSearchQuery, now: datetime) -> SearchFilters:
    filters: SearchFilters = []
    if query.ball_type:
        filters.append(col(Challenge.ball_type) == query.ball_type)
    if query.free:
        filters.append(col(Challenge.entry_fee_inr) == 0)
    if query.this_weekend:
        filters.append(_build_weekend_filter(now))
    if query.q:
        filters.append(_build_text_filter(query.q))
    if query.cell:
        lat, lng = col(Challenge.venue_lat), col(Challenge.venue_lng)
        filters.append(build_cell_filter(query.cell, lat=lat, lng=lng))
    return filters


def _build_weekend_filter(now: datetime) -> ColumnElement[bool]:
    today = now.astimezone(IST).date()
    saturday = today + timedelta(days=calendar.SATURDAY - today.weekday())
    weekend_start = datetime.combine(saturday, time.min, IST)
    start_at = col(Challenge.start_at)
    return and_(start_at >= weekend_start, start_at < weekend_start + WEEKEND_DURATION)


def _build_text_filter(text: str) -> ColumnElement[bool]:
    return or_(
        build_name_filter(text, name=col(Club.name), name_key=col(Club.name_key)),
        col(Challenge.venue_name).icontains(text, autoescape=True),
    )


def _build_cursor(row: NearbyChallengeRow) -> DistanceCursor:
    challenge, _, distance_meters = row
    return DistanceCursor(distance_meters=distance_meters, id=challenge.id)
