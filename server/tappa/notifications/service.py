from collections.abc import Iterable, Mapping
from datetime import datetime, timedelta
from typing import Any
from uuid import UUID, uuid5

from sqlalchemy import ARRAY, ColumnElement, Select, Uuid, bindparam, false
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, func, or_, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.blocks.visibility import get_blocked_user_ids
from tappa.core.columns import build_enum_type
from tappa.core.errors import NotFoundError
from tappa.core.statements import CLUB_IDS, NOW, RAW_DML_OPTIONS, USER_IDS
from tappa.notifications.models import (
    IS_UNREAD,
    Notification,
    NotificationSubject,
    NotificationType,
)
from tappa.realtime.publishing import publish_event, publish_user_events
from tappa.realtime.schemas import EventType, RealtimeEvent

NOTIFICATION_LIFETIME = timedelta(days=90)
MIN_REPEAT_INTERVAL = timedelta(hours=1)

CHANGE_EVENT_TYPES = {
    NotificationSubject.USER: EventType.USER_CHANGED,
    NotificationSubject.CLUB: EventType.CLUB_CHANGED,
    NotificationSubject.CHALLENGE: EventType.CHALLENGE_CHANGED,
    NotificationSubject.MATCH: EventType.MATCH_CHANGED,
}

NEW_NOTIFICATION_COLUMNS: dict[str, ColumnElement[Any]] = {
    "id": func.unnest(bindparam("notification_ids", type_=ARRAY(Uuid()))),
    "user_id": func.unnest(USER_IDS),
    "type": bindparam("type", type_=build_enum_type(NotificationType)),
    "ref_id": bindparam("ref_id", type_=Uuid),
    "club_id": func.unnest(CLUB_IDS),
    "actor_id": bindparam("actor_id", type_=Uuid),
    "created_at": NOW,
}
UPSERT_NOTIFICATIONS = (
    insert(Notification)
    .from_select(list(NEW_NOTIFICATION_COLUMNS), Select(*NEW_NOTIFICATION_COLUMNS.values()))
    .on_conflict_do_update(
        index_elements=["id"],
        set_={"read": false(), "created_at": NOW},
        where=or_(~IS_UNREAD, col(Notification.created_at) <= NOW - MIN_REPEAT_INTERVAL),
    )
    .returning(col(Notification.user_id), col(Notification.id))
    .execution_options(**RAW_DML_OPTIONS)
)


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
    await notify_recipients(
        session,
        notification_type,
        club_ids_by_user_id=dict.fromkeys(user_ids, club_id),
        ref_id=ref_id,
        actor_id=actor_id,
        now=now,
    )


async def notify_recipients(
    session: AsyncSession,
    notification_type: NotificationType,
    *,
    club_ids_by_user_id: Mapping[UUID, UUID | None],
    ref_id: UUID,
    actor_id: UUID | None = None,
    observer_ids: Iterable[UUID] = (),
    now: datetime,
) -> None:
    """Notify each user about its club, regardless of blocks. Observers get only the change event.

    A repeat has the id of the earlier notification and replaces it. While that one is unread and
    newer than MIN_REPEAT_INTERVAL, the repeat publishes no NOTIFICATION_CREATED event, so that
    undoing and redoing an action does not alert the recipient each time.
    """
    notification_ids = [
        uuid5(user_id, f"{notification_type}:{ref_id}:{club_id}:{actor_id}")
        for user_id, club_id in club_ids_by_user_id.items()
    ]
    parameters = {
        "notification_ids": notification_ids,
        "user_ids": list(club_ids_by_user_id),
        "club_ids": list(club_ids_by_user_id.values()),
        "type": notification_type,
        "ref_id": ref_id,
        "actor_id": actor_id,
        "now": now,
    }
    rows = (
        await session.exec(UPSERT_NOTIFICATIONS, params=parameters) if club_ids_by_user_id else ()
    )
    creation_events = {
        user_id: RealtimeEvent(type=EventType.NOTIFICATION_CREATED, ref_id=notification_id)
        for user_id, notification_id in rows
    }
    if silent_ids := set(notification_ids) - {event.ref_id for event in creation_events.values()}:
        await session.exec(
            update(Notification).where(col(Notification.id).in_(silent_ids)).values(created_at=now)
        )
    change_event = RealtimeEvent(type=CHANGE_EVENT_TYPES[notification_type.subject], ref_id=ref_id)
    change_events = dict.fromkeys([*club_ids_by_user_id, *observer_ids], change_event)
    await publish_user_events(session, change_events, creation_events)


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
