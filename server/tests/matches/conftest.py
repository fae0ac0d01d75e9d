import pytest

from tappa.jobs.scheduler import run_all_jobs
from tests.factories import create_member
from tests.matches.factories import create_match


@pytest.fixture
async def match(database, captain, opponent):
    """A match four days ahead. The club of `captain` is the home side."""
    return await create_match(database, home=captain, away=opponent)


@pytest.fixture
async def played_match(database, clock, match):
    """`match`, at the moment when its result is due."""
    clock.set_time(match.result_due_at)
    await run_all_jobs(database, clock.get_time())
    return match


@pytest.fixture
async def member(database, captain):
    """An ordinary member of the home side."""
    return await create_member(database, club_id=captain.club_id)
