from uuid import uuid4

import pytest

from tappa.core.errors import ConflictError
from tappa.realtime.publishing import publish_event
from tappa.realtime.schemas import EventType
from tests.clubs.requests import invite_player
from tests.notifications.requests import list_notifications, mark_all_read
from tests.realtime.listeners import terminate_listeners
from tests.realtime.sockets import commit_event, open_authenticated_socket, receive_event


async def test_ping_is_answered_with_pong(socket):
    await socket.send_json({"type": "ping"})

    assert (await receive_event(socket))["type"] == "pong"


async def test_committed_event_reaches_the_socket(database, player, socket):
    match_id = uuid4()

    await commit_event(database, EventType.MATCH_CHANGED, player.id, ref_id=match_id)

    assert await receive_event(socket) == {"type": "match_changed", "refId": str(match_id)}


async def test_event_reaches_every_socket_of_its_user(database, socket_client, player, socket):
    async with open_authenticated_socket(socket_client, player) as second_socket:
        await commit_event(database, EventType.USER_CHANGED, player.id)

        assert (await receive_event(socket))["type"] == "user_changed"
        assert (await receive_event(second_socket))["type"] == "user_changed"


async def test_event_of_another_user_is_not_delivered(database, captain, player, socket):
    await commit_event(database, EventType.MATCH_CHANGED, captain.id)

    await commit_event(database, EventType.USER_CHANGED, player.id)
    assert (await receive_event(socket))["type"] == "user_changed"


async def test_event_for_more_users_than_fit_one_payload_is_delivered(database, player, socket):
    user_ids = [*(uuid4() for _ in range(500)), player.id]

    await commit_event(database, EventType.NOTIFICATION_CREATED, *user_ids, ref_id=uuid4())

    assert (await receive_event(socket))["type"] == "notification_created"


async def test_rolled_back_write_sends_nothing(database, player, socket):
    async def publish_and_fail(session):
        await publish_event(session, EventType.MATCH_CHANGED, user_ids=[player.id])
        raise ConflictError("Raised after publishing")

    with pytest.raises(ConflictError):
        await database.run_write(publish_and_fail)

    await commit_event(database, EventType.USER_CHANGED, player.id)
    assert (await receive_event(socket))["type"] == "user_changed"


async def test_notification_sends_the_ids_of_its_subject_and_itself(
    client, captain, player, socket
):
    await invite_player(client, captain, player)

    [notification] = await list_notifications(client, player)
    assert [await receive_event(socket), await receive_event(socket)] == [
        {"type": "club_changed", "refId": str(captain.club_id)},
        {"type": "notification_created", "refId": notification["id"]},
    ]


async def test_marking_read_informs_the_other_devices(client, player, socket):
    await mark_all_read(client, player)

    assert (await receive_event(socket))["type"] == "notifications_read"


async def test_dropped_listen_connection_causes_a_resync(database, socket):
    await terminate_listeners(database)

    assert (await receive_event(socket))["type"] == "resync"


async def test_delivery_resumes_after_a_dropped_listen_connection(database, player, socket):
    await terminate_listeners(database)
    await receive_event(socket)

    await commit_event(database, EventType.USER_CHANGED, player.id)

    assert (await receive_event(socket))["type"] == "user_changed"
