import asyncio
from contextlib import aclosing
from functools import partial

import pytest
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from tappa.core.database import Database


@pytest.fixture
async def database(database_url):
    async with aclosing(Database(database_url, pool_size=1)) as database:
        yield database


async def record_connection(session, *, name, served_names):
    await session.connection()
    served_names.append(name)


async def read_twice(database, name, served_names):
    operation = partial(record_connection, name=name, served_names=served_names)
    await database.run_read(operation)
    await database.run_read(operation)


async def test_operations_get_the_connection_in_order_of_arrival(database):
    served_names = []

    await asyncio.gather(*(read_twice(database, name, served_names) for name in "abc"))

    assert served_names == list("abcabc")


async def test_waiting_for_a_connection_times_out(database, monkeypatch):
    monkeypatch.setattr("tappa.core.database.CONNECTION_TIMEOUT_SECONDS", 0.01)

    async def request_second_connection(_session):
        await database.run_read(lambda session: session.connection())

    with pytest.raises(PoolTimeoutError):
        await database.run_read(request_second_connection)
