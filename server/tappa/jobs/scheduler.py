from collections.abc import Iterator
from contextlib import contextmanager
from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tappa.core.clock import Clock
from tappa.core.database import Database
from tappa.core.logging import log_error
from tappa.jobs import challenges, leaderboards, matches, purge
from tappa.jobs.job import Job

JOBS = [*challenges.JOBS, *matches.JOBS, *leaderboards.JOBS, *purge.JOBS]

# Spreads the runs of workers that started together.
JITTER_SECONDS = 10


@contextmanager
def run_scheduler(database: Database, clock: Clock) -> Iterator[None]:
    """Run every job at once and then at its interval, until the block exits."""

    async def run_job(job: Job) -> None:
        try:
            await job.run(database, clock.get_time())
        except Exception as error:
            log_error("job_failed", error)

    scheduler = AsyncIOScheduler(timezone=UTC)
    for job in JOBS:
        scheduler.add_job(
            run_job,
            "interval",
            args=[job],
            name=job.run.__name__,
            seconds=job.interval.total_seconds(),
            jitter=JITTER_SECONDS,
            next_run_time=datetime.now(UTC),
            # The default skips a run that is one second late.
            misfire_grace_time=None,
        )
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown(wait=False)


async def run_all_jobs(database: Database, now: datetime) -> None:
    for job in JOBS:
        await job.run(database, now)
