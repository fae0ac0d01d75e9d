import asyncio
from datetime import timedelta

import pytest
from tenacity import retry, stop_after_delay, wait_fixed

from tappa.jobs.scheduler import run_all_jobs, run_scheduler
from tappa.notifications.models import Notification
from tests.challenges.factories import START_AT, create_challenge
from tests.matches.factories import create_match
from tests.rows import list_rows

EXPECTED_NOTIFICATION_TYPES = ["challenge_expired", "match_result_due", "match_result_due"]


@pytest.fixture(autouse=True)
async def overdue_rows(database, clock, captain, opponent):
    await create_challenge(database, captain=captain)
    await create_match(database, home=captain, away=opponent)
    clock.set_time(START_AT + timedelta(days=1))


async def list_notification_types(database):
    return sorted(notification.type for notification in await list_rows(database, Notification))


@retry(stop=stop_after_delay(30), wait=wait_fixed(0.05), reraise=True)
async def assert_notifications_arrive(database, expected_types):
    assert await list_notification_types(database) == expected_types


async def test_scheduler_catches_up_as_soon_as_it_starts(database, clock):
    with run_scheduler(database, clock):
        await assert_notifications_arrive(database, EXPECTED_NOTIFICATION_TYPES)


async def test_workers_that_catch_up_together_notify_once(database, clock):
    await asyncio.gather(*(run_all_jobs(database, clock.get_time()) for _ in range(3)))

    assert await list_notification_types(database) == EXPECTED_NOTIFICATION_TYPES
