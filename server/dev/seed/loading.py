"""Sample data, created through the product's services.

Every load gives the same names, results and scores, with dates relative to `now`.
"""

from datetime import datetime, timedelta

import typer
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.challenges import seed_challenges
from dev.seed.clubs import seed_clubs_and_players, seed_pending_memberships
from dev.seed.context import SeedContext
from dev.seed.open_matches import seed_open_matches
from dev.seed.safety import seed_reports_and_blocks
from dev.seed.season import seed_season, seed_unplayed_matches
from dev.seed.specs import read_regions
from tappa.core.database import Database
from tappa.notifications.models import Notification
from tappa.users.models import User

MAX_UNREAD_NOTIFICATION_AGE = timedelta(hours=6)


async def load_seed_if_empty(database: Database, now: datetime) -> None:
    """Load the sample data in one transaction, unless `database` already has a user."""
    # Not run_write: a long SERIALIZABLE transaction causes false serialization failures in every
    # database of the PostgreSQL server.
    engine = database.engine.execution_options(isolation_level="READ COMMITTED")
    async with AsyncSession(engine) as session, session.begin():
        if (await session.exec(select(User.id).limit(1))).first() is None:
            await _create_sample_data(SeedContext(session, now))


async def _create_sample_data(context: SeedContext) -> None:
    typer.echo("Loading the sample data (first start only)")
    for region in read_regions():
        typer.echo(f"  {region.name}: clubs and players")
        await seed_clubs_and_players(context, region)
        typer.echo(f"  {region.name}: a season of matches")
        await seed_season(context, region)

    typer.echo("  Current matches, challenges, invites and reports")
    await seed_unplayed_matches(context)
    await seed_open_matches(context)
    await seed_challenges(context)
    await seed_pending_memberships(context)
    await seed_reports_and_blocks(context)
    await _mark_old_notifications_read(context)
    typer.echo(f"Loaded {len(context.clubs)} clubs and {len(context.players)} players")


async def _mark_old_notifications_read(context: SeedContext) -> None:
    is_old = col(Notification.created_at) < context.now - MAX_UNREAD_NOTIFICATION_AGE
    await context.session.exec(update(Notification).where(is_old).values(read=True))
