import pytest

from tappa.clubs.models import Club, MembershipStatus
from tappa.clubs.pending_memberships import (
    list_received_invites,
    list_received_join_requests,
    withdraw_pending_memberships,
)
from tappa.users.models import ViolationReason
from tests.clubs.queries import get_membership
from tests.clubs.requests import decline_invite
from tests.factories import create_block, create_member
from tests.rows import update_row


async def list_invites(database, user):
    return await database.run_read(lambda session: list_received_invites(session, user.id))


async def list_join_requests(database, user):
    return await database.run_read(lambda session: list_received_join_requests(session, user.id))


async def withdraw_between(database, first_user, second_user):
    await database.run_write(
        lambda session: withdraw_pending_memberships(session, first_user.id, second_user.id)
    )


async def test_invite_names_the_club_and_the_captain(database, captain, invitee):
    [invite] = await list_invites(database, invitee)

    assert (invite.club.id, invite.invited_by.id) == (captain.club_id, captain.id)


@pytest.mark.usefixtures("invitee")
async def test_invite_to_another_player_is_not_listed(database, player):
    assert await list_invites(database, player) == []


async def test_declined_invite_is_not_listed(client, database, invitee):
    await decline_invite(client, invitee)

    assert await list_invites(database, invitee) == []


async def test_invite_from_a_hidden_club_is_not_listed(database, invitee):
    await update_row(database, Club, invitee.club_id, hidden_reason=ViolationReason.SPAM)

    assert await list_invites(database, invitee) == []


@pytest.mark.usefixtures("invitee")
async def test_captain_receives_the_join_requests(database, co_captain, requester):
    [join_request] = await list_join_requests(database, co_captain)

    assert (join_request.club.id, join_request.player.id) == (requester.club_id, requester.id)


@pytest.mark.usefixtures("requester")
async def test_member_receives_no_join_requests(database, member):
    assert await list_join_requests(database, member) == []


async def test_request_from_a_blocked_player_is_not_listed(database, captain, requester):
    await create_block(database, blocker=captain, blocked=requester)

    assert await list_join_requests(database, captain) == []


async def test_withdrawal_ends_an_invite_from_the_first_user(database, captain, invitee):
    await withdraw_between(database, captain, invitee)

    assert (await get_membership(database, invitee)).status == "removed"


async def test_withdrawal_ends_an_invite_from_a_former_captain(database, member):
    invitee = await create_member(
        database, club_id=member.club_id, status=MembershipStatus.INVITED, invited_by=member.id
    )

    await withdraw_between(database, member, invitee)

    assert (await get_membership(database, invitee)).status == "removed"


async def test_withdrawal_ends_a_request_from_the_first_user(database, co_captain, requester):
    await withdraw_between(database, requester, co_captain)

    assert (await get_membership(database, requester)).status == "removed"


async def test_withdrawal_keeps_an_active_membership(database, captain, member):
    await withdraw_between(database, captain, member)

    assert (await get_membership(database, member)).status == "active"


async def test_withdrawal_keeps_an_invite_to_an_ordinary_members_club(database, member, invitee):
    await withdraw_between(database, member, invitee)

    assert (await get_membership(database, invitee)).status == "invited"


async def test_withdrawal_keeps_the_invite_of_another_player(database, captain, player, invitee):
    await withdraw_between(database, captain, player)

    assert (await get_membership(database, invitee)).status == "invited"
