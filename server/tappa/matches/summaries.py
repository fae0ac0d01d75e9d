from collections.abc import Sequence
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from pydantic import Field
from sqlalchemy import any_
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.clubs.models import Club
from tappa.clubs.schemas import ClubSummary
from tappa.core.columns import Table
from tappa.core.pagination import SelectT
from tappa.core.schemas import Schema
from tappa.core.statements import MATCH_IDS
from tappa.matches.models import Match
from tappa.matches.results import MatchResult
from tappa.matches.statuses import MatchEndReason, MatchStatus
from tappa.matches.terms import BallType

SchemaT = TypeVar("SchemaT", bound=Schema)

HomeClub = aliased(Club, name="home_club")
AwayClub = aliased(Club, name="away_club")


def join_clubs(statement: SelectT) -> SelectT:
    return (
        statement.select_from(Match)
        .join(HomeClub, col(HomeClub.id) == Match.home_club_id)
        .join(AwayClub, col(AwayClub.id) == Match.away_club_id)
    )


# Selects the arguments of build_match_summary.
SELECT_MATCH_ROWS = join_clubs(select(Match, HomeClub, AwayClub))
SELECT_MATCH_ROWS_BY_IDS = SELECT_MATCH_ROWS.where(Match.id == any_(MATCH_IDS))


class MatchSummary(Schema):
    id: UUID
    home_club: ClubSummary
    away_club: ClubSummary
    start_at: datetime
    result_due_at: datetime
    overs: int
    ball_type: BallType
    venue_name: str
    entry_fee_inr: int
    status: MatchStatus
    end_reason: MatchEndReason | None
    cancelled_by_club_id: UUID | None = Field(
        description="The club that cancelled or did not turn up."
    )
    result: MatchResult | None


def convert_row(schema: type[SchemaT], row: Table) -> SchemaT:
    """Skip the lookups of camelCase aliases, which on a table row take most of the time."""
    return schema.model_validate(row, by_alias=False, by_name=True)


def build_match_summary(match: Match, home_club: Club, away_club: Club) -> MatchSummary:
    return MatchSummary(
        **match.model_dump(),
        home_club=convert_row(ClubSummary, home_club),
        away_club=convert_row(ClubSummary, away_club),
        result_due_at=match.result_due_at,
        result=convert_row(MatchResult, match) if match.status == MatchStatus.COMPLETED else None,
    )


async def load_match_summaries(
    session: AsyncSession, match_ids: Sequence[UUID]
) -> dict[UUID, MatchSummary]:
    rows = await session.exec(SELECT_MATCH_ROWS_BY_IDS, params={"match_ids": match_ids})
    return {match.id: build_match_summary(match, *clubs) for match, *clubs in rows}
