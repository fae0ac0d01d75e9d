from datetime import timedelta

import pytest

from tappa.realtime.schemas import EventType
from tests.clubs.requests import demote_captain, promote_member
from tests.notifications.requests import list_notifications
from tests.realtime.sockets import commit_event, open_authenticated_socket, receive_event

DEMOTION_DELAY = timedelta(minutes=1)


@pytest.fixture
async def demoted_member(client, clock, captain, member):
    await promote_member(client, captain, member)
    clock.advance_time(DEMOTION_DELAY)
    await demote_captain(client, captain, member)
    return member


async def drain_event_types(database, socket, user):
    """Events arrive in commit order, so RESYNC marks the end of the earlier ones."""
    await commit_event(database, EventType.RESYNC, user.id)
    event_types = []
    while EventType.RESYNC not in event_types:
        event_types.append((await receive_event(socket))["type"])
    return event_types


async def test_repeat_moves_to_the_top_of_the_list(client, clock, captain, demoted_member):
    clock.advance_time(timedelta(minutes=1))

    await promote_member(client, captain, demoted_member)

    items = await list_notifications(client, demoted_member)
    assert [item["type"] for item in items] == ["club_member_promoted", "club_member_demoted"]


@pytest.mark.parametrize(
    ("elapsed", "expected_count"), [(timedelta(hours=1, seconds=-1), 0), (timedelta(hours=1), 1)]
)
async def test_repeat_of_an_unread_notification_alerts_only_after_an_hour(
    client, socket_client, database, clock, captain, demoted_member, elapsed, expected_count
):
    clock.advance_time(elapsed - DEMOTION_DELAY)
    async with open_authenticated_socket(socket_client, demoted_member) as socket:
        await promote_member(client, captain, demoted_member)

        event_types = await drain_event_types(database, socket, demoted_member)

    assert event_types.count("notification_created") == expected_count
