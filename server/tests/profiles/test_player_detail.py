from datetime import timedelta
from uuid import uuid4

from tappa.clubs.models import ClubRole, MembershipStatus
from tappa.users.models import ViolationReason
from tests.factories import create_block, create_captain, create_membership, create_player
from tests.localities import INDIRANAGAR
from tests.matches.factories import create_match
from tests.matches.requests import answer_availability, submit_result
from tests.matches.scenarios import YESTERDAY, dispute_match, play_match
from tests.moderation.requests import rule_on_dispute
from tests.profiles.requests import get_player


async def test_profile_holds_the_locality_and_the_achievements(client, database, captain):
    player = await create_player(database, achievements=["Ganesh Cup 2026"])

    profile = await get_player(client, player, captain)

    assert profile["homeLocality"] == "Kothrud, Pune"
    assert profile["achievements"] == ["Ganesh Cup 2026"]


async def test_new_player_has_no_rates_and_no_rank(client, player):
    profile = await get_player(client, player, player)

    assert profile["cityRank"] is None
    assert (profile["stats"]["winRate"], profile["stats"]["attendanceRate"]) == (None, None)


async def test_stats_count_attended_matches(client, database, captain, member, opponent):
    earlier_start = YESTERDAY - timedelta(days=7)
    await play_match(client, database, home=captain, away=opponent, teammates=[member])
    await play_match(
        client, database, home=opponent, away=captain, teammates=[member], start_at=earlier_start
    )
    await play_match(client, database, home=captain, away=opponent)

    stats = (await get_player(client, member, opponent))["stats"]

    assert (stats["matchCount"], stats["wins"], stats["winRate"]) == (2, 1, 0.5)
    assert stats["recentForm"] == ["win", "loss"]


async def test_disputed_match_is_not_on_the_profile(client, database, captain, opponent):
    await dispute_match(client, database, home=captain, away=opponent)

    profile = await get_player(client, captain, opponent)

    assert (profile["stats"]["matchCount"], profile["recentMatches"]) == (0, [])


async def test_attendance_rate_counts_matches_marked_available(
    client, database, clock, captain, member, opponent
):
    await play_match(client, database, home=captain, away=opponent, teammates=[member])
    match = await create_match(database, home=captain, away=opponent)
    await answer_availability(client, match, captain)
    await answer_availability(client, match, member)
    clock.set_time(match.result_due_at)

    await submit_result(client, match, captain, attendedUserIds=[captain.id])
    await submit_result(client, match, opponent)

    assert (await get_player(client, captain, opponent))["stats"]["attendanceRate"] == 1
    assert (await get_player(client, member, opponent))["stats"]["attendanceRate"] == 0


async def test_attendance_rate_ignores_a_match_without_the_clubs_submission(
    client, database, clock, captain, member, opponent
):
    moderator = await create_player(database, is_moderator=True)
    match = await create_match(database, home=captain, away=opponent)
    await answer_availability(client, match, member)
    clock.set_time(match.result_due_at)
    await submit_result(client, match, opponent)
    clock.advance_time(timedelta(hours=72))

    response = await rule_on_dispute(
        client, moderator, match, "adopt-result", clubId=opponent.club_id
    )

    assert response.is_success
    assert (await get_player(client, member, opponent))["stats"]["attendanceRate"] is None


async def test_rank_is_in_the_players_own_city(client, database, captain, opponent):
    viewer = await create_captain(database, locality=INDIRANAGAR)
    await play_match(client, database, home=viewer, away=captain)
    await play_match(client, database, home=captain, away=opponent)

    profile = await get_player(client, opponent, viewer)

    assert profile["cityRank"] == {"rank": 2, "cityName": "Pune"}


async def test_own_profile_can_only_be_edited(client, captain):
    profile = await get_player(client, captain, captain)

    assert profile["allowedActions"] == ["edit"]


async def test_captain_can_invite_a_player_from_outside_the_club(client, captain, player):
    profile = await get_player(client, player, captain)

    assert profile["allowedActions"] == ["invite", "block", "report"]
    assert [option["club"]["id"] for option in profile["inviteOptions"]] == [str(captain.club_id)]


async def test_captain_can_invite_a_member_of_another_club(client, member, opponent):
    profile = await get_player(client, member, opponent)

    assert "invite" in profile["allowedActions"]


async def test_ordinary_member_cannot_invite(client, member, player):
    profile = await get_player(client, player, member)

    assert profile["allowedActions"] == ["block", "report"]


async def test_club_with_a_captain_whom_the_player_blocked_cannot_invite(
    client, database, captain, co_captain, player
):
    await create_block(database, blocker=player, blocked=co_captain)

    profile = await get_player(client, player, captain)

    assert profile["inviteOptions"] == []


async def test_pending_invite_cannot_be_sent_again(client, database, captain, player):
    await create_membership(
        database, club_id=captain.club_id, user_id=player.id, status=MembershipStatus.INVITED
    )

    profile = await get_player(client, player, captain)

    assert [option["isInvited"] for option in profile["inviteOptions"]] == [True]
    assert "invite" not in profile["allowedActions"]


async def test_clubs_of_a_blocked_captain_are_left_out(
    client, database, captain, member, opponent, player
):
    await create_membership(
        database, club_id=opponent.club_id, user_id=member.id, role=ClubRole.CAPTAIN
    )
    await create_block(database, blocker=player, blocked=captain)

    profile = await get_player(client, member, player)

    clubs = [(row["club"]["name"], row["role"]) for row in profile["clubs"]]
    assert clubs == [("Baner Blasters", "captain")]


async def test_blocked_player_looks_like_a_missing_one(client, database, captain, player):
    await create_block(database, blocker=player, blocked=captain)

    blocked_response = await client.get(f"/players/{player.id}", headers=captain.headers)
    missing_response = await client.get(f"/players/{uuid4()}", headers=captain.headers)

    assert blocked_response.status_code == 404
    assert blocked_response.json() == missing_response.json()


async def test_hidden_player_can_open_their_own_profile(client, database):
    player = await create_player(database, hidden_reason=ViolationReason.SPAM)

    profile = await get_player(client, player, player)

    assert profile["displayName"] == "Arjun Kale"
