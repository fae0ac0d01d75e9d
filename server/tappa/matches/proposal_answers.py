"""Accepting, declining and withdrawing a proposal. Repeating the same answer changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.clock import IST
from tappa.core.errors import NotFoundError
from tappa.matches.access import MatchActor, get_captain_access
from tappa.matches.actions import MatchAction
from tappa.matches.availability import reset_availability
from tappa.matches.errors import MatchActionUnavailableError
from tappa.matches.finalization import finalize_match
from tappa.matches.models import MatchProposal, ProposalKind, ProposalStatus
from tappa.matches.notifications import (
    notify_members,
    notify_opposing_captains,
    publish_match_change,
)
from tappa.matches.state import MatchState
from tappa.matches.statuses import MatchEndReason, MatchStatus
from tappa.matches.terms import MatchSchedule
from tappa.matches.transitions import schedule_next_transition
from tappa.notifications.models import NotificationType

REQUIRED_ACTIONS = {
    ProposalStatus.ACCEPTED: MatchAction.ACCEPT_PROPOSAL,
    ProposalStatus.DECLINED: MatchAction.DECLINE_PROPOSAL,
    ProposalStatus.WITHDRAWN: MatchAction.WITHDRAW_PROPOSAL,
}
DECLINE_NOTIFICATION_TYPES = {
    ProposalKind.CALL_OFF: NotificationType.MATCH_CALL_OFF_DECLINED,
    ProposalKind.RESCHEDULE: NotificationType.MATCH_RESCHEDULE_DECLINED,
}


async def close_proposal(
    session: AsyncSession,
    *,
    actor: MatchActor,
    proposal_id: UUID,
    status: ProposalStatus,
    now: datetime,
) -> None:
    access = await get_captain_access(session, actor, now)
    proposal = await session.get(MatchProposal, proposal_id)
    if proposal is None or proposal.match_id != actor.match_id:
        raise NotFoundError("proposal_id does not exist")
    if proposal.status == status:
        return
    if proposal.status != ProposalStatus.PENDING:
        raise MatchActionUnavailableError(f"proposal_id={proposal_id} is {proposal.status}")
    access.require_action(REQUIRED_ACTIONS[status], now)

    proposal.status = status
    access.state.pending_proposal = None
    await _apply_answer(session, access.state, proposal, actor, now)


async def _apply_answer(
    session: AsyncSession,
    state: MatchState,
    proposal: MatchProposal,
    actor: MatchActor,
    now: datetime,
) -> None:
    if proposal.status == ProposalStatus.WITHDRAWN:
        await publish_match_change(session, state.match)
    elif proposal.status == ProposalStatus.DECLINED:
        notification_type = DECLINE_NOTIFICATION_TYPES[proposal.kind]
        await notify_opposing_captains(
            session, state.match, notification_type, acting_club_id=actor.club_id, now=now
        )
    elif proposal.kind == ProposalKind.CALL_OFF:
        await finalize_match(
            session, state, MatchEndReason.CALLED_OFF, actor_id=actor.user_id, now=now
        )
    else:
        await _reschedule_match(session, state, MatchSchedule.model_validate(proposal), actor, now)


async def _reschedule_match(
    session: AsyncSession,
    state: MatchState,
    schedule: MatchSchedule,
    actor: MatchActor,
    now: datetime,
) -> None:
    match = state.match
    if schedule.start_at.astimezone(IST).date() != match.start_at.astimezone(IST).date():
        await reset_availability(session, match.id)
    if schedule.start_at != match.start_at:
        match.status = MatchStatus.SCHEDULED

    match.sqlmodel_update(schedule)
    schedule_next_transition(state)
    await notify_members(
        session,
        match,
        NotificationType.MATCH_RESCHEDULE_ACCEPTED,
        excluded_user_ids=[actor.user_id],
        now=now,
    )
