import asyncio
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from tappa.challenges.models import Challenge
from tappa.clubs.models import Club
from tappa.users.models import ViolationReason
from tests.challenges.requests import post_challenge
from tests.clock import START_TIME
from tests.factories import create_captain
from tests.rows import list_rows, update_row


async def test_posted_challenge_is_open_to_all_with_its_terms(client, captain):
    response = await post_challenge(client, captain, overs=12, entryFeeInr=1500, note="Bring bats")

    expected = {
        "status": "open",
        "toClubId": None,
        "overs": 12,
        "entryFeeInr": 1500,
        "ballType": "tennis",
        "note": "Bring bats",
    }
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_directed_challenge_names_its_opponent(client, captain, opponent):
    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert response.json()["toClub"]["name"] == "Baner Blasters"


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("overs", 5),
        ("overs", 50),
        ("entryFeeInr", 0),
        ("entryFeeInr", 50_000),
        ("startAt", (START_TIME + timedelta(hours=2)).isoformat()),
        ("note", "क" * 500),
    ],
)
async def test_value_at_limit_is_accepted(client, captain, field, value):
    response = await post_challenge(client, captain, **{field: value})

    assert response.status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("overs", 4),
        ("overs", 51),
        ("entryFeeInr", -1),
        ("entryFeeInr", 50_001),
        ("entryFeeInr", 500.5),
        ("entryFeeInr", "1e3"),
        ("startAt", (START_TIME + timedelta(hours=2, seconds=-1)).isoformat()),
        ("startAt", "2027-01-10T07:00:00"),
        ("startAt", "0001-01-01T00:00:00+05:30"),
        ("startAt", "9999-12-31T23:59:59-05:30"),
        ("venueName", "   "),
        ("venueLat", 91),
        ("note", "a" * 501),
        ("note", "a\0b"),
    ],
)
async def test_invalid_value_is_a_field_error(client, captain, field, value):
    response = await post_challenge(client, captain, **{field: value})

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [field]


@pytest.mark.parametrize(
    "start_at",
    [
        "2027-01-10T05:00:00+05:30",
        "2027-01-09T23:30:00Z",
        "2027-01-09T15:30:00-08:00",
        "2027-01-10T23:29:00+23:59",
    ],
)
async def test_start_time_is_the_same_instant_in_any_offset(client, captain, start_at):
    response = await post_challenge(client, captain, startAt=start_at)

    expected = datetime(2027, 1, 9, 23, 30, tzinfo=UTC)
    assert datetime.fromisoformat(response.json()["startAt"]) == expected


async def test_club_cannot_challenge_itself(client, captain):
    response = await post_challenge(client, captain, toClubId=str(captain.club_id))

    assert response.json()["fieldErrors"] == {"toClubId": "self_challenge"}


async def test_ordinary_member_cannot_post(client, member):
    response = await post_challenge(client, member)

    assert response.status_code == 403


async def test_captain_cannot_post_for_another_club(client, captain, opponent):
    response = await post_challenge(client, captain, fromClubId=str(opponent.club_id))

    assert response.status_code == 403


async def test_challenging_missing_club_returns_404(client, captain):
    response = await post_challenge(client, captain, toClubId=str(uuid4()))

    assert response.status_code == 404


async def test_archived_club_cannot_be_challenged(client, database, captain, opponent):
    await update_row(database, Club, opponent.club_id, archived_at=START_TIME)

    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert response.json()["code"] == "opponent_unavailable"


async def test_archived_third_club_does_not_stop_a_challenge(client, database, captain, opponent):
    await create_captain(database, archived_at=START_TIME)

    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert response.status_code == 201


async def test_hidden_club_cannot_post(client, database, captain):
    await update_row(database, Club, captain.club_id, hidden_reason=ViolationReason.SPAM)

    response = await post_challenge(client, captain)

    assert response.json()["code"] == "acting_club_hidden"


async def test_retried_post_returns_the_first_challenge(client, captain):
    first_response = await post_challenge(client, captain, idempotency_key="form-1")

    second_response = await post_challenge(client, captain, idempotency_key="form-1")

    assert second_response.json()["id"] == first_response.json()["id"]


async def test_simultaneous_posts_with_one_key_create_one_challenge(client, database, captain):
    requests = [post_challenge(client, captain, idempotency_key="form-1") for _ in range(5)]

    responses = await asyncio.gather(*requests)

    [challenge] = await list_rows(database, Challenge)
    assert {response.json()["id"] for response in responses} == {str(challenge.id)}
