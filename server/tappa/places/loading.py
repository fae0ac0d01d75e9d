"""Loads the gazetteer. Users and clubs refer to places, so a place is never deleted."""

import asyncio
from operator import attrgetter
from pathlib import Path
from typing import cast

from psycopg import AsyncConnection

from tappa.core.bulk_loading import copy_rows, defer_indexes
from tappa.core.database import Database
from tappa.places.gazetteer_file import GAZETTEER_PATH, GazetteerEntry, read_gazetteer
from tappa.places.search_index import (
    SearchAreaRow,
    SearchNameRow,
    build_search_area_rows,
    build_search_name_rows,
)

PLACE_COLUMNS = [name for name in GazetteerEntry._fields if name != "aliases"]
PLACE_COLUMN_LIST = ", ".join(PLACE_COLUMNS)
SEARCH_NAME_COLUMNS = [name.replace("source_key", "place_id") for name in SearchNameRow._fields]

CREATE_STAGING_TABLE = f"""
    CREATE TEMPORARY TABLE staged_places ON COMMIT DROP AS
    SELECT {PLACE_COLUMN_LIST} FROM places WITH NO DATA
"""
UPSERT_CHANGED_PLACES = f"""
    INSERT INTO places ({PLACE_COLUMN_LIST})
    SELECT {PLACE_COLUMN_LIST} FROM staged_places LEFT JOIN places USING ({PLACE_COLUMN_LIST})
    WHERE places.id IS NULL
    ON CONFLICT (source_key) DO UPDATE
    SET {", ".join(f"{column} = excluded.{column}" for column in PLACE_COLUMNS)}
"""


async def load_places(database: Database, gazetteer_path: Path = GAZETTEER_PATH) -> int:
    """Upsert the places and rebuild the search tables in one transaction. Return the row count."""
    entries = read_gazetteer(gazetteer_path)
    engine = database.engine.execution_options(isolation_level="READ COMMITTED")
    async with engine.begin() as sqlalchemy_connection:
        pooled_connection = await sqlalchemy_connection.get_raw_connection()
        connection = cast(AsyncConnection, pooled_connection.driver_connection)
        await _stage_places(connection, entries)
        _, name_rows, area_rows = await asyncio.gather(
            connection.execute(UPSERT_CHANGED_PLACES),
            asyncio.to_thread(build_search_name_rows, entries),
            asyncio.to_thread(build_search_area_rows, entries),
        )
        await _replace_search_names(connection, name_rows)
        await _replace_search_areas(connection, area_rows)
        # Without statistics, searches are slow until autovacuum has run.
        await connection.execute("ANALYZE places, place_search_names, place_search_areas")
    return len(entries)


async def _stage_places(connection: AsyncConnection, entries: list[GazetteerEntry]) -> None:
    await connection.execute(CREATE_STAGING_TABLE)
    rows = map(attrgetter(*PLACE_COLUMNS), entries)
    await copy_rows(connection, "staged_places", PLACE_COLUMNS, rows)


async def _replace_search_names(connection: AsyncConnection, rows: list[SearchNameRow]) -> None:
    cursor = await connection.execute("SELECT source_key, id FROM places")
    place_ids: dict[str, int] = dict(await cursor.fetchall())
    rows_with_ids = ((place_ids[source_key], *values) for source_key, *values in rows)

    await connection.execute("TRUNCATE place_search_names")
    async with defer_indexes(connection, ["place_search_names"]):
        await copy_rows(connection, "place_search_names", SEARCH_NAME_COLUMNS, rows_with_ids)


async def _replace_search_areas(connection: AsyncConnection, rows: list[SearchAreaRow]) -> None:
    await connection.execute("DELETE FROM place_search_areas")
    await copy_rows(connection, "place_search_areas", SearchAreaRow._fields, rows)
