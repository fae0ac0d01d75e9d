from datetime import timedelta

import pytest

from tappa.clubs.models import Club
from tappa.jobs.scheduler import run_all_jobs
from tappa.users.models import ViolationReason
from tests.clock import START_TIME
from tests.clubs.requests import archive_club, update_club
from tests.factories import create_block, create_captain, create_membership
from tests.leaderboards.requests import get_leaderboard, list_ranks
from tests.localities import BARAMATI, INDIRANAGAR, KOTHRUD
from tests.matches.factories import create_match
from tests.matches.requests import post_match_action
from tests.matches.scenarios import YESTERDAY, play_match
from tests.rows import update_row


async def test_clubs_are_ranked_by_trust_score(client, captains, player):
    ranks = await list_ranks(client, "club", player, scope="india")

    assert ranks == [
        (captains.bengaluru.club_id, 1),
        (captains.kothrud.club_id, 2),
        (captains.baramati.club_id, 3),
        (captains.baner.club_id, 4),
    ]


async def test_wins_break_a_tie_and_equal_clubs_share_a_rank(client, database, captain, opponent):
    # Without participation points, both winners score 75 and both losers 55.
    start_at = YESTERDAY - timedelta(days=100)
    winner, loser = await create_captain(database), await create_captain(database)
    await play_match(client, database, home=captain, away=opponent, start_at=start_at)
    await play_match(client, database, home=captain, away=opponent, start_at=start_at)
    await play_match(client, database, home=winner, away=loser, start_at=start_at)

    ranks = dict(await list_ranks(client, "club", captain, limit=1))

    assert ranks == {captain.club_id: 1, winner.club_id: 2, opponent.club_id: 3, loser.club_id: 3}


async def test_no_show_lowers_the_rank_at_once(client, database, captain, opponent):
    winner, loser = await create_captain(database), await create_captain(database)
    await play_match(client, database, home=captain, away=opponent)
    await play_match(client, database, home=winner, away=loser)
    start_at = START_TIME + timedelta(hours=3)
    match = await create_match(database, home=captain, away=opponent, start_at=start_at)

    await post_match_action(client, match, captain, "cancel")

    assert dict(await list_ranks(client, "club", captain))[captain.club_id] == 2


async def test_city_is_that_of_the_viewers_home(client, captains):
    page = await get_leaderboard(client, "club", captains.bengaluru, scope="city")

    assert page["cityName"] == "Bengaluru"
    assert [row["club"]["id"] for row in page["items"]] == [str(captains.bengaluru.club_id)]


async def test_nearby_defaults_to_the_home_locality(client, captains, player):
    ranks = await list_ranks(client, "club", player, scope="nearby")

    assert ranks == [(captains.kothrud.club_id, 1), (captains.baner.club_id, 2)]


async def test_nearby_uses_the_given_centre(client, captains, player):
    ranks = await list_ranks(client, "club", player, lat=BARAMATI.lat, lng=BARAMATI.lng)

    assert ranks == [(captains.baramati.club_id, 1)]


@pytest.mark.parametrize(
    ("lat_offset", "lng_offset", "expected_is_ranked"),
    [
        (0.22, 0, True),
        (-0.22, 0, True),
        (0, 0.23, True),
        (0, -0.23, True),
        (0.165, -0.15, True),
        (0.23, 0, False),
        (0, -0.24, False),
    ],
)
async def test_nearby_reaches_25_km_in_every_direction(
    client, database, captain, opponent, lat_offset, lng_offset, expected_is_ranked
):
    await play_match(client, database, home=captain, away=opponent)
    center = {"lat": KOTHRUD.lat + lat_offset, "lng": KOTHRUD.lng + lng_offset}

    page = await get_leaderboard(client, "club", captain, **center)

    club_ids = [row["club"]["id"] for row in page["items"]]
    assert (str(captain.club_id) in club_ids) is expected_is_ranked
    assert (page["ownRow"] is not None) is expected_is_ranked


async def test_30_days_counts_recent_wins_beside_the_stored_score(client, captains):
    page = await get_leaderboard(client, "club", captains.bengaluru, period="last_30_days")

    assert (page["ownRow"]["wins"], page["ownRow"]["club"]["trustScore"]) == (1, 81)


async def test_own_row_is_the_users_best_club(client, database, captains):
    await create_membership(database, club_id=captains.baramati.club_id, user_id=captains.baner.id)

    page = await get_leaderboard(client, "club", captains.baner, scope="india", limit=1)

    assert page["ownRow"]["club"]["id"] == str(captains.baramati.club_id)
    assert page["ownRow"]["rank"] == 3


async def test_wins_break_a_tie_for_the_own_row(client, database, captain, opponent):
    # Without participation points, both winners score 75.
    start_at = YESTERDAY - timedelta(days=100)
    leader = await create_captain(database)
    await play_match(client, database, home=leader, away=opponent, start_at=start_at)
    await play_match(client, database, home=leader, away=opponent, start_at=start_at)
    await play_match(client, database, home=captain, away=opponent, start_at=start_at)

    page = await get_leaderboard(client, "club", captain)

    assert page["ownRow"]["rank"] == 2


async def test_club_without_a_completed_match_is_not_ranked(client, captain):
    page = await get_leaderboard(client, "club", captain)

    assert (page["items"], page["ownRow"]) == ([], None)


async def test_blocked_captains_club_is_dropped_without_renumbering(
    client, database, captains, player
):
    await create_block(database, blocker=captains.kothrud, blocked=player)

    assert await list_ranks(client, "club", player) == [(captains.baner.club_id, 2)]


async def test_hidden_club_is_dropped_without_renumbering(client, database, captains, player):
    await update_row(database, Club, captains.kothrud.club_id, hidden_reason=ViolationReason.SPAM)

    assert await list_ranks(client, "club", player) == [(captains.baner.club_id, 2)]


async def test_hidden_club_is_dropped_for_its_own_members(client, database, captain, opponent):
    await play_match(client, database, home=captain, away=opponent)
    await update_row(database, Club, captain.club_id, hidden_reason=ViolationReason.SPAM)

    assert await list_ranks(client, "club", captain) == [(opponent.club_id, 2)]


async def test_archived_club_gives_up_its_rank(client, captains, player):
    await archive_club(client, captains.kothrud)

    assert await list_ranks(client, "club", player) == [(captains.baner.club_id, 1)]


async def test_archived_club_stays_unranked_after_a_recomputation(
    client, database, captains, player
):
    await archive_club(client, captains.kothrud)

    await run_all_jobs(database, YESTERDAY + timedelta(days=30))

    assert await list_ranks(client, "club", player) == [(captains.baner.club_id, 1)]


@pytest.mark.parametrize("scope", ["nearby", "city"])
async def test_club_that_moves_is_ranked_in_its_new_area(client, captains, scope):
    owner = captains.kothrud

    await update_club(client, owner.club_id, owner, location=INDIRANAGAR)

    ranks = await list_ranks(client, "club", captains.bengaluru, scope=scope)
    assert ranks == [(captains.bengaluru.club_id, 1), (owner.club_id, 2)]
