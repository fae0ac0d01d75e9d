from contextlib import asynccontextmanager

import pytest
from httpx2.websockets import WebSocketDisconnect

from tappa.realtime.publishing import publish_event

RECEIVE_TIMEOUT_SECONDS = 20


@asynccontextmanager
async def open_authenticated_socket(client, user):
    async with client.websocket("/realtime") as socket:
        await socket.send_json({"type": "authenticate", "token": user.token})
        assert (await receive_event(socket))["type"] == "ready"
        yield socket


async def receive_event(socket):
    return await socket.receive_json(timeout=RECEIVE_TIMEOUT_SECONDS)


async def wait_for_event(socket, event_type):
    event = await receive_event(socket)
    while event["type"] != event_type:
        event = await receive_event(socket)
    return event


async def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as error_info:
        await receive_event(socket)
    return error_info.value.code


async def commit_event(database, event_type, *user_ids, ref_id=None):
    await database.run_write(
        lambda session: publish_event(session, event_type, user_ids=user_ids, ref_id=ref_id)
    )
