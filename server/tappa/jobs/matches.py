from datetime import datetime, timedelta

from tappa.core.database import Database
from tappa.jobs.job import Job, process_due_rows
from tappa.matches.standings import list_expired_club_ids, refresh_expired_club
from tappa.matches.transitions import advance_match, list_due_match_ids


async def advance_matches(database: Database, now: datetime) -> None:
    await process_due_rows(
        database, now, list_due_ids=list_due_match_ids, process_row=advance_match
    )


async def refresh_expired_standings(database: Database, now: datetime) -> None:
    """Recompute the clubs with a match that has left the 30-day or the 90-day window."""
    await process_due_rows(
        database, now, list_due_ids=list_expired_club_ids, process_row=refresh_expired_club
    )


JOBS = [
    Job(run=advance_matches, interval=timedelta(seconds=30)),
    Job(run=refresh_expired_standings, interval=timedelta(minutes=10)),
]
