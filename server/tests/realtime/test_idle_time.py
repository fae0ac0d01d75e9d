from unittest.mock import Mock
from uuid import uuid4

import pytest

from tappa.realtime.commands import SendEventsCommand
from tappa.realtime.schemas import EventType, RealtimeEvent
from tappa.realtime.subscriptions import SubscriptionRegistry
from tests.realtime.sockets import receive_event

USER_ID = uuid4()


@pytest.fixture
def monotonic_clock(monkeypatch):
    clock = Mock(return_value=0)
    monkeypatch.setattr("tappa.realtime.idle_times.time", Mock(monotonic=clock))
    return clock


@pytest.fixture
def registry(monotonic_clock):
    """A registry that was created 10 seconds ago."""
    registry = SubscriptionRegistry()
    monotonic_clock.return_value += 10
    return registry


def send_event(registry, user_id):
    event = RealtimeEvent(type=EventType.MATCH_CHANGED)
    registry.execute_command(SendEventsCommand(events_by_user_id={user_id: event}))


async def test_ready_event_holds_the_idle_time(anonymous_socket, player):
    await anonymous_socket.send_json({"type": "authenticate", "token": player.token})

    assert (await receive_event(anonymous_socket)).keys() == {"type", "refId", "idleMs"}


def test_event_of_a_disconnected_user_restarts_the_idle_time(registry, monotonic_clock):
    send_event(registry, USER_ID)

    monotonic_clock.return_value += 2

    assert registry.build_ready_event(USER_ID).idle_ms == 2000


def test_event_of_another_user_keeps_the_idle_time(registry):
    send_event(registry, uuid4())

    assert registry.build_ready_event(USER_ID).idle_ms == 10_000


def test_eviction_does_not_overstate_the_idle_time(registry, monkeypatch):
    monkeypatch.setattr("tappa.realtime.idle_times.MAX_TRACKED_USER_COUNT", 1)
    send_event(registry, USER_ID)

    send_event(registry, uuid4())

    assert registry.build_ready_event(USER_ID).idle_ms == 0


def test_resync_restarts_the_idle_time(registry):
    registry.broadcast_resync()

    assert registry.build_ready_event(USER_ID).idle_ms == 0
