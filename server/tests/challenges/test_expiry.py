import asyncio
from datetime import timedelta

import pytest

from tappa.challenges.models import Challenge
from tappa.jobs.challenges import expire_challenges
from tappa.notifications.models import Notification
from tests.challenges.factories import START_AT
from tests.challenges.requests import (
    accept_challenge,
    cancel_challenge,
    counter_challenge,
    decline_challenge,
    get_challenge,
)
from tests.rows import get_row, list_rows

EXPIRES_AT = START_AT - timedelta(hours=2)
LAST_OPEN_TIME = EXPIRES_AT - timedelta(seconds=1)


@pytest.mark.parametrize("send_answer", [accept_challenge, counter_challenge, decline_challenge])
async def test_answering_expired_challenge_returns_409(
    client, clock, opponent, open_challenge, send_answer
):
    clock.set_time(EXPIRES_AT)

    response = await send_answer(client, open_challenge.id, opponent)

    assert (response.status_code, response.json()["code"]) == (409, "challenge_expired")


async def test_cancelling_expired_challenge_returns_409(client, clock, captain, open_challenge):
    clock.set_time(EXPIRES_AT)

    response = await cancel_challenge(client, open_challenge.id, captain)

    assert (response.status_code, response.json()["code"]) == (409, "challenge_expired")


async def test_challenge_can_be_accepted_until_it_expires(client, clock, opponent, open_challenge):
    clock.set_time(LAST_OPEN_TIME)

    response = await accept_challenge(client, open_challenge.id, opponent)

    assert response.status_code == 201


async def test_challenge_reads_expired_before_the_job_runs(client, clock, captain, open_challenge):
    clock.set_time(EXPIRES_AT)

    response = await get_challenge(client, open_challenge.id, captain)

    assert response.json()["status"] == "expired"


async def test_accepted_challenge_does_not_expire(client, clock, opponent, open_challenge):
    await accept_challenge(client, open_challenge.id, opponent)
    clock.set_time(EXPIRES_AT)

    response = await get_challenge(client, open_challenge.id, opponent)

    assert response.json()["status"] == "accepted"


@pytest.mark.parametrize(
    ("now", "expected_status"),
    [(LAST_OPEN_TIME, "open"), (EXPIRES_AT, "expired"), (START_AT + timedelta(days=9), "expired")],
)
async def test_job_expires_only_overdue_challenges(database, open_challenge, now, expected_status):
    await expire_challenges(database, now)

    assert (await get_row(database, Challenge, open_challenge.id)).status == expected_status


@pytest.mark.usefixtures("directed_challenge")
async def test_job_in_two_workers_notifies_the_sender_once(database, captain):
    await asyncio.gather(
        expire_challenges(database, EXPIRES_AT), expire_challenges(database, EXPIRES_AT)
    )

    [notification] = await list_rows(database, Notification)
    assert (notification.type, notification.user_id) == ("challenge_expired", captain.id)
