"""The matches of the signed-in user's clubs."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.pagination import Page, PageQuery, build_page_parameters
from tappa.core.schemas import Schema
from tappa.matches.actions import can_answer_availability
from tappa.matches.filters import IS_SCHEDULED, IS_USER_MATCH
from tappa.matches.paging import build_match_page, paginate_matches
from tappa.matches.participants import Participant, get_participants_by_match_id
from tappa.matches.summaries import SELECT_MATCH_ROWS, MatchSummary


class MatchPeriod(StrEnum):
    UPCOMING = "upcoming"
    PAST = "past"


class UserMatchesQuery(PageQuery):
    period: MatchPeriod = MatchPeriod.UPCOMING


class UserMatch(Schema):
    match: MatchSummary
    club_id: UUID = Field(description="The user's side.")
    is_captain: bool
    available: bool | None
    can_answer_availability: bool


SELECT_PAGE_BY_PERIOD = {
    MatchPeriod.UPCOMING: paginate_matches(
        SELECT_MATCH_ROWS.where(IS_USER_MATCH, IS_SCHEDULED), newest_first=False
    ),
    MatchPeriod.PAST: paginate_matches(
        SELECT_MATCH_ROWS.where(IS_USER_MATCH, ~IS_SCHEDULED), newest_first=True
    ),
}


async def list_user_matches(
    session: AsyncSession, *, user_id: UUID, query: UserMatchesQuery, now: datetime
) -> Page[UserMatch]:
    """List the scheduled matches soonest first, or all the others newest first."""
    parameters = {"user_id": user_id, **build_page_parameters(query)}
    rows = await session.exec(SELECT_PAGE_BY_PERIOD[query.period], params=parameters)
    page = build_match_page(rows, query.limit)
    participants = await get_participants_by_match_id(
        session, user_id=user_id, match_ids=[match.id for match in page.items]
    )
    items = [
        _build_user_match(match, participants[match.id], now)
        for match in page.items
        if match.id in participants
    ]
    return Page(items=items, next_cursor=page.next_cursor)


def _build_user_match(match: MatchSummary, participant: Participant, now: datetime) -> UserMatch:
    return UserMatch(
        match=match,
        club_id=participant.club_id,
        is_captain=participant.is_captain,
        available=participant.available,
        can_answer_availability=can_answer_availability(match, participant, now),
    )
