"""Operator commands: `python -m tappa.cli --help`."""

import json
from pathlib import Path

import typer
import uvicorn
from pydantic import ValidationError

from tappa.api.app import create_api
from tappa.auth.sms import SmsSettings
from tappa.core.settings import Settings
from tappa.main import UVICORN_OPTIONS

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Run the production server."""
    # Checked before the workers start, because uvicorn restarts a failing worker forever.
    try:
        Settings()
        SmsSettings()
    except ValidationError as error:
        raise SystemExit(str(error)) from error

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


if __name__ == "__main__":
    cli()
