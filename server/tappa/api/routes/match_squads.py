from uuid import UUID

from fastapi import APIRouter

from tappa.api.dependencies import Now, Session
from tappa.api.match_actors import SIDE_PATH, Actor, get_updated_match
from tappa.api.transactions import TransactionalRoute
from tappa.matches import availability, phone_sharing
from tappa.matches.schemas import AvailabilityRequest, MatchResponse, PhoneSharingRequest

router = APIRouter(prefix=SIDE_PATH, tags=["matches"], route_class=TransactionalRoute)


@router.put("/availability")
async def answer_availability(
    body: AvailabilityRequest, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await availability.answer_availability(session, actor=actor, available=body.available, now=now)
    return await get_updated_match(session, actor, now)


@router.put("/availability/{player_id}")
async def mark_availability(
    player_id: UUID, body: AvailabilityRequest, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await availability.mark_availability(
        session, actor=actor, player_id=player_id, available=body.available, now=now
    )
    return await get_updated_match(session, actor, now)


@router.post("/remind")
async def remind_squad(session: Session, actor: Actor, now: Now) -> MatchResponse:
    await availability.remind_squad(session, actor=actor, now=now)
    return await get_updated_match(session, actor, now)


@router.put("/phone-sharing")
async def set_phone_sharing(
    body: PhoneSharingRequest, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await phone_sharing.set_phone_sharing(session, actor=actor, is_shared=body.is_shared, now=now)
    return await get_updated_match(session, actor, now)
