"""The three ways to close the reports on an item. Repeating a ruling changes nothing."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.moderation.actions import ReviewAction, require_review_action
from tappa.moderation.errors import AlreadyReviewedError
from tappa.moderation.models import Ruling, RulingType
from tappa.moderation.roles import Moderator
from tappa.moderation.schemas import SuspensionRequest
from tappa.moderation.suspensions import get_suspension_type, suspend_user
from tappa.moderation.undo import disable_hide_undo
from tappa.reports.models import PendingReview, Report, ReportStatus
from tappa.reports.reviews import close_review
from tappa.reports.targets import Target, get_author_id, get_target, hide_target, unhide_target
from tappa.users.models import User


async def dismiss_reports(
    session: AsyncSession, *, target_id: UUID, moderator: Moderator, now: datetime
) -> None:
    if await _is_repeated(session, RulingType.DISMISS, target_id, moderator):
        return

    review, target = await _get_review(session, target_id, moderator, ReviewAction.DISMISS)
    if review.is_auto_hidden:
        await unhide_target(session, target)
    ruling = _log_ruling(session, RulingType.DISMISS, review, moderator, now)
    await close_review(session, review, status=ReportStatus.DISMISSED, ruling_id=ruling.id, now=now)


async def hide_content(
    session: AsyncSession, *, target_id: UUID, moderator: Moderator, now: datetime
) -> None:
    if await _is_repeated(session, RulingType.HIDE, target_id, moderator):
        return

    review, target = await _get_review(session, target_id, moderator, ReviewAction.HIDE)
    ruling = await _hide_and_log(session, review, target, moderator, now)
    await close_review(session, review, status=ReportStatus.ACTIONED, ruling_id=ruling.id, now=now)


async def suspend_author(
    session: AsyncSession,
    *,
    target_id: UUID,
    request: SuspensionRequest,
    moderator: Moderator,
    now: datetime,
) -> None:
    ruling_type = get_suspension_type(is_permanent=request.is_permanent)
    if await _is_repeated(session, ruling_type, target_id, moderator):
        return

    review, target = await _get_review(session, target_id, moderator, ReviewAction.SUSPEND)
    if request.hide_content:
        await _hide_and_log(session, review, target, moderator, now)
    elif review.is_auto_hidden:
        await unhide_target(session, target)

    ruling = await suspend_user(
        session,
        user_id=get_author_id(target),
        is_permanent=request.is_permanent,
        reason=review.reason,
        moderator=moderator,
        now=now,
    )
    await close_review(session, review, status=ReportStatus.ACTIONED, ruling_id=ruling.id, now=now)


async def _is_repeated(
    session: AsyncSession, ruling_type: RulingType, target_id: UUID, moderator: Moderator
) -> bool:
    """Tell whether such a ruling by `moderator` closed the latest reports on the target."""
    if await session.get(PendingReview, target_id):
        return False
    statement = (
        select(Ruling.type, Ruling.moderator_id)
        .join(Report)
        .where(Report.target_id == target_id)
        .order_by(col(Report.closed_at).desc())
        .limit(1)
    )
    return (await session.exec(statement)).first() == (ruling_type, moderator.id)


async def _get_review(
    session: AsyncSession, target_id: UUID, moderator: Moderator, action: ReviewAction
) -> tuple[PendingReview, Target]:
    review = await session.get(PendingReview, target_id)
    if review is None:
        raise AlreadyReviewedError(f"target_id={target_id} is not in the moderation queue")
    target = await get_target(session, review.target_type, target_id)
    author = await session.get_one(User, get_author_id(target))
    require_review_action(action, target, author, moderator)
    return review, target


async def _hide_and_log(
    session: AsyncSession,
    review: PendingReview,
    target: Target,
    moderator: Moderator,
    now: datetime,
) -> Ruling:
    """This hide replaces an earlier one, so that a target has one hide to undo."""
    await hide_target(session, target, reason=review.reason, now=now)
    await disable_hide_undo(session, target.id)
    return _log_ruling(session, RulingType.HIDE, review, moderator, now)


def _log_ruling(
    session: AsyncSession,
    ruling_type: RulingType,
    review: PendingReview,
    moderator: Moderator,
    now: datetime,
) -> Ruling:
    ruling = Ruling(
        type=ruling_type,
        moderator_id=moderator.id,
        target_type=review.target_type,
        target_id=review.target_id,
        is_undoable=ruling_type == RulingType.HIDE,
        created_at=now,
    )
    session.add(ruling)
    return ruling
