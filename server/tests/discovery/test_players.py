import pytest

from tappa.users.models import PlayerRole, User, ViolationReason
from tests.discovery.requests import get_nearby, list_markers, list_nearby_ids, list_nearby_items
from tests.factories import create_block, create_player, create_user
from tests.localities import BANER, HADAPSAR, KARVE_NAGAR, KOTHRUD
from tests.rows import update_row


async def test_player_is_listed_with_locality_distance_and_no_coordinates(client, database, player):
    neighbour = await create_player(database, display_name="Imran Shaikh", locality=BANER)

    items = await list_nearby_items(client, "players", player)

    assert items == [
        {
            "id": str(neighbour.id),
            "visibility": "visible",
            "displayName": "Imran Shaikh",
            "thumbnailUrl": None,
            "role": "all_rounder",
            "battingStyle": "right",
            "bowlingStyle": None,
            "homeLocality": "Baner, Pune",
            "distanceKm": 6.1,
        }
    ]


async def test_players_in_radius_are_listed_nearest_first(client, database, player):
    far_player = await create_player(database, locality=BANER)
    near_player = await create_player(database, locality=KARVE_NAGAR)
    await create_player(database, locality=HADAPSAR)

    player_ids = await list_nearby_ids(client, "players", player, radiusKm=10)

    assert player_ids == [near_player.id, far_player.id]


async def test_paging_through_one_locality_lists_each_player_once(client, database, player):
    neighbours = [await create_player(database) for _ in range(5)]

    player_ids = await list_nearby_ids(client, "players", player, limit=2)

    assert player_ids == sorted(neighbour.id for neighbour in neighbours)


async def test_role_filter_keeps_only_that_role(client, database, player):
    keeper = await create_player(database, role=PlayerRole.WICKETKEEPER)
    await create_player(database, role=PlayerRole.BOWLER)

    assert await list_nearby_ids(client, "players", player, role="wicketkeeper") == [keeper.id]


async def test_block_hides_each_player_from_the_other(client, database, player):
    blocked_player = await create_player(database)

    await create_block(database, blocker=player, blocked=blocked_player)

    assert await list_nearby_ids(client, "players", player) == []
    assert await list_nearby_ids(client, "players", blocked_player) == []


async def test_hidden_player_is_not_listed(client, database, player):
    await create_player(database, hidden_reason=ViolationReason.FAKE)

    assert await list_nearby_ids(client, "players", player) == []


async def test_user_without_profile_is_not_listed(client, database, player):
    await create_user(database)

    assert await list_nearby_ids(client, "players", player) == []


async def test_radius_is_tested_against_locality_centre(client, database, player):
    await create_player(database, locality=BANER, home_lat=KOTHRUD.lat, home_lng=KOTHRUD.lng)

    assert await list_nearby_ids(client, "players", player, radiusKm=5) == []
    assert await list_markers(client, "players", player, radiusKm=5) == []


@pytest.mark.parametrize("path", ["players", "players/map"])
async def test_moving_home_within_locality_changes_no_response(client, database, player, path):
    neighbours = [await create_player(database, locality=BANER) for _ in range(2)]
    first_id = min(neighbour.id for neighbour in neighbours)
    response_before = await get_nearby(client, path, player, limit=1)

    await update_row(database, User, first_id, home_lat=BANER.lat + 0.008)

    response_after = await get_nearby(client, path, player, limit=1)
    assert "Baner" in response_after.text
    assert response_after.content == response_before.content
