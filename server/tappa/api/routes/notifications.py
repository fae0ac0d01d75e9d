from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from tappa.api.dependencies import CurrentUser, Now, Session
from tappa.api.transactions import TransactionalRoute
from tappa.core.pagination import Page, PageQuery
from tappa.notification_feed import reminders
from tappa.notification_feed import service as feed_service
from tappa.notification_feed.schemas import (
    NotificationResponse,
    RemindersResponse,
    UnreadCountResponse,
)
from tappa.notifications import service

router = APIRouter(tags=["notifications"], route_class=TransactionalRoute)


@router.get("/notifications")
async def list_notifications(
    query: Annotated[PageQuery, Query()], session: Session, current_user: CurrentUser, now: Now
) -> Page[NotificationResponse]:
    return await feed_service.list_notifications(
        session, viewer_id=current_user.id, query=query, now=now
    )


@router.get("/notifications/unread-count")
async def get_unread_count(session: Session, current_user: CurrentUser) -> UnreadCountResponse:
    unread_count = await feed_service.count_unread_notifications(session, viewer_id=current_user.id)
    return UnreadCountResponse(unread_count=unread_count)


@router.put("/notifications/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_all_notifications_read(session: Session, current_user: CurrentUser) -> None:
    await service.mark_all_notifications_read(session, user_id=current_user.id)


@router.get("/notifications/{notification_id}")
async def get_notification(
    notification_id: UUID, session: Session, current_user: CurrentUser, now: Now
) -> NotificationResponse:
    return await feed_service.get_notification(
        session, notification_id=notification_id, viewer_id=current_user.id, now=now
    )


@router.put("/notifications/{notification_id}/read", status_code=HTTPStatus.NO_CONTENT)
async def mark_notification_read(
    notification_id: UUID, session: Session, current_user: CurrentUser
) -> None:
    await service.mark_notification_read(
        session, notification_id=notification_id, user_id=current_user.id
    )


@router.get("/reminders")
async def list_reminders(
    session: Session, current_user: CurrentUser, now: Now
) -> RemindersResponse:
    return RemindersResponse(
        reminders=await reminders.list_reminders(session, user_id=current_user.id, now=now)
    )
