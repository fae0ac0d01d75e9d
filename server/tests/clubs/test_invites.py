import pytest

from tappa.users.models import ViolationReason
from tests.clubs.queries import get_membership
from tests.clubs.requests import accept_invite, decline_invite, invite_player, withdraw_invite
from tests.factories import create_block, create_captain
from tests.notifications.queries import list_notification_types


async def test_repeated_invite_notifies_the_player_once(client, database, captain, player):
    await invite_player(client, captain, player)

    response = await invite_player(client, captain, player)

    assert response.json() == {"status": "invited"}
    assert await list_notification_types(database, player) == ["club_invite_received"]


async def test_invite_that_meets_a_request_activates_the_membership(client, captain, requester):
    response = await invite_player(client, captain, requester)

    assert response.json() == {"status": "active"}


async def test_inviting_a_player_who_blocked_the_captain_returns_404(
    client, database, captain, player
):
    await create_block(database, blocker=player, blocked=captain)

    response = await invite_player(client, captain, player)

    assert response.status_code == 404


async def test_inviting_a_player_who_blocked_another_captain_returns_409(
    client, database, captain, co_captain, player
):
    await create_block(database, blocker=player, blocked=co_captain)

    response = await invite_player(client, captain, player)

    assert response.json()["code"] == "player_unavailable"


async def test_hidden_club_cannot_invite(client, database, player):
    captain = await create_captain(database, hidden_reason=ViolationReason.SPAM)

    response = await invite_player(client, captain, player)

    assert response.status_code == 403


@pytest.mark.parametrize("send_request", [invite_player, withdraw_invite])
async def test_member_cannot_manage_invites(client, member, invitee, send_request):
    response = await send_request(client, member, invitee)

    assert response.status_code == 403


async def test_accepting_activates_the_membership(client, database, invitee):
    await accept_invite(client, invitee)

    assert (await get_membership(database, invitee)).status == "active"


async def test_repeated_acceptance_notifies_the_captain_once(client, database, captain, invitee):
    await accept_invite(client, invitee)

    response = await accept_invite(client, invitee)

    assert response.status_code == 204
    assert await list_notification_types(database, captain) == ["club_invite_accepted"]


async def test_player_cannot_accept_their_own_request(client, requester):
    response = await accept_invite(client, requester)

    assert response.json()["code"] == "membership_changed"


async def test_withdrawn_invite_cannot_be_accepted(client, captain, invitee):
    await withdraw_invite(client, captain, invitee)

    response = await accept_invite(client, invitee)

    assert response.json()["code"] == "membership_changed"


async def test_withdrawing_an_invite_is_safe_to_repeat(client, captain, invitee):
    await withdraw_invite(client, captain, invitee)

    response = await withdraw_invite(client, captain, invitee)

    assert response.status_code == 204


async def test_withdrawing_an_invite_cannot_remove_the_owner(client, captain, co_captain):
    response = await withdraw_invite(client, co_captain, captain)

    assert response.status_code == 409


async def test_declining_notifies_the_captain(client, database, captain, invitee):
    await decline_invite(client, invitee)

    assert (await get_membership(database, invitee)).status == "removed"
    assert await list_notification_types(database, captain) == ["club_invite_declined"]


async def test_declining_is_safe_to_repeat(client, invitee):
    await decline_invite(client, invitee)

    response = await decline_invite(client, invitee)

    assert response.status_code == 204


async def test_owner_cannot_leave_by_declining_an_invite(client, captain):
    response = await decline_invite(client, captain)

    assert response.status_code == 409
