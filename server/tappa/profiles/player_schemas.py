from datetime import datetime
from enum import StrEnum

from pydantic import Field

from tappa.clubs.models import ClubRole
from tappa.clubs.schemas import ClubSummary
from tappa.core.schemas import Schema
from tappa.matches.history import PlayerMatch
from tappa.matches.player_records import PlayerStats
from tappa.users.schemas import PlayerSummary


class PlayerAction(StrEnum):
    EDIT = "edit"
    INVITE = "invite"
    BLOCK = "block"
    REPORT = "report"


class PlayerClub(Schema):
    club: ClubSummary
    role: ClubRole
    joined_at: datetime


class CityRank(Schema):
    rank: int
    city_name: str


class InviteOption(Schema):
    """A club that the viewer captains and that the player could join."""

    club: ClubSummary
    is_invited: bool


class PlayerResponse(PlayerSummary):
    photo_url: str | None
    achievements: list[str]
    clubs: list[PlayerClub]
    stats: PlayerStats
    city_rank: CityRank | None = Field(description="All time. Null before the first match.")
    recent_matches: list[PlayerMatch]
    invite_options: list[InviteOption]
    allowed_actions: list[PlayerAction]
