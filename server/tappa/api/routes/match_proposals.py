from uuid import UUID

from fastapi import APIRouter

from tappa.api.dependencies import Now, Session
from tappa.api.match_actors import SIDE_PATH, Actor, get_updated_match
from tappa.api.transactions import TransactionalRoute
from tappa.matches import proposals
from tappa.matches.models import ProposalStatus
from tappa.matches.proposal_answers import close_proposal
from tappa.matches.schemas import MatchResponse
from tappa.matches.terms import MatchSchedule

router = APIRouter(prefix=SIDE_PATH, tags=["matches"], route_class=TransactionalRoute)


@router.post("/proposals/call-off")
async def propose_call_off(session: Session, actor: Actor, now: Now) -> MatchResponse:
    await proposals.propose_call_off(session, actor=actor, now=now)
    return await get_updated_match(session, actor, now)


@router.post("/proposals/reschedule")
async def propose_reschedule(
    body: MatchSchedule, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await proposals.propose_reschedule(session, actor=actor, schedule=body, now=now)
    return await get_updated_match(session, actor, now)


@router.post("/proposals/{proposal_id}/accept")
async def accept_proposal(
    proposal_id: UUID, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await close_proposal(
        session, actor=actor, proposal_id=proposal_id, status=ProposalStatus.ACCEPTED, now=now
    )
    return await get_updated_match(session, actor, now)


@router.post("/proposals/{proposal_id}/decline")
async def decline_proposal(
    proposal_id: UUID, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await close_proposal(
        session, actor=actor, proposal_id=proposal_id, status=ProposalStatus.DECLINED, now=now
    )
    return await get_updated_match(session, actor, now)


@router.post("/proposals/{proposal_id}/withdraw")
async def withdraw_proposal(
    proposal_id: UUID, session: Session, actor: Actor, now: Now
) -> MatchResponse:
    await close_proposal(
        session, actor=actor, proposal_id=proposal_id, status=ProposalStatus.WITHDRAWN, now=now
    )
    return await get_updated_match(session, actor, now)
