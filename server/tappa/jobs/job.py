from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import TypeVar

from sqlmodel.ext.asyncio.session import AsyncSession

from tappa.core.database import Database

IdT = TypeVar("IdT")


@dataclass(frozen=True)
class Job:
    """Periodic work. `run` finds what is due from stored rows, so it catches up after downtime."""

    run: Callable[[Database, datetime], Awaitable[None]]
    interval: timedelta


async def process_due_rows(
    database: Database,
    now: datetime,
    *,
    list_due_ids: Callable[[AsyncSession, datetime], Awaitable[Sequence[IdT]]],
    process_row: Callable[[AsyncSession, IdT, datetime], Awaitable[None]],
) -> None:
    """Process each due row in its own transaction. A failed row does not stop the others.

    Every worker runs every job, so `process_row` must check that its row is still due.
    """

    async def process_in_transaction(row_id: IdT) -> None:
        await database.run_write(lambda session: process_row(session, row_id, now))

    errors = []
    for row_id in await database.run_read(lambda session: list_due_ids(session, now)):
        try:
            await process_in_transaction(row_id)
        except Exception as error:
            errors.append(error)
    if errors:
        raise errors[0]
