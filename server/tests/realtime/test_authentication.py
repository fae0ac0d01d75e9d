import pytest

from tappa.realtime.schemas import CloseCode, EventType
from tests.account.requests import delete_account
from tests.auth.requests import sign_in
from tests.realtime.sockets import commit_event, receive_close_code, receive_event


async def test_unknown_token_closes_the_socket(anonymous_socket):
    await anonymous_socket.send_json({"type": "authenticate", "token": "unknown"})

    assert await receive_close_code(anonymous_socket) == CloseCode.UNAUTHENTICATED


@pytest.mark.parametrize(
    "text",
    ["not json", "[]", '{"type": "ping"}', r'{"type": "authenticate", "token": "\ud800"}'],
)
async def test_invalid_first_message_closes_the_socket(anonymous_socket, text):
    await anonymous_socket.send_text(text)

    assert await receive_close_code(anonymous_socket) == CloseCode.INVALID_MESSAGE


async def test_binary_frame_closes_the_socket(socket):
    await socket.send_bytes(b"\x00")

    assert await receive_close_code(socket) == CloseCode.INVALID_MESSAGE


async def test_socket_without_a_first_message_times_out(socket_client, monkeypatch):
    monkeypatch.setattr("tappa.api.routes.realtime.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with socket_client.websocket("/realtime") as socket:
        close_code = await receive_close_code(socket)

    assert close_code == CloseCode.AUTHENTICATION_TIMEOUT


@pytest.mark.usefixtures("socket")
async def test_authenticated_socket_holds_no_database_connection(database):
    assert database.engine.pool.checkedout() == 0


async def test_sign_out_closes_the_socket(client, player, socket):
    await client.post("/auth/sign-out", headers=player.headers)

    assert await receive_close_code(socket) == CloseCode.UNAUTHENTICATED


async def test_sign_out_on_another_device_keeps_the_socket_open(
    client, database, sms_gateway, player, socket
):
    other_token = (await sign_in(client, sms_gateway, player.phone)).json()["token"]

    await client.post("/auth/sign-out", headers={"Authorization": f"Bearer {other_token}"})

    await commit_event(database, EventType.USER_CHANGED, player.id)
    assert (await receive_event(socket))["type"] == "user_changed"


async def test_account_deletion_closes_the_socket(client, player, socket):
    await delete_account(client, player)

    assert await receive_close_code(socket) == CloseCode.UNAUTHENTICATED
