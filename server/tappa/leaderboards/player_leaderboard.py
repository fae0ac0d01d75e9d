from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.leaderboards.boards import Board, build_board
from tappa.leaderboards.paging import decode_board_cursor, rank_rows
from tappa.leaderboards.player_queries import select_page, select_player_rank
from tappa.leaderboards.schemas import LeaderboardQuery, PlayerLeaderboardResponse, RankedPlayer
from tappa.users.models import User
from tappa.users.service import get_home_locality
from tappa.users.summaries import build_player_summary


async def get_player_leaderboard(
    session: AsyncSession, *, query: LeaderboardQuery, viewer: User
) -> PlayerLeaderboardResponse:
    home_locality = await get_home_locality(session, viewer)
    board, cursor = build_board(query, home_locality), decode_board_cursor(query)
    parameters = {**board.parameters, **dict(cursor), "limit": query.limit, "viewer_id": viewer.id}
    rows = (await session.exec(select_page(board.scope), params=parameters)).all()
    page = rank_rows(rows, cursor, query.limit)
    return PlayerLeaderboardResponse(
        items=[
            _build_ranked_player(player, position.score, position.tie_breaker, position.rank)
            for player, position in page.rows
        ],
        next_cursor=page.next_cursor,
        city_name=home_locality.city,
        own_row=None if query.cursor else await find_ranked_player(session, board, viewer),
    )


async def find_ranked_player(
    session: AsyncSession, board: Board, player: User
) -> RankedPlayer | None:
    parameters = {**board.parameters, "player_id": player.id}
    row = (await session.exec(select_player_rank(board.scope), params=parameters)).first()
    return _build_ranked_player(player, *row) if row else None


def _build_ranked_player(
    player: User, match_count: int, win_share: float, rank: int
) -> RankedPlayer:
    return RankedPlayer(
        rank=rank, player=build_player_summary(player), match_count=match_count, win_share=win_share
    )
