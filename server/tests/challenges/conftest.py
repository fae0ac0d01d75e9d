import pytest

from tests.challenges.factories import create_challenge
from tests.factories import create_captain


@pytest.fixture
async def open_challenge(database, captain):
    """From the club of `captain`, to all clubs."""
    return await create_challenge(database, captain=captain)


@pytest.fixture
async def directed_challenge(database, captain, opponent):
    """From the club of `captain`, to the club of `opponent`."""
    return await create_challenge(database, captain=captain, to_club_id=opponent.club_id)


@pytest.fixture
async def third_captain(database):
    return await create_captain(database, club_name="Aundh Strikers")
