from pydantic import SecretStr
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.pagination import (
    Page,
    PageQuery,
    TimestampCursor,
    build_page,
    build_page_parameters,
    paginate_by_timestamp,
)
from tappa.matches.disputes import count_disputes
from tappa.moderation.actions import list_review_actions
from tappa.moderation.content import build_reported_content, load_target_rows
from tappa.moderation.roles import Moderator
from tappa.moderation.schemas import QueueCounts, ReportSummary, ReviewItem
from tappa.reports.models import PendingReview
from tappa.reports.reviews import list_open_reports


async def count_queue_items(session: AsyncSession) -> QueueCounts:
    review_count = (await session.exec(select(func.count()).select_from(PendingReview))).one()
    return QueueCounts(review_count=review_count, dispute_count=await count_disputes(session))


async def list_reviews(
    session: AsyncSession, *, moderator: Moderator, query: PageQuery, secret_key: SecretStr
) -> Page[ReviewItem]:
    statement = paginate_by_timestamp(
        select(PendingReview),
        timestamp_column=col(PendingReview.created_at),
        id_column=col(PendingReview.target_id),
        newest_first=False,
    )
    reviews = (await session.exec(statement, params=build_page_parameters(query))).all()
    target_ids = [review.target_id for review in reviews]
    target_rows = await load_target_rows(session, target_ids)
    reports = await list_open_reports(session, *target_ids)

    def build_item(review: PendingReview) -> ReviewItem:
        row = target_rows[review.target_id]
        return ReviewItem(
            id=review.target_id,
            content=build_reported_content(row, secret_key),
            reason=review.reason,
            reports=[
                ReportSummary.model_validate(report)
                for report in reports
                if report.target_id == review.target_id
            ],
            is_auto_hidden=review.is_auto_hidden,
            created_at=review.created_at,
            allowed_actions=list_review_actions(row.target, row.author, moderator),
        )

    return build_page(
        reviews,
        limit=query.limit,
        build_item=build_item,
        build_cursor=lambda review: TimestampCursor(
            timestamp=review.created_at, id=review.target_id
        ),
    )
