import importlib
import os
from pathlib import Path

from alembic import context
from geoalchemy2 import alembic_helpers
from sqlalchemy import NullPool, create_engine

import tappa
from tappa.core.columns import Table
from tappa.core.database import build_sqlalchemy_url

# Importing a feature's models adds its tables to Table.metadata.
for models_path in sorted(Path(tappa.__file__).parent.glob("*/models.py")):
    importlib.import_module(f"tappa.{models_path.parent.name}.models")

database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_engine(build_sqlalchemy_url(database_url), poolclass=NullPool)

with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Table.metadata,
        include_object=alembic_helpers.include_object,
        process_revision_directives=alembic_helpers.writer,
        render_item=alembic_helpers.render_item,
    )
    with context.begin_transaction():
        context.run_migrations()
