from fastapi import APIRouter

from tappa.api.dependencies import Now, Session
from tappa.api.match_actors import SIDE_PATH, Actor, get_updated_match
from tappa.api.transactions import TransactionalRoute
from tappa.matches import cancellation, no_shows
from tappa.matches.schemas import MatchResponse

router = APIRouter(prefix=SIDE_PATH, tags=["matches"], route_class=TransactionalRoute)


@router.post("/cancel")
async def cancel_match(session: Session, actor: Actor, now: Now) -> MatchResponse:
    await cancellation.cancel_match(session, actor=actor, now=now)
    return await get_updated_match(session, actor, now)


@router.post("/no-show/claim")
async def claim_no_show(session: Session, actor: Actor, now: Now) -> MatchResponse:
    await no_shows.claim_no_show(session, actor=actor, now=now)
    return await get_updated_match(session, actor, now)


@router.post("/no-show/withdraw")
async def withdraw_no_show_claim(session: Session, actor: Actor, now: Now) -> MatchResponse:
    await no_shows.withdraw_no_show_claim(session, actor=actor, now=now)
    return await get_updated_match(session, actor, now)


@router.post("/no-show/admit")
async def admit_no_show(session: Session, actor: Actor, now: Now) -> MatchResponse:
    await no_shows.admit_no_show(session, actor=actor, now=now)
    return await get_updated_match(session, actor, now)


@router.post("/no-show/deny")
async def deny_no_show(session: Session, actor: Actor, now: Now) -> MatchResponse:
    await no_shows.deny_no_show(session, actor=actor, now=now)
    return await get_updated_match(session, actor, now)
