from dataclasses import replace

import pytest
from shapely import Point, box

from gazetteer.positions import OfficeLocator, Position
from gazetteer.records import District, OfficeType, PinArea, PostalPoint, PostOffice

DISTRICT = District("Maharashtra", "Pune")
OFFICE = PostOffice(
    source_name="Paud B.O",
    pin_code="412108",
    office_type=OfficeType.BRANCH,
    has_delivery=True,
    district=DISTRICT,
    point=Point(73.61, 18.51),
)
POSTAL_POINT = PostalPoint("Paud", "412108", Point(73.62, 18.52), is_exact=True)
PIN_AREA = PinArea(
    pin_code="412108",
    main_district=DISTRICT,
    main_district_center=Point(73.9, 18.6),
    districts=frozenset([DISTRICT]),
    boundary=box(73.6, 18.5, 73.7, 18.6),
    is_urban=False,
)


@pytest.mark.parametrize(
    ("is_urban", "expected_point"), [(False, POSTAL_POINT.point), (True, OFFICE.point)]
)
def test_postal_point_is_preferred_only_in_rural_areas(is_urban, expected_point):
    locator = OfficeLocator([OFFICE], [POSTAL_POINT])

    position = locator.locate_office(OFFICE, replace(PIN_AREA, is_urban=is_urban))

    assert position == Position(expected_point, is_approximate=False)


def test_point_shared_by_three_offices_is_replaced_by_the_centroid():
    locator = OfficeLocator([OFFICE] * 3, [])

    position = locator.locate_office(OFFICE, PIN_AREA)

    assert position == Position(PIN_AREA.boundary.centroid, is_approximate=True)


def test_point_far_from_a_small_boundary_is_replaced_by_an_exact_centroid():
    boundary = box(74.0, 18.5, 74.02, 18.52)
    locator = OfficeLocator([OFFICE], [])

    position = locator.locate_office(OFFICE, replace(PIN_AREA, boundary=boundary))

    assert position == Position(boundary.centroid, is_approximate=False)


def test_distant_point_without_a_boundary_is_replaced_by_the_district_center():
    office = replace(OFFICE, point=Point(80, 25))
    locator = OfficeLocator([office], [])

    position = locator.locate_office(office, replace(PIN_AREA, boundary=None))

    assert position == Position(PIN_AREA.main_district_center, is_approximate=True)
