"""The ways in which a challenge ends without a match."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.access import get_challenge_access
from tappa.challenges.actions import ChallengeAction
from tappa.challenges.chains import get_chain
from tappa.challenges.models import IS_OPEN_CHALLENGE, Challenge, ChallengeDecline, ChallengeStatus
from tappa.challenges.notifications import notify_clubs
from tappa.challenges.reposting import is_repost_due, repost_original
from tappa.clubs.membership_queries import select_captained_club_ids
from tappa.clubs.models import Club
from tappa.matches.terms import MIN_LEAD_TIME
from tappa.notifications.models import NotificationType
from tappa.users.models import User

NOTIFICATION_TYPES = {
    ChallengeStatus.DECLINED: NotificationType.CHALLENGE_DECLINED,
    ChallengeStatus.CANCELLED: NotificationType.CHALLENGE_CANCELLED,
    ChallengeStatus.EXPIRED: NotificationType.CHALLENGE_EXPIRED,
}


async def decline_challenge(
    session: AsyncSession, *, challenge_id: UUID, club_id: UUID, current_user: User, now: datetime
) -> None:
    """A challenge that is open to all stays open to the other clubs."""
    access = await get_challenge_access(session, challenge_id, current_user)
    challenge = access.challenge
    if access.get_actor(club_id).has_declined:
        return
    access.require_action(ChallengeAction.DECLINE, club_id, now)

    session.add(ChallengeDecline(challenge_id=challenge_id, club_id=club_id))
    if challenge.to_club_id is not None:
        await _end_chain(
            session, challenge, ChallengeStatus.DECLINED, actor_id=current_user.id, now=now
        )


async def cancel_challenge(
    session: AsyncSession, *, challenge_id: UUID, current_user: User, now: datetime
) -> None:
    access = await get_challenge_access(session, challenge_id, current_user)
    challenge = access.challenge
    actor = access.get_actor(challenge.from_club_id)
    if actor.has_creator_rights and challenge.status == ChallengeStatus.CANCELLED:
        return
    access.require_action(ChallengeAction.CANCEL, challenge.from_club_id, now)

    await _end_chain(
        session, challenge, ChallengeStatus.CANCELLED, actor_id=current_user.id, now=now
    )


async def list_overdue_challenge_ids(session: AsyncSession, now: datetime) -> Sequence[UUID]:
    statement = select(Challenge.id).where(
        IS_OPEN_CHALLENGE, Challenge.start_at <= now + MIN_LEAD_TIME
    )
    return (await session.exec(statement)).all()


async def expire_challenge(session: AsyncSession, challenge_id: UUID, now: datetime) -> None:
    challenge = await session.get_one(Challenge, challenge_id)
    if challenge.status == ChallengeStatus.OPEN:
        await _end_chain(session, challenge, ChallengeStatus.EXPIRED, now=now)


async def close_club_challenges(session: AsyncSession, *, club_id: UUID, now: datetime) -> None:
    """Cancel the open challenges of an archived club, and decline those directed at it."""
    await _close_open_challenges(
        session,
        is_sent=col(Challenge.from_club_id) == club_id,
        is_received=col(Challenge.to_club_id) == club_id,
        now=now,
    )


async def close_blocked_challenges(
    session: AsyncSession, *, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    """Close the challenges between the two users' clubs. Nobody could answer them any more."""
    own_club_ids = select_captained_club_ids(blocker_id)
    blocked_club_ids = select_captained_club_ids(blocked_id)
    from_club_id, to_club_id = col(Challenge.from_club_id), col(Challenge.to_club_id)
    await _close_open_challenges(
        session,
        is_sent=and_(from_club_id.in_(own_club_ids), to_club_id.in_(blocked_club_ids)),
        is_received=and_(from_club_id.in_(blocked_club_ids), to_club_id.in_(own_club_ids)),
        now=now,
    )


async def _close_open_challenges(
    session: AsyncSession,
    *,
    is_sent: ColumnElement[bool],
    is_received: ColumnElement[bool],
    now: datetime,
) -> None:
    conditions = {ChallengeStatus.CANCELLED: is_sent, ChallengeStatus.DECLINED: is_received}
    for status, condition in conditions.items():
        statement = select(Challenge).where(condition, Challenge.status == ChallengeStatus.OPEN)
        for challenge in (await session.exec(statement)).all():
            await _end_chain(session, challenge, status, now=now)


async def _end_chain(
    session: AsyncSession,
    challenge: Challenge,
    status: ChallengeStatus,
    *,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    challenge.close(status, now)
    await notify_clubs(session, NOTIFICATION_TYPES[status], challenge, actor_id=actor_id, now=now)

    chain = await get_chain(session, challenge)
    home_club = await session.get_one(Club, chain.original.from_club_id)
    if is_repost_due(challenge, chain, status, now) and not home_club.is_archived:
        await repost_original(session, chain, last_counter=challenge, now=now)
