from typing import Annotated

from fastapi import APIRouter, Query

from tappa.api.dependencies import CurrentUser, Now, Session
from tappa.api.transactions import TransactionalRoute
from tappa.challenges.schemas import ChallengeSummary
from tappa.core.pagination import Page
from tappa.discovery import challenges, clubs, players
from tappa.discovery.schemas import (
    ChallengeSearchQuery,
    ClubSearchQuery,
    MapResponse,
    NearbyChallengesQuery,
    NearbyClub,
    NearbyClubsQuery,
    NearbyPlayer,
    NearbyPlayersQuery,
    PlayerSearchQuery,
)

router = APIRouter(prefix="/discover", tags=["discover"], route_class=TransactionalRoute)


@router.get("/players")
async def list_nearby_players(
    query: Annotated[NearbyPlayersQuery, Query()], session: Session, current_user: CurrentUser
) -> Page[NearbyPlayer]:
    return await players.list_nearby_players(session, query=query, viewer_id=current_user.id)


@router.get("/players/map")
async def get_player_map(
    query: Annotated[PlayerSearchQuery, Query()], session: Session, current_user: CurrentUser
) -> MapResponse:
    return await players.get_player_map(session, query=query, viewer_id=current_user.id)


@router.get("/clubs")
async def list_nearby_clubs(
    query: Annotated[NearbyClubsQuery, Query()], session: Session, current_user: CurrentUser
) -> Page[NearbyClub]:
    return await clubs.list_nearby_clubs(session, query=query, viewer_id=current_user.id)


@router.get("/clubs/map")
async def get_club_map(
    query: Annotated[ClubSearchQuery, Query()], session: Session, current_user: CurrentUser
) -> MapResponse:
    return await clubs.get_club_map(session, query=query, viewer_id=current_user.id)


@router.get("/challenges")
async def list_nearby_challenges(
    query: Annotated[NearbyChallengesQuery, Query()],
    session: Session,
    current_user: CurrentUser,
    now: Now,
) -> Page[ChallengeSummary]:
    return await challenges.list_nearby_challenges(
        session, query=query, viewer_id=current_user.id, now=now
    )


@router.get("/challenges/map")
async def get_challenge_map(
    query: Annotated[ChallengeSearchQuery, Query()],
    session: Session,
    current_user: CurrentUser,
    now: Now,
) -> MapResponse:
    return await challenges.get_challenge_map(
        session, query=query, viewer_id=current_user.id, now=now
    )
