import pytest

from tests.discovery.requests import get_nearby


@pytest.mark.parametrize("segment", ["players", "clubs", "challenges"])
async def test_malformed_cursor_returns_422(client, player, segment):
    response = await get_nearby(client, segment, player, cursor="not-a-cursor")

    assert response.status_code == 422


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("radiusKm", 500),
        ("lat", "nan"),
        ("lng", 181),
        ("q", "a"),
        ("q", "a" * 121),
        ("q", "a\x00"),
        ("cell", "10000:1"),
    ],
)
async def test_invalid_parameter_is_named_in_422(client, player, name, value):
    response = await get_nearby(client, "players", player, **{name: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [name]
