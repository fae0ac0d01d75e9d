"""Step 3: add the GeoNames towns, which replace the post offices named after them."""

from collections import defaultdict

from shapely import STRtree

from gazetteer.geometry import compute_distance_km
from gazetteer.names import clean_name, is_institution_name, select_aliases
from gazetteer.overrides import Overrides
from gazetteer.records import LocatedPlace, PinArea, Town
from tappa.places.search_keys import build_search_key

DUPLICATE_RADIUS_KM = 20
# GeoNames gives 0 for an unknown population.
MIN_TOWN_POPULATION = 1_500


def build_town_places(
    towns: list[Town], pin_areas: dict[str, PinArea], overrides: Overrides
) -> list[LocatedPlace]:
    bounded_areas = [area for area in pin_areas.values() if area.boundary is not None]
    boundary_index = STRtree([area.boundary for area in bounded_areas])
    return [
        _build_town_place(town, bounded_areas[boundary_index.nearest(town.point)], overrides)
        for town in towns
    ]


def merge_towns_and_offices(
    towns: list[LocatedPlace], offices: list[LocatedPlace]
) -> list[LocatedPlace]:
    """Drop each office that duplicates a town, unless no other place has its PIN code."""
    towns_by_key = defaultdict(list)
    for town in towns:
        for name in (town.name, *town.aliases):
            towns_by_key[build_search_key(name)].append(town)

    places = list(towns)
    duplicates = []
    for office in offices:
        if _is_near_any_town(office, towns_by_key[build_search_key(office.name)]):
            duplicates.append(office)
        else:
            places.append(office)

    covered_pin_codes = {place.pin_code for place in places}
    return places + [office for office in duplicates if office.pin_code not in covered_pin_codes]


def _build_town_place(town: Town, pin_area: PinArea, overrides: Overrides) -> LocatedPlace:
    name = clean_name(town.name)
    population = overrides.town_populations.get(town.geonames_id, town.population)
    return LocatedPlace(
        source_key=f"geonames:{town.geonames_id}",
        name=name,
        district=pin_area.main_district,
        pin_code=pin_area.pin_code,
        point=town.point,
        population=max(population, MIN_TOWN_POPULATION),
        is_locality=not is_institution_name(name),
        aliases=select_aliases(name, town.alternate_names),
    )


def _is_near_any_town(office: LocatedPlace, towns: list[LocatedPlace]) -> bool:
    return any(
        compute_distance_km(office.point, town.point) <= DUPLICATE_RADIUS_KM for town in towns
    )
