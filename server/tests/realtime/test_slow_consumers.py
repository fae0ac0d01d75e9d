from uuid import uuid4

import pytest

from tappa.realtime.commands import SendEventsCommand
from tappa.realtime.schemas import EventType, RealtimeEvent
from tappa.realtime.subscriptions import MAX_QUEUED_EVENT_COUNT, RESYNC_EVENT, SubscriptionRegistry

USER_ID = uuid4()
EVENT = RealtimeEvent(type=EventType.MATCH_CHANGED)
COMMAND = SendEventsCommand(events_by_user_id={USER_ID: EVENT})


@pytest.fixture
def registry():
    return SubscriptionRegistry()


@pytest.fixture
def full_subscription(registry):
    with registry.subscribe_user(USER_ID, token_hash="slow") as subscription:
        fill_queue(subscription)
        yield subscription


def fill_queue(subscription):
    for _ in range(MAX_QUEUED_EVENT_COUNT):
        subscription.enqueue_event(EVENT)


async def test_full_queue_is_replaced_by_a_resync(registry, full_subscription):
    registry.execute_command(COMMAND)

    assert await full_subscription.dequeue_event() == RESYNC_EVENT


@pytest.mark.usefixtures("full_subscription")
async def test_full_queue_does_not_affect_another_socket(registry):
    with registry.subscribe_user(USER_ID, token_hash="fast") as subscription:
        registry.execute_command(COMMAND)

    assert await subscription.dequeue_event() == EVENT


async def test_later_events_do_not_displace_a_close(full_subscription):
    full_subscription.close()

    fill_queue(full_subscription)

    assert await full_subscription.dequeue_event() is None
