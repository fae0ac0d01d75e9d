from enum import StrEnum

from pydantic import Field

from tappa.clubs.schemas import ClubSummary
from tappa.core.geography import Latitude, Longitude
from tappa.core.pagination import Page, PageQuery
from tappa.core.schemas import Schema
from tappa.leaderboards.models import LeaderboardPeriod
from tappa.users.schemas import PlayerSummary

OWN_ROW_DESCRIPTION = "The pinned row. Null when not ranked in the scope, and after the first page."


class LeaderboardScope(StrEnum):
    NEARBY = "nearby"
    CITY = "city"
    INDIA = "india"


class LeaderboardQuery(PageQuery):
    scope: LeaderboardScope = LeaderboardScope.NEARBY
    period: LeaderboardPeriod = LeaderboardPeriod.ALL_TIME
    lat: Latitude | None = Field(
        default=None, description="The centre of the nearby scope. Defaults to the home locality."
    )
    lng: Longitude | None = None


class RankedClub(Schema):
    rank: int
    club: ClubSummary
    wins: int


class RankedPlayer(Schema):
    rank: int
    player: PlayerSummary
    match_count: int
    win_share: float = Field(description="From 0 to 1: the best among the player's clubs.")


class ClubLeaderboardResponse(Page[RankedClub]):
    city_name: str
    own_row: RankedClub | None = Field(description=OWN_ROW_DESCRIPTION)


class PlayerLeaderboardResponse(Page[RankedPlayer]):
    city_name: str
    own_row: RankedPlayer | None = Field(description=OWN_ROW_DESCRIPTION)
