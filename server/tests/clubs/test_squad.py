import asyncio
from datetime import timedelta

import pytest

from tappa.clubs.models import Club, ClubRole, Membership
from tappa.users.models import User, UserStatus
from tests.clock import START_TIME
from tests.clubs.queries import get_membership
from tests.clubs.requests import (
    demote_captain,
    leave_club,
    promote_member,
    remove_member,
    transfer_ownership,
)
from tests.factories import create_block, create_member
from tests.notifications.queries import list_notification_types
from tests.rows import get_row, list_rows, update_row


async def test_captain_who_leaves_loses_the_role(client, database, co_captain):
    await leave_club(client, co_captain)

    membership = await get_membership(database, co_captain)
    assert (membership.status, membership.role) == ("removed", "player")


async def test_repeated_leaving_notifies_the_captain_once(client, database, captain, member):
    await leave_club(client, member)

    response = await leave_club(client, member)

    assert response.status_code == 204
    assert await list_notification_types(database, captain) == ["club_member_left"]


async def test_leaving_a_blocked_owners_club_is_safe_to_repeat(client, database, captain, member):
    await create_block(database, blocker=member, blocked=captain)
    await leave_club(client, member)

    response = await leave_club(client, member)

    assert response.status_code == 204


async def test_suspended_member_can_leave(client, database, member):
    await update_row(database, User, member.id, status=UserStatus.SUSPENDED)

    response = await leave_club(client, member)

    assert response.status_code == 204


async def test_owner_cannot_leave(client, captain):
    response = await leave_club(client, captain)

    assert response.status_code == 403


async def test_captain_removes_a_blocked_member(client, database, co_captain, member):
    await create_block(database, blocker=member, blocked=co_captain)

    await remove_member(client, co_captain, member)

    assert (await get_membership(database, member)).status == "removed"


@pytest.mark.parametrize("send_request", [promote_member, transfer_ownership])
async def test_blocked_member_cannot_receive_a_role(
    client, database, captain, member, send_request
):
    await create_block(database, blocker=member, blocked=captain)

    response = await send_request(client, captain, member)

    assert response.status_code == 403


async def test_promotion_records_the_time(client, database, clock, co_captain, member):
    clock.advance_time(timedelta(days=2))

    await promote_member(client, co_captain, member)

    membership = await get_membership(database, member)
    assert (membership.role, membership.captain_since) == ("captain", clock.get_time())


async def test_repeated_promotion_notifies_the_member_once(client, database, captain, member):
    await promote_member(client, captain, member)

    response = await promote_member(client, captain, member)

    assert response.status_code == 204
    assert await list_notification_types(database, member) == ["club_member_promoted"]


async def test_owner_demotes_a_captain(client, database, captain, co_captain):
    await demote_captain(client, captain, co_captain)

    membership = await get_membership(database, co_captain)
    assert (membership.role, membership.captain_since) == ("player", None)


@pytest.mark.parametrize(
    ("send_request", "expected_type"),
    [
        (remove_member, "club_member_removed"),
        (demote_captain, "club_member_demoted"),
        (transfer_ownership, "club_ownership_transferred"),
    ],
)
async def test_repeated_action_on_a_captain_notifies_once(
    client, database, captain, co_captain, send_request, expected_type
):
    await send_request(client, captain, co_captain)

    response = await send_request(client, captain, co_captain)

    assert response.status_code == 204
    assert await list_notification_types(database, co_captain) == [expected_type]


@pytest.mark.parametrize("send_request", [remove_member, demote_captain, transfer_ownership])
async def test_captain_cannot_act_on_another_captain(client, database, co_captain, send_request):
    target = await create_member(database, club_id=co_captain.club_id, role=ClubRole.CAPTAIN)

    response = await send_request(client, co_captain, target)

    assert response.status_code == 403


@pytest.mark.parametrize("send_request", [remove_member, demote_captain, promote_member])
async def test_owner_role_cannot_be_taken_away(client, captain, send_request):
    response = await send_request(client, captain, captain)

    assert response.status_code == 403


@pytest.mark.parametrize("send_request", [remove_member, promote_member, transfer_ownership])
async def test_member_cannot_manage_the_squad(client, member, send_request):
    response = await send_request(client, member, member)

    assert response.status_code == 403


@pytest.mark.parametrize("send_request", [promote_member, transfer_ownership])
async def test_pending_member_cannot_receive_a_role(client, captain, requester, send_request):
    response = await send_request(client, captain, requester)

    assert response.json()["code"] == "membership_changed"


async def test_transfer_makes_the_member_the_owner(client, database, captain, member):
    await transfer_ownership(client, captain, member)

    assert (await get_row(database, Club, captain.club_id)).owner_id == member.id
    assert (await get_membership(database, member)).role == "owner"


async def test_suspended_owner_can_transfer(client, database, captain, member):
    await update_row(database, User, captain.id, status=UserStatus.SUSPENDED)

    response = await transfer_ownership(client, captain, member)

    assert response.status_code == 204


async def test_previous_owner_stays_a_captain(client, database, clock, captain, member):
    clock.advance_time(timedelta(days=2))

    await transfer_ownership(client, captain, member)

    membership = await get_membership(database, captain)
    assert (membership.role, membership.captain_since) == ("captain", START_TIME)


async def test_transfer_to_a_permanently_suspended_member_returns_409(
    client, database, captain, member
):
    await update_row(database, User, member.id, status=UserStatus.SUSPENDED)

    response = await transfer_ownership(client, captain, member)

    assert response.json()["code"] == "player_unavailable"


async def test_transfer_to_a_leaving_member_keeps_one_owner(client, database, captain, member):
    await asyncio.gather(transfer_ownership(client, captain, member), leave_club(client, member))

    [owner_membership] = await list_rows(database, Membership, Membership.role == ClubRole.OWNER)
    assert (await get_row(database, Club, captain.club_id)).owner_id == owner_membership.user_id
