from datetime import datetime, timedelta

from tappa.challenges.closing import expire_challenge, list_overdue_challenge_ids
from tappa.core.database import Database
from tappa.jobs.job import Job, process_due_rows


async def expire_challenges(database: Database, now: datetime) -> None:
    await process_due_rows(
        database, now, list_due_ids=list_overdue_challenge_ids, process_row=expire_challenge
    )


JOBS = [Job(run=expire_challenges, interval=timedelta(minutes=1))]
