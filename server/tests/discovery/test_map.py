import pytest

from tappa.users.models import PlayerRole, ViolationReason
from tests.challenges.factories import create_challenge
from tests.discovery.requests import list_markers, list_nearby_ids
from tests.factories import create_block, create_club, create_player
from tests.localities import BANER, KARVE_NAGAR


async def test_players_are_counted_at_centre_of_each_locality(client, database, player):
    await create_player(database, locality=KARVE_NAGAR)
    await create_player(database, locality=BANER, home_lat=BANER.lat + 0.005)
    await create_player(database, locality=BANER)

    markers = await list_markers(client, "players", player)

    assert [(marker["placeName"], marker["lat"], marker["itemCount"]) for marker in markers] == [
        ("Karve Nagar", KARVE_NAGAR.lat, 1),
        ("Baner", BANER.lat, 2),
    ]


async def test_player_count_excludes_blocked_players(client, database, player):
    await create_player(database)
    await create_block(database, blocker=player, blocked=await create_player(database))

    [marker] = await list_markers(client, "players", player)

    assert marker["itemCount"] == 1


@pytest.mark.parametrize(
    "columns", [{"hidden_reason": ViolationReason.FAKE}, {"role": PlayerRole.BOWLER}]
)
async def test_block_of_an_uncounted_player_keeps_the_count(client, database, player, columns):
    await create_player(database)
    await create_block(database, blocker=player, blocked=await create_player(database, **columns))

    [marker] = await list_markers(client, "players", player, role="all_rounder")

    assert marker["itemCount"] == 1


async def test_map_applies_list_filters(client, database, player):
    await create_player(database, locality=BANER, role=PlayerRole.BOWLER)
    await create_player(database, locality=KARVE_NAGAR, role=PlayerRole.BATTER)

    [marker] = await list_markers(client, "players", player, role="bowler")

    assert marker["placeName"] == "Baner"


async def test_cell_of_marker_lists_only_its_players(client, database, player):
    await create_player(database, locality=KARVE_NAGAR)
    baner_player = await create_player(database, locality=BANER)
    _, baner_marker = await list_markers(client, "players", player)

    player_ids = await list_nearby_ids(client, "players", player, cell=baner_marker["cell"])

    assert player_ids == [baner_player.id]


async def test_marker_of_single_club_names_it(client, player, opponent):
    [marker] = await list_markers(client, "clubs", player)

    assert marker["club"] == {
        "id": str(opponent.club_id),
        "name": "Baner Blasters",
        "thumbnailUrl": None,
    }


async def test_clubs_at_one_point_share_a_marker(client, database, captain):
    await create_club(database, owner=captain)

    [marker] = await list_markers(client, "clubs", captain)

    assert (marker["itemCount"], marker["club"]) == (2, None)


async def test_challenge_marker_is_at_its_venue(client, database, player, opponent):
    challenge = await create_challenge(database, captain=opponent)

    [marker] = await list_markers(client, "challenges", player)

    assert (marker["lat"], marker["lng"]) == challenge.venue_point
    assert marker["placeName"] == challenge.venue_name


async def test_cell_of_marker_lists_only_its_challenges(client, database, player, captain):
    await create_challenge(database, captain=captain)
    baner_challenge = await create_challenge(
        database, captain=captain, venue_lat=BANER.lat, venue_lng=BANER.lng
    )
    _, baner_marker = await list_markers(client, "challenges", player)

    challenge_ids = await list_nearby_ids(client, "challenges", player, cell=baner_marker["cell"])

    assert challenge_ids == [baner_challenge.id]
