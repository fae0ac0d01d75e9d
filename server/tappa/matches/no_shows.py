"""The claim that the opponent did not turn up, and the opponent's answer."""

from datetime import datetime

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.matches.access import MatchActor, get_captain_access
from tappa.matches.actions import MatchAction
from tappa.matches.errors import MatchActionUnavailableError
from tappa.matches.finalization import finalize_match
from tappa.matches.models import NoShowClaim
from tappa.matches.notifications import notify_opposing_captains, publish_match_change
from tappa.matches.statuses import MatchEndReason
from tappa.matches.transitions import open_dispute, schedule_next_transition
from tappa.notifications.models import NotificationType


async def claim_no_show(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    access = await get_captain_access(session, actor, now)
    if access.state.no_show_claim and access.state.no_show_claim.club_id == actor.club_id:
        return
    access.require_action(MatchAction.CLAIM_NO_SHOW, now)

    access.state.no_show_claim = NoShowClaim(
        match_id=actor.match_id, club_id=actor.club_id, claimed_at=now
    )
    session.add(access.state.no_show_claim)
    schedule_next_transition(access.state)
    await notify_opposing_captains(
        session,
        access.match,
        NotificationType.MATCH_NO_SHOW_CLAIMED,
        acting_club_id=actor.club_id,
        now=now,
    )


async def withdraw_no_show_claim(
    session: AsyncSession, *, actor: MatchActor, now: datetime
) -> None:
    access = await get_captain_access(session, actor, now)
    if access.state.no_show_claim is None:
        return
    access.require_action(MatchAction.WITHDRAW_NO_SHOW_CLAIM, now)

    await session.delete(access.state.no_show_claim)
    access.state.no_show_claim = None
    schedule_next_transition(access.state)
    await publish_match_change(session, access.match)


async def admit_no_show(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    access = await get_captain_access(session, actor, now)
    if access.match.cancelled_by_club_id == actor.club_id:
        return
    access.require_action(MatchAction.ADMIT_NO_SHOW, now)

    await finalize_match(
        session,
        access.state,
        MatchEndReason.NO_SHOW,
        cancelled_by_club_id=actor.club_id,
        actor_id=actor.user_id,
        now=now,
    )


async def deny_no_show(session: AsyncSession, *, actor: MatchActor, now: datetime) -> None:
    access = await get_captain_access(session, actor, now)
    claim = access.state.no_show_claim
    if claim is None or claim.club_id == actor.club_id:
        raise MatchActionUnavailableError(f"No no-show is claimed against club_id={actor.club_id}")
    if claim.is_denied:
        return
    access.require_action(MatchAction.DENY_NO_SHOW, now)

    claim.is_denied = True
    await open_dispute(session, access.state, disputed_at=now, actor_id=actor.user_id, now=now)
