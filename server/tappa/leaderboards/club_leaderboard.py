from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, Subquery, literal, tuple_
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from tappa.clubs.membership_queries import select_user_club_ids
from tappa.clubs.models import Club
from tappa.clubs.visibility import IS_LISTED_CLUB, build_club_visibility_filter
from tappa.core.geography import build_radius_filter
from tappa.core.pagination import build_page
from tappa.leaderboards.boards import (
    NEARBY_RADIUS_KM,
    Board,
    ClubCursor,
    build_board,
    calculate_ranks,
)
from tappa.leaderboards.models import ClubRanking
from tappa.leaderboards.schemas import (
    ClubLeaderboardResponse,
    LeaderboardQuery,
    LeaderboardScope,
    RankedClub,
)
from tappa.users.models import User
from tappa.users.service import get_home_locality

SORT_COLUMNS = (col(ClubRanking.trust_score), col(ClubRanking.wins), col(ClubRanking.club_id))
BEST_FIRST = [column.desc() for column in SORT_COLUMNS]


async def get_club_leaderboard(
    session: AsyncSession, *, query: LeaderboardQuery, viewer: User
) -> ClubLeaderboardResponse:
    home_locality = await get_home_locality(session, viewer)
    board = build_board(query, home_locality)
    page = build_page(
        (await session.exec(_select_page(board, query))).all(),
        limit=query.limit,
        build_item=lambda ranking: ranking,
        build_cursor=ClubCursor.model_validate,
    )
    return ClubLeaderboardResponse(
        items=await _rank_visible_clubs(session, board, page.items, viewer.id),
        next_cursor=page.next_cursor,
        city_name=home_locality.city,
        own_row=None if query.cursor else await _find_own_row(session, board, viewer.id),
    )


async def _rank_visible_clubs(
    session: AsyncSession, board: Board, rankings: Sequence[ClubRanking], viewer_id: UUID
) -> list[RankedClub]:
    statement = select(Club).where(
        col(Club.id).in_([ranking.club_id for ranking in rankings]),
        IS_LISTED_CLUB,
        build_club_visibility_filter(viewer_id),
    )
    clubs = {club.id: club for club in await session.exec(statement)}
    scores = [ranking.score for ranking in rankings]
    ranks = await calculate_ranks(session, _select_score_counts(board), scores)
    return [
        RankedClub(rank=ranks[ranking.score], club=clubs[ranking.club_id], wins=ranking.wins)
        for ranking in rankings
        if ranking.club_id in clubs
    ]


async def _find_own_row(session: AsyncSession, board: Board, viewer_id: UUID) -> RankedClub | None:
    statement = (
        select(ClubRanking, Club)
        .join(Club)
        .where(_build_board_filter(board), col(Club.id).in_(select_user_club_ids(viewer_id)))
        .order_by(*BEST_FIRST)
    )
    best_row = (await session.exec(statement)).first()
    if best_row is None:
        return None

    ranking, club = best_row
    ranks = await calculate_ranks(session, _select_score_counts(board), [ranking.score])
    return RankedClub(rank=ranks[ranking.score], club=club, wins=ranking.wins)


def _select_page(board: Board, query: LeaderboardQuery) -> SelectOfScalar[ClubRanking]:
    statement = select(ClubRanking).where(_build_board_filter(board)).order_by(*BEST_FIRST)
    if query.cursor:
        cursor = ClubCursor.decode(query.cursor)
        cursor_key = (cursor.trust_score, cursor.wins, cursor.club_id)
        statement = statement.where(tuple_(*SORT_COLUMNS) < cursor_key)
    return statement.limit(query.limit + 1)


def _select_score_counts(board: Board) -> Subquery:
    statement = select(ClubRanking.trust_score, ClubRanking.wins, literal(1))
    return statement.where(_build_board_filter(board)).subquery()


def _build_board_filter(board: Board) -> ColumnElement[bool]:
    is_in_period = col(ClubRanking.period) == board.period
    match board.scope:
        case LeaderboardScope.NEARBY:
            location = col(ClubRanking.location)
            return and_(is_in_period, build_radius_filter(location, board.center, NEARBY_RADIUS_KM))
        case LeaderboardScope.CITY:
            return and_(is_in_period, ClubRanking.city_key == board.city_key)
        case LeaderboardScope.INDIA:
            return is_in_period
