"""The past matches of a club or a player, newest first."""

from uuid import UUID

from pydantic import Field
from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.pagination import Page, PageQuery, build_page, build_page_parameters
from tappa.core.schemas import Schema
from tappa.core.statements import CLUB_ID, PLAYER_ID
from tappa.matches.filters import IS_COMPLETED, IS_NO_SHOW, build_club_filter
from tappa.matches.models import Appearance, Match
from tappa.matches.paging import build_match_cursor, build_match_page, paginate_matches
from tappa.matches.summaries import (
    SELECT_MATCH_ROWS,
    AwayClub,
    HomeClub,
    MatchSummary,
    build_match_summary,
    join_clubs,
)

SELECT_CLUB_MATCHES = paginate_matches(
    SELECT_MATCH_ROWS.where(build_club_filter(CLUB_ID), or_(IS_COMPLETED, IS_NO_SHOW)),
    newest_first=True,
)
SELECT_PLAYER_MATCHES = paginate_matches(
    join_clubs(select(Match, HomeClub, AwayClub, Appearance.club_id))
    .join(Appearance, col(Appearance.match_id) == Match.id)
    .where(Appearance.user_id == PLAYER_ID, col(Appearance.attended), IS_COMPLETED),
    newest_first=True,
)


class PlayerMatch(Schema):
    match: MatchSummary
    club_id: UUID = Field(description="The club for which the player appeared.")


async def list_club_matches(
    session: AsyncSession, *, club_id: UUID, query: PageQuery
) -> Page[MatchSummary]:
    """List the matches that count for trust scores: completed matches and no-shows."""
    parameters = {"club_id": club_id, **build_page_parameters(query)}
    rows = await session.exec(SELECT_CLUB_MATCHES, params=parameters)
    return build_match_page(rows, query.limit)


async def list_player_matches(
    session: AsyncSession, *, player_id: UUID, query: PageQuery
) -> Page[PlayerMatch]:
    """List the completed matches that the player attended."""
    parameters = {"player_id": player_id, **build_page_parameters(query)}
    rows = await session.exec(SELECT_PLAYER_MATCHES, params=parameters)
    items = [
        PlayerMatch(match=build_match_summary(match, home_club, away_club), club_id=club_id)
        for match, home_club, away_club, club_id in rows
    ]
    return build_page(
        items,
        limit=query.limit,
        build_item=lambda item: item,
        build_cursor=lambda item: build_match_cursor(item.match),
    )
