import asyncio
from dataclasses import replace

import pytest

from tappa.clubs.models import MembershipStatus
from tests.clubs.factories import create_members
from tests.clubs.queries import get_membership
from tests.clubs.requests import (
    approve_join_request,
    approve_join_requests,
    archive_club,
    decline_join_request,
    get_club,
    request_to_join,
    withdraw_join_request,
)
from tests.factories import create_block, create_player
from tests.notifications.queries import list_notification_types


async def test_request_is_listed_for_the_captain(client, captain, player):
    await request_to_join(client, captain.club_id, player)

    club = (await get_club(client, captain.club_id, captain)).json()
    assert [item["id"] for item in club["management"]["requestingPlayers"]] == [str(player.id)]


async def test_repeated_request_notifies_each_captain_once(
    client, database, captain, co_captain, player
):
    await request_to_join(client, captain.club_id, player)

    response = await request_to_join(client, captain.club_id, player)

    assert response.json() == {"status": "requested"}
    assert await list_notification_types(database, captain) == ["club_request_received"]
    assert await list_notification_types(database, co_captain) == ["club_request_received"]


async def test_concurrent_requests_all_succeed(client, database, captain):
    players = [await create_player(database) for _ in range(10)]

    responses = await asyncio.gather(
        *(request_to_join(client, captain.club_id, player) for player in players)
    )

    assert {response.status_code for response in responses} == {200}


async def test_request_that_meets_an_invite_activates_the_membership(client, invitee):
    response = await request_to_join(client, invitee.club_id, invitee)

    assert response.json() == {"status": "active"}


async def test_request_to_a_blocked_captains_club_returns_404(client, database, captain, player):
    await create_block(database, blocker=captain, blocked=player)

    response = await request_to_join(client, captain.club_id, player)

    assert response.status_code == 404


async def test_request_to_an_archived_club_returns_409(client, captain, player):
    await archive_club(client, captain)

    response = await request_to_join(client, captain.club_id, player)

    assert response.json()["code"] == "club_archived"


async def test_withdrawing_ends_the_request(client, database, requester):
    await withdraw_join_request(client, requester)

    assert (await get_membership(database, requester)).status == "removed"


async def test_withdrawing_is_safe_to_repeat(client, requester):
    await withdraw_join_request(client, requester)

    response = await withdraw_join_request(client, requester)

    assert response.status_code == 204


async def test_request_after_a_withdrawal_adds_no_notification(client, database, captain, player):
    await request_to_join(client, captain.club_id, player)
    await withdraw_join_request(client, replace(player, club_id=captain.club_id))

    response = await request_to_join(client, captain.club_id, player)

    assert response.json() == {"status": "requested"}
    assert await list_notification_types(database, captain) == ["club_request_received"]


async def test_withdrawing_an_approved_request_returns_409(client, member):
    response = await withdraw_join_request(client, member)

    assert response.json()["code"] == "membership_changed"


async def test_approval_moves_the_player_to_the_squad(client, captain, requester):
    await approve_join_request(client, captain, requester)

    club = (await get_club(client, captain.club_id, captain)).json()
    assert club["members"][1]["player"]["id"] == str(requester.id)
    assert club["management"]["requestingPlayers"] == []


async def test_repeated_approval_notifies_the_player_once(client, database, captain, requester):
    await approve_join_request(client, captain, requester)

    response = await approve_join_request(client, captain, requester)

    assert response.status_code == 204
    assert await list_notification_types(database, requester) == ["club_request_approved"]


async def test_approving_an_unanswered_invite_returns_409(client, captain, invitee):
    response = await approve_join_request(client, captain, invitee)

    assert response.json()["code"] == "membership_changed"


async def test_declining_notifies_the_player(client, database, captain, requester):
    await decline_join_request(client, captain, requester)

    assert (await get_membership(database, requester)).status == "removed"
    assert await list_notification_types(database, requester) == ["club_request_declined"]


async def test_declining_is_safe_to_repeat(client, captain, requester):
    await decline_join_request(client, captain, requester)

    response = await decline_join_request(client, captain, requester)

    assert response.status_code == 204


async def test_declining_cannot_remove_the_owner(client, captain, co_captain):
    response = await decline_join_request(client, co_captain, captain)

    assert response.status_code == 409


async def test_declined_player_can_request_again(client, captain, requester):
    await decline_join_request(client, captain, requester)

    response = await request_to_join(client, captain.club_id, requester)

    assert response.json() == {"status": "requested"}


@pytest.mark.parametrize("answer_request", [approve_join_request, decline_join_request])
async def test_member_cannot_answer_a_request(client, member, requester, answer_request):
    response = await answer_request(client, member, requester)

    assert response.status_code == 403


async def test_approve_all_approves_only_pending_requests(
    client, database, captain, invitee, player
):
    requesters = await create_members(
        database, club_id=captain.club_id, member_count=3, status=MembershipStatus.REQUESTED
    )

    response = await approve_join_requests(client, captain, [*requesters, invitee, player])

    assert response.json() == {"approvedCount": 3, "pendingCount": 0}


@pytest.mark.usefixtures("requester")
async def test_approve_all_skips_a_request_that_it_does_not_name(client, captain, player):
    response = await approve_join_requests(client, captain, [player])

    assert response.json()["approvedCount"] == 0


async def test_approve_all_skips_a_request_to_another_club(client, opponent, requester):
    response = await approve_join_requests(client, opponent, [requester])

    assert response.json()["approvedCount"] == 0


async def test_member_cannot_approve_all(client, member, requester):
    response = await approve_join_requests(client, member, [requester])

    assert response.status_code == 403
