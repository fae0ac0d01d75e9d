import pytest

from tappa.users.models import UserStatus
from tests.factories import create_player, create_user
from tests.localities import KARVE_NAGAR
from tests.users.requests import PROFILE, update_profile


async def test_saved_profile_is_returned_by_me(client, database):
    user = await create_user(database)

    await update_profile(client, user)

    account = (await client.get("/me", headers=user.headers)).json()
    assert {field: account[field] for field in PROFILE} == PROFILE


async def test_home_locality_defaults_to_the_nearest(client, player):
    response = await update_profile(client, player)

    assert response.json()["homeLocality"] == "Kothrud, Pune"


async def test_chosen_locality_overrides_the_nearest(client, player):
    response = await update_profile(client, player, localityId=KARVE_NAGAR.id)

    assert response.json()["homeLocality"] == "Karve Nagar, Pune"


async def test_home_outside_india_is_refused(client, player):
    response = await update_profile(client, player, homeLat=51.5, homeLng=-0.1)

    assert response.json()["code"] == "location_outside_india"


@pytest.mark.parametrize("name", ["प्रिया", "K. Ravi", "Joel D'Souza", "Om", "A" * 39 + "🏏"])
async def test_name_is_stored_whole(client, player, name):
    response = await update_profile(client, player, displayName=name)

    assert response.json()["displayName"] == name


@pytest.mark.parametrize("name", [" Om  Patil ", "Om\u00a0Patil\n", "\u202aOm Patil\u202c"])
async def test_pasted_name_is_cleaned(client, player, name):
    response = await update_profile(client, player, displayName=name)

    assert response.json()["displayName"] == "Om Patil"


@pytest.mark.parametrize("name", ["   ", "Ro\x00han", "R", "\u202aR\u202c", "R" * 41, "..."])
async def test_invalid_name_is_a_field_error(client, player, name):
    response = await update_profile(client, player, displayName=name)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == ["displayName"]


async def test_ten_achievements_of_120_characters_are_accepted(client, player):
    response = await update_profile(client, player, achievements=["क" * 120] * 10)

    assert response.status_code == 200


async def test_eleven_achievements_are_a_field_error(client, player):
    response = await update_profile(client, player, achievements=["Century"] * 11)

    assert list(response.json()["fieldErrors"]) == ["achievements"]


async def test_suspended_user_cannot_edit_the_profile(client, database):
    player = await create_player(database, status=UserStatus.SUSPENDED)

    response = await update_profile(client, player)

    assert response.json()["code"] == "account_suspended"


async def test_suspended_user_can_finish_sign_up(client, database):
    user = await create_user(database, status=UserStatus.SUSPENDED)

    response = await update_profile(client, user)

    assert response.json()["hasProfile"] is True


async def test_me_lists_the_clubs_with_the_role(client, captain):
    response = await client.get("/me", headers=captain.headers)

    [own_club] = response.json()["clubs"]
    assert (own_club["club"]["name"], own_club["role"]) == ("Riverside XI", "owner")


async def test_me_gives_the_position_of_each_club(client, captain):
    response = await client.get("/me", headers=captain.headers)

    own_club = response.json()["clubs"][0]["club"]
    club = (await client.get(f"/clubs/{own_club['id']}", headers=captain.headers)).json()
    assert (own_club["lat"], own_club["lng"]) == (club["lat"], club["lng"])
