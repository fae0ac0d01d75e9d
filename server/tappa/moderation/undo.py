from datetime import datetime
from uuid import UUID

from sqlmodel import col, update
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.errors import NotFoundError
from tappa.moderation.actions import require_no_conflict_of_interest
from tappa.moderation.models import Ruling, RulingType
from tappa.moderation.roles import Moderator
from tappa.moderation.suspensions import TEMPORARY_SUSPENSION_DURATION, end_suspension
from tappa.reports.targets import TARGET_MODELS, Target, unhide_target


def is_undoable(ruling: Ruling, now: datetime) -> bool:
    is_temporary = ruling.type == RulingType.SUSPEND_FOR_7_DAYS
    has_expired = is_temporary and ruling.created_at + TEMPORARY_SUSPENSION_DURATION <= now
    return ruling.is_undoable and not has_expired


async def disable_hide_undo(session: AsyncSession, target_id: UUID) -> None:
    await session.exec(
        update(Ruling)
        .where(col(Ruling.target_id) == target_id, col(Ruling.type) == RulingType.HIDE)
        .values(is_undoable=False)
    )


async def undo_ruling(
    session: AsyncSession, *, ruling_id: UUID, moderator: Moderator, now: datetime
) -> None:
    """Reverse a hide or a suspension. A ruling that is not undoable stays as it is."""
    ruling = await session.get(Ruling, ruling_id)
    if ruling is None or ruling.target_type is None:
        raise NotFoundError("ruling_id does not exist or has no target")
    target: Target = await session.get_one(TARGET_MODELS[ruling.target_type], ruling.target_id)
    require_no_conflict_of_interest(target, moderator)
    if not is_undoable(ruling, now):
        return

    is_hide = ruling.type == RulingType.HIDE
    if is_hide:
        await unhide_target(session, target)
    else:
        await end_suspension(session, ruling.id)

    ruling.is_undoable = False
    session.add(
        Ruling(
            type=RulingType.UNDO_HIDE if is_hide else RulingType.UNDO_SUSPENSION,
            moderator_id=moderator.id,
            target_type=ruling.target_type,
            target_id=ruling.target_id,
            created_at=now,
        )
    )
