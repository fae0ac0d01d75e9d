from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tappa.core.geography import Latitude, Longitude
from tappa.core.schemas import Schema
from tappa.core.text import Name, SingleLineText
from tappa.places.schemas import LocalityId
from tappa.users.models import BattingStyle, BowlingStyle, PlayerRole

Achievement = Annotated[SingleLineText, Field(min_length=1, max_length=120)]


class ProfileRequest(Schema):
    display_name: Name = Field(min_length=2, max_length=40)
    role: PlayerRole
    batting_style: BattingStyle
    bowling_style: BowlingStyle | None = None
    achievements: list[Achievement] = Field(default=[], max_length=10)
    home_lat: Latitude
    home_lng: Longitude
    locality_id: LocalityId | None = None


class PlayerVisibility(StrEnum):
    VISIBLE = "visible"
    ANONYMOUS = "anonymous"
    DELETED = "deleted"


class PlayerSummary(Schema):
    """A player in a list. The profile fields are null unless `visibility` is `visible`."""

    id: UUID
    visibility: PlayerVisibility = PlayerVisibility.VISIBLE
    display_name: str | None = None
    thumbnail_url: str | None = None
    role: PlayerRole | None = None
    batting_style: BattingStyle | None = None
    bowling_style: BowlingStyle | None = None
    home_locality: str | None = None
