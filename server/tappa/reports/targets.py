"""The items that can be reported and hidden."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.clubs.models import Club
from tappa.core.errors import NotFoundError
from tappa.notifications.models import NotificationType
from tappa.notifications.service import create_notifications
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType
from tappa.reports.models import TargetType
from tappa.users.models import User, ViolationReason

Target = User | Club | Challenge

TARGET_MODELS: dict[TargetType, type[Target]] = {
    TargetType.USER: User,
    TargetType.CLUB: Club,
    TargetType.CHALLENGE: Challenge,
}

HIDDEN_NOTIFICATION_TYPES: dict[type[Target], NotificationType] = {
    User: NotificationType.USER_HIDDEN,
    Club: NotificationType.CLUB_HIDDEN,
    Challenge: NotificationType.CHALLENGE_HIDDEN,
}


async def get_target(session: AsyncSession, target_type: TargetType, target_id: UUID) -> Target:
    """No visibility filter applies: blocking the victim must not prevent a report."""
    target: Target | None = await session.get(TARGET_MODELS[target_type], target_id)
    if target is None or (isinstance(target, User) and not target.has_profile):
        raise NotFoundError("target_id does not exist")
    return target


def get_author_id(target: Target) -> UUID:
    match target:
        case User():
            return target.id
        case Club():
            return target.owner_id
        case Challenge():
            return target.created_by


def get_club_id(target: Target) -> UUID | None:
    match target:
        case User():
            return None
        case Club():
            return target.id
        case Challenge():
            return target.from_club_id


async def hide_target(
    session: AsyncSession, target: Target, *, reason: ViolationReason, now: datetime
) -> None:
    was_hidden = target.hidden_reason is not None
    target.hidden_reason = reason
    if not was_hidden:
        await create_notifications(
            session,
            HIDDEN_NOTIFICATION_TYPES[type(target)],
            recipient_ids=[get_author_id(target)],
            ref_id=target.id,
            club_id=get_club_id(target),
            now=now,
        )


async def unhide_target(session: AsyncSession, target: Target) -> None:
    target.hidden_reason = None
    await publish_event(session, EventType.RESYNC, user_ids=[get_author_id(target)])
