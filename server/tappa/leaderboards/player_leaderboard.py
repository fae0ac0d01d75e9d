from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import build_player_visibility_filter
from tappa.core.pagination import build_page
from tappa.leaderboards.boards import (
    Board,
    PlayerCursor,
    build_board,
    calculate_ranks,
)
from tappa.leaderboards.models import PlayerRanking
from tappa.leaderboards.player_queries import select_page, select_rankings, select_score_counts
from tappa.leaderboards.schemas import (
    LeaderboardQuery,
    PlayerLeaderboardResponse,
    RankedPlayer,
)
from tappa.users.models import User
from tappa.users.service import get_home_locality
from tappa.users.summaries import build_player_summary


async def get_player_leaderboard(
    session: AsyncSession, *, query: LeaderboardQuery, viewer: User
) -> PlayerLeaderboardResponse:
    home_locality = await get_home_locality(session, viewer)
    board = build_board(query, home_locality)
    page = build_page(
        (await session.exec(select_page(board, query))).all(),
        limit=query.limit,
        build_item=lambda ranking: ranking,
        build_cursor=PlayerCursor.model_validate,
    )
    return PlayerLeaderboardResponse(
        items=await _rank_visible_players(session, board, page.items, viewer.id),
        next_cursor=page.next_cursor,
        city_name=home_locality.city,
        own_row=None if query.cursor else await find_ranked_player(session, board, viewer),
    )


async def find_ranked_player(
    session: AsyncSession, board: Board, player: User
) -> RankedPlayer | None:
    statement = select_rankings(board).where(PlayerRanking.user_id == player.id)
    ranking = (await session.exec(statement)).first()
    if ranking is None:
        return None
    ranks = await calculate_ranks(session, select_score_counts(board), [ranking.score])
    return _build_ranked_player(ranking, player, ranks[ranking.score])


async def _rank_visible_players(
    session: AsyncSession, board: Board, rankings: Sequence[PlayerRanking], viewer_id: UUID
) -> list[RankedPlayer]:
    statement = select(User).where(
        col(User.id).in_([ranking.user_id for ranking in rankings]),
        build_player_visibility_filter(viewer_id),
    )
    players = {player.id: player for player in await session.exec(statement)}
    scores = [ranking.score for ranking in rankings]
    ranks = await calculate_ranks(session, select_score_counts(board), scores)
    return [
        _build_ranked_player(ranking, players[ranking.user_id], ranks[ranking.score])
        for ranking in rankings
        if ranking.user_id in players
    ]


def _build_ranked_player(ranking: PlayerRanking, player: User, rank: int) -> RankedPlayer:
    return RankedPlayer(
        rank=rank,
        player=build_player_summary(player),
        match_count=ranking.match_count,
        win_share=ranking.win_share,
    )
