import asyncio
from contextlib import aclosing
from functools import partial

import pytest
from anyio.lowlevel import checkpoint
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tappa.core.database import Database

READ_COUNT = 300


@pytest.fixture
async def database(database_url):
    async with aclosing(Database(database_url, pool_size=1)) as database:
        await database.run_read(lambda session: session.connection())
        yield database


async def record_connection(session, *, index, served_indexes):
    await session.connection()
    served_indexes.append(index)


async def start_one_read_per_loop_iteration(database):
    """Return the indexes of the reads in the order in which they got the connection."""
    served_indexes = []
    async with asyncio.TaskGroup() as tasks:
        for index in range(READ_COUNT):
            operation = partial(record_connection, index=index, served_indexes=served_indexes)
            tasks.create_task(database.run_read(operation))
            await checkpoint()
    return served_indexes


async def test_reads_get_the_connection_in_order_of_arrival(database):
    served_indexes = await start_one_read_per_loop_iteration(database)

    assert served_indexes == list(range(READ_COUNT))


async def test_waiting_for_a_connection_times_out(database, monkeypatch):
    monkeypatch.setattr("tappa.core.database.CONNECTION_TIMEOUT_SECONDS", 0.01)

    async def request_second_connection(_session):
        await database.run_read(lambda session: session.connection())

    with pytest.raises(PoolTimeoutError):
        await database.run_read(request_second_connection)
