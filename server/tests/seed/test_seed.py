import pytest

from dev.logins import DEV_LOGINS, MODERATOR, SUSPENDED_USER
from dev.places import load_district_places
from dev.seed.loading import load_seed_if_empty
from dev.seed.specs import read_regions
from tappa.matches.models import Match
from tappa.matches.statuses import MatchStatus
from tappa.users.models import User
from tests.clock import START_TIME
from tests.places.databases import create_empty_database
from tests.rows import list_rows


@pytest.fixture
async def empty_database():
    async with create_empty_database() as database:
        await load_district_places(database, [region.name for region in read_regions()])
        yield database


async def test_seed_creates_the_logins_and_a_match_in_every_status(empty_database):
    await load_seed_if_empty(empty_database, START_TIME)

    users = {user.phone: user for user in await list_rows(empty_database, User)}
    matches = await list_rows(empty_database, Match)
    assert users.keys() >= {login.phone for login in DEV_LOGINS}
    assert users[MODERATOR.phone].is_moderator
    assert users[SUSPENDED_USER.phone].is_suspended(START_TIME)
    assert {match.status for match in matches} == set(MatchStatus)


async def test_seed_skips_a_database_with_users(database, player):
    await load_seed_if_empty(database, START_TIME)

    assert [user.id for user in await list_rows(database, User)] == [player.id]
