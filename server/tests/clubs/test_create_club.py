import asyncio
from datetime import timedelta

import pytest

from tappa.clubs.models import Club
from tests.clubs.requests import post_club
from tests.factories import create_club, create_user
from tests.localities import KARVE_NAGAR, move_north
from tests.rows import list_rows


@pytest.fixture
async def owner_at_limit(database, player):
    for _ in range(3):
        await create_club(database, owner=player)
    return player


async def test_creator_becomes_the_owner(client, player):
    response = await post_club(client, player)

    [member] = response.json()["members"]
    assert response.status_code == 201
    assert (member["player"]["id"], member["role"]) == (str(player.id), "owner")


async def test_user_without_a_profile_cannot_create_a_club(client, database):
    response = await post_club(client, await create_user(database))

    assert response.status_code == 403
    assert response.json()["code"] == "profile_required"


async def test_new_club_starts_at_trust_score_50(client, player):
    response = await post_club(client, player)

    assert (response.json()["trustScore"], response.json()["isNew"]) == (50, True)


async def test_locality_defaults_to_the_nearest(client, player):
    response = await post_club(client, player)

    assert response.json()["locality"] == "Kothrud, Pune"


@pytest.mark.parametrize(
    ("distance_km", "expected_locality"),
    [(99.99, "Karve Nagar, Pune"), (100.01, "Rajgurunagar, Pune")],
)
async def test_chosen_locality_overrides_the_nearest_within_100_km(
    client, player, distance_km, expected_locality
):
    location = move_north(KARVE_NAGAR, distance_km)

    response = await post_club(client, player, location=location, localityId=KARVE_NAGAR.id)

    assert response.json()["locality"] == expected_locality


async def test_recruiting_roles_are_stored_without_duplicates(client, player):
    roles = ["wicketkeeper", "bowler", "bowler"]

    response = await post_club(client, player, recruiting=True, recruitingRoles=roles)

    assert response.json()["recruitingRoles"] == ["bowler", "wicketkeeper"]


async def test_recruiting_roles_are_dropped_when_recruiting_is_off(client, player):
    response = await post_club(client, player, recruiting=False, recruitingRoles=["bowler"])

    assert response.json()["recruitingRoles"] == []


@pytest.mark.parametrize(("length", "expected_status"), [(500, 201), (501, 422)])
async def test_description_holds_500_characters(client, player, length, expected_status):
    response = await post_club(client, player, description="क" * length)

    assert response.status_code == expected_status


async def test_fourth_club_in_a_day_returns_429(client, clock, owner_at_limit):
    clock.advance_time(timedelta(hours=23))

    response = await post_club(client, owner_at_limit)

    assert response.status_code == 429
    assert response.json()["code"] == "club_limit_reached"
    assert response.headers["Retry-After"] == "3600"


async def test_club_limit_ends_after_a_day(client, clock, owner_at_limit):
    clock.advance_time(timedelta(days=1))

    response = await post_club(client, owner_at_limit)

    assert response.status_code == 201


async def test_transferred_clubs_count_towards_the_creators_limit(
    client, database, player, captain
):
    for _ in range(3):
        await create_club(database, owner=captain, created_by=player.id)

    response = await post_club(client, player)

    assert response.status_code == 429


async def test_concurrent_requests_create_at_most_3_clubs(client, player):
    responses = await asyncio.gather(
        *(post_club(client, player, name=f"Club {index}") for index in range(5))
    )

    assert sorted(response.status_code for response in responses) == [201, 201, 201, 429, 429]


async def test_retried_request_returns_the_same_club(client, player):
    first_response = await post_club(client, player, idempotency_key="key-1")

    response = await post_club(client, player, idempotency_key="key-1")

    assert response.status_code == 201
    assert response.json()["id"] == first_response.json()["id"]


async def test_idempotency_key_of_another_user_does_not_apply(client, player, captain):
    await post_club(client, captain, name="Deccan CC", idempotency_key="key-1")

    response = await post_club(client, player, name="Warje XI", idempotency_key="key-1")

    assert response.json()["name"] == "Warje XI"


async def test_concurrent_retries_create_one_club(client, database, player):
    responses = await asyncio.gather(
        *(post_club(client, player, idempotency_key="key-1") for _ in range(4))
    )

    [club] = await list_rows(database, Club)
    assert {response.json()["id"] for response in responses} == {str(club.id)}
