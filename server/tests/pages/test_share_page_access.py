from uuid import uuid4

import pytest

from tappa.api.rate_limits import INVITE_PAGE_RATE_LIMIT
from tappa.users.models import ViolationReason
from tests.challenges.factories import create_challenge
from tests.clock import START_TIME
from tests.factories import create_captain
from tests.matches.factories import create_match


@pytest.fixture
async def not_found_page(client):
    response = await client.get(f"/c/{uuid4()}")
    return (404, response.text)


async def fetch_page(client, path):
    response = await client.get(path)
    return (response.status_code, response.text)


@pytest.mark.parametrize(
    "path", ["/ch/{id}", "/m/{id}", "/c/b1946ac9", "/join/22222222", "/join/%00"]
)
async def test_unknown_or_malformed_link_is_not_found(client, not_found_page, path):
    assert await fetch_page(client, path.format(id=uuid4())) == not_found_page


@pytest.mark.parametrize(
    "columns", [{"hidden_reason": ViolationReason.SPAM}, {"archived_at": START_TIME}]
)
async def test_unlisted_club_has_no_pages(client, database, opponent, not_found_page, columns):
    captain = await create_captain(database, invite_code="K7MPQ4XD", **columns)
    challenge = await create_challenge(database, captain=captain)
    home_match = await create_match(database, home=captain, away=opponent)
    away_match = await create_match(database, home=opponent, away=captain)

    assert await fetch_page(client, f"/c/{captain.club_id}") == not_found_page
    assert await fetch_page(client, "/join/K7MPQ4XD") == not_found_page
    assert await fetch_page(client, f"/ch/{challenge.id}") == not_found_page
    assert await fetch_page(client, f"/m/{home_match.id}") == not_found_page
    assert await fetch_page(client, f"/m/{away_match.id}") == not_found_page


async def test_hidden_challenge_is_not_found(client, database, captain, not_found_page):
    challenge = await create_challenge(
        database, captain=captain, hidden_reason=ViolationReason.SPAM
    )

    assert await fetch_page(client, f"/ch/{challenge.id}") == not_found_page


async def test_directed_challenge_is_not_found(client, database, captain, opponent, not_found_page):
    challenge = await create_challenge(database, captain=captain, to_club_id=opponent.club_id)

    assert await fetch_page(client, f"/ch/{challenge.id}") == not_found_page


async def test_invite_lookups_are_limited_per_address(client, exhaust_rate_limit):
    exhaust_rate_limit(INVITE_PAGE_RATE_LIMIT)

    response = await client.get("/join/K7MPQ4XD")

    assert response.status_code == 429
    assert "Too many tries for now" in response.text
    assert "Retry-After" in response.headers
