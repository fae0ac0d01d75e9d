from itertools import product
from random import Random

import pytest

from benchmarks.nearby_reference import list_reference_ids
from tappa.users.models import ViolationReason
from tests.challenges.factories import create_challenge
from tests.clock import START_TIME
from tests.discovery.requests import list_markers, list_nearby_ids
from tests.factories import create_block, create_club, create_player
from tests.localities import KOTHRUD, LOCALITIES

CAPTAIN_COUNT = 40
BLOCK_COUNT = 4
HIDDEN_REASONS = [ViolationReason.SPAM, *[None] * 7]
PAGE_SIZE = 3
SEGMENTS_AND_RADII = list(product(["players", "clubs", "challenges"], [10, 50]))


async def create_random_captain(database, random):
    """A player with a club and a challenge, each in any locality and possibly hidden."""
    home, ground, venue = random.choices(LOCALITIES, k=3)
    captain = await create_player(
        database, locality=home, hidden_reason=random.choice(HIDDEN_REASONS)
    )
    club = await create_club(
        database, owner=captain, locality=ground, hidden_reason=random.choice(HIDDEN_REASONS)
    )
    captain.club_id = club.id
    await create_challenge(
        database,
        captain=captain,
        venue_lat=venue.lat,
        venue_lng=venue.lng,
        hidden_reason=random.choice(HIDDEN_REASONS),
    )
    return captain


@pytest.fixture
async def viewer(database, player):
    """A player among random captains, with blocks in both directions."""
    random = Random(1)
    captains = [await create_random_captain(database, random) for _ in range(CAPTAIN_COUNT)]
    for _ in range(BLOCK_COUNT):
        await create_block(database, blocker=player, blocked=captains.pop())
        await create_block(database, blocker=captains.pop(), blocked=player)
    return player


async def list_expected_ids(database, viewer, segment, radius_km):
    return await database.run_read(
        lambda session: list_reference_ids(
            session,
            segment,
            viewer_id=viewer.id,
            center=KOTHRUD,
            radius_km=radius_km,
            now=START_TIME,
        )
    )


@pytest.fixture
async def expected_lists(database, viewer):
    return {key: await list_expected_ids(database, viewer, *key) for key in SEGMENTS_AND_RADII}


async def count_map_items(client, viewer, segment, radius_km):
    markers = await list_markers(client, segment, viewer, radiusKm=radius_km)
    return sum(marker["itemCount"] for marker in markers)


async def test_pages_equal_reference_query(client, viewer, expected_lists):
    served_lists = {
        (segment, radius_km): await list_nearby_ids(
            client, segment, viewer, radiusKm=radius_km, limit=PAGE_SIZE
        )
        for segment, radius_km in SEGMENTS_AND_RADII
    }

    assert min(map(len, served_lists.values())) > PAGE_SIZE
    assert served_lists == expected_lists


async def test_map_total_equals_reference_row_count(client, viewer, expected_lists):
    totals = {key: await count_map_items(client, viewer, *key) for key in SEGMENTS_AND_RADII}

    assert totals == {key: len(item_ids) for key, item_ids in expected_lists.items()}
