"""Operator commands: `python -m tappa.cli --help`."""

import asyncio
import json
from collections.abc import Awaitable, Callable
from contextlib import aclosing
from functools import partial
from pathlib import Path
from typing import Annotated, TypeVar

import typer
import uvicorn
from pydantic import ValidationError
from pydantic_settings import BaseSettings

from tappa.api.app import create_api
from tappa.auth.phone import normalize_phone
from tappa.auth.sms import SmsSettings
from tappa.core.database import Database
from tappa.core.errors import NotFoundError
from tappa.core.settings import Settings
from tappa.main import UVICORN_OPTIONS
from tappa.moderation.roles import set_moderator_role
from tappa.places.loading import load_places

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

ResultT = TypeVar("ResultT")
DatabaseUrl = Annotated[str, typer.Option(envvar="DATABASE_URL")]

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the production server."""
    # Checked before the workers start, because uvicorn restarts a failing worker forever.
    setting_errors = [*_list_setting_errors(Settings), *_list_setting_errors(SmsSettings)]
    if setting_errors:
        raise SystemExit("\n".join(setting_errors))

    uvicorn.run(
        "tappa.main:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        **UVICORN_OPTIONS,
    )


@cli.command()
def export_openapi(output_path: Path = OPENAPI_PATH) -> None:
    """Write the OpenAPI file from which the app's API client is generated."""
    output_path.write_text(json.dumps(create_api().openapi(), indent=2) + "\n")


@cli.command("load-places")
def load_gazetteer(database_url: DatabaseUrl) -> None:
    """Insert or update the places of the bundled gazetteer."""
    place_count = asyncio.run(_run_with_database(database_url, load_places))
    typer.echo(f"Loaded {place_count} places")


@cli.command()
def grant_moderator(phone: str, database_url: DatabaseUrl) -> None:
    """Give the moderator role to the account of PHONE."""
    _set_moderator_role(database_url, phone, is_moderator=True)


@cli.command()
def revoke_moderator(phone: str, database_url: DatabaseUrl) -> None:
    """Take the moderator role from the account of PHONE."""
    _set_moderator_role(database_url, phone, is_moderator=False)


def _list_setting_errors(settings_class: type[BaseSettings]) -> list[str]:
    try:
        settings_class()
    except ValidationError as error:
        prefix = settings_class.model_config["env_prefix"]
        return [f"{prefix}{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
    return []


def _set_moderator_role(database_url: str, phone: str, *, is_moderator: bool) -> None:
    try:
        operation = partial(
            set_moderator_role, phone=normalize_phone(phone), is_moderator=is_moderator
        )
        asyncio.run(
            _run_with_database(database_url, lambda database: database.run_write(operation))
        )
    except (ValueError, NotFoundError) as error:
        raise SystemExit(str(error)) from error
    typer.echo(f"Set is_moderator={is_moderator}")


async def _run_with_database(
    database_url: str, operation: Callable[[Database], Awaitable[ResultT]]
) -> ResultT:
    async with aclosing(Database(database_url)) as database:
        return await operation(database)


if __name__ == "__main__":
    cli()
