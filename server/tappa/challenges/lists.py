"""The challenges of the clubs that a user captains."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.challenges.models import Challenge
from tappa.challenges.schemas import (
    ChallengeState,
    ChallengeSummary,
    UserChallenge,
    UserChallengesQuery,
)
from tappa.challenges.summaries import build_challenge_summary
from tappa.challenges.visibility import (
    IS_UNEXPIRED,
    SELECT_VISIBLE_CHALLENGES,
    ToClub,
    filter_visible_challenges,
)
from tappa.clubs.membership_queries import select_captained_club_ids
from tappa.clubs.models import Club
from tappa.clubs.schemas import ClubSummary
from tappa.core.pagination import (
    DEFAULT_PAGE_SIZE,
    Page,
    TimestampCursor,
    build_page,
    build_page_parameters,
    paginate_by_timestamp,
)
from tappa.core.statements import VIEWER_ID, build_any_of
from tappa.matches.models import Match
from tappa.matches.summaries import AwayClub

# A ChallengeRow, and the away club of its match.
UserChallengeRow = tuple[Challenge, Club, Club | None, Club | None]

ANY_CAPTAINED_CLUB_ID = build_any_of(select_captained_club_ids(VIEWER_ID))
IS_SENT = col(Challenge.from_club_id) == ANY_CAPTAINED_CLUB_ID
IS_RECEIVED = col(Challenge.to_club_id) == ANY_CAPTAINED_CLUB_ID

SELECT_PAGE = paginate_by_timestamp(
    filter_visible_challenges(select(Challenge, Club, ToClub, AwayClub))
    .outerjoin(Match, col(Match.challenge_id) == Challenge.id)
    .outerjoin(AwayClub, col(AwayClub.id) == Match.away_club_id)
    .where(or_(IS_SENT, IS_RECEIVED)),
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
) -> Page[UserChallenge]:
    """List the challenges sent and received, newest first."""
    parameters = {"viewer_id": user_id, "now": now, **build_page_parameters(query)}
    return build_page(
        (await session.exec(SELECT_PAGE_BY_STATE[query.state], params=parameters)).all(),
        limit=query.limit,
        build_item=lambda row: _build_user_challenge(row, now),
        build_cursor=_build_cursor,
    )


async def list_challenges_awaiting_answer(
    session: AsyncSession, *, user_id: UUID, now: datetime
) -> list[ChallengeSummary]:
    """List the open challenges received, those that expire soonest first."""
    rows = await session.exec(SELECT_AWAITING_ANSWER, params={"viewer_id": user_id, "now": now})
    return [build_challenge_summary(row, now) for row in rows]


def _build_user_challenge(row: UserChallengeRow, now: datetime) -> UserChallenge:
    challenge, from_club, to_club, away_club = row
    return UserChallenge(
        **dict(build_challenge_summary((challenge, from_club, to_club), now)),
        away_club=ClubSummary.model_validate(away_club) if away_club else None,
    )


def _build_cursor(row: UserChallengeRow) -> TimestampCursor:
    challenge, *_ = row
    return TimestampCursor(timestamp=challenge.created_at, id=challenge.id)
