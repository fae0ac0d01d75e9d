"""Corrections to the sources, read from overrides.toml."""

import tomllib
from pathlib import Path

from pydantic import BaseModel

from gazetteer.records import District

OVERRIDES_PATH = Path(__file__).with_name("overrides.toml")


class Metro(BaseModel, extra="forbid"):
    name: str
    state: str
    is_whole_state: bool = False
    districts: tuple[str, ...] = ()
    pin_prefixes: tuple[str, ...] = ()


class Overrides(BaseModel, extra="forbid"):
    pin_districts: dict[str, District] = {}
    town_populations: dict[int, int] = {}
    district_names: dict[str, dict[str, str]] = {}
    city_names: dict[str, dict[str, str]] = {}
    metros: tuple[Metro, ...] = ()
    place_names: dict[str, str] = {}
    place_aliases: dict[str, tuple[str, ...]] = {}


def read_overrides() -> Overrides:
    return Overrides.model_validate(tomllib.loads(OVERRIDES_PATH.read_text(encoding="utf-8")))
