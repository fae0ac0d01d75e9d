from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_blocked_user_ids
from tappa.notifications.models import Notification, NotificationSubject, NotificationType
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType

CHANGE_EVENT_TYPES = {
    NotificationSubject.USER: EventType.USER_CHANGED,
    NotificationSubject.CLUB: EventType.CLUB_CHANGED,
    NotificationSubject.CHALLENGE: EventType.CHALLENGE_CHANGED,
    NotificationSubject.MATCH: EventType.MATCH_CHANGED,
}


async def create_notifications(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    recipient_ids: Iterable[UUID],
    ref_id: UUID,
    club_id: UUID | None = None,
    actor_id: UUID | None = None,
    now: datetime,
) -> None:
    """Notify `recipient_ids`, except `actor_id` and the users who share a block with the actor."""
    user_ids = set(recipient_ids)
    if actor_id is not None:
        user_ids -= {actor_id, *await get_blocked_user_ids(session, actor_id)}

    change_event_type = CHANGE_EVENT_TYPES[notification_type.subject]
    await publish_event(session, change_event_type, user_ids=user_ids, ref_id=ref_id)
    await publish_event(session, EventType.NOTIFICATION_CREATED, user_ids=user_ids, ref_id=ref_id)
    session.add_all(
        Notification(
            user_id=user_id,
            type=notification_type,
            ref_id=ref_id,
            club_id=club_id,
            actor_id=actor_id,
            created_at=now,
        )
        for user_id in user_ids
    )


async def delete_user_notifications(session: AsyncSession, *, user_id: UUID) -> None:
    await session.exec(delete(Notification).where(col(Notification.user_id) == user_id))
