"""The claim that the opponent did not turn up, and the opponent's answer."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.matches.access import MatchActor, load_as_captain, require_match_action
from tappa.matches.actions import MatchAction
from tappa.matches.announcements import notify_opposing_captains, publish_match_change
from tappa.matches.errors import MatchActionUnavailableError
from tappa.matches.finalization import finalize_match
from tappa.matches.models import NoShowClaim
from tappa.matches.statuses import MatchEndReason
from tappa.matches.transitions import open_dispute, schedule_next_transition
from tappa.notifications.models import NotificationType


async def claim_no_show(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    state, participant = await load_as_captain(session, actor, now)
    if state.no_show_claim and state.no_show_claim.club_id == actor.club_id:
        return
    require_match_action(state, participant, MatchAction.CLAIM_NO_SHOW, now)

    state.no_show_claim = NoShowClaim(
        match_id=actor.match_id, club_id=actor.club_id, claimed_at=now
    )
    session.add(state.no_show_claim)
    schedule_next_transition(state)
    await notify_opposing_captains(
        session,
        state.match,
        NotificationType.MATCH_NO_SHOW_CLAIMED,
        acting_club_id=actor.club_id,
        now=now,
    )


async def withdraw_no_show_claim(
    session: AsyncSession, *, actor: MatchActor, now: datetime
) -> None:
    state, participant = await load_as_captain(session, actor, now)
    if state.no_show_claim is None:
        return
    require_match_action(state, participant, MatchAction.WITHDRAW_NO_SHOW_CLAIM, now)

    await session.delete(state.no_show_claim)
    state.no_show_claim = None
    schedule_next_transition(state)
    await publish_match_change(session, state.match)


async def admit_no_show(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    state, participant = await load_as_captain(session, actor, now)
    if state.match.cancelled_by_club_id == actor.club_id:
        return
    require_match_action(state, participant, MatchAction.ADMIT_NO_SHOW, now)

    await finalize_match(
        session,
        state,
        MatchEndReason.NO_SHOW,
        cancelled_by_club_id=actor.club_id,
        actor_id=actor.user_id,
        now=now,
    )


async def deny_no_show(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    state, participant = await load_as_captain(session, actor, now)
    claim = state.no_show_claim
    if claim is None or claim.club_id == actor.club_id:
        raise MatchActionUnavailableError(f"No no-show is claimed against club_id={actor.club_id}")
    if claim.is_denied:
        return
    require_match_action(state, participant, MatchAction.DENY_NO_SHOW, now)

    claim.is_denied = True
    await open_dispute(session, state, disputed_at=now, actor_id=actor.user_id, now=now)
