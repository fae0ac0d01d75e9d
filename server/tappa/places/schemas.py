from typing import Annotated

from pydantic import Field

from tappa.core.geography import Latitude, Longitude, Point
from tappa.core.schemas import Schema
from tappa.core.text import SingleLineText

MAX_PLACE_ID = 2**31 - 1
MIN_QUERY_LENGTH = 2
MAX_QUERY_LENGTH = 120

LocalityId = Annotated[
    int,
    Field(
        ge=1,
        le=MAX_PLACE_ID,
        description="The place chosen in the picker. Defaults to the nearest locality.",
    ),
]


class PlaceResponse(Schema):
    id: int
    name: str
    label: str
    city: str
    district: str
    state: str
    pin_code: str
    lat: float
    lng: float


class PlaceSearchQuery(Schema):
    q: SingleLineText = Field(min_length=MIN_QUERY_LENGTH, max_length=MAX_QUERY_LENGTH)
    lat: Latitude | None = None
    lng: Longitude | None = None

    @property
    def origin(self) -> Point | None:
        return None if self.lat is None or self.lng is None else Point(self.lat, self.lng)


class NearbyLocalityResponse(Schema):
    place: PlaceResponse
    distance_km: float
