"""Reads notifications together with the names and terms that their text needs."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.clubs.schemas import ClubSummary
from tappa.core.errors import NotFoundError
from tappa.core.pagination import (
    Page,
    PageQuery,
    TimestampCursor,
    build_page,
    build_page_parameters,
    paginate_by_timestamp,
)
from tappa.notification_feed.answers import get_answer_statuses
from tappa.notification_feed.schemas import AnswerStatus, NotificationResponse
from tappa.notification_feed.terms import SubjectTerms, get_terms_by_ref_id
from tappa.notification_feed.visibility import IS_VISIBLE_NOTIFICATION, NOTIFICATIONS_WITH_NAMES
from tappa.notifications.models import IS_UNREAD, Notification
from tappa.users.models import User
from tappa.users.summaries import build_player_summary

# The badge shows "99+" from this count on.
MAX_UNREAD_COUNT = 100

NotificationRow = tuple[Notification, Club | None, User | None]

SELECT_VISIBLE_NOTIFICATIONS = (
    select(Notification, Club, User)
    .select_from(NOTIFICATIONS_WITH_NAMES)
    .where(IS_VISIBLE_NOTIFICATION)
)
SELECT_PAGE = paginate_by_timestamp(
    SELECT_VISIBLE_NOTIFICATIONS,
    timestamp_column=col(Notification.created_at),
    id_column=col(Notification.id),
    newest_first=True,
)
UNREAD_IDS = (
    select(Notification.id)
    .select_from(NOTIFICATIONS_WITH_NAMES)
    .where(IS_UNREAD, IS_VISIBLE_NOTIFICATION)
    .limit(MAX_UNREAD_COUNT)
)
SELECT_UNREAD_COUNT = select(func.count()).select_from(UNREAD_IDS.subquery())


async def list_notifications(
    session: AsyncSession, *, viewer_id: UUID, query: PageQuery, now: datetime
) -> Page[NotificationResponse]:
    parameters = {"viewer_id": viewer_id, **build_page_parameters(query)}
    rows = (await session.exec(SELECT_PAGE, params=parameters)).all()
    return build_page(
        await _build_responses(session, rows, viewer_id, now),
        limit=query.limit,
        build_item=lambda item: item,
        build_cursor=lambda item: TimestampCursor(timestamp=item.created_at, id=item.id),
    )


async def get_notification(
    session: AsyncSession, *, notification_id: UUID, viewer_id: UUID, now: datetime
) -> NotificationResponse:
    statement = SELECT_VISIBLE_NOTIFICATIONS.where(Notification.id == notification_id)
    row = (await session.exec(statement, params={"viewer_id": viewer_id})).first()
    if row is None:
        raise NotFoundError("notification_id does not exist")
    [response] = await _build_responses(session, [row], viewer_id, now)
    return response


async def count_unread_notifications(session: AsyncSession, *, viewer_id: UUID) -> int:
    return (await session.exec(SELECT_UNREAD_COUNT, params={"viewer_id": viewer_id})).one()


async def _build_responses(
    session: AsyncSession, rows: Sequence[NotificationRow], viewer_id: UUID, now: datetime
) -> list[NotificationResponse]:
    notifications = [notification for notification, _club, _actor in rows]
    terms_by_ref_id = await get_terms_by_ref_id(session, [row.ref_id for row in notifications])
    answer_statuses = await get_answer_statuses(
        session, notifications, viewer_id=viewer_id, now=now
    )
    return [_build_response(row, terms_by_ref_id, answer_statuses) for row in rows]


def _build_response(
    row: NotificationRow,
    terms_by_ref_id: dict[UUID, SubjectTerms],
    answer_statuses: dict[UUID, AnswerStatus],
) -> NotificationResponse:
    notification, club, actor = row
    terms = terms_by_ref_id.get(notification.ref_id, SubjectTerms())
    return NotificationResponse(
        id=notification.id,
        type=notification.type,
        subject=notification.type.subject,
        ref_id=notification.ref_id,
        read=notification.read,
        created_at=notification.created_at,
        club=ClubSummary.model_validate(club) if club else None,
        player=build_player_summary(actor) if actor else None,
        terms=terms.current,
        previous_terms=terms.previous,
        answer_status=answer_statuses.get(notification.id),
    )
