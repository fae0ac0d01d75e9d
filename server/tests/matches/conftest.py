import pytest

from tappa.jobs.scheduler import run_all_jobs
from tests.matches.factories import create_match


@pytest.fixture
async def run_jobs_at(database, clock):
    async def set_time_and_run_jobs(time):
        clock.set_time(time)
        await run_all_jobs(database, time)

    return set_time_and_run_jobs


@pytest.fixture
async def match(database, captain, opponent):
    """A match four days ahead. The club of `captain` is the home side."""
    return await create_match(database, home=captain, away=opponent)


@pytest.fixture
async def played_match(run_jobs_at, match):
    """`match`, at the moment when its result is due."""
    await run_jobs_at(match.result_due_at)
    return match
