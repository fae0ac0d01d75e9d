from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.auth.models import SuspendedPhone
from tappa.club_archival.succession import release_owned_clubs
from tappa.moderation.models import Ruling, RulingType
from tappa.moderation.roles import Moderator
from tappa.notifications.models import NotificationType
from tappa.notifications.service import create_notifications
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType
from tappa.reports.models import TargetType
from tappa.users.models import User, UserStatus, ViolationReason

TEMPORARY_SUSPENSION_DURATION = timedelta(days=7)


def get_suspension_type(*, is_permanent: bool) -> RulingType:
    return RulingType.SUSPEND_PERMANENTLY if is_permanent else RulingType.SUSPEND_FOR_7_DAYS


async def suspend_user(
    session: AsyncSession,
    *,
    user_id: UUID,
    is_permanent: bool,
    reason: ViolationReason,
    moderator: Moderator,
    now: datetime,
) -> Ruling:
    """Suspend the user from `now`. This replaces an earlier suspension."""
    user = await session.get_one(User, user_id)
    if user.suspension_id:
        replaced_ruling = await session.get_one(Ruling, user.suspension_id)
        replaced_ruling.is_undoable = False

    ruling = Ruling(
        type=get_suspension_type(is_permanent=is_permanent),
        moderator_id=moderator.id,
        target_type=TargetType.USER,
        target_id=user_id,
        is_undoable=True,
        created_at=now,
    )
    session.add(ruling)
    user.status = UserStatus.SUSPENDED
    user.suspension_id = ruling.id
    user.suspended_until = None if is_permanent else now + TEMPORARY_SUSPENSION_DURATION
    user.suspension_reason = reason

    await create_notifications(
        session, NotificationType.USER_SUSPENDED, recipient_ids=[user_id], ref_id=user_id, now=now
    )
    if is_permanent:
        await release_owned_clubs(session, owner_id=user_id, now=now)
    return ruling


async def end_suspension(session: AsyncSession, suspension_id: UUID) -> None:
    """End a suspension, also if its user has since deleted the account or registered again."""
    await session.exec(
        delete(SuspendedPhone).where(col(SuspendedPhone.suspension_id) == suspension_id)
    )
    user = (await session.exec(select(User).where(User.suspension_id == suspension_id))).first()
    if user:
        user.status = UserStatus.ACTIVE
        user.suspension_id = None
        user.suspended_until = None
        user.suspension_reason = None
        await publish_event(session, EventType.USER_CHANGED, user_ids=[user.id], ref_id=user.id)
