import httpx2
import pytest
from httpx2.websockets import ASGIWebSocketTransport

from tests.realtime.listeners import wait_for_listeners
from tests.realtime.sockets import open_authenticated_socket


@pytest.fixture
async def socket_client(app, client, database):
    await wait_for_listeners(database, expected_count=1)
    transport = ASGIWebSocketTransport(app, initial_receive_timeout=10)
    async with httpx2.AsyncClient(transport=transport, base_url=client.base_url) as socket_client:
        yield socket_client


@pytest.fixture
async def anonymous_socket(socket_client):
    async with socket_client.websocket("/realtime") as socket:
        yield socket


@pytest.fixture
async def socket(socket_client, player):
    """The authenticated socket of `player`."""
    async with open_authenticated_socket(socket_client, player) as socket:
        yield socket
