"""The status changes that time causes. They guarantee that every match becomes final."""

from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import CAPTAIN_ROLES
from tappa.matches.finalization import finalize_match
from tappa.matches.models import Match
from tappa.matches.notifications import notify_members, publish_match_change
from tappa.matches.state import MatchState, get_match_state
from tappa.matches.statuses import MatchEndReason, MatchStatus
from tappa.notifications.models import NotificationType

ANSWER_TIMEOUT = timedelta(hours=72)
RESULT_TIMEOUT = timedelta(days=7)
DISPUTE_TIMEOUT = timedelta(days=7)


async def list_due_match_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    due_at = col(Match.next_transition_at)
    return (await session.exec(select(Match.id).where(due_at <= now).order_by(due_at))).all()


async def advance_match(session: AsyncSession, match_id: UUID, now: datetime) -> None:
    await apply_due_transitions(session, await get_match_state(session, match_id), now)


async def apply_due_transitions(session: AsyncSession, state: MatchState, now: datetime) -> None:
    """Bring the match up to `now`. Writes call this too, so none waits for the job."""
    while (due_at := state.match.next_transition_at) and due_at <= now:
        await _apply_transition(session, state, due_at, now)


def schedule_next_transition(state: MatchState) -> None:
    """Call after any change to the status, start time, submissions or claim of an open match."""
    state.match.next_transition_at = _calculate_transition_time(state)


async def open_dispute(
    session: AsyncSession,
    state: MatchState,
    *,
    disputed_at: datetime,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    """A match that is already disputed keeps its deadline."""
    state.match.status = MatchStatus.DISPUTED
    state.match.disputed_at = state.match.disputed_at or disputed_at
    schedule_next_transition(state)
    await notify_members(
        session,
        state.match,
        NotificationType.MATCH_DISPUTED,
        roles=CAPTAIN_ROLES,
        excluded_user_ids=[actor_id],
        now=now,
    )


def _calculate_transition_time(state: MatchState) -> datetime:
    match = state.match
    if match.disputed_at:
        return match.disputed_at + DISPUTE_TIMEOUT
    if match.status == MatchStatus.SCHEDULED:
        return match.result_due_at

    unanswered_times = [submission.submitted_at for submission in state.submissions.values()]
    if state.no_show_claim:
        unanswered_times.append(state.no_show_claim.claimed_at)
    if unanswered_times:
        return min(unanswered_times) + ANSWER_TIMEOUT
    return match.result_due_at + RESULT_TIMEOUT


async def _apply_transition(
    session: AsyncSession, state: MatchState, due_at: datetime, now: datetime
) -> None:
    if state.match.status == MatchStatus.SCHEDULED:
        await _request_result(session, state, now)
    elif state.match.status == MatchStatus.DISPUTED:
        await finalize_match(session, state, MatchEndReason.DISPUTE_EXPIRED, now=now)
    elif state.submissions or state.no_show_claim:
        await open_dispute(session, state, disputed_at=due_at, now=now)
    else:
        await finalize_match(session, state, MatchEndReason.NO_RESULT, now=now)


async def _request_result(session: AsyncSession, state: MatchState, now: datetime) -> None:
    state.match.status = MatchStatus.AWAITING_RESULT
    schedule_next_transition(state)
    if state.no_show_claim:
        await publish_match_change(session, state.match)
    else:
        await notify_members(
            session, state.match, NotificationType.MATCH_RESULT_DUE, roles=CAPTAIN_ROLES, now=now
        )
