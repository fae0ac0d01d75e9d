"""Loads the gazetteer. Users and clubs refer to places, so a place is never deleted."""

from collections.abc import Iterable, Sequence
from operator import attrgetter
from pathlib import Path
from typing import cast

from psycopg import AsyncConnection

from tappa.core.database import Database
from tappa.places.gazetteer_file import GAZETTEER_PATH, GazetteerEntry, read_gazetteer
from tappa.places.search_index import (
    SearchAreaRow,
    SearchNameRow,
    build_search_area_rows,
    build_search_name_rows,
)

PLACE_COLUMNS = [name for name in GazetteerEntry.model_fields if name != "aliases"]
PLACE_COLUMN_LIST = ", ".join(PLACE_COLUMNS)

CREATE_STAGING_TABLE = f"""
    CREATE TEMPORARY TABLE staged_places ON COMMIT DROP AS
    SELECT {PLACE_COLUMN_LIST} FROM places WITH NO DATA
"""
UPSERT_CHANGED_PLACES = f"""
    INSERT INTO places ({PLACE_COLUMN_LIST})
    SELECT * FROM staged_places EXCEPT SELECT {PLACE_COLUMN_LIST} FROM places ORDER BY source_key
    ON CONFLICT (source_key) DO UPDATE
    SET {", ".join(f"{column} = excluded.{column}" for column in PLACE_COLUMNS)}
"""


async def load_places(database: Database, gazetteer_path: Path = GAZETTEER_PATH) -> int:
    """Upsert the places and rebuild the search tables in one transaction. Return the row count."""
    entries = read_gazetteer(gazetteer_path)
    async with database.engine.begin() as sqlalchemy_connection:
        # SQLAlchemy has no COPY, so the statements run on its psycopg connection.
        pooled_connection = await sqlalchemy_connection.get_raw_connection()
        connection = cast(AsyncConnection, pooled_connection.driver_connection)
        place_ids = await _upsert_places(connection, entries)
        await _rebuild_search_tables(connection, entries, place_ids)
    return len(entries)


async def _upsert_places(
    connection: AsyncConnection, entries: list[GazetteerEntry]
) -> dict[str, int]:
    """Return the place ids by source_key."""
    await connection.execute(CREATE_STAGING_TABLE)
    rows = map(attrgetter(*PLACE_COLUMNS), entries)
    await _copy_rows(connection, "staged_places", PLACE_COLUMNS, rows)
    await connection.execute(UPSERT_CHANGED_PLACES)
    cursor = await connection.execute("SELECT source_key, id FROM places")
    return dict(await cursor.fetchall())


async def _rebuild_search_tables(
    connection: AsyncConnection, entries: list[GazetteerEntry], place_ids: dict[str, int]
) -> None:
    name_rows = build_search_name_rows(entries, place_ids)
    area_rows = build_search_area_rows(entries)

    await connection.execute("DELETE FROM place_search_names; DELETE FROM place_search_areas")
    await _copy_rows(connection, "place_search_names", SearchNameRow._fields, name_rows)
    await _copy_rows(connection, "place_search_areas", SearchAreaRow._fields, area_rows)

    # Without these two statements, searches are slow until autovacuum has run.
    await connection.execute("SELECT gin_clean_pending_list('ix_place_search_names_key')")
    await connection.execute("ANALYZE places, place_search_names, place_search_areas")


async def _copy_rows(
    connection: AsyncConnection,
    table_name: str,
    columns: Sequence[str],
    rows: Iterable[Sequence[object]],
) -> None:
    statement = f"COPY {table_name} ({', '.join(columns)}) FROM STDIN"
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            await copy.write_row(row)
