from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.matches.models import MatchSubmission, ProposalStatus, TrustScoreChange
from tappa.matches.notifications import notify_members
from tappa.matches.results import MatchResult
from tappa.matches.standings import refresh_club_standings, refresh_standings
from tappa.matches.state import MatchState
from tappa.matches.statuses import (
    NO_SHOW_REASONS,
    STATUSES_BY_END_REASON,
    MatchEndReason,
    MatchStatus,
)
from tappa.notifications.models import NotificationType

NOTIFICATION_TYPES = {
    MatchEndReason.RESULT_AGREED: NotificationType.MATCH_COMPLETED,
    MatchEndReason.RESULT_ADOPTED: NotificationType.MATCH_COMPLETED,
    MatchEndReason.EARLY_CANCELLATION: NotificationType.MATCH_CANCELLED,
    MatchEndReason.LATE_CANCELLATION: NotificationType.MATCH_CANCELLED,
    MatchEndReason.NO_SHOW: NotificationType.MATCH_NO_SHOW_RECORDED,
    MatchEndReason.CLUB_ARCHIVED: NotificationType.MATCH_CANCELLED,
    MatchEndReason.CALLED_OFF: NotificationType.MATCH_CALL_OFF_ACCEPTED,
    MatchEndReason.NO_RESULT: NotificationType.MATCH_ABANDONED,
    MatchEndReason.DISPUTE_EXPIRED: NotificationType.MATCH_ABANDONED,
    MatchEndReason.DISPUTE_ABANDONED: NotificationType.MATCH_ABANDONED,
}


async def complete_match(
    session: AsyncSession,
    state: MatchState,
    reason: MatchEndReason,
    *,
    submission: MatchSubmission,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    state.match.sqlmodel_update(MatchResult.model_validate(submission))
    await finalize_match(session, state, reason, actor_id=actor_id, now=now)


async def finalize_match(
    session: AsyncSession,
    state: MatchState,
    reason: MatchEndReason,
    *,
    cancelled_by_club_id: UUID | None = None,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    """The only way into a final status. Every member except `actor_id` is notified."""
    match = state.match
    match.status = STATUSES_BY_END_REASON[reason]
    match.end_reason = reason
    match.cancelled_by_club_id = cancelled_by_club_id
    match.finalized_at = now
    match.next_transition_at = None
    if state.pending_proposal:
        state.pending_proposal.status = ProposalStatus.WITHDRAWN

    if match.status == MatchStatus.COMPLETED or reason in NO_SHOW_REASONS:
        await _update_trust_scores(session, state, now)
    await notify_members(
        session, match, NOTIFICATION_TYPES[reason], excluded_user_ids=[actor_id], now=now
    )


async def _update_trust_scores(session: AsyncSession, state: MatchState, now: datetime) -> None:
    match, clubs = state.match, list(state.clubs)
    previous_scores = {club.id: club.trust_score for club in clubs}
    if match.status == MatchStatus.COMPLETED:
        await refresh_standings(session, clubs, now)
    else:
        clubs = [club for club in clubs if club.id == match.cancelled_by_club_id]
        await refresh_club_standings(session, clubs, now)

    session.add_all(
        TrustScoreChange(
            match_id=match.id,
            club_id=club.id,
            trust_score=club.trust_score,
            difference=club.trust_score - previous_scores[club.id],
        )
        for club in clubs
    )
