from typing import Annotated

from fastapi import APIRouter, Query

from tappa.api.dependencies import CurrentUser, Session
from tappa.api.transactions import TransactionalRoute
from tappa.leaderboards import club_leaderboard, player_leaderboard
from tappa.leaderboards.schemas import (
    ClubLeaderboardResponse,
    LeaderboardQuery,
    PlayerLeaderboardResponse,
)

router = APIRouter(tags=["leaderboards"], route_class=TransactionalRoute)


@router.get("/leaderboards/clubs")
async def get_club_leaderboard(
    query: Annotated[LeaderboardQuery, Query()], session: Session, current_user: CurrentUser
) -> ClubLeaderboardResponse:
    return await club_leaderboard.get_club_leaderboard(session, query=query, viewer=current_user)


@router.get("/leaderboards/players")
async def get_player_leaderboard(
    query: Annotated[LeaderboardQuery, Query()], session: Session, current_user: CurrentUser
) -> PlayerLeaderboardResponse:
    return await player_leaderboard.get_player_leaderboard(
        session, query=query, viewer=current_user
    )
