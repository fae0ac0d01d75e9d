from datetime import datetime, timedelta

from tappa.core.database import Database
from tappa.jobs.job import Job
from tappa.notifications.service import delete_expired_notifications

# Short transactions keep the purge from conflicting with users' writes.
PURGE_BATCH_SIZE = 500


async def purge_notifications(database: Database, now: datetime) -> None:
    deleted_count = PURGE_BATCH_SIZE
    while deleted_count == PURGE_BATCH_SIZE:
        deleted_count = await database.run_write(
            lambda session: delete_expired_notifications(session, limit=PURGE_BATCH_SIZE, now=now)
        )


JOBS = [Job(run=purge_notifications, interval=timedelta(hours=1))]
