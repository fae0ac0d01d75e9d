"""Whether a notification that asks for an answer still waits for one."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import and_, case, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import select_captained_club_ids
from tappa.clubs.models import Membership, MembershipStatus
from tappa.matches.tasks import MatchTaskKind, list_match_tasks
from tappa.notification_feed.schemas import AnswerStatus
from tappa.notifications.models import Notification, NotificationType

MEMBERSHIP_TYPES = (NotificationType.CLUB_INVITE_RECEIVED, NotificationType.CLUB_REQUEST_RECEIVED)
TASK_KINDS_BY_TYPE = {
    NotificationType.MATCH_RESULT_DUE: {MatchTaskKind.SUBMIT_RESULT, MatchTaskKind.CONFIRM_RESULT},
    NotificationType.MATCH_RESULT_SUBMITTED: {MatchTaskKind.CONFIRM_RESULT},
    NotificationType.MATCH_NO_SHOW_CLAIMED: {MatchTaskKind.ANSWER_NO_SHOW_CLAIM},
}

ANSWER_STATUSES = {
    MembershipStatus.INVITED: AnswerStatus.PENDING,
    MembershipStatus.REQUESTED: AnswerStatus.PENDING,
    MembershipStatus.ACTIVE: AnswerStatus.ACCEPTED,
    MembershipStatus.REMOVED: AnswerStatus.CLOSED,
}

IS_INVITE = col(Notification.type) == NotificationType.CLUB_INVITE_RECEIVED
IS_ANNOUNCED_MEMBERSHIP = and_(
    Membership.club_id == Notification.club_id,
    Membership.user_id == case((IS_INVITE, Notification.user_id), else_=Notification.actor_id),
    # An invite and a request of the same player share one row, but not one notification.
    col(Membership.invited_by).is_not(None) == IS_INVITE,
)


async def get_answer_statuses(
    session: AsyncSession, notifications: Sequence[Notification], *, viewer_id: UUID, now: datetime
) -> dict[UUID, AnswerStatus]:
    """Return the status of each answerable notification, by its id."""
    membership_statuses = await _get_membership_statuses(session, notifications, viewer_id)
    return membership_statuses | await _get_task_statuses(session, notifications, viewer_id, now)


async def _get_membership_statuses(
    session: AsyncSession, notifications: Sequence[Notification], viewer_id: UUID
) -> dict[UUID, AnswerStatus]:
    answerable_ids = [row.id for row in notifications if row.type in MEMBERSHIP_TYPES]
    if not answerable_ids:
        return {}

    captained_club_ids = select_captained_club_ids(viewer_id)
    rows = await session.exec(
        select(Notification.id, col(Membership.status))
        .join(Membership, IS_ANNOUNCED_MEMBERSHIP)
        .where(col(Notification.id).in_(answerable_ids))
        .where(or_(IS_INVITE, col(Notification.club_id).in_(captained_club_ids)))
    )
    statuses = {notification_id: ANSWER_STATUSES[status] for notification_id, status in rows}
    return dict.fromkeys(answerable_ids, AnswerStatus.CLOSED) | statuses


async def _get_task_statuses(
    session: AsyncSession, notifications: Sequence[Notification], viewer_id: UUID, now: datetime
) -> dict[UUID, AnswerStatus]:
    answerable_rows = [row for row in notifications if row.type in TASK_KINDS_BY_TYPE]
    if not answerable_rows:
        return {}

    tasks = await list_match_tasks(session, user_id=viewer_id, now=now)
    task_kinds_by_match_id = {task.match.id: task.kind for task in tasks}
    statuses = {}
    for row in answerable_rows:
        is_pending = task_kinds_by_match_id.get(row.ref_id) in TASK_KINDS_BY_TYPE[row.type]
        statuses[row.id] = AnswerStatus.PENDING if is_pending else AnswerStatus.CLOSED
    return statuses
