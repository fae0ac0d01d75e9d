"""Haversine distances, in Python and as PostGIS expressions."""

import math
from typing import Annotated, Any, NamedTuple

from pydantic import Field
from sqlalchemy import (
    ColumnElement,
    Float,
    SQLColumnExpression,
    bindparam,
    false,
    func,
    select,
)

# The radius of the sphere that PostGIS uses.
EARTH_RADIUS_KM = 6371.00877
METERS_PER_KM = 1000
DISTANCE_DECIMAL_PLACES = 1

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]

CENTER_LAT = bindparam("lat", type_=Float[float]())
CENTER_LNG = bindparam("lng", type_=Float[float]())
# Without the subquery, a prepared statement builds the point again for each row.
CENTER = select(func.geography(func.ST_Point(CENTER_LNG, CENTER_LAT, 4326))).scalar_subquery()


class Point(NamedTuple):
    lat: float
    lng: float


def calculate_distance_km(origin: Point, destination: Point) -> float:
    origin_lat, destination_lat = math.radians(origin.lat), math.radians(destination.lat)
    lng_difference = math.radians(destination.lng - origin.lng)
    haversine = (
        math.sin((destination_lat - origin_lat) / 2) ** 2
        + math.cos(origin_lat) * math.cos(destination_lat) * math.sin(lng_difference / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * math.asin(min(1, math.sqrt(haversine)))


def round_distance_km(distance_km: float) -> float:
    return round(distance_km, DISTANCE_DECIMAL_PLACES)


def build_distance_meters(location: SQLColumnExpression[Any]) -> ColumnElement[float]:
    """The distance from `location` to CENTER. A GiST index on `location` can order by it."""
    return location.op("<->", return_type=Float[float]())(CENTER)


def build_radius_filter(
    location: SQLColumnExpression[Any], radius_km: int | ColumnElement[int]
) -> ColumnElement[bool]:
    use_spheroid = false()
    return func.ST_DWithin(location, CENTER, radius_km * METERS_PER_KM, use_spheroid)
