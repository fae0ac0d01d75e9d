"""The challenges of the clubs that a user captains."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, not_, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.challenges.schemas import ChallengeState, ChallengeSummary, UserChallengesQuery
from tappa.challenges.summaries import build_challenge_summary
from tappa.challenges.visibility import (
    ChallengeRow,
    build_unexpired_filter,
    select_visible_challenges,
)
from tappa.clubs.membership_queries import list_captained_club_ids
from tappa.core.pagination import (
    DEFAULT_PAGE_SIZE,
    Page,
    TimestampCursor,
    build_page,
    paginate_by_timestamp,
)


async def list_user_challenges(
    session: AsyncSession, *, user_id: UUID, query: UserChallengesQuery, now: datetime
) -> Page[ChallengeSummary]:
    """List the challenges sent and received, newest first."""
    club_ids = await list_captained_club_ids(session, user_id)
    is_open = build_unexpired_filter(now)
    statement = paginate_by_timestamp(
        select_visible_challenges(user_id).where(
            or_(col(Challenge.from_club_id).in_(club_ids), col(Challenge.to_club_id).in_(club_ids)),
            is_open if query.state == ChallengeState.OPEN else not_(is_open),
        ),
        query,
        timestamp_column=col(Challenge.created_at),
        id_column=col(Challenge.id),
        newest_first=True,
    )
    return build_page(
        (await session.exec(statement)).all(),
        limit=query.limit,
        build_item=lambda row: build_challenge_summary(row, now),
        build_cursor=_build_cursor,
    )


async def list_challenges_awaiting_answer(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[ChallengeSummary]:
    """List the open challenges received, those that expire soonest first."""
    club_ids = await list_captained_club_ids(session, user_id)
    if not club_ids:
        return []

    statement = (
        select_visible_challenges(user_id)
        .where(
            col(Challenge.to_club_id).in_(club_ids),
            Challenge.created_by != user_id,
            build_unexpired_filter(now),
        )
        .order_by(col(Challenge.start_at), col(Challenge.id))
        .limit(DEFAULT_PAGE_SIZE)
    )
    return [build_challenge_summary(row, now) for row in await session.exec(statement)]


def _build_cursor(row: ChallengeRow) -> TimestampCursor:
    challenge, _, _ = row
    return TimestampCursor(timestamp=challenge.created_at, id=challenge.id)
