from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, literal, tuple_
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import select_user_club_ids
from tappa.clubs.models import Club
from tappa.clubs.schemas import ClubSummary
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
from tappa.leaderboards.models import ClubRanking, Score
from tappa.leaderboards.schemas import (
    ClubLeaderboardResponse,
    LeaderboardQuery,
    LeaderboardScope,
    RankedClub,
)
from tappa.users.models import User
from tappa.users.service import get_home_locality

ClubRow = tuple[ClubRanking, Club]

SORT_COLUMNS = (col(ClubRanking.trust_score), col(ClubRanking.wins), col(ClubRanking.club_id))
SORTED_ROWS = (
    select(ClubRanking, Club).join(Club).order_by(*(column.desc() for column in SORT_COLUMNS))
)


async def get_club_leaderboard(
    session: AsyncSession, *, query: LeaderboardQuery, viewer: User
) -> ClubLeaderboardResponse:
    home_locality = await get_home_locality(session, viewer)
    board = build_board(query, home_locality)
    rows = await _list_rows(session, board, query, viewer.id)
    ranks = await _calculate_club_ranks(session, board, rows)
    page = build_page(
        rows,
        limit=query.limit,
        build_item=lambda row: _build_ranked_club(row, ranks),
        build_cursor=lambda row: ClubCursor.model_validate(row[0]),
    )
    return ClubLeaderboardResponse(
        items=page.items,
        next_cursor=page.next_cursor,
        city_name=home_locality.city,
        own_row=None if query.cursor else await _find_own_row(session, board, viewer.id),
    )


async def _list_rows(
    session: AsyncSession, board: Board, query: LeaderboardQuery, viewer_id: UUID
) -> Sequence[ClubRow]:
    statement = SORTED_ROWS.where(
        _build_board_filter(board), IS_LISTED_CLUB, build_club_visibility_filter(viewer_id)
    )
    if query.cursor:
        cursor = ClubCursor.decode(query.cursor)
        sort_key = (cursor.trust_score, cursor.wins, cursor.club_id)
        statement = statement.where(tuple_(*SORT_COLUMNS) < sort_key)
    return (await session.exec(statement.limit(query.limit + 1))).all()


async def _find_own_row(session: AsyncSession, board: Board, viewer_id: UUID) -> RankedClub | None:
    statement = SORTED_ROWS.where(
        _build_board_filter(board), col(Club.id).in_(select_user_club_ids(viewer_id))
    )
    best_row = (await session.exec(statement)).first()
    if best_row is None:
        return None
    return _build_ranked_club(best_row, await _calculate_club_ranks(session, board, [best_row]))


async def _calculate_club_ranks(
    session: AsyncSession, board: Board, rows: Sequence[ClubRow]
) -> dict[Score, int]:
    score_counts = select(ClubRanking.trust_score, ClubRanking.wins, literal(1)).where(
        _build_board_filter(board)
    )
    scores = [ranking.score for ranking, _ in rows]
    return await calculate_ranks(session, score_counts.subquery(), scores)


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


def _build_ranked_club(row: ClubRow, ranks: dict[Score, int]) -> RankedClub:
    ranking, club = row
    return RankedClub(
        rank=ranks[ranking.score], club=ClubSummary.model_validate(club), wins=ranking.wins
    )
