from typing import Any

from sqlalchemy import Index, text
from sqlmodel import Field

from tappa.core.columns import Table, build_location_column
from tappa.core.geography import Point


class Place(Table, table=True):
    __tablename__ = "places"
    __table_args__ = (
        Index(None, "location", postgresql_using="gist", postgresql_where=text("is_locality")),
    )

    id: int = Field(default=None, primary_key=True)
    source_key: str = Field(unique=True)
    name: str
    city: str
    city_key: str
    district: str
    state: str
    pin_code: str
    lat: float
    lng: float
    location: Any = Field(default=None, sa_column=build_location_column())
    is_locality: bool

    @property
    def label(self) -> str:
        return self.name if self.name == self.city else f"{self.name}, {self.city}"

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)
