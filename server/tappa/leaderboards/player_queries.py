"""Statements over the PlayerRanking rows of one board. Distance is to the locality's centre."""

from functools import cache
from uuid import UUID

from sqlalchemy import Subquery, desc, literal, tuple_
from sqlmodel import and_, col, func, select
from sqlmodel.sql.expression import Select

from tappa.blocks.visibility import IS_VISIBLE_PLAYER
from tappa.core.geography import build_radius_filter
from tappa.core.statements import PLAYER_ID
from tappa.leaderboards.boards import CITY_KEY, NEARBY_RADIUS_KM, PERIOD
from tappa.leaderboards.histogram import select_histogram
from tappa.leaderboards.models import INDIA_AREA_KEY, PlayerRanking
from tappa.leaderboards.paging import SortKeySelect, paginate_areas, paginate_board
from tappa.leaderboards.schemas import LeaderboardScope
from tappa.places.models import Place
from tappa.users.models import User

NEARBY_LOCALITY_IDS = select(Place.id).where(
    build_radius_filter(col(Place.location), NEARBY_RADIUS_KM)
)
SELECT_SORT_KEYS = select(
    PlayerRanking.match_count, PlayerRanking.win_share, PlayerRanking.user_id
).where(PlayerRanking.period == PERIOD)
SORT_KEYS_BY_SCOPE = {
    LeaderboardScope.NEARBY: SELECT_SORT_KEYS.where(
        col(PlayerRanking.locality_id).in_(NEARBY_LOCALITY_IDS)
    ),
    LeaderboardScope.CITY: SELECT_SORT_KEYS.where(PlayerRanking.city_key == CITY_KEY),
    LeaderboardScope.INDIA: SELECT_SORT_KEYS,
}


@cache
def select_page(scope: LeaderboardScope) -> Select[User, int, float, UUID]:
    page = _select_page_keys(scope).subquery()
    return (
        select(User, page.c.match_count, page.c.win_share, page.c.user_id)
        .outerjoin_from(page, User, and_(User.id == page.c.user_id, IS_VISIBLE_PLAYER))
        .order_by(*map(desc, page.c))
    )


@cache
def select_player_rank(scope: LeaderboardScope) -> Select[int, float, int]:
    """Select the match count, win share and rank of `player_id`."""
    own = SORT_KEYS_BY_SCOPE[scope].where(PlayerRanking.user_id == PLAYER_ID).subquery()
    match_count, win_share, player_count = _select_score_counts(scope).c
    is_better = tuple_(match_count, win_share) > tuple_(own.c.match_count, own.c.win_share)
    rank = select(func.coalesce(func.sum(player_count), 0) + 1).where(is_better)
    return select(own.c.match_count, own.c.win_share, rank.scalar_subquery())


def _select_page_keys(scope: LeaderboardScope) -> SortKeySelect:
    if scope == LeaderboardScope.NEARBY:
        return paginate_areas(
            SELECT_SORT_KEYS,
            area_column=col(PlayerRanking.locality_id),
            area_ids=NEARBY_LOCALITY_IDS,
        )
    return paginate_board(SORT_KEYS_BY_SCOPE[scope])


def _select_score_counts(scope: LeaderboardScope) -> Subquery:
    match scope:
        case LeaderboardScope.NEARBY:
            rankings = SORT_KEYS_BY_SCOPE[scope].subquery()
            return select(rankings.c.match_count, rankings.c.win_share, literal(1)).subquery()
        case LeaderboardScope.CITY:
            return select_histogram(CITY_KEY, PERIOD)
        case LeaderboardScope.INDIA:
            return select_histogram(INDIA_AREA_KEY, PERIOD)
