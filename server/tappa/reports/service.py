from datetime import datetime, timedelta
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.quotas import Quota, enforce_quota
from tappa.reports.errors import (
    AlreadyReportedError,
    OwnContentReportError,
    ReportLimitReachedError,
    ReportRecentlyDismissedError,
)
from tappa.reports.models import Report, ReportStatus
from tappa.reports.reviews import queue_review
from tappa.reports.schemas import ReportRequest
from tappa.reports.targets import get_author_id, get_target

REPORT_QUOTA = Quota(max_count=10, window=timedelta(days=1), error_class=ReportLimitReachedError)
DELAY_AFTER_DISMISSAL = timedelta(days=30)


async def create_report(
    session: AsyncSession, *, request: ReportRequest, reporter_id: UUID, now: datetime
) -> Report:
    target = await get_target(session, request.target_type, request.target_id)
    if get_author_id(target) == reporter_id:
        raise OwnContentReportError(f"target_id={target.id} belongs to the reporter")
    await _require_no_recent_report(session, reporter_id, target.id, now)
    creation_times = select(Report.created_at).where(Report.reporter_id == reporter_id)
    await enforce_quota(session, REPORT_QUOTA, creation_times, now)

    report = Report(**dict(request), reporter_id=reporter_id, created_at=now)
    session.add(report)
    await queue_review(session, report, target)
    return report


async def _require_no_recent_report(
    session: AsyncSession, reporter_id: UUID, target_id: UUID, now: datetime
) -> None:
    statement = select(Report).where(
        Report.reporter_id == reporter_id, Report.target_id == target_id
    )
    for report in await session.exec(statement):
        if report.closed_at is None:
            raise AlreadyReportedError(f"The user has an open report on target_id={target_id}")
        is_recent = now < report.closed_at + DELAY_AFTER_DISMISSAL
        if report.status == ReportStatus.DISMISSED and is_recent:
            raise ReportRecentlyDismissedError(
                f"The user's report on target_id={target_id} was dismissed at {report.closed_at}"
            )
