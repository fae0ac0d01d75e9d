"""The format of the files in regions/, which describe the seeded clubs and players."""

import tomllib
from pathlib import Path

from pydantic import BaseModel, Field

from tappa.matches.terms import BallType
from tappa.users.models import PlayerRole

REGIONS_DIRECTORY = Path(__file__).with_name("regions")


class PlayerGroupSpec(BaseModel):
    size: int
    names: list[str] = Field(default=[], description="The first players. The rest are generated.")


class TermsSpec(BaseModel):
    venue_name: str
    overs: int
    entry_fee_inr: int
    ball_type: BallType = BallType.TENNIS


class SeasonSpec(BaseModel):
    week_count: int = Field(description="The number of weeks in which the club seeks a match.")
    strength: int = Field(description="The club's weight when a winner is drawn.")
    mean_rating: float = Field(description="The sportsmanship rating that opponents tend to give.")


class ClubSpec(BaseModel):
    name: str
    description: str
    locality_key: str = Field(description="A source_key of the gazetteer.")
    recruiting_roles: list[PlayerRole] = []
    squad: PlayerGroupSpec = Field(description="The owner, a second captain, then the players.")
    terms: TermsSpec
    season: SeasonSpec


class RegionSpec(BaseModel):
    name: str = Field(description="A district of the gazetteer.")
    given_names: list[str]
    surnames: list[str]
    players_without_club: PlayerGroupSpec
    clubs: dict[str, ClubSpec]


def read_regions() -> list[RegionSpec]:
    return [
        RegionSpec.model_validate(tomllib.loads(path.read_text(encoding="utf-8")))
        for path in sorted(REGIONS_DIRECTORY.glob("*.toml"))
    ]
