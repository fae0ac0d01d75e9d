"""These tests share one database that holds the whole gazetteer."""

import pytest

from tappa.core.geography import Point
from tappa.places.loading import load_places
from tappa.places.search import search_places
from tappa.places.service import list_nearest_localities
from tests.places.databases import create_empty_database

PUNE = Point(18.52, 73.85)
DELHI = Point(28.61, 77.21)
GAYA = Point(24.79, 85.0)
CHENNAI = Point(13.05, 80.25)
KOLKATA = Point(22.57, 88.36)
BENGALURU = Point(12.97, 77.59)


@pytest.fixture(scope="module")
async def gazetteer():
    async with create_empty_database() as database:
        await load_places(database)
        yield database


async def run_search(database, text, origin=None):
    return await database.run_read(lambda session: search_places(session, text=text, origin=origin))


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("bangalore", "Bengaluru"),
        ("Gurgaon", "Gurugram"),
        ("Rajkot", "Rajkot"),
        ("Rājkot", "Rajkot"),
        ("पुणे", "Pune"),
        ("Vizag", "Visakhapatnam"),
        ("Chandig", "Chandigarh"),
        ("Hydrabad", "Hyderabad"),
    ],
)
async def test_city_comes_first_under_any_spelling(gazetteer, text, expected_name):
    places = await run_search(gazetteer, text)

    assert places[0].label == expected_name


@pytest.mark.parametrize(
    "text",
    [
        "Kothrud Pune",
        "KOTHRUD,PUNE",
        "Kothrud, Pune, Maharashtra, India",
        "Kothrud, Pune 411038",
        "कोथरूड पुणे",
    ],
)
async def test_name_followed_by_its_area_is_found_from_another_city(gazetteer, text):
    places = await run_search(gazetteer, text, DELHI)

    assert places[0].label == "Kothrud, Pune"


@pytest.mark.parametrize(
    "text",
    [
        "Fatehpur, Barabanki, UP",
        "Fatehpur barabnki",
        "Village Fatehpur, Dist. Barabanki",
        "ग्राम फतेहपुर जिला बाराबंकी",
    ],
)
async def test_village_with_its_district_outranks_a_city_of_that_name(gazetteer, text):
    places = await run_search(gazetteer, text)

    assert places[0].label == "Fatehpur, Barabanki"


@pytest.mark.parametrize(
    ("text", "origin", "expected_label"),
    [
        ("कोथरूड", PUNE, "Kothrud, Pune"),
        ("बाणेर", PUNE, "Baner, Pune"),
        ("हैदरगढ़", None, "Haidargarh, Vidisha"),
        ("வேளச்சேரி", CHENNAI, "Velacheri, Chennai"),
        ("বেহালা", KOLKATA, "Behala, Kolkata"),
        ("ಜಯನಗರ", BENGALURU, "Jayanagar, Bengaluru"),
        ("लालगंज रायबरेली", None, "Lalganj Raebareli, Rae Bareli"),
        ("द्वारका दिल्ली", None, "Dwarka Sector 6, Delhi"),
        ("कोथरू", PUNE, "Kothrud, Pune"),
        ("सलोन रायबरेली", None, "Salon, Rae Bareli"),
    ],
)
async def test_indian_script_matches_latin_name(gazetteer, text, origin, expected_label):
    places = await run_search(gazetteer, text, origin)

    assert places[0].label == expected_label


@pytest.mark.parametrize("text", ["560038", "56 00 38", "५६००३८", "PIN 560 038", "PIN 560-038"])
async def test_pin_code_finds_its_locality(gazetteer, text):
    places = await run_search(gazetteer, text)

    assert places[0].label == "Indiranagar, Bengaluru"


async def test_pin_code_without_a_locality_offers_the_nearest_ones(gazetteer):
    places = await run_search(gazetteer, "411045")

    assert [place.name for place in places[:2]] == ["N.I.A", "Baner"]


async def test_partial_pin_code_matches_as_a_prefix(gazetteer):
    places = await run_search(gazetteer, "5600")

    assert {place.pin_code[:4] for place in places} == {"5600"}


@pytest.mark.parametrize(("origin", "expected_state"), [(PUNE, "Maharashtra"), (GAYA, "Bihar")])
async def test_origin_decides_between_towns_of_one_name(gazetteer, origin, expected_state):
    places = await run_search(gazetteer, "Aurangabad", origin)

    assert places[0].state == expected_state


async def test_state_in_query_outweighs_origin_and_population(gazetteer):
    places = await run_search(gazetteer, "Aurangabad Bihar", PUNE)

    assert places[0].state == "Bihar"


async def test_name_that_ends_in_a_city_is_not_split(gazetteer):
    places = await run_search(gazetteer, "Navi Mumbai")

    assert places[0].name == "Navi Mumbai"


async def test_district_name_finds_a_place_in_that_district(gazetteer):
    places = await run_search(gazetteer, "Wayanad")

    assert places[0].district == "Wayanad"


async def test_two_characters_return_twenty_different_places(gazetteer):
    places = await run_search(gazetteer, "ba", PUNE)

    assert len({place.id for place in places}) == 20


async def test_place_with_several_matching_aliases_appears_once(gazetteer):
    places = await run_search(gazetteer, "Bombay")

    assert [place.name for place in places].count("Mumbai") == 1


@pytest.mark.parametrize("text", ["%%", "__", "100%", "🏏🏏", "000000", "qqqqxxxx"])
async def test_text_that_names_no_place_finds_nothing(gazetteer, text):
    assert await run_search(gazetteer, text) == []


@pytest.mark.parametrize(
    ("institution_name", "origin", "expected_name"),
    [("Film Institute", PUNE, "Deccan Gymkhana"), ("Loyola College", CHENNAI, "Nungambakkam")],
)
async def test_pin_at_institution_offers_neighbourhoods(
    gazetteer, institution_name, origin, expected_name
):
    institution, *_ = await run_search(gazetteer, institution_name, origin)

    localities = await gazetteer.run_read(
        lambda session: list_nearest_localities(session, institution.point)
    )

    locality_names = [locality.name for locality in localities]
    assert institution.name == institution_name
    assert institution_name not in locality_names
    assert expected_name in locality_names
