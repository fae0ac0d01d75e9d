"""Statements over the PlayerRanking rows of one board. Distance is to the locality's centre."""

from sqlalchemy import Subquery, literal, true, tuple_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.sql.expression import SelectOfScalar

from tappa.core.geography import build_radius_filter
from tappa.core.pagination import PageQuery
from tappa.leaderboards.boards import NEARBY_RADIUS_KM, Board, PlayerCursor
from tappa.leaderboards.histogram import select_histogram
from tappa.leaderboards.models import INDIA_AREA_KEY, PlayerRanking
from tappa.leaderboards.schemas import LeaderboardScope
from tappa.places.models import Place

SORT_KEY = tuple_(
    col(PlayerRanking.match_count), col(PlayerRanking.win_share), col(PlayerRanking.user_id)
)


def select_rankings(board: Board) -> SelectOfScalar[PlayerRanking]:
    statement = select(PlayerRanking).where(PlayerRanking.period == board.period)
    match board.scope:
        case LeaderboardScope.NEARBY:
            return statement.where(col(PlayerRanking.locality_id).in_(_select_locality_ids(board)))
        case LeaderboardScope.CITY:
            return statement.where(PlayerRanking.city_key == board.city_key)
        case LeaderboardScope.INDIA:
            return statement


def select_score_counts(board: Board) -> Subquery:
    match board.scope:
        case LeaderboardScope.NEARBY:
            rankings = select_rankings(board).subquery()
            return select(rankings.c.match_count, rankings.c.win_share, literal(1)).subquery()
        case LeaderboardScope.CITY:
            return select_histogram(board.city_key, board.period)
        case LeaderboardScope.INDIA:
            return select_histogram(INDIA_AREA_KEY, board.period)


def select_page(board: Board, query: PageQuery) -> SelectOfScalar[PlayerRanking]:
    if board.scope != LeaderboardScope.NEARBY:
        return _paginate_rankings(select_rankings(board), query)

    # Merging one page from each locality's index range avoids sorting every player of a metro.
    localities = _select_locality_ids(board).subquery()
    locality_rankings = select(PlayerRanking).where(
        PlayerRanking.period == board.period, PlayerRanking.locality_id == localities.c.id
    )
    candidate = aliased(PlayerRanking, _paginate_rankings(locality_rankings, query).lateral())
    candidates = select(candidate).select_from(localities).join(candidate, true())
    return _keep_best_rankings(candidates, candidate, query.limit)


def _paginate_rankings(
    statement: SelectOfScalar[PlayerRanking], query: PageQuery
) -> SelectOfScalar[PlayerRanking]:
    if query.cursor:
        cursor = PlayerCursor.decode(query.cursor)
        cursor_key = (cursor.match_count, cursor.win_share, cursor.user_id)
        statement = statement.where(cursor_key > SORT_KEY)
    return _keep_best_rankings(statement, PlayerRanking, query.limit)


def _keep_best_rankings(
    statement: SelectOfScalar[PlayerRanking], entity: type[PlayerRanking], limit: int
) -> SelectOfScalar[PlayerRanking]:
    return statement.order_by(
        col(entity.match_count).desc(), col(entity.win_share).desc(), col(entity.user_id).desc()
    ).limit(limit + 1)


def _select_locality_ids(board: Board) -> SelectOfScalar[int]:
    is_nearby = build_radius_filter(col(Place.location), board.center, NEARBY_RADIUS_KM)
    return select(Place.id).where(is_nearby)
