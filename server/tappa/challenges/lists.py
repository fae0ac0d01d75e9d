"""The challenges of the clubs that a user captains."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.challenges.schemas import ChallengeState, ChallengeSummary, UserChallengesQuery
from tappa.challenges.summaries import build_challenge_summary
from tappa.challenges.visibility import IS_UNEXPIRED, SELECT_VISIBLE_CHALLENGES, ChallengeRow
from tappa.clubs.membership_queries import select_captained_club_ids
from tappa.core.pagination import (
    DEFAULT_PAGE_SIZE,
    Page,
    TimestampCursor,
    build_page,
    build_page_parameters,
    paginate_by_timestamp,
)
from tappa.core.statements import VIEWER_ID, build_any_of

ANY_CAPTAINED_CLUB_ID = build_any_of(select_captained_club_ids(VIEWER_ID))
IS_SENT = col(Challenge.from_club_id) == ANY_CAPTAINED_CLUB_ID
IS_RECEIVED = col(Challenge.to_club_id) == ANY_CAPTAINED_CLUB_ID

SELECT_PAGE = paginate_by_timestamp(
    SELECT_VISIBLE_CHALLENGES.where(or_(IS_SENT, IS_RECEIVED)),
    timestamp_column=col(Challenge.created_at),
    id_column=col(Challenge.id),
    newest_first=True,
)
SELECT_PAGE_BY_STATE = {
    ChallengeState.OPEN: SELECT_PAGE.where(IS_UNEXPIRED),
    ChallengeState.CLOSED: SELECT_PAGE.where(~IS_UNEXPIRED),
}
SELECT_AWAITING_ANSWER = (
    SELECT_VISIBLE_CHALLENGES.where(IS_RECEIVED, IS_UNEXPIRED, Challenge.created_by != VIEWER_ID)
    .order_by(col(Challenge.start_at), col(Challenge.id))
    .limit(DEFAULT_PAGE_SIZE)
)


async def list_user_challenges(
    session: AsyncSession, *, user_id: UUID, query: UserChallengesQuery, now: datetime
) -> Page[ChallengeSummary]:
    """List the challenges sent and received, newest first."""
    parameters = {"viewer_id": user_id, "now": now, **build_page_parameters(query)}
    return build_page(
        (await session.exec(SELECT_PAGE_BY_STATE[query.state], params=parameters)).all(),
        limit=query.limit,
        build_item=lambda row: build_challenge_summary(row, now),
        build_cursor=_build_cursor,
    )


async def list_challenges_awaiting_answer(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[ChallengeSummary]:
    """List the open challenges received, those that expire soonest first."""
    rows = await session.exec(SELECT_AWAITING_ANSWER, params={"viewer_id": user_id, "now": now})
    return [build_challenge_summary(row, now) for row in rows]


def _build_cursor(row: ChallengeRow) -> TimestampCursor:
    challenge, _, _ = row
    return TimestampCursor(timestamp=challenge.created_at, id=challenge.id)
