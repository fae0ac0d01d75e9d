"""The development server: the real API with a fake SMS gateway and an adjustable clock."""

import asyncio
import os
from contextlib import aclosing
from pathlib import Path

import typer

from dev.clock import AdjustableClock
from dev.database import (
    create_database_if_missing,
    get_development_database_url,
    migrate_database,
)
from dev.logins import DEV_LOGINS
from dev.seed.loading import load_seed_if_empty
from dev.server import PUBLIC_URL, create_dev_app, serve_app
from dev.settings import build_development_settings
from tappa.core.clock import SystemClock
from tappa.core.database import Database
from tappa.main import configure_garbage_collector
from tappa.places.loading import load_places
from tappa.places.service import has_places

MEDIA_DIRECTORY = Path(__file__).parent.parent / ".media"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("prepare")
def prepare_database() -> None:
    """Create, migrate and fill the database as needed, then list the test logins."""
    database_url = get_development_database_url()
    create_database_if_missing(database_url)
    typer.echo("Migrating the database")
    migrate_database(database_url)
    asyncio.run(load_initial_data(database_url))

    typer.echo("Test logins (each code is printed here and shown beside the preview):")
    for login in DEV_LOGINS:
        typer.echo(f"  {login.phone}  {login.display_name}: {login.description}")


async def load_initial_data(database_url: str) -> None:
    async with aclosing(Database(database_url)) as database:
        if not await database.run_read(has_places):
            typer.echo("Loading the gazetteer (first start only)")
            typer.echo(f"Loaded {await load_places(database)} places")
        await load_seed_if_empty(database, SystemClock().get_time())


@cli.command("serve")
def serve_api() -> None:
    """Serve the API on loopback at API_PORT."""
    settings = build_development_settings(
        database_url=get_development_database_url(),
        media_storage_url=os.environ.get("MEDIA_STORAGE_URL", str(MEDIA_DIRECTORY)),
        public_url=PUBLIC_URL,
    )
    serve_app(create_dev_app(settings, AdjustableClock()))


if __name__ == "__main__":
    configure_garbage_collector()
    cli()
