"""Whether an invite or a join request can still be answered from its notification."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import and_, case, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import select_captained_club_ids
from tappa.clubs.models import Membership, MembershipStatus
from tappa.notification_feed.schemas import AnswerStatus
from tappa.notifications.models import Notification, NotificationType

ANSWERABLE_TYPES = (NotificationType.CLUB_INVITE_RECEIVED, NotificationType.CLUB_REQUEST_RECEIVED)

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
    session: AsyncSession, notifications: Sequence[Notification], viewer_id: UUID
) -> dict[UUID, AnswerStatus]:
    """Return the status of each answerable notification, by its id."""
    answerable_ids = [row.id for row in notifications if row.type in ANSWERABLE_TYPES]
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
