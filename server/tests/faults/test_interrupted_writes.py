"""A fault interrupts a batch of writes, and the client repeats each one that got no success."""

import asyncio

import httpx2
import psycopg
import pytest

from tappa.challenges.models import Challenge
from tappa.notifications.models import Notification
from tests.challenges.requests import post_challenge
from tests.factories import create_captain
from tests.rows import list_rows
from tests.workers import run_worker

IDEMPOTENCY_KEYS = [f"challenge-{index}" for index in range(20)]


@pytest.fixture
async def send_challenge(database, captain):
    """Each key has its own opponent, which keeps the batch within DIRECTED_CHALLENGE_QUOTA."""
    opponents_by_key = {key: await create_captain(database) for key in IDEMPOTENCY_KEYS}

    async def send_request(client, idempotency_key):
        opponent = opponents_by_key[idempotency_key]
        return await post_challenge(
            client, captain, toClubId=str(opponent.club_id), idempotency_key=idempotency_key
        )

    return send_request


async def send_batch_with_fault(client, send_challenge, cause_fault):
    """Cause the fault after the first response. Return each key's response or transport error."""
    tasks = [asyncio.create_task(send_challenge(client, key)) for key in IDEMPOTENCY_KEYS]
    await asyncio.wait(tasks, return_when=asyncio.FIRST_COMPLETED)
    cause_fault()
    outcomes = await asyncio.gather(*tasks, return_exceptions=True)
    return dict(zip(IDEMPOTENCY_KEYS, outcomes, strict=True))


def is_failure(outcome):
    return isinstance(outcome, httpx2.TransportError) or outcome.is_error


async def retry_failures(client, send_challenge, outcomes):
    """Return the id that the client finally receives for each key."""
    responses = [
        await send_challenge(client, key) if is_failure(outcome) else outcome
        for key, outcome in outcomes.items()
    ]
    return sorted(response.raise_for_status().json()["id"] for response in responses)


async def assert_stored_and_notified_once(database, challenge_ids):
    challenges = await list_rows(database, Challenge)
    notifications = await list_rows(database, Notification)
    assert sorted(str(challenge.id) for challenge in challenges) == challenge_ids
    assert sorted(str(notification.ref_id) for notification in notifications) == challenge_ids


def drop_connections(database_url):
    with psycopg.connect(database_url) as connection:
        connection.execute(
            """
            SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
            WHERE datname = current_database() AND pid <> pg_backend_pid()
            """
        )


async def test_killed_worker_loses_and_doubles_nothing(client, database, settings, send_challenge):
    async with run_worker(settings) as worker:
        outcomes = await send_batch_with_fault(worker.client, send_challenge, worker.process.kill)

    challenge_ids = await retry_failures(client, send_challenge, outcomes)

    assert any(map(is_failure, outcomes.values()))
    await assert_stored_and_notified_once(database, challenge_ids)


async def test_dropped_connections_lose_and_double_nothing(
    client, database, database_url, send_challenge
):
    outcomes = await send_batch_with_fault(
        client, send_challenge, lambda: drop_connections(database_url)
    )

    challenge_ids = await retry_failures(client, send_challenge, outcomes)

    await assert_stored_and_notified_once(database, challenge_ids)


async def test_write_on_a_dropped_connection_returns_503(client, database_url, send_challenge):
    outcomes = await send_batch_with_fault(
        client, send_challenge, lambda: drop_connections(database_url)
    )

    assert {response.status_code for response in outcomes.values()} == {201, 503}


async def test_request_after_dropped_connections_succeeds(client, database_url, player):
    drop_connections(database_url)

    response = await client.get("/me", headers=player.headers)

    assert response.status_code == 200
