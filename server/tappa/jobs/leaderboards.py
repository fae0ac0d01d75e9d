from datetime import datetime, timedelta

from tappa.core.database import Database
from tappa.jobs.job import Job
from tappa.leaderboards.histogram import merge_score_deltas


async def compact_histogram(database: Database, _now: datetime) -> None:
    await database.run_write(merge_score_deltas)


JOBS = [Job(run=compact_histogram, interval=timedelta(minutes=1))]
