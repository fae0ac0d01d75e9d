from pathlib import Path
from typing import Annotated

import typer

from gazetteer.entries import build_entries
from gazetteer.offices import build_office_places
from gazetteer.overrides import read_overrides
from gazetteer.pin_areas import build_pin_areas
from gazetteer.sources import read_pin_boundaries, read_post_offices, read_postal_points, read_towns
from gazetteer.towns import build_town_places, merge_towns_and_offices
from tappa.places.gazetteer_file import GAZETTEER_PATH, write_gazetteer


def build_gazetteer(
    source_directory: Annotated[Path, typer.Argument(exists=True, file_okay=False)],
) -> None:
    """Rebuild the bundled gazetteer from the four archives in SOURCE_DIRECTORY."""
    overrides = read_overrides()
    offices = read_post_offices(source_directory)
    pin_areas = build_pin_areas(offices, read_pin_boundaries(source_directory), overrides)

    office_places = build_office_places(offices, pin_areas, read_postal_points(source_directory))
    town_places = build_town_places(read_towns(source_directory), pin_areas, overrides)
    entries = build_entries(merge_towns_and_offices(town_places, office_places), overrides)

    write_gazetteer(GAZETTEER_PATH, entries)
    typer.echo(f"Wrote {len(entries)} places to {GAZETTEER_PATH}")


if __name__ == "__main__":
    typer.run(build_gazetteer)
