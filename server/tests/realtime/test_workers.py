import pytest

from tests.challenges.factories import create_challenge
from tests.challenges.requests import counter_challenge
from tests.notifications.requests import list_notifications
from tests.realtime.listeners import wait_for_listeners
from tests.realtime.sockets import open_authenticated_socket, wait_for_event
from tests.workers import run_worker


@pytest.fixture
async def worker_clients(database, settings):
    async with run_worker(settings) as first_worker, run_worker(settings) as second_worker:
        # The test process listens too.
        await wait_for_listeners(database, expected_count=3)
        yield first_worker.client, second_worker.client


async def test_counter_reaches_a_socket_on_another_process(
    database, worker_clients, captain, opponent
):
    first_client, second_client = worker_clients
    challenge = await create_challenge(database, captain=captain)

    async with open_authenticated_socket(first_client, captain) as socket:
        await counter_challenge(second_client, challenge.id, opponent)
        event = await wait_for_event(socket, "notification_created")

    [notification] = await list_notifications(first_client, captain)
    assert (notification["id"], notification["type"]) == (event["refId"], "challenge_countered")
