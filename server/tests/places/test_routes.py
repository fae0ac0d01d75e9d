import pytest

from tests.factories import create_user
from tests.localities import KOTHRUD


async def test_search_result_has_district_state_and_pin_code(client, player):
    response = await client.get("/places", params={"q": "411038"}, headers=player.headers)

    assert response.json()["items"] == [
        {
            "id": KOTHRUD.id,
            "name": "Kothrud",
            "label": "Kothrud, Pune",
            "city": "Pune",
            "district": "Pune",
            "state": "Maharashtra",
            "pinCode": "411038",
            "lat": KOTHRUD.lat,
            "lng": KOTHRUD.lng,
        }
    ]


async def test_user_without_profile_can_search(client, database):
    user = await create_user(database)

    response = await client.get("/places", params={"q": "Kothrud"}, headers=user.headers)

    assert response.status_code == 200


@pytest.mark.parametrize(
    "params",
    [
        {"q": " k "},
        {"q": "k" * 121},
        {"q": "ko\x00"},
        {"q": "ko", "lat": "nan", "lng": 73.8},
        {"q": "ko", "lat": 91, "lng": 73.8},
    ],
)
async def test_invalid_search_returns_422(client, player, params):
    response = await client.get("/places", params=params, headers=player.headers)

    assert response.status_code == 422


async def test_nearest_lists_five_localities_by_distance(client, player):
    params = {"lat": KOTHRUD.lat, "lng": KOTHRUD.lng}

    response = await client.get("/places/nearest", params=params, headers=player.headers)

    items = response.json()["items"]
    assert [(item["place"]["name"], round(item["distanceKm"])) for item in items] == [
        ("Kothrud", 0),
        ("Karve Nagar", 2),
        ("Baner", 6),
        ("Hadapsar", 12),
        ("Rajgurunagar", 40),
    ]


async def test_nearest_is_empty_far_from_india(client, player):
    params = {"lat": 51.53, "lng": -0.17}

    response = await client.get("/places/nearest", params=params, headers=player.headers)

    assert response.json()["items"] == []
