from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.matches.access import MatchActor, get_captain_access
from tappa.matches.actions import MatchAction
from tappa.matches.filters import IS_NOT_FINAL, build_club_filter
from tappa.matches.finalization import finalize_match
from tappa.matches.models import ProposalStatus
from tappa.matches.notifications import publish_match_change
from tappa.matches.state import SELECT_MATCH_STATES, list_match_states
from tappa.matches.statuses import MatchEndReason, MatchStatus
from tappa.matches.terms import is_cancellation_free
from tappa.matches.transitions import apply_due_transitions


async def cancel_match(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    access = await get_captain_access(session, actor, now)
    if access.match.cancelled_by_club_id == actor.club_id:
        return
    access.require_action(MatchAction.CANCEL, now)

    is_free = is_cancellation_free(access.match.start_at, now)
    reason = MatchEndReason.EARLY_CANCELLATION if is_free else MatchEndReason.LATE_CANCELLATION
    await finalize_match(
        session,
        access.state,
        reason,
        cancelled_by_club_id=actor.club_id,
        actor_id=actor.user_id,
        now=now,
    )


async def cancel_club_matches(session: AsyncSession, *, club_id: UUID, now: datetime) -> None:
    """Cancel the scheduled matches of a club that is being archived. Played matches stay open."""
    statement = SELECT_MATCH_STATES.where(build_club_filter(club_id), IS_NOT_FINAL)
    for state in await list_match_states(session, statement):
        await apply_due_transitions(session, state, now)
        if state.match.status == MatchStatus.SCHEDULED:
            await finalize_match(
                session, state, MatchEndReason.CLUB_ARCHIVED, cancelled_by_club_id=club_id, now=now
            )
        elif state.pending_proposal:
            # An accepted reschedule would schedule a match against a club with no members.
            state.pending_proposal.status = ProposalStatus.WITHDRAWN
            await publish_match_change(session, state.match)
