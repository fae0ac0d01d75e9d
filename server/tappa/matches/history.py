"""The past matches of a club or a player, newest first."""

from uuid import UUID

from pydantic import Field
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.pagination import Page, PageQuery
from tappa.core.schemas import Schema
from tappa.matches.filters import IS_COMPLETED, IS_NO_SHOW, build_club_filter
from tappa.matches.models import Appearance, Match
from tappa.matches.paging import get_match_page
from tappa.matches.summaries import MatchSummary


class PlayerMatch(Schema):
    match: MatchSummary
    club_id: UUID = Field(description="The club for which the player appeared.")


async def list_club_matches(
    session: AsyncSession, *, club_id: UUID, query: PageQuery
) -> Page[MatchSummary]:
    """List the matches that count for trust scores: completed matches and no-shows."""
    statement = select(Match).where(build_club_filter([club_id]), or_(IS_COMPLETED, IS_NO_SHOW))
    return await get_match_page(session, statement, query, newest_first=True)


async def list_player_matches(
    session: AsyncSession, *, player_id: UUID, query: PageQuery
) -> Page[PlayerMatch]:
    """List the completed matches that the player attended."""
    statement = (
        select(Match)
        .join(Appearance)
        .where(Appearance.user_id == player_id, col(Appearance.attended), IS_COMPLETED)
    )
    page = await get_match_page(session, statement, query, newest_first=True)
    sides = select(Appearance.match_id, Appearance.club_id).where(
        Appearance.user_id == player_id,
        col(Appearance.match_id).in_([match.id for match in page.items]),
    )
    club_ids = dict((await session.exec(sides)).all())
    items = [PlayerMatch(match=match, club_id=club_ids[match.id]) for match in page.items]
    return Page(items=items, next_cursor=page.next_cursor)
