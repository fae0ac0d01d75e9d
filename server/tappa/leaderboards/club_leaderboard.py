from functools import cache
from uuid import UUID

from sqlalchemy import desc, tuple_
from sqlmodel import and_, col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import Select

from tappa.clubs.models import Club
from tappa.clubs.visibility import IS_LISTED_CLUB, IS_VISIBLE_CLUB, VIEWER_CLUB_IDS
from tappa.core.geography import build_radius_filter
from tappa.core.statements import build_any_of
from tappa.leaderboards.boards import CITY_KEY, NEARBY_RADIUS_KM, PERIOD, Board, build_board
from tappa.leaderboards.cells import NEARBY_CELL_IDS
from tappa.leaderboards.models import ClubRanking
from tappa.leaderboards.paging import (
    SortKeySelect,
    decode_board_cursor,
    keep_best_rows,
    paginate_areas,
    paginate_board,
    rank_rows,
)
from tappa.leaderboards.schemas import (
    ClubLeaderboardResponse,
    LeaderboardQuery,
    LeaderboardScope,
    RankedClub,
)
from tappa.users.models import User
from tappa.users.service import get_home_locality

SELECT_SORT_KEYS = select(ClubRanking.trust_score, ClubRanking.wins, ClubRanking.club_id).where(
    ClubRanking.period == PERIOD
)
SORT_KEYS_IN_RADIUS = SELECT_SORT_KEYS.where(
    build_radius_filter(col(ClubRanking.location), NEARBY_RADIUS_KM)
)
SORT_KEYS_BY_SCOPE = {
    LeaderboardScope.NEARBY: SORT_KEYS_IN_RADIUS.where(
        col(ClubRanking.cell_id).in_(NEARBY_CELL_IDS)
    ),
    LeaderboardScope.CITY: SELECT_SORT_KEYS.where(ClubRanking.city_key == CITY_KEY),
    LeaderboardScope.INDIA: SELECT_SORT_KEYS,
}


async def get_club_leaderboard(
    session: AsyncSession, *, query: LeaderboardQuery, viewer: User
) -> ClubLeaderboardResponse:
    home_locality = await get_home_locality(session, viewer)
    board, cursor = build_board(query, home_locality), decode_board_cursor(query)
    parameters = {**board.parameters, **dict(cursor), "limit": query.limit, "viewer_id": viewer.id}
    rows = (await session.exec(_select_page(board.scope), params=parameters)).all()
    page = rank_rows(rows, cursor, query.limit)
    return ClubLeaderboardResponse(
        items=[
            RankedClub(rank=position.rank, club=club, wins=position.tie_breaker)
            for club, position in page.rows
        ],
        next_cursor=page.next_cursor,
        city_name=home_locality.city,
        own_row=None if query.cursor else await _find_own_row(session, board, viewer.id),
    )


async def _find_own_row(session: AsyncSession, board: Board, viewer_id: UUID) -> RankedClub | None:
    parameters = {**board.parameters, "viewer_id": viewer_id}
    row = (await session.exec(_select_own_row(board.scope), params=parameters)).first()
    if row is None:
        return None
    club, wins, rank = row
    return RankedClub(rank=rank, club=club, wins=wins)


@cache
def _select_page(scope: LeaderboardScope) -> Select[Club, int, int, UUID]:
    page = _select_page_keys(scope).subquery()
    return (
        select(Club, page.c.trust_score, page.c.wins, page.c.club_id)
        .outerjoin_from(
            page, Club, and_(Club.id == page.c.club_id, IS_LISTED_CLUB, IS_VISIBLE_CLUB)
        )
        .order_by(*map(desc, page.c))
    )


def _select_page_keys(scope: LeaderboardScope) -> SortKeySelect:
    if scope == LeaderboardScope.NEARBY:
        return paginate_areas(
            SORT_KEYS_IN_RADIUS, area_column=col(ClubRanking.cell_id), area_ids=NEARBY_CELL_IDS
        )
    return paginate_board(SORT_KEYS_BY_SCOPE[scope])


@cache
def _select_own_row(scope: LeaderboardScope) -> Select[Club, int, int]:
    sort_keys = SORT_KEYS_BY_SCOPE[scope]
    own_keys = sort_keys.where(ClubRanking.club_id == build_any_of(VIEWER_CLUB_IDS))
    own, others = keep_best_rows(own_keys, 1).subquery(), sort_keys.subquery()
    is_better = tuple_(others.c.trust_score, others.c.wins) > tuple_(own.c.trust_score, own.c.wins)
    rank = select(func.count() + 1).select_from(others).where(is_better).scalar_subquery()
    return select(Club, own.c.wins, rank).join(own, own.c.club_id == Club.id)
