"""Step 4: give each place its display names and its city."""

from gazetteer.overrides import Metro, Overrides
from gazetteer.records import LocatedPlace
from tappa.places.gazetteer_file import GazetteerEntry
from tappa.places.search_keys import build_search_key

COORDINATE_DECIMALS = 5


def build_entries(places: list[LocatedPlace], overrides: Overrides) -> list[GazetteerEntry]:
    _require_known_source_keys(places, overrides)
    sorted_places = sorted(places, key=lambda place: (place.pin_code, place.source_key))
    return [_build_entry(place, overrides) for place in sorted_places]


def _require_known_source_keys(places: list[LocatedPlace], overrides: Overrides) -> None:
    overridden_keys = {*overrides.place_names, *overrides.place_aliases}
    unknown_keys = overridden_keys - {place.source_key for place in places}
    if unknown_keys:
        raise ValueError(f"overrides.toml has unknown source keys: {sorted(unknown_keys)}")


def _build_entry(place: LocatedPlace, overrides: Overrides) -> GazetteerEntry:
    name = overrides.place_names.get(place.source_key, place.name)
    all_names = {place.name, *place.aliases, *overrides.place_aliases.get(place.source_key, ())}
    city = _get_city_name(place, overrides)
    return GazetteerEntry(
        source_key=place.source_key,
        name=name,
        city=city,
        city_key=f"{build_search_key(place.district.state)}:{build_search_key(city)}",
        district=_get_district_name(place, overrides),
        state=place.district.state,
        pin_code=place.pin_code,
        lat=round(place.point.y, COORDINATE_DECIMALS),
        lng=round(place.point.x, COORDINATE_DECIMALS),
        population=place.population,
        is_locality=place.is_locality,
        aliases=tuple(sorted(all_names - {name})),
    )


def _get_district_name(place: LocatedPlace, overrides: Overrides) -> str:
    state, source_name = place.district
    return overrides.district_names.get(state, {}).get(source_name, source_name)


def _get_city_name(place: LocatedPlace, overrides: Overrides) -> str:
    for metro in overrides.metros:
        if _is_in_metro(place, metro):
            return metro.name
    district_name = _get_district_name(place, overrides)
    return overrides.city_names.get(place.district.state, {}).get(district_name, district_name)


def _is_in_metro(place: LocatedPlace, metro: Metro) -> bool:
    return place.district.state == metro.state and (
        metro.is_whole_state
        or place.district.name in metro.districts
        or place.pin_code.startswith(metro.pin_prefixes)
    )
