from datetime import datetime, timedelta

import pytest

from tappa.challenges.models import ChallengeDecline, ChallengeStatus
from tappa.core.clock import IST
from tappa.matches.terms import BallType
from tappa.users.models import ViolationReason
from tests.challenges.factories import create_challenge
from tests.discovery.requests import list_nearby_ids, list_nearby_items
from tests.factories import create_block, create_captain
from tests.localities import KOTHRUD, move_north
from tests.rows import insert_row

SATURDAY_START = datetime(2027, 1, 9, tzinfo=IST)
MONDAY_START = datetime(2027, 1, 11, tzinfo=IST)
MINUTE = timedelta(minutes=1)
WEEK = timedelta(weeks=1)


@pytest.mark.parametrize(("radius_km", "expected_distances"), [(10, [8.0]), (5, [])])
async def test_challenge_8_km_away_is_listed_at_10_km_but_not_at_5_km(
    client, database, captain, opponent, radius_km, expected_distances
):
    venue = move_north(KOTHRUD, 8)
    await create_challenge(database, captain=opponent, venue_lat=venue.lat, venue_lng=venue.lng)

    items = await list_nearby_items(client, "challenges", captain, radiusKm=radius_km)

    assert [item["distanceKm"] for item in items] == expected_distances


async def test_paging_through_one_venue_lists_each_challenge_once(
    client, database, player, captain
):
    challenges = [await create_challenge(database, captain=captain) for _ in range(7)]

    challenge_ids = await list_nearby_ids(client, "challenges", player, limit=2)

    assert challenge_ids == sorted(challenge.id for challenge in challenges)


@pytest.mark.parametrize(
    ("columns", "params"),
    [
        ({"ball_type": BallType.LEATHER}, {"ballType": "leather"}),
        ({"entry_fee_inr": 0}, {"free": True}),
        ({"venue_name": "University Oval"}, {"q": "oval"}),
    ],
)
async def test_filter_keeps_only_matching_challenges(
    client, database, player, captain, columns, params
):
    matching_challenge = await create_challenge(database, captain=captain, **columns)
    await create_challenge(database, captain=captain)

    assert await list_nearby_ids(client, "challenges", player, **params) == [matching_challenge.id]


async def test_search_matches_name_of_sending_club(client, database, captain, opponent):
    challenge = await create_challenge(database, captain=opponent)
    await create_challenge(database, captain=captain)

    assert await list_nearby_ids(client, "challenges", captain, q="blasters") == [challenge.id]


@pytest.mark.parametrize(
    ("start_at", "expected_count"),
    [
        (SATURDAY_START - MINUTE, 0),
        (SATURDAY_START, 1),
        (MONDAY_START - MINUTE, 1),
        (MONDAY_START, 0),
    ],
)
async def test_weekend_is_saturday_and_sunday_in_ist(
    client, database, player, captain, start_at, expected_count
):
    await create_challenge(database, captain=captain, start_at=start_at)

    challenge_ids = await list_nearby_ids(client, "challenges", player, thisWeekend=True)

    assert len(challenge_ids) == expected_count


@pytest.mark.parametrize(("now", "expected_count"), [(MONDAY_START - MINUTE, 0), (MONDAY_START, 1)])
async def test_next_weekend_becomes_this_weekend_on_monday_in_ist(
    client, database, clock, player, captain, now, expected_count
):
    await create_challenge(database, captain=captain, start_at=SATURDAY_START + WEEK)
    clock.set_time(now)

    challenge_ids = await list_nearby_ids(client, "challenges", player, thisWeekend=True)

    assert len(challenge_ids) == expected_count


@pytest.mark.parametrize(
    "columns", [{"status": ChallengeStatus.ACCEPTED}, {"hidden_reason": ViolationReason.SPAM}]
)
async def test_closed_or_hidden_challenge_is_not_listed(client, database, player, captain, columns):
    await create_challenge(database, captain=captain, **columns)

    assert await list_nearby_ids(client, "challenges", player) == []
    assert await list_nearby_ids(client, "challenges", captain) == []


async def test_challenge_of_hidden_club_is_not_listed(client, database, player):
    captain = await create_captain(database, hidden_reason=ViolationReason.SPAM)
    await create_challenge(database, captain=captain)

    assert await list_nearby_ids(client, "challenges", player) == []
    assert await list_nearby_ids(client, "challenges", captain) == []


async def test_directed_challenge_is_not_listed(client, database, captain, opponent):
    await create_challenge(database, captain=opponent, to_club_id=captain.club_id)

    assert await list_nearby_ids(client, "challenges", captain) == []


async def test_challenge_is_not_listed_from_its_expiry(client, database, clock, player, captain):
    challenge = await create_challenge(database, captain=captain)

    clock.set_time(challenge.expires_at)

    assert await list_nearby_ids(client, "challenges", player) == []


async def test_challenge_of_blocked_captain_is_not_listed(client, database, player, captain):
    await create_challenge(database, captain=captain)

    await create_block(database, blocker=player, blocked=captain)

    assert await list_nearby_ids(client, "challenges", player) == []


async def test_decline_hides_challenge_from_that_club_only(
    client, database, player, captain, opponent
):
    challenge = await create_challenge(database, captain=opponent)

    await insert_row(database, ChallengeDecline(challenge_id=challenge.id, club_id=captain.club_id))

    assert await list_nearby_ids(client, "challenges", captain) == []
    assert await list_nearby_ids(client, "challenges", player) == [challenge.id]
