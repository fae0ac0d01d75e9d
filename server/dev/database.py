"""Creates, migrates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url, text

from tappa.core.columns import Table
from tappa.core.database import Database

DEFAULT_DATABASE_URL = "postgresql:///tappa_dev"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def get_development_database_url() -> str:
    return os.environ.get("DATABASE_URL", DEFAULT_DATABASE_URL)


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the development database's server."""
    url = make_url(get_development_database_url()).set(database=database_name)
    return url.render_as_string(hide_password=False)


def create_database_if_missing(database_url: str) -> None:
    name = _get_database_name(database_url)
    with _connect_to_server(database_url) as connection:
        postgis_query = "SELECT 1 FROM pg_available_extensions WHERE name = 'postgis'"
        if not connection.execute(postgis_query).fetchone():
            raise SystemExit("PostGIS is missing: install it for this PostgreSQL server.")
        database_query = "SELECT 1 FROM pg_database WHERE datname = %s"
        if not connection.execute(database_query, [name]).fetchone():
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def migrate_database(database_url: str) -> None:
    command.upgrade(build_alembic_config(database_url), "head")


def drop_database(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_scratch_database() -> Iterator[str]:
    """Yield the address of a new, migrated database, and drop it when the block exits."""
    database_url = build_database_url(f"tappa_test_{uuid4().hex}")
    create_database_if_missing(database_url)
    try:
        _disable_synchronous_commit(database_url)
        migrate_database(database_url)
        yield database_url
    finally:
        drop_database(database_url)


async def delete_user_data(database: Database) -> None:
    """Empty every table except those of the gazetteer."""
    table_names = [table.name for table in reversed(Table.metadata.sorted_tables)]
    statements = [f"DELETE FROM {name}" for name in table_names if not name.startswith("place")]
    async with database.engine.begin() as connection:
        await connection.execute(text("; ".join(statements)))


def build_alembic_config(database_url: str) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"database_url": database_url})


def _disable_synchronous_commit(database_url: str) -> None:
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_server(database_url) as connection:
        connection.execute(sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(name))


def _get_database_name(database_url: str) -> str:
    name = make_url(database_url).database
    if not name:
        raise SystemExit("DATABASE_URL names no database: end it with a name such as /tappa_dev.")
    return name


def _connect_to_server(database_url: str) -> psycopg.Connection:
    try:
        return psycopg.connect(database_url, dbname="postgres", autocommit=True, connect_timeout=5)
    except psycopg.OperationalError as error:
        cause = str(error).splitlines()[0]
        raise SystemExit(
            f"Cannot connect to PostgreSQL: start it, or set DATABASE_URL ({cause})."
        ) from error
