from unittest.mock import AsyncMock

from psycopg.errors import DeadlockDetected
from sqlalchemy.exc import OperationalError
from sqlmodel import select

from tappa.auth.models import CodeRequest
from tests.clock import START_TIME
from tests.rows import list_rows


async def test_write_runs_again_when_another_write_invalidates_its_check(database):
    """The two inserts break no constraint, so only SERIALIZABLE detects the conflict."""

    async def insert_into_empty_table(session):
        if (await session.exec(select(CodeRequest))).first() is None:
            session.add(CodeRequest(phone_hash="", address_hash="", created_at=START_TIME))

    async def insert_around_another_write(session):
        await insert_into_empty_table(session)
        await database.run_write(insert_into_empty_table)

    await database.run_write(insert_around_another_write)

    assert len(await list_rows(database, CodeRequest)) == 1


async def test_write_runs_again_after_a_deadlock(database):
    operation = AsyncMock(side_effect=[OperationalError("UPDATE", None, DeadlockDetected()), None])

    await database.run_write(operation)

    assert operation.await_count == 2
