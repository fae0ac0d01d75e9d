from typing import Annotated

from pydantic import Field

from tappa.core.schemas import Schema

MAX_PLACE_ID = 2**31 - 1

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
