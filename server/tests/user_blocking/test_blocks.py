from uuid import uuid4

import pytest

from tappa.clubs.models import Membership, MembershipStatus
from tests.challenges.factories import create_challenge
from tests.clubs.requests import invite_player
from tests.discovery.requests import KOTHRUD_AREA
from tests.factories import create_block, create_captain, create_player, create_user
from tests.matches.factories import create_match
from tests.matches.requests import get_match, set_phone_sharing
from tests.matches.scenarios import play_match
from tests.rows import get_row
from tests.user_blocking.requests import block_user, list_blocked_users, unblock_user

LIST_PATHS = [
    "/discover/players",
    "/discover/clubs",
    "/discover/challenges",
    "/leaderboards/players",
    "/leaderboards/clubs",
    "/home",
]


async def is_listed(client, path, *, viewer, captain):
    response = await client.get(path, params=KOTHRUD_AREA, headers=viewer.headers)
    body = response.raise_for_status().text
    return str(captain.id) in body or str(captain.club_id) in body


@pytest.mark.parametrize("path", LIST_PATHS)
async def test_block_removes_each_captain_from_the_lists_of_the_other(
    client, database, captain, opponent, path
):
    # A match between the two would stay visible.
    third_captain = await create_captain(database)
    await play_match(client, database, home=captain, away=third_captain)
    await play_match(client, database, home=opponent, away=third_captain)
    await create_challenge(database, captain=captain)
    await create_challenge(database, captain=opponent)
    assert await is_listed(client, path, viewer=captain, captain=opponent)

    await block_user(client, captain, opponent.id)

    assert not await is_listed(client, path, viewer=captain, captain=opponent)
    assert not await is_listed(client, path, viewer=opponent, captain=captain)


async def test_blocked_captain_cannot_invite(client, player, captain):
    await block_user(client, player, captain.id)

    response = await invite_player(client, captain, player)

    assert response.status_code == 404


async def test_block_withdraws_a_pending_invite(client, database, player, captain):
    await invite_player(client, captain, player)

    await block_user(client, player, captain.id)

    membership = await get_row(database, Membership, (captain.club_id, player.id))
    assert membership.status == MembershipStatus.REMOVED


async def test_phone_sharing_does_not_resume_after_an_unblock(client, database, captain, opponent):
    match = await create_match(database, home=captain, away=opponent)
    await set_phone_sharing(client, match, captain)
    await block_user(client, captain, opponent.id)

    await unblock_user(client, captain, opponent.id)

    detail = await get_match(client, match, opponent)
    assert detail["ownSide"]["opponentContacts"] == []


async def test_unblock_makes_the_profile_visible_again(client, player, captain):
    await block_user(client, player, captain.id)

    await unblock_user(client, player, captain.id)

    response = await client.get(f"/players/{captain.id}", headers=player.headers)
    assert response.status_code == 200


async def test_blocked_user_cannot_remove_the_block(client, player, captain):
    await block_user(client, player, captain.id)

    await unblock_user(client, captain, player.id)

    response = await client.get(f"/players/{player.id}", headers=captain.headers)
    assert response.status_code == 404


async def test_repeated_block_is_listed_once(client, player, captain):
    await block_user(client, player, captain.id)

    await block_user(client, player, captain.id)

    page = await list_blocked_users(client, player)
    assert [user["displayName"] for user in page["items"]] == ["Rohan Deshmukh"]


async def test_blocked_list_omits_blocks_by_others(client, player, captain):
    await block_user(client, player, captain.id)

    page = await list_blocked_users(client, captain)

    assert page["items"] == []


async def test_blocked_list_pages_through_equal_timestamps(client, database, player):
    blocked_users = [await create_player(database), await create_player(database)]
    for blocked_user in blocked_users:
        await create_block(database, blocker=player, blocked=blocked_user)

    first_page = await list_blocked_users(client, player, limit=1)
    second_page = await list_blocked_users(client, player, cursor=first_page["nextCursor"])

    listed_ids = [user["id"] for user in first_page["items"] + second_page["items"]]
    assert sorted(listed_ids) == sorted(str(user.id) for user in blocked_users)


async def test_blocking_oneself_returns_422(client, player):
    response = await block_user(client, player, player.id)

    assert response.status_code == 422


async def test_blocking_an_unknown_user_returns_404(client, player):
    response = await block_user(client, player, uuid4())

    assert response.status_code == 404


async def test_blocking_a_user_without_a_profile_returns_404(client, database, player):
    user = await create_user(database)

    response = await block_user(client, player, user.id)

    assert response.status_code == 404
