from datetime import timedelta

import pytest

from tappa.challenges.models import ChallengeStatus
from tests.challenges.factories import create_challenge
from tests.challenges.requests import post_challenge
from tests.clock import START_TIME
from tests.factories import create_club


async def create_challenges(database, count, **columns):
    for _ in range(count):
        await create_challenge(database, **{"status": ChallengeStatus.CANCELLED} | columns)


@pytest.fixture
async def exhausted_quota(database, captain, opponent):
    await create_challenges(database, 5, captain=captain, to_club_id=opponent.club_id)


@pytest.mark.usefixtures("exhausted_quota")
async def test_sixth_challenge_to_a_club_in_a_day_returns_429(client, captain, opponent):
    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert response.status_code == 429
    assert response.json()["code"] == "challenge_limit_reached"


async def test_quota_counts_the_challenges_of_the_clubs_other_captains(
    client, database, captain, opponent, player
):
    await create_challenges(
        database, 5, captain=captain, to_club_id=opponent.club_id, created_by=player.id
    )

    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert response.status_code == 429


@pytest.mark.usefixtures("exhausted_quota")
async def test_quota_covers_the_users_other_club(client, database, captain, opponent):
    other_club = await create_club(database, owner=captain)

    response = await post_challenge(
        client, captain, fromClubId=str(other_club.id), toClubId=str(opponent.club_id)
    )

    assert response.status_code == 429


@pytest.mark.usefixtures("exhausted_quota")
async def test_each_opponent_has_its_own_quota(client, captain, third_captain):
    response = await post_challenge(client, captain, toClubId=str(third_captain.club_id))

    assert response.status_code == 201


@pytest.mark.parametrize(
    "columns",
    [
        {"status": ChallengeStatus.ACCEPTED},
        {"status": ChallengeStatus.COUNTERED},
        {"created_at": START_TIME - timedelta(days=1)},
    ],
    ids=["accepted", "countered", "day_old"],
)
async def test_quota_skips_answered_and_old_challenges(
    client, database, captain, opponent, columns
):
    await create_challenges(database, 4, captain=captain, to_club_id=opponent.club_id)
    await create_challenge(database, captain=captain, to_club_id=opponent.club_id, **columns)

    response = await post_challenge(client, captain, toClubId=str(opponent.club_id))

    assert response.status_code == 201
