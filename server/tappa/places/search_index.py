"""Derives the rows of the two search tables from gazetteer entries."""

import math
from collections import defaultdict
from collections.abc import Iterator
from typing import NamedTuple

from tappa.places.gazetteer_file import GazetteerEntry
from tappa.places.search_keys import build_phonetic_key, build_search_key

ALIAS_PENALTY = 0.3
# Ranks the name of a district or state above a village of that name and below a town.
REGION_NAME_WEIGHT = 3.8
MIN_LARGE_TOWN_POPULATION = 100_000
AREA_MARGIN_DEGREES = 0.2

# Entries by search key and state.
EntryGroups = dict[tuple[str, str], list[GazetteerEntry]]


class SearchNameRow(NamedTuple):
    source_key: str
    key: str
    phonetic_key: str
    is_alias: bool
    weight: float
    lat: float
    lng: float


class SearchAreaRow(NamedTuple):
    key: str
    state: str
    min_lat: float
    max_lat: float
    min_lng: float
    max_lng: float
    lat: float
    lng: float
    population: int


def build_search_name_rows(entries: list[GazetteerEntry]) -> list[SearchNameRow]:
    """Return one row per search key and place."""
    rows: dict[tuple[str, str], SearchNameRow] = {}
    for entry, name, weight in _generate_weighted_names(entries):
        key = build_search_key(name)
        row = SearchNameRow(
            source_key=entry.source_key,
            key=key,
            phonetic_key=build_phonetic_key(key),
            is_alias=name != entry.name,
            weight=weight,
            lat=entry.lat,
            lng=entry.lng,
        )
        rows.setdefault((row.key, row.source_key), row)
    return list(rows.values())


def build_search_area_rows(entries: list[GazetteerEntry]) -> list[SearchAreaRow]:
    """A town's aliases get the area of its name, which is often also its district's name."""
    towns = [entry for entry in entries if entry.population >= MIN_LARGE_TOWN_POPULATION]
    groups = _group_by_region(entries)
    for town in towns:
        groups.setdefault((build_search_key(town.name), town.state), []).append(town)

    rows = {(key, state): _build_search_area_row(key, groups[key, state]) for key, state in groups}
    for town in sorted(towns, key=lambda town: town.population, reverse=True):
        town_row = rows[build_search_key(town.name), town.state]
        for alias_key in map(build_search_key, town.aliases):
            rows.setdefault((alias_key, town.state), town_row._replace(key=alias_key))
    return list(rows.values())


def _generate_weighted_names(
    entries: list[GazetteerEntry],
) -> Iterator[tuple[GazetteerEntry, str, float]]:
    for entry in entries:
        weight = math.log10(entry.population)
        yield entry, entry.name, weight
        for alias in entry.aliases:
            yield entry, alias, weight - ALIAS_PENALTY
    # A district or state has no row of its own, so its name finds its largest place.
    for (key, _state), members in _group_by_region(entries).items():
        yield _get_largest_entry(members), key, REGION_NAME_WEIGHT


def _group_by_region(entries: list[GazetteerEntry]) -> EntryGroups:
    groups = defaultdict(list)
    for entry in entries:
        for name in {entry.city, entry.district, entry.state}:
            groups[name, entry.state].append(entry)
    return {(build_search_key(name), state): members for (name, state), members in groups.items()}


def _get_largest_entry(entries: list[GazetteerEntry]) -> GazetteerEntry:
    return max(entries, key=lambda entry: entry.population)


def _build_search_area_row(key: str, entries: list[GazetteerEntry]) -> SearchAreaRow:
    largest_entry = _get_largest_entry(entries)
    return SearchAreaRow(
        key=key,
        state=largest_entry.state,
        min_lat=min(entry.lat for entry in entries) - AREA_MARGIN_DEGREES,
        max_lat=max(entry.lat for entry in entries) + AREA_MARGIN_DEGREES,
        min_lng=min(entry.lng for entry in entries) - AREA_MARGIN_DEGREES,
        max_lng=max(entry.lng for entry in entries) + AREA_MARGIN_DEGREES,
        lat=largest_entry.lat,
        lng=largest_entry.lng,
        population=largest_entry.population,
    )
