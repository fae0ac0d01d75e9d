from datetime import timedelta
from uuid import uuid4

import pytest

from tappa.clubs.models import Club
from tappa.users.models import ViolationReason
from tests.clubs.requests import get_club, request_to_join
from tests.factories import create_block
from tests.matches.scenarios import YESTERDAY, play_match
from tests.rows import update_row


async def play_matches(client, database, *, home, away, match_count):
    """Returns the matches newest first."""
    return [
        await play_match(
            client, database, home=home, away=away, start_at=YESTERDAY - timedelta(hours=index)
        )
        for index in range(match_count)
    ]


async def test_new_club_has_no_trust_breakdown(client, database, captain, opponent):
    await play_matches(client, database, home=captain, away=opponent, match_count=2)

    club = (await get_club(client, captain.club_id, opponent)).json()

    assert (club["isNew"], club["matchesUntilEstablished"]) == (True, 1)
    assert club["trustBreakdown"] is None


async def test_third_match_reveals_the_trust_breakdown(client, database, captain, opponent):
    await play_matches(client, database, home=captain, away=opponent, match_count=3)

    club = (await get_club(client, captain.club_id, opponent)).json()

    assert club["isNew"] is False
    assert club["trustBreakdown"]["performance"] == {"points": 20, "maxPoints": 20}
    assert club["trustBreakdown"]["opponentCount"] == 1


async def test_recent_matches_are_the_newest_two(client, database, captain, opponent):
    matches = await play_matches(client, database, home=captain, away=opponent, match_count=3)

    club = (await get_club(client, captain.club_id, opponent)).json()

    assert [item["id"] for item in club["recentMatches"]] == [str(item.id) for item in matches[:2]]
    assert club["hasMoreMatches"] is True


async def test_squad_lists_owner_then_captains_then_players(client, member, co_captain, captain):
    response = await get_club(client, captain.club_id, member)

    member_ids = [item["player"]["id"] for item in response.json()["members"]]
    assert member_ids == [str(captain.id), str(co_captain.id), str(member.id)]


@pytest.mark.usefixtures("requester", "invitee")
async def test_squad_omits_pending_players(client, captain):
    response = await get_club(client, captain.club_id, captain)

    assert [item["player"]["id"] for item in response.json()["members"]] == [str(captain.id)]


async def test_captain_sees_the_invited_players(client, co_captain, invitee):
    response = await get_club(client, co_captain.club_id, co_captain)

    [invited_player] = response.json()["management"]["invitedPlayers"]
    assert invited_player["id"] == str(invitee.id)


@pytest.mark.usefixtures("requester")
async def test_captain_does_not_see_the_requests_to_another_club(client, opponent):
    response = await get_club(client, opponent.club_id, opponent)

    assert response.json()["management"]["requestingPlayers"] == []


async def test_join_request_shows_the_players_all_time_match_count(
    client, database, captain, opponent
):
    earlier_start = YESTERDAY - timedelta(days=40)
    await play_match(client, database, home=captain, away=opponent, start_at=earlier_start)
    await play_match(client, database, home=captain, away=opponent)
    await request_to_join(client, captain.club_id, opponent)

    response = await get_club(client, captain.club_id, captain)

    [requesting_player] = response.json()["management"]["requestingPlayers"]
    assert requesting_player["matchCount"] == 2


async def test_member_does_not_see_the_management_fields(client, member):
    response = await get_club(client, member.club_id, member)

    assert response.json()["management"] is None


async def test_captain_of_another_club_may_challenge(client, captain, opponent):
    response = await get_club(client, opponent.club_id, captain)

    assert "challenge" in response.json()["allowedActions"]


async def test_ordinary_member_of_another_club_may_not_challenge(client, member, opponent):
    response = await get_club(client, opponent.club_id, member)

    assert "challenge" not in response.json()["allowedActions"]


async def test_blocked_member_is_an_anonymous_row(client, database, captain, member):
    await create_block(database, blocker=member, blocked=captain)

    response = await get_club(client, captain.club_id, captain)

    blocked_player = response.json()["members"][1]["player"]
    assert (blocked_player["visibility"], blocked_player["displayName"]) == ("anonymous", None)


async def test_blocked_member_can_only_be_removed(client, database, captain, member):
    await create_block(database, blocker=captain, blocked=member)

    response = await get_club(client, captain.club_id, captain)

    assert response.json()["members"][1]["allowedActions"] == ["remove"]


async def test_club_of_a_blocked_captain_looks_missing(client, database, co_captain, player):
    await create_block(database, blocker=player, blocked=co_captain)

    response = await get_club(client, co_captain.club_id, player)

    assert response.status_code == 404
    assert response.json() == (await get_club(client, uuid4(), player)).json()


async def test_club_of_a_blocked_ordinary_member_stays_visible(client, database, member, player):
    await create_block(database, blocker=player, blocked=member)

    response = await get_club(client, member.club_id, player)

    assert response.status_code == 200


async def test_own_club_stays_visible_after_blocking_its_owner(client, database, captain, member):
    await create_block(database, blocker=member, blocked=captain)

    response = await get_club(client, member.club_id, member)

    assert response.status_code == 200


async def test_hidden_club_returns_404_to_outsiders(client, database, captain, player):
    await update_row(database, Club, captain.club_id, hidden_reason=ViolationReason.SPAM)

    response = await get_club(client, captain.club_id, player)

    assert response.status_code == 404


async def test_captain_of_a_hidden_club_sees_the_reason(client, database, captain):
    await update_row(database, Club, captain.club_id, hidden_reason=ViolationReason.SPAM)

    response = await get_club(client, captain.club_id, captain)

    assert response.json()["management"]["hiddenReason"] == "spam"
