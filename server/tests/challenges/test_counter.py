import asyncio
from datetime import UTC, timedelta

import pytest

from tappa.matches.terms import BallType
from tests.challenges.factories import START_AT, create_challenge
from tests.challenges.requests import (
    accept_challenge,
    counter_challenge,
    create_counter,
    get_challenge,
)
from tests.clock import START_TIME


async def test_counter_is_directed_at_the_other_club(client, captain, opponent, open_challenge):
    response = await counter_challenge(client, open_challenge.id, opponent, overs=15)

    expected = {
        "status": "open",
        "fromClubId": str(opponent.club_id),
        "toClubId": str(captain.club_id),
        "parentChallengeId": str(open_challenge.id),
        "overs": 15,
    }
    assert response.status_code == 201
    assert response.json().items() >= expected.items()


async def test_counter_holds_the_previous_terms(client, opponent, open_challenge):
    response = await counter_challenge(client, open_challenge.id, opponent, overs=15)

    assert response.json()["parent"]["overs"] == 20


async def test_original_reads_countered(client, captain, opponent, open_challenge):
    await create_counter(client, open_challenge.id, opponent)

    response = await get_challenge(client, open_challenge.id, captain)

    assert response.json()["status"] == "countered"


async def test_accepted_counter_keeps_the_first_club_at_home(
    client, captain, opponent, open_challenge
):
    counter_id = await create_counter(client, open_challenge.id, opponent, overs=15)

    match = (await accept_challenge(client, counter_id, captain)).json()

    assert match["overs"] == 15
    assert match["homeClubId"] == str(captain.club_id)
    assert match["awayClubId"] == str(opponent.club_id)


async def test_counter_can_be_countered(client, captain, opponent, open_challenge):
    first_counter_id = await create_counter(client, open_challenge.id, opponent, overs=15)
    second_counter_id = await create_counter(client, first_counter_id, captain, overs=18)

    match = (await accept_challenge(client, second_counter_id, opponent)).json()

    assert (match["overs"], match["homeClubId"]) == (18, str(captain.club_id))


@pytest.mark.parametrize(
    "change",
    [
        {"startAt": (START_AT + timedelta(hours=1)).isoformat()},
        {"venueName": "Balewadi Ground"},
        {"venueLat": 18.57},
        {"entryFeeInr": 0},
    ],
)
async def test_one_changed_term_is_enough(client, opponent, open_challenge, change):
    response = await counter_challenge(client, open_challenge.id, opponent, overs=20, **change)

    assert response.status_code == 201


@pytest.mark.parametrize(
    "fields", [{}, {"note": "Please?"}, {"startAt": START_AT.astimezone(UTC).isoformat()}]
)
async def test_counter_with_the_same_terms_is_refused(client, opponent, open_challenge, fields):
    response = await counter_challenge(client, open_challenge.id, opponent, overs=20, **fields)

    assert (response.status_code, response.json()["code"]) == (422, "terms_unchanged")


async def test_counter_cannot_change_the_ball(client, database, captain, opponent):
    challenge = await create_challenge(database, captain=captain, ball_type=BallType.LEATHER)

    response = await counter_challenge(client, challenge.id, opponent, ballType="tennis")

    assert response.json()["ballType"] == "leather"


async def test_counter_must_start_two_hours_ahead(client, opponent, open_challenge):
    start_at = (START_TIME + timedelta(hours=1)).isoformat()

    response = await counter_challenge(client, open_challenge.id, opponent, startAt=start_at)

    assert response.json()["fieldErrors"] == {"startAt": "start_too_soon"}


async def test_club_cannot_counter_its_own_challenge(client, captain, open_challenge):
    response = await counter_challenge(client, open_challenge.id, captain)

    assert response.status_code == 403


async def test_retried_counter_returns_the_first_counter(client, opponent, open_challenge):
    counter_id = await create_counter(client, open_challenge.id, opponent, idempotency_key="1")

    response = await counter_challenge(client, open_challenge.id, opponent, idempotency_key="1")

    assert response.json()["id"] == counter_id


async def test_one_of_two_simultaneous_counters_wins(
    client, opponent, third_captain, open_challenge
):
    responses = await asyncio.gather(
        counter_challenge(client, open_challenge.id, opponent),
        counter_challenge(client, open_challenge.id, third_captain),
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
