from contextlib import aclosing, asynccontextmanager
from uuid import uuid4

from dev.database import (
    build_database_url,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from tappa.core.database import Database


@asynccontextmanager
async def create_empty_database():
    """A database of its own, because the shared one keeps its places between tests."""
    url = build_database_url(f"tappa_test_{uuid4().hex}")
    create_database_if_missing(url)
    try:
        migrate_database(url)
        async with aclosing(Database(url)) as database:
            yield database
    finally:
        drop_database(url)
