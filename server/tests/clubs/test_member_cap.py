import asyncio
from datetime import timedelta

import pytest

from tappa.clubs.models import MembershipStatus
from tests.clock import START_TIME
from tests.clubs.factories import create_members
from tests.clubs.queries import get_membership
from tests.clubs.requests import (
    accept_invite,
    approve_join_request,
    approve_join_requests,
    invite_player,
    request_to_join,
)
from tests.factories import add_members, create_member


@pytest.fixture
async def squad_of_29(database, captain):
    await add_members(database, club_id=captain.club_id, member_count=28)


@pytest.fixture
async def full_squad(database, captain):
    await add_members(database, club_id=captain.club_id, member_count=29)


@pytest.mark.usefixtures("squad_of_29", "invitee")
async def test_pending_memberships_do_not_count(client, captain, requester):
    response = await approve_join_request(client, captain, requester)

    assert response.status_code == 204


@pytest.mark.usefixtures("full_squad")
async def test_approving_the_31st_member_returns_409(client, captain, requester):
    response = await approve_join_request(client, captain, requester)

    assert response.json()["code"] == "club_full"


@pytest.mark.usefixtures("full_squad")
async def test_accepting_as_the_31st_member_returns_409(client, invitee):
    response = await accept_invite(client, invitee)

    assert response.json()["code"] == "club_full"


@pytest.mark.usefixtures("full_squad")
async def test_full_club_cannot_invite(client, captain, player):
    response = await invite_player(client, captain, player)

    assert response.json()["code"] == "club_full"


@pytest.mark.usefixtures("full_squad")
async def test_members_of_another_club_do_not_count(client, opponent, player):
    response = await invite_player(client, opponent, player)

    assert response.json() == {"status": "invited"}


@pytest.mark.usefixtures("full_squad")
async def test_full_club_still_receives_requests(client, captain, player):
    response = await request_to_join(client, captain.club_id, player)

    assert response.json() == {"status": "requested"}


@pytest.mark.usefixtures("squad_of_29")
async def test_approve_all_fills_the_last_vacancy_with_the_oldest_request(
    client, database, captain, requester
):
    earlier_requester = await create_member(
        database,
        club_id=captain.club_id,
        status=MembershipStatus.REQUESTED,
        created_at=START_TIME - timedelta(days=1),
    )

    response = await approve_join_requests(client, captain, [requester, earlier_requester])

    assert response.json() == {"approvedCount": 1, "pendingCount": 1}
    assert (await get_membership(database, earlier_requester)).status == "active"


@pytest.mark.usefixtures("squad_of_29")
async def test_approve_all_that_filled_the_club_is_safe_to_repeat(client, captain, requester):
    await approve_join_requests(client, captain, [requester])

    response = await approve_join_requests(client, captain, [requester])

    assert response.json() == {"approvedCount": 0, "pendingCount": 0}


@pytest.mark.usefixtures("squad_of_29")
async def test_concurrent_admissions_fill_the_last_vacancy_once(client, database, captain, invitee):
    first_requester, second_requester = await create_members(
        database, club_id=captain.club_id, member_count=2, status=MembershipStatus.REQUESTED
    )

    responses = await asyncio.gather(
        approve_join_request(client, captain, first_requester),
        approve_join_request(client, captain, second_requester),
        accept_invite(client, invitee),
    )

    assert sorted(response.status_code for response in responses) == [204, 409, 409]
