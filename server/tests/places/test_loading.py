import pytest
from sqlmodel import delete

from tappa.places.gazetteer_file import GazetteerEntry, write_gazetteer
from tappa.places.loading import load_places
from tappa.places.models import Place, PlaceSearchName
from tests.places.databases import create_empty_database
from tests.rows import list_rows

KOTHRUD_ENTRY = GazetteerEntry(
    source_key="411038:kothrud",
    name="Kothrud",
    city="Pune",
    city_key="maharashtra:pune",
    district="Pune",
    state="Maharashtra",
    pin_code="411038",
    lat=18.502,
    lng=73.815,
    population=8000,
    is_locality=True,
    aliases=("कोथरूड",),
)
BANER_ENTRY = KOTHRUD_ENTRY._replace(source_key="411045:baner", name="Baner", aliases=())


@pytest.fixture
def gazetteer_path(tmp_path):
    return tmp_path / "gazetteer.csv.xz"


@pytest.fixture(scope="module")
async def module_database():
    async with create_empty_database() as database:
        yield database


@pytest.fixture
async def database(module_database, gazetteer_path):
    """A database whose only place is KOTHRUD_ENTRY."""
    await module_database.run_write(lambda session: session.exec(delete(Place)))
    write_gazetteer(gazetteer_path, [KOTHRUD_ENTRY])
    await load_places(module_database, gazetteer_path)
    return module_database


async def test_load_indexes_name_aliases_and_regions(database):
    search_names = await list_rows(database, PlaceSearchName)

    assert {name.key for name in search_names} == {"kothrud", "कोथरूड", "pune", "maharashtra"}


async def test_reload_updates_a_place_and_keeps_its_id(database, gazetteer_path):
    [original_place] = await list_rows(database, Place)
    write_gazetteer(gazetteer_path, [KOTHRUD_ENTRY._replace(lat=18.6)])

    await load_places(database, gazetteer_path)

    [place] = await list_rows(database, Place)
    assert (place.id, place.lat) == (original_place.id, 18.6)


async def test_place_removed_from_the_file_keeps_its_row(database, gazetteer_path):
    write_gazetteer(gazetteer_path, [BANER_ENTRY])

    await load_places(database, gazetteer_path)

    assert {place.name for place in await list_rows(database, Place)} == {"Kothrud", "Baner"}
