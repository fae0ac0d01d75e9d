"""Interprets a query as a PIN code, a name, or a name followed by the area that contains it."""

from collections import defaultdict

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.geography import Point
from tappa.places.models import Place, PlaceSearchArea, PlaceSearchName
from tappa.places.name_matching import MAX_RESULT_COUNT, NameQuery, list_places_by_name
from tappa.places.query_parsing import PIN_CODE_LENGTH, find_pin_code, split_into_keys
from tappa.places.schemas import MIN_QUERY_LENGTH
from tappa.places.search_keys import build_phonetic_key, build_search_key
from tappa.places.service import list_nearest_localities

MAX_AREA_WORD_COUNT = 4


async def search_places(session: AsyncSession, *, text: str, origin: Point | None) -> list[Place]:
    key = build_search_key(text)
    if len(key) < MIN_QUERY_LENGTH:
        return []
    if key.isdecimal() and len(key) < PIN_CODE_LENGTH:
        return await _list_places_by_pin_prefix(session, key)
    if pin_code := find_pin_code(text):
        return await _list_places_by_pin_code(session, pin_code, key)

    name_query = await _parse_name_query(session, text, origin)
    places = await list_places_by_name(session, name_query)
    if name_query.areas and not places:
        return await list_places_by_name(session, NameQuery(key, origin))
    return places


async def _list_places_by_pin_prefix(session: AsyncSession, prefix: str) -> list[Place]:
    statement = (
        select(Place)
        .where(col(Place.pin_code).between(prefix, prefix.ljust(PIN_CODE_LENGTH, "9")))
        .order_by(Place.pin_code, col(Place.population).desc(), Place.name)
        .limit(MAX_RESULT_COUNT)
    )
    return list(await session.exec(statement))


async def _list_places_by_pin_code(
    session: AsyncSession, pin_code: str, query_key: str
) -> list[Place]:
    """Put first the places that `query_key` names, as a pasted address does."""
    statement = (
        select(Place)
        .where(Place.pin_code == pin_code)
        .order_by(col(Place.is_locality).desc(), col(Place.population).desc(), Place.name)
    )
    places = list(await session.exec(statement))
    places.sort(key=lambda place: build_search_key(place.name) not in query_key)
    # Some PIN codes have only offices that are named after an institution.
    if places and not any(place.is_locality for place in places):
        places += await list_nearest_localities(session, places[0].point)
    return places[:MAX_RESULT_COUNT]


async def _parse_name_query(session: AsyncSession, text: str, origin: Point | None) -> NameQuery:
    """Remove areas from the end of `text` until a known name remains, and keep the innermost."""
    words = split_into_keys(text)
    name_query = NameQuery("".join(words), origin)

    while len(words) > 1 and not await _is_known_name(session, name_query.key):
        words, areas = await _split_trailing_area(session, words)
        if not areas:
            break
        largest_area = max(areas, key=lambda area: area.population)
        name_query = NameQuery("".join(words), Point(largest_area.lat, largest_area.lng), areas)
    return name_query


async def _is_known_name(session: AsyncSession, key: str) -> bool:
    is_same_name = PlaceSearchName.phonetic_key == build_phonetic_key(key)
    statement = select(PlaceSearchName.key).where(is_same_name).limit(1)
    return (await session.exec(statement)).first() is not None


async def _split_trailing_area(
    session: AsyncSession, words: list[str]
) -> tuple[list[str], list[PlaceSearchArea]]:
    """Return the words before the longest ending that names areas, and those areas."""
    first_index = max(1, len(words) - MAX_AREA_WORD_COUNT)
    start_indexes = {
        build_phonetic_key("".join(words[index:])): index
        for index in range(first_index, len(words))
    }
    # Every area's key is also a search name, which holds its phonetic key. The index of the areas
    # serves the join only in the default collation.
    statement = (
        select(PlaceSearchArea, PlaceSearchName.phonetic_key)
        .join(PlaceSearchName, col(PlaceSearchName.key).collate("default") == PlaceSearchArea.key)
        .where(col(PlaceSearchName.phonetic_key).in_(start_indexes))
        .distinct()
    )

    areas_by_start_index = defaultdict(list)
    for area, phonetic_key in await session.exec(statement):
        areas_by_start_index[start_indexes[phonetic_key]].append(area)

    start_index = min(areas_by_start_index, default=len(words))
    return words[:start_index], areas_by_start_index[start_index]
