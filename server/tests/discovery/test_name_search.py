import pytest

from tests.discovery.requests import list_nearby_items
from tests.factories import create_club, create_player

PLAYER_NAMES = ["K. Ravi", "Joel D'Souza", "प्रिया", "ab_devilliers", "Abdul Khan"]
CLUB_NAMES = ["100% Cricket", "1000 Runs Club", "Riverside XI"]


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [
        ("RAVI", ["K. Ravi"]),
        ("k ravi", ["K. Ravi"]),
        ("dsouza", ["Joel D'Souza"]),
        ("D\u2019Souza", ["Joel D'Souza"]),
        ("\u202ajoel \u202c", ["Joel D'Souza"]),
        ("प्रि", ["प्रिया"]),
        ("ab_d", ["ab_devilliers"]),
        ("__", ["ab_devilliers"]),
        ("%%", []),
        ("\\\\", []),
    ],
)
async def test_player_search_matches_text_in_name(client, database, player, text, expected_names):
    for name in PLAYER_NAMES:
        await create_player(database, display_name=name)

    items = await list_nearby_items(client, "players", player, q=text)

    assert [item["displayName"] for item in items] == expected_names


@pytest.mark.parametrize(
    ("text", "expected_names"),
    [("100%", ["100% Cricket"]), ("river side  xi", ["Riverside XI"]), ("r_verside", [])],
)
async def test_club_search_matches_text_in_name(client, database, player, text, expected_names):
    for name in CLUB_NAMES:
        await create_club(database, owner=player, name=name)

    items = await list_nearby_items(client, "clubs", player, q=text)

    assert [item["name"] for item in items] == expected_names
