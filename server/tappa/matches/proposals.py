"""Proposing to call off or to reschedule a match."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.matches.access import MatchAccess, MatchActor, get_captain_access
from tappa.matches.actions import MatchAction
from tappa.matches.errors import ScheduleUnchangedError
from tappa.matches.models import MatchProposal, ProposalKind
from tappa.matches.notifications import notify_opposing_captains
from tappa.matches.terms import MatchSchedule, require_valid_start_time
from tappa.notifications.models import NotificationType

REQUIRED_ACTIONS = {
    ProposalKind.CALL_OFF: MatchAction.PROPOSE_CALL_OFF,
    ProposalKind.RESCHEDULE: MatchAction.PROPOSE_RESCHEDULE,
}
NOTIFICATION_TYPES = {
    ProposalKind.CALL_OFF: NotificationType.MATCH_CALL_OFF_PROPOSED,
    ProposalKind.RESCHEDULE: NotificationType.MATCH_RESCHEDULE_PROPOSED,
}


async def propose_call_off(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    access = await get_captain_access(session, actor, now)
    schedule = MatchSchedule.model_validate(access.match)
    await _create_proposal(session, access, ProposalKind.CALL_OFF, schedule, now)


async def propose_reschedule(
    session: AsyncSession, *, actor: MatchActor, schedule: MatchSchedule, now: datetime
) -> None:
    access = await get_captain_access(session, actor, now)
    if schedule == MatchSchedule.model_validate(access.match):
        raise ScheduleUnchangedError("start_at and the venue equal those of the match")
    if schedule.start_at != access.match.start_at:
        require_valid_start_time(schedule.start_at, now)

    await _create_proposal(session, access, ProposalKind.RESCHEDULE, schedule, now)


async def _create_proposal(
    session: AsyncSession,
    access: MatchAccess,
    kind: ProposalKind,
    schedule: MatchSchedule,
    now: datetime,
) -> None:
    if _is_already_proposed(access, schedule):
        return
    access.require_action(REQUIRED_ACTIONS[kind], now)

    session.add(
        MatchProposal(
            **dict(schedule),
            match_id=access.match.id,
            club_id=access.participant.club_id,
            kind=kind,
            created_at=now,
        )
    )
    await notify_opposing_captains(
        session,
        access.match,
        NOTIFICATION_TYPES[kind],
        acting_club_id=access.participant.club_id,
        now=now,
    )


def _is_already_proposed(access: MatchAccess, schedule: MatchSchedule) -> bool:
    proposal = access.state.pending_proposal
    if proposal is None or proposal.club_id != access.participant.club_id:
        return False
    return MatchSchedule.model_validate(proposal) == schedule
