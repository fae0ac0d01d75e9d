import pytest

from tests.discovery.requests import get_nearby
from tests.factories import create_player


@pytest.fixture
async def nearby_players(database):
    return [await create_player(database) for _ in range(21)]


@pytest.mark.usefixtures("nearby_players")
async def test_page_holds_20_items_by_default(client, player):
    response = await get_nearby(client, "players", player)

    assert len(response.json()["items"]) == 20


@pytest.mark.usefixtures("nearby_players")
async def test_full_page_is_compressed(client, player):
    response = await get_nearby(client, "players", player)

    assert response.headers["Content-Encoding"] == "gzip"


@pytest.mark.parametrize(("limit", "expected_status"), [(0, 422), (50, 200), (51, 422)])
async def test_page_size_is_between_1_and_50(client, player, limit, expected_status):
    response = await get_nearby(client, "players", player, limit=limit)

    assert response.status_code == expected_status
