from collections.abc import Collection
from pathlib import Path
from tempfile import TemporaryDirectory

from tappa.core.database import Database
from tappa.places.gazetteer_file import GAZETTEER_PATH, read_gazetteer, write_gazetteer
from tappa.places.loading import load_places


async def load_district_places(database: Database, districts: Collection[str]) -> None:
    """Load the part of the gazetteer that lies in `districts`, which is faster than all of it."""
    entries = [entry for entry in read_gazetteer(GAZETTEER_PATH) if entry.district in districts]
    with TemporaryDirectory() as directory:
        path = Path(directory, GAZETTEER_PATH.name)
        write_gazetteer(path, entries)
        await load_places(database, path)
