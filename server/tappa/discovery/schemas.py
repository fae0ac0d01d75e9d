from enum import IntEnum
from uuid import UUID

from pydantic import Field

from tappa.clubs.models import MatchOutcome
from tappa.clubs.schemas import ClubSummary
from tappa.core.geography import Latitude, Longitude, Point
from tappa.core.pagination import PageQuery
from tappa.core.schemas import Schema
from tappa.core.text import SingleLineText
from tappa.discovery.grid import CELL_PATTERN
from tappa.matches.terms import BallType
from tappa.places.schemas import MAX_QUERY_LENGTH, MIN_QUERY_LENGTH
from tappa.users.models import PlayerRole
from tappa.users.schemas import PlayerSummary


class RadiusKm(IntEnum):
    NEIGHBOURHOOD = 5
    TOWN = 10
    CITY = 25
    DISTRICT = 50


class AreaQuery(Schema):
    lat: Latitude
    lng: Longitude
    radius_km: RadiusKm = RadiusKm.CITY

    @property
    def center(self) -> Point:
        return Point(self.lat, self.lng)


class SearchQuery(AreaQuery):
    q: SingleLineText | None = Field(
        default=None, min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH
    )
    cell: str | None = Field(
        default=None, pattern=CELL_PATTERN, description="Keeps only the items of one map marker."
    )


class SearchPageQuery(SearchQuery, PageQuery):
    pass


class PlayerSearchQuery(SearchQuery):
    role: PlayerRole | None = None


class ClubSearchQuery(SearchQuery):
    recruiting: bool = Field(default=False, description="Keeps only the recruiting clubs.")


class ChallengeSearchQuery(SearchQuery):
    ball_type: BallType | None = None
    this_weekend: bool = Field(
        default=False, description="Keeps only this week's Saturday and Sunday, in IST."
    )
    free: bool = Field(default=False, description="Keeps only the challenges with no entry fee.")


class NearbyPlayersQuery(PlayerSearchQuery, SearchPageQuery):
    pass


class NearbyClubsQuery(ClubSearchQuery, SearchPageQuery):
    pass


class NearbyChallengesQuery(ChallengeSearchQuery, SearchPageQuery):
    pass


class NearbyPlayer(PlayerSummary):
    distance_km: float = Field(description="Measured to the centre of the player's locality.")


class NearbyClub(ClubSummary):
    distance_km: float
    member_count: int
    recruiting: bool
    recruiting_roles: list[PlayerRole]
    recent_form: list[MatchOutcome]


class MarkerClub(Schema):
    id: UUID
    name: str
    thumbnail_url: str | None


class MapMarker(Schema):
    """All the items in one grid cell, drawn at the point that holds most of them."""

    cell: str
    lat: float
    lng: float
    place_name: str = Field(description="The locality or venue at that point.")
    item_count: int
    club: MarkerClub | None = Field(description="Given for a single club or challenge.")


class MapResponse(Schema):
    markers: list[MapMarker]
