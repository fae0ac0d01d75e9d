from typing import Any

from sqlalchemy import Column, Index, String
from sqlmodel import Field

from tappa.core.columns import Table, build_location_column
from tappa.core.geography import Point


class Place(Table, table=True):
    __tablename__ = "places"
    __table_args__ = (Index(None, "location", postgresql_using="gist"),)

    id: int = Field(default=None, primary_key=True)
    source_key: str = Field(unique=True)
    name: str
    city: str
    # Tells apart cities of one name in different states.
    city_key: str
    district: str
    state: str
    pin_code: str = Field(index=True)
    lat: float
    lng: float
    location: Any = Field(default=None, sa_column=build_location_column())
    # An estimate for most villages, used only to rank search results.
    population: int = 0
    # False for institutions and approximate positions, which reverse geocoding skips.
    is_locality: bool

    @property
    def label(self) -> str:
        """The name with its city, as in "Kothrud, Pune", unless it ends with it: "New Delhi"."""
        ends_with_city = f" {self.name}".endswith(f" {self.city}")
        return self.name if ends_with_city else f"{self.name}, {self.city}"

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


class PlaceSearchName(Table, table=True):
    """One name or alias of a place. It repeats the coordinates so that ranking needs no join."""

    __tablename__ = "place_search_names"
    __table_args__ = (
        Index(None, "key", postgresql_using="gin", postgresql_ops={"key": "gin_trgm_ops"}),
    )

    # The C collation lets the primary key serve prefix ranges.
    key: str = Field(sa_column=Column(String(collation="C"), primary_key=True))
    # Places are never deleted, and a foreign key would double the time to load this table.
    place_id: int = Field(primary_key=True)
    phonetic_key: str = Field(index=True)
    is_alias: bool
    weight: float
    lat: float
    lng: float


class PlaceSearchArea(Table, table=True):
    """The bounding box of a large town, district or state that can end a query: "Baner Pune"."""

    __tablename__ = "place_search_areas"

    key: str = Field(primary_key=True)
    state: str = Field(primary_key=True)
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float
    # These three describe the largest place of the area.
    lat: float
    lng: float
    population: int
