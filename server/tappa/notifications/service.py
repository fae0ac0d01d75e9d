from collections.abc import Iterable
from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_blocked_user_ids
from tappa.core.errors import NotFoundError
from tappa.notifications.models import (
    IS_UNREAD,
    Notification,
    NotificationSubject,
    NotificationType,
)
from tappa.realtime.publishing import publish_event, publish_user_events
from tappa.realtime.schemas import EventType, RealtimeEvent

NOTIFICATION_LIFETIME = timedelta(days=90)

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

    notifications = [
        Notification(
            user_id=user_id,
            type=notification_type,
            ref_id=ref_id,
            club_id=club_id,
            actor_id=actor_id,
            created_at=now,
        )
        for user_id in user_ids
    ]
    session.add_all(notifications)
    await publish_user_events(
        session,
        {
            row.user_id: RealtimeEvent(type=EventType.NOTIFICATION_CREATED, ref_id=row.id)
            for row in notifications
        },
    )


async def mark_notification_read(
    session: AsyncSession, *, notification_id: UUID, user_id: UUID
) -> None:
    notification = await session.get(Notification, notification_id)
    if notification is None or notification.user_id != user_id:
        raise NotFoundError("notification_id does not exist")
    notification.read = True
    await publish_event(session, EventType.NOTIFICATIONS_READ, user_ids=[user_id])


async def mark_all_notifications_read(session: AsyncSession, *, user_id: UUID) -> None:
    await session.exec(
        update(Notification)
        .where(col(Notification.user_id) == user_id, IS_UNREAD)
        .values(read=True)
    )
    await publish_event(session, EventType.NOTIFICATIONS_READ, user_ids=[user_id])


async def delete_user_notifications(session: AsyncSession, *, user_id: UUID) -> None:
    await session.exec(delete(Notification).where(col(Notification.user_id) == user_id))


async def delete_expired_notifications(session: AsyncSession, *, limit: int, now: datetime) -> int:
    """Delete at most `limit` notifications older than NOTIFICATION_LIFETIME; return the count."""
    expired_ids = (
        select(Notification.id)
        .where(Notification.created_at < now - NOTIFICATION_LIFETIME)
        .order_by(col(Notification.created_at))
        .limit(limit)
    )
    result = await session.exec(delete(Notification).where(col(Notification.id).in_(expired_ids)))
    return result.rowcount
