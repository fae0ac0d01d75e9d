"""The records that the build steps pass to each other. A Point is (longitude, latitude)."""

from dataclasses import dataclass
from enum import StrEnum
from typing import NamedTuple

from shapely import Point
from shapely.geometry.base import BaseGeometry


class District(NamedTuple):
    state: str
    name: str


class OfficeType(StrEnum):
    BRANCH = "BO"
    SUB = "PO"
    HEAD = "HO"


@dataclass(frozen=True)
class PostOffice:
    source_name: str
    pin_code: str
    office_type: OfficeType
    has_delivery: bool
    district: District | None
    point: Point | None


@dataclass(frozen=True)
class PostalPoint:
    """The position that GeoNames gives for a post office."""

    name: str
    pin_code: str
    point: Point
    is_exact: bool


@dataclass(frozen=True)
class Town:
    geonames_id: int
    name: str
    alternate_names: tuple[str, ...]
    population: int
    point: Point


@dataclass(frozen=True)
class PinArea:
    """The area served by one PIN code. A PIN code can span several districts."""

    pin_code: str
    main_district: District
    main_district_center: Point
    districts: frozenset[District]
    boundary: BaseGeometry | None
    is_urban: bool


@dataclass(frozen=True)
class LocatedPlace:
    source_key: str
    name: str
    district: District
    pin_code: str
    point: Point
    population: int
    is_locality: bool
    aliases: tuple[str, ...] = ()
