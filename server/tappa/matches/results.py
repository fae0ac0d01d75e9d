from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field

from tappa.clubs.models import MatchOutcome
from tappa.core.schemas import Schema

Runs = Annotated[int, Field(ge=0, le=999)]
Wickets = Annotated[int, Field(ge=0, le=10)]


class ResultField(StrEnum):
    WINNER_CLUB_ID = "winner_club_id"
    HOME_RUNS = "home_runs"
    HOME_WICKETS = "home_wickets"
    AWAY_RUNS = "away_runs"
    AWAY_WICKETS = "away_wickets"


class MatchResult(Schema):
    winner_club_id: UUID | None = Field(default=None, description="Null for a draw.")
    home_runs: Runs
    home_wickets: Wickets
    away_runs: Runs
    away_wickets: Wickets

    def list_differing_fields(self, other: Self) -> list[ResultField]:
        return [field for field in ResultField if getattr(self, field) != getattr(other, field)]


class SubmittedResult(MatchResult):
    """One club's submission, without its rating of the opponent."""

    club_id: UUID


def get_outcome(winner_club_id: UUID | None, club_id: UUID) -> MatchOutcome:
    if winner_club_id is None:
        return MatchOutcome.DRAW
    return MatchOutcome.WIN if winner_club_id == club_id else MatchOutcome.LOSS
