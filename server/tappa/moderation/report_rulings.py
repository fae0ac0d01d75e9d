"""The three ways to close the reports on an item."""

from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.moderation.actions import ReviewAction, require_review_action
from tappa.moderation.errors import AlreadyReviewedError
from tappa.moderation.models import Ruling, RulingType
from tappa.moderation.roles import Moderator
from tappa.moderation.schemas import SuspensionRequest
from tappa.moderation.suspensions import suspend_user
from tappa.reports.models import PendingReview, ReportStatus
from tappa.reports.reviews import close_review
from tappa.reports.targets import Target, get_author_id, get_target, hide_target, unhide_target
from tappa.users.models import User


async def dismiss_reports(
    session: AsyncSession, *, target_id: UUID, moderator: Moderator, now: datetime
) -> None:
    review, target = await _get_review(session, target_id, moderator, ReviewAction.DISMISS)
    if review.is_auto_hidden:
        await unhide_target(session, target)
    _log_ruling(session, RulingType.DISMISS, review, moderator, now)
    await close_review(session, review, status=ReportStatus.DISMISSED, now=now)


async def hide_content(
    session: AsyncSession, *, target_id: UUID, moderator: Moderator, now: datetime
) -> None:
    review, target = await _get_review(session, target_id, moderator, ReviewAction.HIDE)
    await hide_target(session, target, reason=review.reason, now=now)
    _log_ruling(session, RulingType.HIDE, review, moderator, now)
    await close_review(session, review, status=ReportStatus.ACTIONED, now=now)


async def suspend_author(
    session: AsyncSession,
    *,
    target_id: UUID,
    request: SuspensionRequest,
    moderator: Moderator,
    now: datetime,
) -> None:
    review, target = await _get_review(session, target_id, moderator, ReviewAction.SUSPEND)
    if request.hide_content:
        await hide_target(session, target, reason=review.reason, now=now)
        _log_ruling(session, RulingType.HIDE, review, moderator, now)
    elif review.is_auto_hidden:
        await unhide_target(session, target)

    await suspend_user(
        session,
        user_id=get_author_id(target),
        is_permanent=request.is_permanent,
        reason=review.reason,
        moderator=moderator,
        now=now,
    )
    await close_review(session, review, status=ReportStatus.ACTIONED, now=now)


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


def _log_ruling(
    session: AsyncSession,
    ruling_type: RulingType,
    review: PendingReview,
    moderator: Moderator,
    now: datetime,
) -> None:
    session.add(
        Ruling(
            type=ruling_type,
            moderator_id=moderator.id,
            target_type=review.target_type,
            target_id=review.target_id,
            is_undoable=ruling_type == RulingType.HIDE,
            created_at=now,
        )
    )
