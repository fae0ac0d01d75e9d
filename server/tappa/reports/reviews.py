"""Keeps the moderation queue in step with the open reports."""

import statistics
from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.reports.models import IS_OPEN_REPORT, PendingReview, Report, ReportStatus
from tappa.reports.targets import Target, hide_target

AUTO_HIDE_REPORT_COUNT = 3


async def list_open_reports(session: AsyncSession, *target_ids: UUID) -> Sequence[Report]:
    statement = (
        select(Report)
        .where(col(Report.target_id).in_(target_ids), IS_OPEN_REPORT)
        .order_by(col(Report.created_at), col(Report.id))
    )
    return (await session.exec(statement)).all()


async def queue_review(session: AsyncSession, report: Report, target: Target) -> None:
    now = report.created_at
    review = await session.get(PendingReview, target.id)
    if review is None:
        review = PendingReview(
            target_id=target.id,
            target_type=report.target_type,
            reason=report.reason,
            created_at=now,
        )
        session.add(review)

    open_reports = await list_open_reports(session, target.id)
    review.reason = statistics.mode(open_report.reason for open_report in open_reports)
    if len(open_reports) >= AUTO_HIDE_REPORT_COUNT and target.hidden_reason is None:
        review.is_auto_hidden = True
        await hide_target(session, target, reason=review.reason, now=now)


async def close_review(
    session: AsyncSession,
    review: PendingReview,
    *,
    status: ReportStatus,
    ruling_id: UUID,
    now: datetime,
) -> None:
    for report in await list_open_reports(session, review.target_id):
        report.status = status
        report.closed_at = now
        report.ruling_id = ruling_id
    await session.delete(review)


async def delete_user_reports(session: AsyncSession, user_id: UUID) -> None:
    """Delete the reports by and about a user. An auto-hidden item still waits for its review."""
    statement = select(Report.target_id).where(Report.reporter_id == user_id, IS_OPEN_REPORT)
    reported_ids = (await session.exec(statement)).all()

    await session.exec(
        delete(Report).where(or_(Report.reporter_id == user_id, Report.target_id == user_id))
    )
    await session.exec(delete(PendingReview).where(col(PendingReview.target_id) == user_id))

    remaining_reports = select(Report.id).where(
        Report.target_id == PendingReview.target_id, IS_OPEN_REPORT
    )
    await session.exec(
        delete(PendingReview).where(
            col(PendingReview.target_id).in_(reported_ids),
            ~col(PendingReview.is_auto_hidden),
            ~remaining_reports.exists(),
        )
    )
