from contextlib import aclosing, asynccontextmanager

from dev.database import create_scratch_database
from tappa.core.database import Database


@asynccontextmanager
async def create_empty_database():
    """A database of its own, because the shared one keeps its places between tests."""
    with create_scratch_database() as url:
        async with aclosing(Database(url)) as database:
            yield database
