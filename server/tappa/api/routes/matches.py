from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tappa.api.dependencies import CurrentUser, Now, Session
from tappa.api.match_actors import Actor, get_updated_match
from tappa.api.transactions import TransactionalRoute
from tappa.blocks.visibility import get_visible_player
from tappa.clubs.visibility import get_visible_club
from tappa.core.pagination import Page, PageQuery
from tappa.matches import history, submissions, user_matches
from tappa.matches.detail import get_match_detail
from tappa.matches.history import PlayerMatch
from tappa.matches.schemas import MatchResponse, SubmissionRequest
from tappa.matches.summaries import MatchSummary
from tappa.matches.user_matches import UserMatch, UserMatchesQuery

router = APIRouter(tags=["matches"], route_class=TransactionalRoute)


@router.get("/matches/{match_id}")
async def get_match(
    match_id: UUID, session: Session, current_user: CurrentUser, now: Now
) -> MatchResponse:
    return await get_match_detail(session, match_id=match_id, viewer_id=current_user.id, now=now)


@router.put("/matches/{match_id}/submissions/{club_id}")
async def submit_result(
    body: SubmissionRequest, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await submissions.submit_result(session, actor=actor, request=body, now=now)
    return await get_updated_match(session, actor, now)


@router.get("/me/matches")
async def list_user_matches(
    query: Annotated[UserMatchesQuery, Query()],
    session: Session,
    current_user: CurrentUser,
    now: Now,
) -> Page[UserMatch]:
    return await user_matches.list_user_matches(
        session, user_id=current_user.id, query=query, now=now
    )


@router.get("/clubs/{club_id}/matches")
async def list_club_matches(
    club_id: UUID, query: Annotated[PageQuery, Query()], session: Session, current_user: CurrentUser
) -> Page[MatchSummary]:
    club = await get_visible_club(session, club_id=club_id, viewer_id=current_user.id)
    return await history.list_club_matches(session, club_id=club.id, query=query)


@router.get("/players/{player_id}/matches")
async def list_player_matches(
    player_id: UUID,
    query: Annotated[PageQuery, Query()],
    session: Session,
    current_user: CurrentUser,
) -> Page[PlayerMatch]:
    player = await get_visible_player(session, player_id=player_id, viewer_id=current_user.id)
    return await history.list_player_matches(session, player_id=player.id, query=query)
