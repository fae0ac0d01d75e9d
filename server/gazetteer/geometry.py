"""Planar approximations on longitude and latitude, accurate enough for plausibility checks."""

import math
import statistics
from collections.abc import Sequence

from shapely import Point, shortest_line
from shapely.geometry.base import BaseGeometry

KM_PER_DEGREE = 111.2


def compute_distance_km(first: BaseGeometry, second: BaseGeometry) -> float:
    (first_lng, first_lat), (second_lng, second_lat) = shortest_line(first, second).coords
    lng_difference = (first_lng - second_lng) * math.cos(math.radians(first_lat))
    return KM_PER_DEGREE * math.hypot(first_lat - second_lat, lng_difference)


def compute_area_km2(boundary: BaseGeometry) -> float:
    return float(boundary.area * KM_PER_DEGREE**2 * math.cos(math.radians(boundary.centroid.y)))


def compute_median_point(points: Sequence[Point]) -> Point:
    return Point(
        statistics.median(point.x for point in points),
        statistics.median(point.y for point in points),
    )
