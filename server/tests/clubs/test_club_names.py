import asyncio

import pytest

from tests.clock import START_TIME
from tests.clubs.requests import post_club, update_club
from tests.factories import create_captain
from tests.localities import BARAMATI, KOTHRUD, move_north


@pytest.mark.parametrize("name", ["पुणे वॉरियर्स", "K. Ravi XI", "D'Souza's XI", "ABC", "क" * 50])
async def test_valid_name_is_stored_whole(client, player, name):
    response = await post_club(client, player, name=name)

    assert response.json()["name"] == name


@pytest.mark.parametrize("name", ["     ", "River\x00side", "XI", "a" * 51, "..."])
async def test_invalid_name_returns_a_field_error(client, player, name):
    response = await post_club(client, player, name=name)

    assert response.status_code == 422
    assert "name" in response.json()["fieldErrors"]


@pytest.mark.usefixtures("captain")
@pytest.mark.parametrize(
    "name", ["Riverside XI", "riverside  xi", "River\u200dside XI", "RIVER-SIDE X.I."]
)
async def test_equal_name_3_km_away_is_taken(client, player, name):
    response = await post_club(client, player, name=name, location=move_north(KOTHRUD, 3))

    assert response.status_code == 409
    assert response.json()["fieldErrors"] == {"name": "club_name_taken"}


@pytest.mark.usefixtures("captain")
@pytest.mark.parametrize(("distance_km", "expected_status"), [(9.99, 409), (10.01, 201)])
async def test_name_is_unique_within_10_km(client, player, distance_km, expected_status):
    location = move_north(KOTHRUD, distance_km)

    response = await post_club(client, player, name="Riverside XI", location=location)

    assert response.status_code == expected_status


async def test_name_of_an_owned_club_has_its_own_error(client, captain):
    response = await post_club(client, captain, name="Riverside XI")

    assert response.status_code == 409
    assert response.json()["fieldErrors"] == {"name": "own_club_name_taken"}


async def test_archived_club_frees_its_name(client, database, player):
    await create_captain(database, club_name="Riverside XI", archived_at=START_TIME)

    response = await post_club(client, player, name="Riverside XI")

    assert response.status_code == 201


async def test_concurrent_equal_names_create_one_club(client, player, captain, opponent):
    responses = await asyncio.gather(
        post_club(client, player, name="Deccan CC"),
        post_club(client, captain, name="deccan cc"),
        post_club(client, opponent, name="Deccan C.C."),
    )

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


async def test_club_keeps_its_own_name_when_edited(client, captain):
    response = await update_club(client, captain.club_id, captain, name="Riverside XI")

    assert response.status_code == 200


@pytest.mark.usefixtures("opponent")
async def test_renaming_to_a_nearby_name_returns_409(client, captain):
    response = await update_club(client, captain.club_id, captain, name="Baner Blasters")

    assert response.json()["code"] == "club_name_taken"


@pytest.mark.usefixtures("captain")
async def test_moving_near_an_equal_name_returns_409(client, database):
    owner = await create_captain(database, club_name="Riverside XI", locality=BARAMATI)

    response = await update_club(
        client, owner.club_id, owner, name="Riverside XI", location=KOTHRUD
    )

    assert response.json()["code"] == "club_name_taken"
