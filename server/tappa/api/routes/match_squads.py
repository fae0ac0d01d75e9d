from uuid import UUID

from fastapi import APIRouter

from tappa.api.dependencies import CurrentUser, Now, Session
from tappa.api.match_actors import SIDE_PATH, Actor, get_updated_match
from tappa.api.transactions import TransactionalRoute
from tappa.matches import availability, phone_sharing
from tappa.matches.access import MatchActor
from tappa.matches.schemas import AvailabilityRequest, MatchResponse, PhoneSharingRequest
from tappa.users.service import require_posting_permission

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
    match_id: UUID,
    club_id: UUID,
    body: PhoneSharingRequest,
    session: Session,
    current_user: CurrentUser,
    now: Now,
) -> MatchResponse:
    # A suspended captain can still withdraw the number.
    if body.is_shared:
        require_posting_permission(current_user, now)

    actor = MatchActor(match_id=match_id, club_id=club_id, user_id=current_user.id)
    await phone_sharing.set_phone_sharing(session, actor=actor, is_shared=body.is_shared, now=now)
    return await get_updated_match(session, actor, now)
