"""The format of the bundled gazetteer: an xz-compressed CSV file with a header row."""

import csv
import lzma
from collections.abc import Iterable
from pathlib import Path
from typing import NamedTuple

from pydantic import TypeAdapter

GAZETTEER_PATH = Path(__file__).with_name("gazetteer.csv.xz")
ALIAS_SEPARATOR = "|"


class GazetteerEntry(NamedTuple):
    """The fields are in the order of the file's columns."""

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


def read_gazetteer(path: Path) -> list[GazetteerEntry]:
    with lzma.open(path, "rt", encoding="utf-8", newline="") as file:
        rows = csv.reader(file)
        _header = next(rows)
        return TypeAdapter(list[GazetteerEntry]).validate_python(
            (*values, aliases.split(ALIAS_SEPARATOR) if aliases else ())
            for *values, aliases in rows
        )


def write_gazetteer(path: Path, entries: Iterable[GazetteerEntry]) -> None:
    with lzma.open(path, "wt", encoding="utf-8", newline="") as file:
        writer = csv.writer(file, lineterminator="\n")
        writer.writerow(GazetteerEntry._fields)
        writer.writerows((*values, ALIAS_SEPARATOR.join(aliases)) for *values, aliases in entries)
