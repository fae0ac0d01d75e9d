"""Fills large tables. SQLAlchemy has no COPY, so these functions take a psycopg connection."""

from collections.abc import AsyncIterator, Iterable, Sequence
from contextlib import asynccontextmanager

from psycopg import AsyncConnection

SELECT_NON_UNIQUE_INDEXES = """
    SELECT indexrelid::regclass::text, pg_get_indexdef(indexrelid) FROM pg_index
    WHERE indrelid = ANY(%s::regclass[]) AND NOT indisunique
"""


async def copy_rows(
    connection: AsyncConnection,
    table_name: str,
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    statement = f"COPY {table_name} ({', '.join(columns)}) FROM STDIN"
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row(row)


@asynccontextmanager
async def defer_indexes(connection: AsyncConnection, table_names: list[str]) -> AsyncIterator[None]:
    """Build the tables' non-unique indexes after the block, instead of updating them per row.

    The tables stay locked, also against readers, until the transaction ends.
    """
    cursor = await connection.execute(SELECT_NON_UNIQUE_INDEXES, [table_names])
    definitions_by_name: dict[str, str] = dict(await cursor.fetchall())
    await connection.execute(f"DROP INDEX {', '.join(definitions_by_name)}")
    yield
    for definition in definitions_by_name.values():
        await connection.execute(definition)
