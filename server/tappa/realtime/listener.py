"""Receives the commands that any worker publishes, on a connection outside the pool."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import psycopg

from tappa.core.database import CONNECTION_TIMEOUT_SECONDS
from tappa.core.logging import log_error
from tappa.realtime.commands import CHANNEL_NAME, COMMAND_ADAPTER
from tappa.realtime.subscriptions import SubscriptionRegistry

APPLICATION_NAME = "tappa-listener"
RECONNECTION_DELAY_SECONDS = 1
KEEPALIVE_INTERVAL_SECONDS = 10
KEEPALIVE_PROBE_COUNT = 3


@asynccontextmanager
async def run_listener(
    database_url: str, subscriptions: SubscriptionRegistry
) -> AsyncIterator[None]:
    task = asyncio.create_task(_listen_with_reconnection(database_url, subscriptions))
    try:
        yield
    finally:
        task.cancel()
        await asyncio.wait([task])


async def _listen_with_reconnection(database_url: str, subscriptions: SubscriptionRegistry) -> None:
    while True:
        try:
            await _receive_commands(database_url, subscriptions)
        except Exception as error:
            log_error("listener_failed", error)
        await asyncio.sleep(RECONNECTION_DELAY_SECONDS)


async def _receive_commands(database_url: str, subscriptions: SubscriptionRegistry) -> None:
    async with await _open_connection(database_url) as connection:
        await connection.execute(f"LISTEN {CHANNEL_NAME}")
        # Commands published while no connection was listening are lost.
        subscriptions.broadcast_resync()
        async for message in connection.notifies():
            subscriptions.execute_command(COMMAND_ADAPTER.validate_json(message.payload))


async def _open_connection(database_url: str) -> psycopg.AsyncConnection:
    return await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        application_name=APPLICATION_NAME,
        connect_timeout=CONNECTION_TIMEOUT_SECONDS,
        # This connection only reads, so only TCP keepalives detect an unreachable server.
        keepalives_idle=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_interval=KEEPALIVE_INTERVAL_SECONDS,
        keepalives_count=KEEPALIVE_PROBE_COUNT,
    )
