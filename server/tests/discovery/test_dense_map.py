from itertools import product

import pytest

from tappa.clubs.models import Club
from tests.clock import START_TIME
from tests.discovery.requests import list_markers, list_nearby_ids
from tests.localities import KOTHRUD

# A square of 31 by 31 points, about 1 km apart, that fits in the 25 km radius.
OFFSETS_DEGREES = [step / 100 for step in range(-15, 16)]


@pytest.fixture
async def clubs(database, player):
    async def insert_clubs(session):
        session.add_all(clubs)

    clubs = [
        Club(
            name="Metro XI",
            name_key="metroxi",
            lat=KOTHRUD.lat + lat_offset,
            lng=KOTHRUD.lng + lng_offset,
            locality_id=KOTHRUD.id,
            locality=KOTHRUD.label,
            owner_id=player.id,
            created_by=player.id,
            created_at=START_TIME,
        )
        for lat_offset, lng_offset in product(OFFSETS_DEGREES, repeat=2)
    ]
    await database.run_write(insert_clubs)
    return clubs


async def test_few_markers_count_every_club(client, player, clubs):
    markers = await list_markers(client, "clubs", player)

    assert len(markers) < 200
    assert sum(marker["itemCount"] for marker in markers) == len(clubs)


@pytest.mark.usefixtures("clubs")
async def test_merged_marker_lists_as_many_clubs_as_it_counts(client, player):
    markers = await list_markers(client, "clubs", player)
    largest_marker = max(markers, key=lambda marker: marker["itemCount"])

    club_ids = await list_nearby_ids(client, "clubs", player, cell=largest_marker["cell"])

    assert len(club_ids) == largest_marker["itemCount"] > 1
