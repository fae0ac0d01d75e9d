"""The base class and the column types that all tables share."""

from enum import StrEnum
from typing import Any

from geoalchemy2 import Geography
from sqlalchemy import Column, Computed, Enum, MetaData
from sqlmodel import SQLModel

ENUM_VALUE_MAX_LENGTH = 40


class Table(SQLModel):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )


def build_enum_type(enum_class: type[StrEnum]) -> Enum:
    """Store the enum's values as text, so that a new value needs no migration."""
    return Enum(
        enum_class,
        native_enum=False,
        length=ENUM_VALUE_MAX_LENGTH,
        values_callable=lambda members: [member.value for member in members],
    )


def build_enum_column(enum_class: type[StrEnum], *, nullable: bool = False) -> Column[Any]:
    return Column(build_enum_type(enum_class), nullable=nullable)


def build_location_column(lat_column: str = "lat", lng_column: str = "lng") -> Column[Any]:
    """A geography point that PostgreSQL derives from the two coordinate columns."""
    return Column(
        Geography("POINT", srid=4326, spatial_index=False),
        Computed(f"ST_Point({lng_column}, {lat_column}, 4326)::geography", persisted=True),
    )
