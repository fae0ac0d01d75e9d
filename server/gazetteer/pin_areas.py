"""Step 1: determine the districts, boundary and urban status of each PIN code."""

from collections import Counter, defaultdict

from shapely import Point
from shapely.geometry.base import BaseGeometry

from gazetteer.geometry import compute_distance_km, compute_median_point
from gazetteer.overrides import Overrides
from gazetteer.records import District, OfficeType, PinArea, PostOffice

URBAN_BRANCH_SHARE_LIMIT = 0.34
MAX_DISTRICT_DISTANCE_KM = 120


def build_pin_areas(
    offices: list[PostOffice], boundaries: dict[str, BaseGeometry], overrides: Overrides
) -> dict[str, PinArea]:
    """Return the areas by PIN code, omitting a PIN code whose district is unknown."""
    district_centers = _compute_district_centers(offices, boundaries)
    offices_by_pin_code = defaultdict(list)
    for office in offices:
        offices_by_pin_code[office.pin_code].append(office)

    pin_areas = {}
    for pin_code, pin_offices in offices_by_pin_code.items():
        main_district = overrides.pin_districts.get(pin_code) or _find_main_district(pin_offices)
        if main_district not in district_centers:
            continue
        boundary = boundaries.get(pin_code)
        center = district_centers[main_district]
        pin_areas[pin_code] = PinArea(
            pin_code=pin_code,
            main_district=main_district,
            main_district_center=center,
            districts=_select_nearby_districts(pin_offices, boundary or center, district_centers),
            boundary=boundary,
            is_urban=_is_urban(pin_offices),
        )
    return pin_areas


def _compute_district_centers(
    offices: list[PostOffice], boundaries: dict[str, BaseGeometry]
) -> dict[District, Point]:
    centroids = {pin_code: boundary.centroid for pin_code, boundary in boundaries.items()}
    points_by_district = defaultdict(list)
    for office in offices:
        if office.district is not None and office.pin_code in centroids:
            points_by_district[office.district].append(centroids[office.pin_code])
    return {
        district: compute_median_point(points) for district, points in points_by_district.items()
    }


def _find_main_district(offices: list[PostOffice]) -> District | None:
    office_counts = Counter(office.district for office in offices if office.district is not None)
    return max(office_counts, key=lambda district: office_counts[district], default=None)


def _select_nearby_districts(
    offices: list[PostOffice], geometry: BaseGeometry, district_centers: dict[District, Point]
) -> frozenset[District]:
    return frozenset(
        district
        for district in {office.district for office in offices}
        if district in district_centers
        and compute_distance_km(district_centers[district], geometry) <= MAX_DISTRICT_DISTANCE_KM
    )


def _is_urban(offices: list[PostOffice]) -> bool:
    branch_count = sum(office.office_type is OfficeType.BRANCH for office in offices)
    return branch_count / len(offices) < URBAN_BRANCH_SHARE_LIMIT
