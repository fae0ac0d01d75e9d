"""The format of the bundled gazetteer: an xz-compressed CSV file with a header row."""

import csv
import lzma
from collections.abc import Iterable
from pathlib import Path

from pydantic import BaseModel, ConfigDict, field_serializer, field_validator

GAZETTEER_PATH = Path(__file__).with_name("gazetteer.csv.xz")
ALIAS_SEPARATOR = "|"


class GazetteerEntry(BaseModel):
    model_config = ConfigDict(frozen=True)

    source_key: str
    name: str
    city: str
    city_key: str
    district: str
    state: str
    pin_code: str
    lat: float
    lng: float
    population: int
    is_locality: bool
    aliases: tuple[str, ...]

    @field_validator("aliases", mode="before")
    @classmethod
    def parse_aliases(cls, value: object) -> object:
        if isinstance(value, str):
            return value.split(ALIAS_SEPARATOR) if value else ()
        return value

    @field_serializer("aliases")
    def serialize_aliases(self, aliases: tuple[str, ...]) -> str:
        return ALIAS_SEPARATOR.join(aliases)


def read_gazetteer(path: Path) -> list[GazetteerEntry]:
    with lzma.open(path, "rt", encoding="utf-8", newline="") as file:
        return [GazetteerEntry.model_validate(row) for row in csv.DictReader(file)]


def write_gazetteer(path: Path, entries: Iterable[GazetteerEntry]) -> None:
    with lzma.open(path, "wt", encoding="utf-8", newline="") as file:
        writer = csv.DictWriter(file, GazetteerEntry.model_fields, lineterminator="\n")
        writer.writeheader()
        writer.writerows(entry.model_dump() for entry in entries)
