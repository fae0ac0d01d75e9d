"""Chooses a position for a post office among its unreliable candidates."""

from collections import Counter
from typing import NamedTuple

from shapely import Point

from gazetteer.geometry import compute_area_km2, compute_distance_km
from gazetteer.names import clean_name
from gazetteer.records import PinArea, PostalPoint, PostOffice
from tappa.places.search_keys import build_search_key

# A point shared by more rows than this is a default value and not a measurement.
MAX_ROWS_PER_POINT = 2
URBAN_BOUNDARY_TOLERANCE_KM = 1
RURAL_BOUNDARY_TOLERANCE_KM = 3
DISTRICT_CENTER_TOLERANCE_KM = 50
MAX_EXACT_CENTROID_AREA_KM2 = 25


class Position(NamedTuple):
    point: Point
    is_approximate: bool


class OfficeLocator:
    def __init__(self, offices: list[PostOffice], postal_points: list[PostalPoint]) -> None:
        self._office_counts = Counter(office.point for office in offices)
        row_counts = Counter(row.point for row in postal_points)
        self._postal_points = {
            _build_lookup_key(row.pin_code, row.name): row.point
            for row in postal_points
            if row.is_exact and row_counts[row.point] <= MAX_ROWS_PER_POINT
        }

    def locate_office(self, office: PostOffice, pin_area: PinArea) -> Position:
        for point in self._list_candidate_points(office, pin_area):
            if _is_plausible_point(point, pin_area):
                return Position(point, is_approximate=False)

        if pin_area.boundary is None:
            return Position(pin_area.main_district_center, is_approximate=True)
        is_large_area = compute_area_km2(pin_area.boundary) > MAX_EXACT_CENTROID_AREA_KM2
        return Position(pin_area.boundary.centroid, is_approximate=is_large_area)

    def _list_candidate_points(self, office: PostOffice, pin_area: PinArea) -> list[Point]:
        """Return the most reliable point first: GeoNames is better in villages, poor in cities."""
        points = []
        lookup_key = _build_lookup_key(office.pin_code, office.source_name)
        if not pin_area.is_urban and lookup_key in self._postal_points:
            points.append(self._postal_points[lookup_key])
        if office.point is not None and self._office_counts[office.point] <= MAX_ROWS_PER_POINT:
            points.append(office.point)
        return points


def _build_lookup_key(pin_code: str, source_name: str) -> tuple[str, str]:
    return pin_code, build_search_key(clean_name(source_name))


def _is_plausible_point(point: Point, pin_area: PinArea) -> bool:
    if pin_area.boundary is None:
        distance_km = compute_distance_km(pin_area.main_district_center, point)
        return distance_km <= DISTRICT_CENTER_TOLERANCE_KM

    tolerance_km = URBAN_BOUNDARY_TOLERANCE_KM if pin_area.is_urban else RURAL_BOUNDARY_TOLERANCE_KM
    return compute_distance_km(pin_area.boundary, point) <= tolerance_km
