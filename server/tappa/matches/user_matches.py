"""The matches of the signed-in user's clubs."""

from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.membership_queries import select_user_club_ids
from tappa.core.pagination import Page, PageQuery
from tappa.core.schemas import Schema
from tappa.matches.actions import can_answer_availability
from tappa.matches.filters import IS_SCHEDULED, build_club_filter
from tappa.matches.models import Match
from tappa.matches.paging import get_match_page
from tappa.matches.participants import Participant, get_participants_by_match_id
from tappa.matches.summaries import MatchSummary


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


async def list_user_matches(
    session: AsyncSession, *, user_id: UUID, query: UserMatchesQuery, now: datetime
) -> Page[UserMatch]:
    """List the scheduled matches soonest first, or all the others newest first."""
    is_past = query.period == MatchPeriod.PAST
    club_ids = (await session.exec(select_user_club_ids(user_id))).all()
    statement = select(Match).where(
        build_club_filter(club_ids), ~IS_SCHEDULED if is_past else IS_SCHEDULED
    )
    page = await get_match_page(session, statement, query, newest_first=is_past)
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
