from dataclasses import replace

import pytest

from tappa.users.models import User, ViolationReason
from tests.account.requests import delete_account
from tests.factories import create_block, create_membership, create_user
from tests.leaderboards.requests import get_leaderboard, list_ranks
from tests.localities import KOTHRUD, move_north
from tests.matches.scenarios import dispute_match, play_match
from tests.rows import update_row
from tests.users.requests import update_profile


async def test_players_are_ranked_by_matches_then_win_share(client, captains, player):
    ranks = await list_ranks(client, "player", player, scope="india")

    assert ranks == [
        (captains.bengaluru.id, 1),
        (captains.baramati.id, 2),
        (captains.kothrud.id, 3),
        (captains.baner.id, 4),
    ]


@pytest.mark.parametrize("scope", ["nearby", "city", "india"])
async def test_equal_players_share_a_rank_across_pages(
    client, database, captain, opponent, scope, member
):
    await play_match(client, database, home=captain, away=opponent, teammates=[member])

    ranks = await list_ranks(client, "player", captain, scope=scope, limit=1)

    assert sorted(ranks) == sorted([(captain.id, 1), (member.id, 1), (opponent.id, 3)])


@pytest.mark.parametrize(("scope", "expected_rank"), [("nearby", 2), ("city", 3), ("india", 4)])
async def test_own_row_is_ranked_beyond_the_page(client, captains, scope, expected_rank):
    page = await get_leaderboard(client, "player", captains.baner, scope=scope, limit=1)

    assert page["ownRow"]["rank"] == expected_rank


async def test_disputed_match_ranks_nobody(client, database, captain, opponent):
    await dispute_match(client, database, home=captain, away=opponent)

    page = await get_leaderboard(client, "player", captain)

    assert (page["items"], page["ownRow"]) == ([], None)


async def test_user_without_a_profile_cannot_open_the_board(client, database):
    user = await create_user(database)

    response = await client.get("/leaderboards/players", headers=user.headers)

    assert response.json()["code"] == "profile_required"


async def test_win_share_changes_for_a_player_who_missed_the_match(
    client, database, captain, opponent, member
):
    await play_match(client, database, home=captain, away=opponent, teammates=[member])

    await play_match(client, database, home=opponent, away=captain)

    own_row = (await get_leaderboard(client, "player", member))["ownRow"]
    assert (own_row["matchCount"], own_row["winShare"]) == (1, 0.5)


async def test_player_of_two_clubs_takes_the_better_win_share(
    client, database, captain, opponent, member
):
    await create_membership(database, club_id=opponent.club_id, user_id=member.id)
    away_member = replace(member, club_id=opponent.club_id)
    await play_match(client, database, home=captain, away=opponent, teammates=[member])
    await play_match(client, database, home=captain, away=opponent, teammates=[away_member])

    own_row = (await get_leaderboard(client, "player", member))["ownRow"]

    assert (own_row["matchCount"], own_row["winShare"]) == (2, 1)


@pytest.mark.parametrize(("distance_km", "expected_row_count"), [(24.99, 1), (25.01, 0)])
async def test_nearby_measures_25_km_to_the_locality_centre(
    client, database, captains, player, distance_km, expected_row_count
):
    center = move_north(KOTHRUD, -distance_km)
    await update_row(database, User, captains.kothrud.id, home_lat=move_north(KOTHRUD, -1).lat)

    ranks = await list_ranks(client, "player", player, lat=center.lat, lng=center.lng)

    assert len(ranks) == expected_row_count


async def test_blocked_player_is_dropped_without_renumbering(client, database, captains, player):
    await create_block(database, blocker=player, blocked=captains.kothrud)

    assert await list_ranks(client, "player", player) == [(captains.baner.id, 2)]


async def test_hidden_player_is_dropped_without_renumbering(client, database, captains, player):
    await update_row(database, User, captains.kothrud.id, hidden_reason=ViolationReason.FAKE)

    assert await list_ranks(client, "player", player) == [(captains.baner.id, 2)]


@pytest.mark.parametrize("scope", ["nearby", "city"])
async def test_player_who_moves_is_ranked_in_the_new_area(client, captains, scope):
    previous_ranks = dict(await list_ranks(client, "player", captains.baner, scope=scope))

    await update_profile(client, captains.bengaluru, homeLat=KOTHRUD.lat, homeLng=KOTHRUD.lng)

    ranks = dict(await list_ranks(client, "player", captains.baner, scope=scope))
    assert ranks[captains.bengaluru.id] == 1
    assert ranks[captains.baner.id] == previous_ranks[captains.baner.id] + 1


async def test_deleted_player_gives_up_their_rank(client, captains, player):
    await delete_account(client, captains.baramati)

    ranks = await list_ranks(client, "player", player, scope="city")
    assert ranks == [(captains.kothrud.id, 1), (captains.baner.id, 2)]
