"""Step 2: turn post offices into places, one per PIN code and name."""

from gazetteer.names import clean_name, is_address_name, is_institution_name
from gazetteer.positions import OfficeLocator, Position
from gazetteer.records import LocatedPlace, OfficeType, PinArea, PostalPoint, PostOffice
from tappa.places.search_keys import build_search_key

ASSUMED_POPULATIONS = {OfficeType.BRANCH: 1_500, OfficeType.SUB: 8_000, OfficeType.HEAD: 50_000}
NON_DELIVERY_POPULATION_FACTOR = 0.5
MAX_ACRONYM_LENGTH = 3


def build_office_places(
    offices: list[PostOffice], pin_areas: dict[str, PinArea], postal_points: list[PostalPoint]
) -> list[LocatedPlace]:
    locator = OfficeLocator(offices, postal_points)
    places = [
        _build_office_place(office, pin_area, locator.locate_office(office, pin_area))
        for office in offices
        if (pin_area := pin_areas.get(office.pin_code))
    ]
    # Among places with one source_key, the last in this order is kept.
    places.sort(key=lambda place: (place.is_locality, place.population))
    return list({place.source_key: place for place in places if place.name}.values())


def _build_office_place(office: PostOffice, pin_area: PinArea, position: Position) -> LocatedPlace:
    name = clean_name(office.source_name)
    is_landmark = pin_area.is_urban and _is_named_after_landmark(office, name)
    district = office.district if office.district in pin_area.districts else pin_area.main_district
    return LocatedPlace(
        source_key=f"{office.pin_code}:{build_search_key(name)}",
        name=name,
        district=district,
        pin_code=office.pin_code,
        point=position.point,
        population=_estimate_population(office),
        is_locality=not (position.is_approximate or is_institution_name(name) or is_landmark),
    )


def _is_named_after_landmark(office: PostOffice, name: str) -> bool:
    is_phrase_or_acronym = " " in name or len(name) <= MAX_ACRONYM_LENGTH
    return is_address_name(name) or (is_phrase_or_acronym and not office.has_delivery)


def _estimate_population(office: PostOffice) -> int:
    population = ASSUMED_POPULATIONS[office.office_type]
    return population if office.has_delivery else round(population * NON_DELIVERY_POPULATION_FACTOR)
